import { create } from 'zustand';
import { toggleFilter, type FilterId, type MatchMode } from '@cafe-finder/domain/filters';
import type { Point } from '@cafe-finder/domain/geo';
import { MINUTE_MS } from '@cafe-finder/domain/hours/japan-time';
import { openingSearch } from '@/services/opening-search';

export type Place = Point & { label: string; rough?: boolean };

export interface Search {
  filters: FilterId[];
  /** Null is now. */
  atMs: number | null;
  stayMin: number;
  match: MatchMode;
  /** Null is the device's position. */
  place: Place | null;
}

const UNFILTERED = { filters: [], atMs: null, stayMin: 0, match: 'confirmed' } satisfies Partial<Search>;

const thisMinute = () => Date.now() - (Date.now() % MINUTE_MS);

/** `askedAtMs` stands for "now" in requests. It moves only with a change or a refresh, so results hold still. */
export const useSearch = create<Search & { askedAtMs: number }>(() => ({
  ...UNFILTERED,
  place: null,
  ...openingSearch(),
  askedAtMs: thisMinute(),
}));

const change = (part: Partial<Search>) => useSearch.setState({ ...part, askedAtMs: thisMinute() });

export const askAgain = () => change({});
export const setPlace = (place: Place | null) => change({ place });
export const setMatch = (match: MatchMode) => change({ match });
export const clearFilters = () => change(UNFILTERED);

export function switchFilter(id: FilterId): void {
  const { filters: before, stayMin, match } = useSearch.getState();
  const filters = toggleFilter(before, id);
  change({
    filters,
    stayMin: filters.includes('openNow') ? stayMin : 0,
    match: filters.length > 0 ? match : 'confirmed',
  });
}

/** Choosing a time or a length of stay is asking for cafes that are open then. */
export function setVisit(visit: Pick<Search, 'atMs' | 'stayMin'>): void {
  const { filters } = useSearch.getState();
  const addsOpen = (visit.atMs !== null || visit.stayMin > 0) && !filters.includes('openNow');
  change({ ...visit, filters: addsOpen ? toggleFilter(filters, 'openNow') : filters });
}
