import { EARTH_RADIUS_M, type Point } from '@cafe-finder/domain/geo';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { toVector, type Branch } from './cafe-tree';
import type { Sieve } from './sieve';

/** A place in the order of a search: by the squared chord to the centre, then by id. */
export interface Rank {
  chord2: number;
  id: string;
}

export interface Hit extends Rank {
  cafe: Cafe;
}

export interface Reach {
  limit: number;
  withinM?: number;
  after?: Rank;
}

const comesBefore = (chord2: number, id: string, other: Rank) =>
  chord2 < other.chord2 || (chord2 === other.chord2 && id < other.id);

const squaredChord = (metres: number) => (2 * Math.sin(metres / EARTH_RADIUS_M / 2)) ** 2;

/** The nearest cafes that pass the sieve, nearest first. */
export function findNearest(
  tree: Branch,
  centre: Point,
  sieve: Sieve,
  { limit, withinM, after }: Reach,
): Hit[] {
  const from = toVector(centre);
  const hits: Hit[] = [];
  let bound = withinM === undefined ? Infinity : squaredChord(withinM);

  const scan = ({ listings, start, end }: Branch) => {
    for (let at = start; at < end; at++) {
      const listing = listings[at]!;
      if (!sieve.allows(listing)) continue;
      const x = listing.x - from.x;
      const y = listing.y - from.y;
      const z = listing.z - from.z;
      const chord2 = x * x + y * y + z * z;
      if (chord2 > bound || (after && chord2 < after.chord2)) continue;
      const { id } = listing.cafe;
      if ((chord2 === after?.chord2 && id <= after.id) || !sieve.confirms(listing)) continue;

      let place = hits.length;
      for (; place > 0 && comesBefore(chord2, id, hits[place - 1]!); place--) hits[place] = hits[place - 1]!;
      hits[place] = { chord2, id, cafe: listing.cafe };
      if (hits.length > limit) hits.pop();
      if (hits.length === limit) bound = hits[limit - 1]!.chord2;
    }
  };

  const visit = (branch: Branch, gap: number) => {
    if (gap > bound || !sieve.enters(branch) || (after && branch.squaredReach(from) < after.chord2)) return;
    if (!branch.children) return scan(branch);
    const [low, high] = branch.children;
    const lowGap = low.squaredGap(from);
    const highGap = high.squaredGap(from);
    if (lowGap <= highGap) visit(low, lowGap);
    visit(high, highGap);
    if (lowGap > highGap) visit(low, lowGap);
  };

  visit(tree, 0);
  return hits;
}
