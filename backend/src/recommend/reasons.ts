import { distanceM } from '@cafe-finder/domain/geo';
import { isOpenFor } from '@cafe-finder/domain/hours/open-status';
import type { Reason } from '@cafe-finder/domain/recommendations';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { RecommendedCafe } from '@cafe-finder/domain/schemas/recommendations';
import type { Outing } from './outing';
import { starsOf } from './taste';

export const WALKABLE_M = 2000;
const GOOD_STARS = 4;

const RULES = {
  wifi: (cafe) => cafe.wifi,
  outlets: (cafe) => cafe.outlets,
  parking: (cafe) => cafe.parking,
  sellsBeans: (cafe) => cafe.sellsBeans,
  ownRoast: (cafe) => cafe.ownRoast,
  breakfast: (cafe) => cafe.breakfast,
  nonSmoking: (cafe) => cafe.smoking === 'nonSmoking',
  kissaten: (cafe) => cafe.kind === 'kissaten',
  specialty: (cafe) => cafe.kind === 'specialty',
  independent: (cafe) => cafe.chainId === undefined,
  open: (cafe, outing) => Boolean(outing.openMin(cafe)),
  openLate: (cafe, outing) => isOpenFor(cafe, outing.lateMs),
  ahead: (cafe, outing) => outing.isAhead(cafe),
  unvisited: (cafe, { taste }) => taste.visited?.has(cafe.id) === false,
  wellRated: (cafe, { taste }) => (starsOf(cafe, taste) ?? 0) >= GOOD_STARS,
} satisfies Partial<Record<Reason, (cafe: Cafe, outing: Outing) => boolean | null>>;

/** A reason that a section may ask to have mentioned where it holds. */
export type Mention = keyof typeof RULES;

const reasonsAmong = (mentions: readonly Mention[], cafe: Cafe, outing: Outing): Reason[] =>
  [...mentions, 'wellRated' as const, 'unvisited' as const].filter((id) => RULES[id](cafe, outing));

/** A cafe with those of the mentions that are known to hold, and then how far away it is. */
export function explain(
  cafe: Cafe,
  mentions: readonly Mention[],
  outing: Outing,
  onFoot = true,
): RecommendedCafe {
  const metres = distanceM(outing.centre, cafe);
  const reasons = reasonsAmong(mentions, cafe, outing);
  reasons.push(onFoot && metres <= WALKABLE_M && !cafe.positionRough ? 'walk' : 'distance');
  return { ...cafe, distanceM: Math.round(metres * 100) / 100, reasons };
}
