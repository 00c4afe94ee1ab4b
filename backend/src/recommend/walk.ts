import { distanceM, walkMinutes, type Point } from '@cafe-finder/domain/geo';
import { MINUTE_MS } from '@cafe-finder/domain/hours/japan-time';
import { isOpenFor } from '@cafe-finder/domain/hours/open-status';
import { STOP_MIN } from '@cafe-finder/domain/recommendations';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { RecommendedCafe, RecommendedSection } from '@cafe-finder/domain/schemas/recommendations';
import { character } from './merit';
import { hasSeats, roundRadius, type Outing } from './outing';
import { usualReach } from './rank';
import { explain, WALKABLE_M } from './reasons';
import { hasVisited } from './taste';

const POOL_SIZE = 30;
const MIN_STOPS = 3;
const MAX_STOPS = 4;
const TRIES_FOR_A_FOURTH = 5;
const LONGEST_LEG_M = 1300;
/** Two records closer than this may be one cafe under two spellings. */
const SAME_DOOR_M = 40;
const RIDE_M_PER_MIN = 400;

interface Stop {
  cafe: Cafe;
  travelMin: number;
  arriveMs: number;
}

/** The stop after `before`, or null when it is too far to walk or known to shut during the visit. */
function stopAt(cafe: Cafe, before: Stop | undefined, outing: Outing): Stop | null {
  const metres = distanceM(before?.cafe ?? outing.centre, cafe);
  if (before && metres > LONGEST_LEG_M) return null;
  const travelMin = metres <= WALKABLE_M ? walkMinutes(metres) : Math.round(metres / RIDE_M_PER_MIN);
  const arriveMs = (before ? before.arriveMs + STOP_MIN * MINUTE_MS : outing.atMs) + travelMin * MINUTE_MS;
  return isOpenFor(cafe, arriveMs, STOP_MIN) === false ? null : { cafe, travelMin, arriveMs };
}

const differs = (cafe: Cafe, other: Cafe) =>
  cafe.name !== other.name &&
  (cafe.chainId === undefined || cafe.chainId !== other.chainId) &&
  distanceM(cafe, other) > SAME_DOOR_M;

/** What a stop costs, in minutes of walking that one would spend to avoid it. */
function cost(cafe: Cafe, from: Point, walk: Stop[], outing: Outing): number {
  return (
    walkMinutes(distanceM(from, cafe)) -
    6 * character(cafe) +
    (cafe.hours.length === 0 ? 4 : 0) +
    (cafe.chainId ? 8 : 0) +
    (hasVisited(cafe, outing.taste) ? 8 : 0) +
    (walk.some((stop) => stop.cafe.kind === cafe.kind) ? 3 : 0)
  );
}

function* nextStops(pool: Cafe[], walk: Stop[], outing: Outing): Generator<Stop, undefined> {
  const last = walk.at(-1);
  const choices = pool
    .filter((cafe) => !last || distanceM(last.cafe, cafe) <= LONGEST_LEG_M)
    .filter((cafe) => walk.every((stop) => differs(cafe, stop.cafe)))
    .map((cafe) => ({ cafe, cost: cost(cafe, last?.cafe ?? outing.centre, walk, outing) }))
    .sort((a, b) => a.cost - b.cost);
  for (const { cafe } of choices) {
    const stop = stopAt(cafe, last, outing);
    if (stop) yield stop;
  }
}

/** Every order in which the remaining cafes can be visited. */
function orders(remaining: Cafe[], walk: Stop[], outing: Outing): Stop[][] {
  if (remaining.length === 0) return [walk];
  return remaining.flatMap((cafe) => {
    const stop = stopAt(cafe, walk.at(-1), outing);
    return stop
      ? orders(
          remaining.filter((other) => other !== cafe),
          [...walk, stop],
          outing,
        )
      : [];
  });
}

function toStopCard({ cafe, travelMin, arriveMs }: Stop, outing: Outing): RecommendedCafe {
  const card = explain(cafe, ['kissaten', 'specialty', 'ownRoast', 'independent'], outing);
  if (cafe.hours.length > 0) card.reasons.splice(-1, 0, 'openOnArrival');
  else card.unknown = ['hours'];
  return { ...card, stop: { travelMin, arriveAt: new Date(arriveMs).toISOString() } };
}

/** The longest walk from any of the best few first stops, in its quickest order. */
function walkWithin(radiusM: number, outing: Outing): Stop[] {
  const test = (cafe: Cafe) => hasSeats(cafe) && !cafe.positionRough;
  const pool = (['confirmed', 'unconfirmed'] as const).flatMap((match) =>
    outing.find({ filters: ['openNow'], match, test }, radiusM, POOL_SIZE),
  );
  let longest: Stop[] = [];
  let tries = 0;
  for (const first of nextStops(pool, [], outing)) {
    const walk = [first];
    while (walk.length < MAX_STOPS) {
      const stop = nextStops(pool, walk, outing).next().value;
      if (!stop) break;
      walk.push(stop);
    }
    if (walk.length > longest.length) longest = walk;
    if (longest.length === MAX_STOPS || (longest.length >= MIN_STOPS && ++tries > TRIES_FOR_A_FOURTH)) break;
  }
  if (longest.length < MIN_STOPS) return [];
  return orders(
    longest.map((stop) => stop.cafe),
    [],
    outing,
  ).reduce((best, order) => (order.at(-1)!.arriveMs < best.at(-1)!.arriveMs ? order : best), longest);
}

/** Three or four different cafes; none where no such walk is to be had, even farther out. */
export function planWalk(outing: Outing): RecommendedSection {
  const [fromM, toM] = usualReach(outing);
  let radiusM = fromM;
  let walk = walkWithin(radiusM, outing);
  while (walk.length === 0 && radiusM < toM) walk = walkWithin((radiusM = roundRadius(radiusM + 1)), outing);
  return { id: 'hopping', radiusM, cafes: walk.map((stop) => toStopCard(stop, outing)) };
}
