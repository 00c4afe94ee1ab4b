import type { MatchMode } from '@cafe-finder/domain/filters';
import { useSearch } from '@/stores/search';

export interface Criteria {
  filters?: string;
  at: string;
  stayMin?: number;
  match?: MatchMode;
}

/** The search as query parameters. `at` changes only when the user changes something or refreshes. */
export function useCriteria(): Criteria {
  const filters = useSearch((search) => search.filters.join(','));
  const atMs = useSearch((search) => search.atMs ?? search.askedAtMs);
  const stayMin = useSearch((search) => search.stayMin);
  const match = useSearch((search) => search.match);
  return {
    filters: filters || undefined,
    at: new Date(atMs).toISOString(),
    stayMin: stayMin || undefined,
    match: match === 'confirmed' ? undefined : match,
  };
}
