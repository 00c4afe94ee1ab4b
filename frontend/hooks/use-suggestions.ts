import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Point } from '@cafe-finder/domain/geo';
import type { Area, AreaList } from '@cafe-finder/domain/schemas/area';
import type { NearbyCafe } from '@cafe-finder/domain/schemas/cafe';
import type { NearbyPage } from '@cafe-finder/domain/schemas/nearby';
import { api } from '@/services/api';

export type Suggestion = { area: Area } | { cafe: NearbyCafe };

const PAUSE_MS = 150;
const LONGEST_SEARCH = 100;
const AREAS_BESIDE_CAFES = 5;
const CAFES = 5;
const TOKYO_STATION = { lat: 35.6812, lng: 139.7671 };

async function fetchSuggestions(
  text: string,
  centre: Point | null,
  signal: AbortSignal,
): Promise<Suggestion[]> {
  const q = text.slice(0, LONGEST_SEARCH).replace(/\p{Surrogate}/gu, '');
  const [areaReply, cafeReply] = await Promise.all([
    api.get<AreaList>('/areas', { params: { q, ...centre }, signal }),
    api.get<NearbyPage>('/cafes', { params: { q, ...(centre ?? TOKYO_STATION), limit: CAFES }, signal }),
  ]);
  const { cafes } = cafeReply.data;
  const areas = areaReply.data.areas.slice(0, cafes.length > 0 ? AREAS_BESIDE_CAFES : undefined);
  return [...areas.map((area) => ({ area })), ...cafes.map((cafe) => ({ cafe }))];
}

const suggestionsQuery = (text: string, centre: Point | null) =>
  queryOptions({
    queryKey: ['suggestions', text, centre?.lat, centre?.lng],
    queryFn: ({ signal }) => fetchSuggestions(text, centre && { lat: centre.lat, lng: centre.lng }, signal),
  });

/** Places and cafes for what is being typed. The previous ones stay until newer ones come. */
export function useSuggestions(text: string, centre: Point | null) {
  const client = useQueryClient();
  const [asked, setAsked] = useState(text);
  useEffect(() => {
    if (asked === text) return;
    const timer = setTimeout(() => setAsked(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [asked, text]);

  const query = useQuery({
    ...suggestionsQuery(asked, centre),
    enabled: asked !== '',
    placeholderData: asked ? keepPreviousData : undefined,
  });
  const current = asked === text;
  return {
    suggestions: query.data ?? [],
    settled: current && !query.isPending && !query.isPlaceholderData,
    error: current ? query.error : null,
    retry: query.refetch,
    /** The best for the text as it stands, without the pause. A failure shows as `error`. */
    fetchFirst(): Promise<Suggestion | undefined> {
      setAsked(text);
      return client.fetchQuery(suggestionsQuery(text, centre)).then(
        ([first]) => first,
        () => undefined,
      );
    },
  };
}
