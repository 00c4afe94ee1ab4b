import { isOpenFor } from './hours/open-status';
import type { Cafe } from './schemas/cafe';

/** In the order of the chips. */
export const FILTER_IDS = [
  'openNow',
  'wifi',
  'outlets',
  'parking',
  'smokingOk',
  'nonSmoking',
  'sellsBeans',
  'ownRoast',
  'breakfast',
  'independent',
] as const;
export type FilterId = (typeof FILTER_IDS)[number];

export const MATCH_MODES = ['confirmed', 'unconfirmed'] as const;
export type MatchMode = (typeof MATCH_MODES)[number];

export interface Visit {
  atMs: number;
  stayMin: number;
}

/** Null is "not known", which is neither a match nor a no. */
export type Verdict = boolean | null;

export const FILTER_RULES: Record<FilterId, (cafe: Cafe, visit: Visit) => Verdict> = {
  openNow: (cafe, { atMs, stayMin }) => isOpenFor(cafe, atMs, stayMin),
  wifi: (cafe) => cafe.wifi,
  outlets: (cafe) => cafe.outlets,
  parking: (cafe) => cafe.parking,
  smokingOk: ({ smoking }) => (smoking === 'unknown' ? null : smoking !== 'nonSmoking'),
  nonSmoking: ({ smoking }) => (smoking === 'unknown' ? null : smoking === 'nonSmoking'),
  sellsBeans: (cafe) => cafe.sellsBeans,
  ownRoast: (cafe) => cafe.ownRoast,
  breakfast: (cafe) => cafe.breakfast,
  independent: (cafe) => cafe.chainId === undefined,
};

const OPPOSITES: Partial<Record<FilterId, FilterId>> = { smokingOk: 'nonSmoking', nonSmoking: 'smokingOk' };

/** Turns a chip on or off, keeping the chips' order. One smoking chip turns the other off. */
export function toggleFilter(active: readonly FilterId[], id: FilterId): FilterId[] {
  if (active.includes(id)) return active.filter((other) => other !== id);
  return FILTER_IDS.filter((other) => other === id || (active.includes(other) && other !== OPPOSITES[id]));
}

/** Asking for a length of stay is asking for an open cafe. */
export function filtersInForce(filters: readonly FilterId[], { stayMin }: Visit): readonly FilterId[] {
  return stayMin > 0 && !filters.includes('openNow') ? ['openNow', ...filters] : filters;
}

/** How a cafe meets all the filters, or null when it contradicts one. */
export function matchFilters(cafe: Cafe, filters: readonly FilterId[], visit: Visit): MatchMode | null {
  let match: MatchMode = 'confirmed';
  for (const id of filtersInForce(filters, visit)) {
    const verdict = FILTER_RULES[id](cafe, visit);
    if (verdict === false) return null;
    if (verdict === null) match = 'unconfirmed';
  }
  return match;
}
