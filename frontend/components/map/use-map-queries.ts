import { useQuery } from '@tanstack/react-query';
import { distanceM, type Box, type Point } from '@cafe-finder/domain/geo';
import type { Cafe, NearbyCafe } from '@cafe-finder/domain/schemas/cafe';
import type { MarkerList } from '@cafe-finder/domain/schemas/map';
import type { NearbyPage } from '@cafe-finder/domain/schemas/nearby';
import { useCachedQuery } from '@/hooks/use-cached-query';
import { useCriteria } from '@/hooks/use-criteria';
import { api } from '@/services/api';

export const LONGEST_LIST = 100;

const getCafes = async <Reply>(params: object, signal: AbortSignal) =>
  (await api.get<Reply>('/cafes', { params, signal })).data;

const toBbox = (box: Box) => box.map((degrees) => degrees.toFixed(6)).join();

export function useMarkers(box: Box, width: number) {
  const params = { ...useCriteria(), bbox: toBbox(box), width: Math.max(100, Math.round(width)), limit: 200 };
  return useCachedQuery({
    name: 'map',
    key: params,
    fetch: (signal) => getCafes<MarkerList>(params, signal),
  });
}

/** How many cafes in the box might meet the filters, for all that is known. */
export function useUnconfirmedCount(box: Box): number {
  const criteria = useCriteria();
  const params = { ...criteria, bbox: toBbox(box), limit: 1, match: 'unconfirmed' };
  const { data } = useQuery({
    queryKey: ['map-unconfirmed', params],
    queryFn: ({ signal }) => getCafes<MarkerList>(params, signal),
    enabled: criteria.match !== 'unconfirmed',
  });
  return criteria.match === 'unconfirmed' ? 0 : (data?.total ?? 0);
}

function useNearestParams({ lat, lng }: Point, limit: number) {
  return { ...useCriteria(), lat, lng, limit };
}

/** The matching cafes nearest to a point. */
export function useCafesAround(point: Point, limit: number) {
  const params = useNearestParams(point, limit);
  return useQuery({
    queryKey: ['map-around', params],
    queryFn: async ({ signal }) => (await getCafes<NearbyPage>(params, signal)).cafes,
  });
}

/** As `useCafesAround`, kept for when the server is out of reach. */
export function useAreaCafes(point: Point) {
  const params = useNearestParams(point, LONGEST_LIST);
  return useCachedQuery({
    name: 'map-list',
    key: params,
    fetch: (signal) => getCafes<NearbyPage>(params, signal),
  });
}

export const measuredFrom = (origin: Point, cafe: Cafe): NearbyCafe => ({
  ...cafe,
  distanceM: distanceM(origin, cafe),
});
