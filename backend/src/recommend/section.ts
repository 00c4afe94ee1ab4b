import type { Fact } from '@cafe-finder/domain/facts';
import type { Verdict } from '@cafe-finder/domain/filters';
import type { ListId } from '@cafe-finder/domain/recommendations';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Criteria } from '../search/sieve';
import type { Outing } from './outing';
import type { Mention } from './reasons';

export interface Section {
  id: ListId;
  /** True when known facts bear out the heading, false when they contradict it, null when they do not say. */
  fits(cafe: Cafe, outing: Outing): Verdict;
  /** Searches that between them find every cafe that fits. Their filters let the index skip the rest. */
  searches?(outing: Outing): Criteria[];
  /** One point is worth being a little under three times as far away. */
  merit(cafe: Cafe, outing: Outing): number;
  mentions: readonly Mention[];
  /** The facts on which `fits` rests, to name those that an unconfirmed cafe lacks. */
  needs?: readonly Fact[];
  /** The radius to start from and the one to widen to. By default the outing's, and a few times that. */
  reach?(outing: Outing): [fromM: number, toM: number];
  /** The hours of the day in Japan at which it moves up the page. */
  peakHours?: [from: number, to: number];
  takesSeatless?: boolean;
  byCar?: boolean;
}
