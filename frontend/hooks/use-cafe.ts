import { useQuery } from '@tanstack/react-query';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

const cafeKey = (id: string) => ['cafe', id];

/** Lets the detail open at once, also offline. The copy counts as stale, so it is fetched afresh behind. */
export function seedCafe(cafe: Cafe): void {
  queryClient.setQueryData(cafeKey(cafe.id), cafe, { updatedAt: 0 });
}

export const useCafe = (id: string) =>
  useQuery({
    queryKey: cafeKey(id),
    queryFn: async ({ signal }) => (await api.get<Cafe>(`/cafes/${encodeURIComponent(id)}`, { signal })).data,
  });
