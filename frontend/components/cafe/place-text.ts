import type { TFunction } from 'i18next';
import { CHAIN_NAMES } from '@cafe-finder/domain/chain-names';
import { formatDistance, walkMinutes } from '@cafe-finder/domain/geo';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Language } from '@/i18n';

const WALKABLE_M = 2000;
const BY_THE_STATION_M = 500;
const KANA_OR_KANJI = /[\u3040-\u9fff]/;

/** Minutes on foot, when the cafe is close and its position exact enough to say. */
export const walkTo = (cafe: Cafe, metres: number): number | undefined =>
  metres <= WALKABLE_M && !cafe.positionRough ? walkMinutes(metres) : undefined;

export function distanceText(cafe: Cafe, metres: number, t: TFunction<'cafe'>): string {
  const distance = formatDistance(metres);
  return cafe.positionRough ? t('about', { distance }) : distance;
}

/** When `brief`, a close station goes without its distance, which would compete with the cafe's own. */
export function stationText(
  { station }: Cafe,
  t: TFunction<'cafe'>,
  language: Language,
  brief = false,
): string | undefined {
  if (!station) return undefined;
  const name = (language === 'en' && station.nameLatin) || station.name.replace(/駅$/, '');
  const label = t('station', { name });
  return brief && station.distanceM <= BY_THE_STATION_M
    ? label
    : `${label} ${formatDistance(station.distanceM)}`;
}

export const isJapanese = (name: string): boolean => KANA_OR_KANJI.test(name);

/** The source's English name, else the chain's, when it tells a reader something that the name does not. */
export function englishName({ name, nameEn, chainId }: Cafe): string | undefined {
  const english = nameEn ?? (chainId === undefined ? undefined : CHAIN_NAMES[chainId]?.en);
  return english && isJapanese(name) && !name.toLowerCase().includes(english.toLowerCase())
    ? english
    : undefined;
}

export const joinParts = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
