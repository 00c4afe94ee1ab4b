import { FILTER_IDS, filtersInForce, toggleFilter, type FilterId } from '@cafe-finder/domain/filters';
import { STAY_HOURS } from '@/constants/search';
import type { Place, Search } from '@/stores/search';

type Params = Record<string, string | undefined>;

const LABEL_LENGTH = 100;

/** A search as the query of a web address. What is at its default is left out. */
export const writeSearchParams = ({ filters, atMs, stayMin, match, place }: Search): Params => ({
  filters: filters.join(',') || undefined,
  at: atMs === null ? undefined : new Date(atMs).toISOString(),
  stayMin: stayMin > 0 ? String(stayMin) : undefined,
  match: match === 'confirmed' ? undefined : match,
  place: place?.label,
  lat: place?.lat.toString(),
  lng: place?.lng.toString(),
  rough: place?.rough ? '1' : undefined,
});

function readPlace(params: Params): Place | null {
  const lat = Number(params.lat || NaN);
  const lng = Number(params.lng || NaN);
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return null;
  const label = params.place?.slice(0, LABEL_LENGTH) || `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
  return { lat, lng, label, ...(params.rough === '1' && { rough: true }) };
}

function readInstant(text = ''): number | null {
  const atMs = /^2\d{3}-/.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(atMs) ? null : atMs;
}

/** An address may be old or mistyped, so each part that cannot be read falls back to its default. */
export function readSearchParams(params: Params): Search {
  const named = params.filters?.split(',') ?? [];
  const chosen = FILTER_IDS.filter((id) => named.includes(id)).reduce<FilterId[]>(toggleFilter, []);
  const stayMin = STAY_HOURS.includes(Number(params.stayMin) / 60) ? Number(params.stayMin) : 0;
  const filters = [...filtersInForce(chosen, { atMs: 0, stayMin })];
  return {
    filters,
    atMs: readInstant(params.at),
    stayMin,
    match: params.match === 'unconfirmed' && filters.length > 0 ? 'unconfirmed' : 'confirmed',
    place: readPlace(params),
  };
}
