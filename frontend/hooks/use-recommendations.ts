import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { japanDay } from '@cafe-finder/domain/hours/japan-time';
import type { ListId, Mood } from '@cafe-finder/domain/recommendations';
import type { Recommendations, SectionPage } from '@cafe-finder/domain/schemas/recommendations';
import { api } from '@/services/api';
import { useSearch } from '@/stores/search';
import { useCachedQuery } from './use-cached-query';
import { useCentre } from './use-centre';
import { useCriteria } from './use-criteria';

/** A heading is rounded to a compass point, so that a bend in the road asks nothing new of the server. */
const COMPASS_POINT = 45;

/** Nearby's centre and time with a mood, as query parameters; null until there is a centre. */
function useOuting(mood: Mood | undefined) {
  const { centre, heading } = useCentre();
  const { at } = useCriteria();
  const atMyPosition = useSearch((search) => search.place === null);
  if (!centre) return null;
  const onTheRoad = mood === 'driving' && atMyPosition && heading !== null;
  return {
    lat: centre.lat,
    lng: centre.lng,
    at,
    mood,
    heading: onTheRoad ? Math.round(heading / COMPASS_POINT) * COMPASS_POINT : undefined,
  };
}

export function useRecommendations(mood: Mood | undefined) {
  const outing = useOuting(mood);
  const place = useSearch((search) => search.place);
  const draw = JSON.stringify([place, outing && japanDay(Date.parse(outing.at))]);
  const [turn, setTurn] = useState({ draw, seed: 0 });
  const seed = turn.draw === draw ? turn.seed : 0;
  const params = { ...outing, seed };
  const query = useCachedQuery<Recommendations>({
    name: 'recommendations',
    key: params,
    fetch: async (signal) => (await api.get<Recommendations>('/recommendations', { params, signal })).data,
    enabled: outing !== null,
  });
  return { ...query, hasCentre: outing !== null, pickAnother: () => setTurn({ draw, seed: seed + 1 }) };
}

/** Keeps the place and time at which it was opened, so that the pages belong to one ranking. */
export function useSection(id: ListId, mood: Mood | undefined) {
  const current = useOuting(mood);
  const [outing, setOuting] = useState(current);
  if (!outing && current) setOuting(current);
  const query = useInfiniteQuery({
    queryKey: ['recommended-section', id, outing],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await api.get<SectionPage>(`/recommendations/${id}`, { params: { ...outing, cursor }, signal })).data,
    initialPageParam: '0',
    getNextPageParam: (page) => page.nextCursor,
    enabled: outing !== null,
  });
  return { query, hasCentre: outing !== null };
}
