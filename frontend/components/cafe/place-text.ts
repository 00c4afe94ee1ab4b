import type { TFunction } from 'i18next';
import { formatDistance, walkMinutes } from '@cafe-finder/domain/geo';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Language } from '@/i18n';

const WALKABLE_M = 2000;

/** Minutes on foot, when the cafe is close and its position exact enough to say. */
export const walkTo = (cafe: Cafe, metres: number): number | undefined =>
  metres <= WALKABLE_M && !cafe.positionRough ? walkMinutes(metres) : undefined;

export function distanceText(cafe: Cafe, metres: number, t: TFunction<'cafe'>): string {
  const distance = formatDistance(metres);
  return cafe.positionRough ? t('about', { distance }) : distance;
}

export function stationText({ station }: Cafe, t: TFunction<'cafe'>, language: Language): string | undefined {
  if (!station) return undefined;
  const name = (language === 'en' && station.nameLatin) || station.name.replace(/駅$/, '');
  return `${t('station', { name })} ${formatDistance(station.distanceM)}`;
}

export const joinParts = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
