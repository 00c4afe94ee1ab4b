import { RADIANS_PER_DEGREE, type Point } from '@cafe-finder/domain/geo';
import { dayStartMs, HOUR_MS, japanDay, MINUTE_MS } from '@cafe-finder/domain/hours/japan-time';
import { openStatus } from '@cafe-finder/domain/hours/open-status';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Branch } from '../search/cafe-tree';
import { findNearest } from '../search/find-nearest';
import { Sieve, type Criteria } from '../search/sieve';
import type { Taste } from './taste';

const RADII_M = [2000, 5000, 10_000, 20_000];
export const FARTHEST_M = 50_000;
/** The search widens until it holds this many cafes. */
const ENOUGH_CAFES = 40;
const AHEAD_DEGREES = 60;
const LATE_HOUR = 22;
const NIGHT_ENDS_HOUR = 4;

export const hasSeats = (cafe: Cafe): boolean => !cafe.mayHaveNoSeats && cafe.kind !== 'beanShop';

/** The smallest round radius that reaches a distance. */
export const roundRadius = (metres: number): number =>
  RADII_M.find((radius) => radius >= metres) ?? FARTHEST_M;

/** One request's place, time and person, with the questions that sections ask of them. */
export class Outing {
  /** What counts as near here: wider where cafes are few. */
  readonly radiusM: number;
  /** The instant at which a cafe must be open to count as open late tonight. */
  readonly lateMs: number;
  private readonly minutesLeft = new Map<Cafe, number>();

  constructor(
    readonly tree: Branch,
    readonly centre: Point,
    readonly atMs: number,
    readonly taste: Taste,
    private readonly heading?: number,
  ) {
    const enough = RADII_M.find(
      (withinM) => this.find({ test: hasSeats }, withinM, ENOUGH_CAFES).length === ENOUGH_CAFES,
    );
    const widest = RADII_M.at(-1)!;
    this.radiusM = enough ?? (this.find({ test: hasSeats }, widest, 1).length > 0 ? widest : FARTHEST_M);
    const evening = dayStartMs(japanDay(atMs - NIGHT_ENDS_HOUR * HOUR_MS));
    this.lateMs = Math.max(atMs, evening + LATE_HOUR * HOUR_MS);
  }

  find(criteria: Criteria, withinM: number, limit: number): Cafe[] {
    const sieve = new Sieve({ atMs: this.atMs, ...criteria });
    return findNearest(this.tree, this.centre, sieve, { limit, withinM }).map((hit) => hit.cafe);
  }

  /** Minutes until the cafe shuts: 0 when it is shut, null when its hours are unknown. */
  openMin(cafe: Cafe): number | null {
    if (cafe.hours.length === 0) return null;
    let minutes = this.minutesLeft.get(cafe);
    if (minutes === undefined) {
      const status = openStatus(cafe, this.atMs);
      minutes = status.state === 'open' ? ((status.closesAt ?? Infinity) - this.atMs) / MINUTE_MS : 0;
      this.minutesLeft.set(cafe, minutes);
    }
    return minutes;
  }

  isShut(cafe: Cafe): boolean {
    return this.openMin(cafe) === 0;
  }

  /** Null when the cafe's hours are unknown. */
  staysOpen(cafe: Cafe, minutes: number): boolean | null {
    const left = this.openMin(cafe);
    return left === null ? null : left >= minutes;
  }

  isAhead({ lat, lng }: Point): boolean {
    if (this.heading === undefined) return false;
    const east = (lng - this.centre.lng) * Math.cos(this.centre.lat * RADIANS_PER_DEGREE);
    const turn = Math.atan2(east, lat - this.centre.lat) - this.heading * RADIANS_PER_DEGREE;
    return Math.cos(turn) >= Math.cos(AHEAD_DEGREES * RADIANS_PER_DEGREE);
  }
}
