import type { NearbyParams } from '@/services/nearby';
import { useCentre } from './use-centre';
import { useCriteria } from './use-criteria';

/** Null until there is a centre. The time is sent only when it can change the answer, which spares reloads. */
export function useNearbyParams(): NearbyParams | null {
  const { centre } = useCentre();
  const { at, ...criteria } = useCriteria();
  return centre && { ...centre, ...criteria, at: criteria.filters?.includes('openNow') ? at : undefined };
}
