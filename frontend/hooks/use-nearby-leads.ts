import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { NearbyParams } from '@/services/nearby';
import { fetchLeads, type Leads } from '@/services/nearby-leads';
import { useSearch } from '@/stores/search';

/** Asked for alongside the list, and only for a strict search with filters. Without them the list stands alone. */
export function useNearbyLeads(params: NearbyParams | null): Leads | undefined {
  const filters = useSearch((search) => search.filters);
  const wanted = params?.filters !== undefined && params.match === undefined;
  const { data } = useQuery<Leads>({
    queryKey: ['nearby', params, 'leads'],
    queryFn: wanted ? ({ signal }) => fetchLeads(params, filters, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
  if (!wanted || !data) return undefined;
  // The previous search's lead may name a chip that is off by now.
  return data.drop && !filters.includes(data.drop.filter) ? { ...data, drop: undefined } : data;
}
