import { useCafe } from '@/hooks/use-cafe';
import type { CafePoint } from './map-store';
import { useCafesAround } from './use-map-queries';

const DECK_SIZE = 50;

/** The tapped cafe, which need not meet the filters, and then the matches by their distance from it. */
export function useDeck(first: CafePoint, step: number) {
  const around = useCafesAround(first, DECK_SIZE).data ?? [];
  const tapped = useCafe(first.id);
  const others = around.filter(({ id }) => id !== first.id);
  const at = Math.min(step, others.length);
  const cafe = at === 0 ? (tapped.data ?? around.find(({ id }) => id === first.id)) : others[at - 1];
  return { cafe, at, last: others.length, error: tapped.error, retry: tapped.refetch };
}
