import { keepPreviousData, skipToken, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { matchFilters } from '@cafe-finder/domain/filters';
import { distanceM, type Point } from '@cafe-finder/domain/geo';
import type { NearbyCafe } from '@cafe-finder/domain/schemas/cafe';
import type { NearbyPage } from '@cafe-finder/domain/schemas/nearby';
import { keepReply, lastReply } from '@/services/last-replies';
import { fetchNearby, PAGE_SIZE, type NearbyParams } from '@/services/nearby';
import { queryClient } from '@/services/query-client';
import { useSearch } from '@/stores/search';
import { useReach } from './use-reach';

const NAME = 'nearby';
const PAGES_KEPT = 5;

const rowsOf = (pages: NearbyPage[]) => pages.flatMap((page) => page.cafes);

/** The last results, sifted by the present filters and measured from the present centre if there is one. */
function useKeptCafes(wanted: boolean, centre: Point | null): NearbyCafe[] | undefined {
  const { filters, atMs, askedAtMs, stayMin, match } = useSearch();
  const visit = { atMs: atMs ?? askedAtMs, stayMin };
  return (wanted ? lastReply<NearbyCafe[]>(NAME) : undefined)
    ?.filter((cafe) => matchFilters(cafe, filters, visit) === match)
    .map((cafe) => (centre ? { ...cafe, distanceM: distanceM(centre, cafe) } : cafe))
    .sort((a, b) => a.distanceM - b.distanceM);
}

/** The list, page by page. `cafes` is undefined until there is something to show. */
export function useNearbyCafes(params: NearbyParams | null) {
  const queryKey = [NAME, params];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: params
      ? ({ pageParam, signal }) => fetchNearby({ ...params, limit: PAGE_SIZE, cursor: pageParam }, signal)
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: NearbyPage) => page.nextCursor,
    placeholderData: params ? keepPreviousData : undefined,
    // A refetch asks for every page again, one after another.
    refetchOnWindowFocus: ({ state }) => state.status === 'error',
  });
  const { offline, refusal } = useReach(query);
  const pages = query.data?.pages;
  const outdated = query.isPlaceholderData;

  useEffect(() => {
    if (pages?.[0]?.cafes.length && pages.length <= PAGES_KEPT && !outdated) keepReply(NAME, rowsOf(pages));
  }, [pages, outdated]);

  const kept = useKeptCafes(offline && (!pages || outdated), params);
  const loadMore = () => void query.fetchNextPage({ cancelRefetch: false });

  return {
    cafes: kept ?? (pages && rowsOf(pages)),
    /** The rows are the device's own, not an answer to this search. */
    fromDevice: kept !== undefined,
    /** The rows answer the previous search, and the new ones are on their way. */
    outdated: outdated && kept === undefined,
    offline,
    refusal,
    fetching: query.isFetching,
    hasMore: query.hasNextPage,
    moreFailed: query.isFetchNextPageError && !query.isFetching,
    loadMore,
    /** Starts again from the first page. */
    async reload() {
      if (!params) return;
      if (!offline)
        queryClient.setQueryData<InfiniteData<NearbyPage>>(
          queryKey,
          (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
        );
      await queryClient.invalidateQueries({ queryKey });
    },
  };
}

export type NearbyCafes = ReturnType<typeof useNearbyCafes>;
