import { FACTS, type CafeKind } from '@cafe-finder/domain/facts';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { floorIn } from '../clean/addresses';
import { cleanName, tidy, withBranch } from '../clean/names';
import { readOsmHours } from '../hours/osm-hours';

export type Tags = Record<string, string | undefined>;

const SMOKING: Record<string, Cafe['smoking']> = {
  no: 'nonSmoking',
  separated: 'separated',
  isolated: 'separated',
  outside: 'separated',
  yes: 'allowed',
  dedicated: 'allowed',
};
const ADDRESS_PARTS = ['province', 'county', 'city', 'suburb', 'quarter', 'neighbourhood'];

const values = (tag: string | undefined) => tag?.split(';').map((value) => value.trim()) ?? [];
const has = (tag: string | undefined, ...wanted: string[]) =>
  values(tag).some((value) => wanted.includes(value));
const roasts = (tags: Tags) =>
  has(tags.craft, 'coffee_roaster') || tags.microroasting === 'yes' || tags.roastery === 'yes';

/** Whether the tags describe a cafe, a former cafe, or something else. */
export function statusOf(tags: Tags): 'active' | 'closed' | undefined {
  if (has(tags.amenity, 'internet_cafe')) return undefined;
  const isCafe = (prefix: string) =>
    has(tags[`${prefix}amenity`], 'cafe') ||
    has(tags[`${prefix}shop`], 'coffee') ||
    has(tags[`${prefix}craft`], 'coffee_roaster');
  if (isCafe('')) return tags.disused === 'yes' ? 'closed' : 'active';
  return isCafe('disused:') ? 'closed' : undefined;
}

export const nameOf = (tags: Tags): string =>
  cleanName(tags.name ?? tags['name:ja'] ?? tags['disused:name'] ?? tags['name:en'] ?? '');

function wifiOf(tags: Tags): boolean | undefined {
  if (has(tags.internet_access, 'wlan', 'wifi', 'yes') || has(tags.wifi, 'yes', 'free')) return true;
  return has(tags.internet_access, 'no') || has(tags.wifi, 'no') ? false : undefined;
}

function outletsOf(tags: Tags): boolean | undefined {
  const supplies = Object.keys(tags).filter((key) => key === 'power_supply' || key.startsWith('socket:'));
  if (supplies.some((key) => !has(tags[key], 'no', '0'))) return true;
  return tags.power_supply === 'no' ? false : undefined;
}

function kindOf(tags: Tags): CafeKind | undefined {
  if (roasts(tags)) return 'roaster';
  if (!has(tags.amenity, 'cafe') && has(tags.shop, 'coffee')) return 'beanShop';
  return has(tags.cuisine, 'tea', 'bubble_tea') && !has(tags.cuisine, 'coffee_shop') ? 'tea' : undefined;
}

function addressOf(tags: Tags): string | undefined {
  if (tags['addr:full']) return tidy(tags['addr:full']);
  if (!tags['addr:city'] || !(tags['addr:quarter'] ?? tags['addr:neighbourhood'])) return undefined;
  const number = [tags['addr:block_number'], tags['addr:housenumber']].filter(Boolean).join('-');
  return tidy(ADDRESS_PARTS.map((part) => tags[`addr:${part}`] ?? '').join('') + number);
}

/** `level` counts from 0 at the street, where Japanese floors count from 1. */
function floorOf({ level = '', 'addr:floor': floor }: Tags): string | undefined {
  if (floor) return floorIn(tidy(floor).replace(/(?<=\d)$/, 'F'));
  if (!/^-?\d{1,2}$/.test(level)) return undefined;
  return Number(level) < 0 ? `B${-Number(level)}F` : `${Number(level) + 1}F`;
}

/** What the tags state. A missing tag says nothing, so its field stays undefined. */
export function describeTags(tags: Tags, editedAt: string | undefined): Partial<Cafe> & { name: string } {
  const branch = tags.branch && cleanName(tags.branch);
  const cafe: Partial<Cafe> & { name: string } = {
    name: withBranch(nameOf(tags), branch),
    nameKana: tags['name:ja-Hira'] ?? tags['name:ja_kana'],
    nameEn: tags['name:en'] && tidy(tags['name:en']),
    branch,
    floor: floorOf(tags),
    kind: kindOf(tags),
    mayHaveNoSeats: !has(tags.amenity, 'cafe') || undefined,
    address: addressOf(tags),
    wifi: wifiOf(tags),
    outlets: outletsOf(tags),
    smoking: SMOKING[values(tags.smoking)[0] ?? ''],
    sellsBeans: has(tags.shop, 'coffee') || undefined,
    ownRoast: roasts(tags) || undefined,
    breakfast: tags.breakfast ? tags.breakfast !== 'no' : undefined,
    ...(tags.opening_hours && readOsmHours(tags.opening_hours)),
    updatedAt: editedAt,
  };
  const checked = [tags.check_date, tags['survey:date']].find((day) => /^\d{4}(-\d\d){0,2}$/.test(day ?? ''));
  const origin = { by: 'stated', sourceId: 'osm', date: checked ?? editedAt?.slice(0, 10) ?? null } as const;
  const stated = FACTS.filter((fact) => (fact === 'hours' ? cafe.hours?.length : cafe[fact] !== undefined));
  return { ...cafe, origins: Object.fromEntries(stated.map((fact) => [fact, origin])) };
}
