import type { Cafe } from '@cafe-finder/domain/schemas/cafe';

/** What members' journals add to a recommendation. */
export interface Taste {
  /** The ids of the cafes that the asking member has visited. Absent for a guest. */
  visited?: ReadonlySet<string>;
  /** From public entries only, since every caller's results depend on it. Stars run from 1 to 5. */
  publicRating?: (cafeId: string) => { stars: number; count: number } | undefined;
}

const ENOUGH_RATINGS = 3;

/** Null until enough members have rated the cafe in public. */
export function starsOf(cafe: Cafe, { publicRating }: Taste): number | null {
  const rating = publicRating?.(cafe.id);
  return rating && rating.count >= ENOUGH_RATINGS ? rating.stars : null;
}

export const hasVisited = (cafe: Cafe, { visited }: Taste): boolean => visited?.has(cafe.id) ?? false;
