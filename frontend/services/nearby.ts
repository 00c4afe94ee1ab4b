import type { Point } from '@cafe-finder/domain/geo';
import type { NearbyPage } from '@cafe-finder/domain/schemas/nearby';
import type { Criteria } from '@/hooks/use-criteria';
import { api } from './api';

export type NearbyParams = Point & Partial<Criteria>;

export const PAGE_SIZE = 20;

export async function fetchNearby(
  params: NearbyParams & { limit: number; cursor?: string },
  signal: AbortSignal,
) {
  return (await api.get<NearbyPage>('/cafes', { params, signal })).data;
}
