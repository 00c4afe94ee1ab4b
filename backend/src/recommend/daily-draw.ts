import { EARTH_RADIUS_M, type Point } from '@cafe-finder/domain/geo';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { toVector, type Branch } from '../search/cafe-tree';

/** An entry of the draw is a 32-bit ticket and a listing's position, in one exact number. */
const POSITIONS = 2 ** 21;

function mix(hash: number, part: number): number {
  const stirred = Math.imul(hash ^ part, 0x85ebca6b);
  return (stirred ^ (stirred >>> 15)) >>> 0;
}

/** Each listing's id as a number, or 0 until first needed. A tree keeps its ids in their positions. */
const idHashes = new WeakMap<Branch, Uint32Array>();

function hashOf(id: string): number {
  let hash = 1;
  for (let at = 0; at < id.length; at++) hash = mix(hash, id.charCodeAt(at));
  return hash;
}

/**
 * The cafes within a radius, shuffled for the day. A cafe's ticket rests on its id and the day alone,
 * so a few steps down the street leave the order as it was.
 */
export function* dailyDraw(tree: Branch, centre: Point, withinM: number, day: number): Generator<Cafe> {
  const { listings } = tree;
  const hashes = idHashes.get(tree) ?? new Uint32Array(listings.length);
  idHashes.set(tree, hashes);
  const from = toVector(centre);
  const bound = (withinM / EARTH_RADIUS_M) ** 2;
  const salt = mix(day, 0x9e3779b1);
  const entries: number[] = [];

  const isInside = (position: number) => {
    const { x, y, z } = listings[position]!;
    return (x - from.x) ** 2 + (y - from.y) ** 2 + (z - from.z) ** 2 <= bound;
  };
  const visit = (branch: Branch) => {
    if (branch.squaredGap(from) > bound) return;
    const allInside = branch.squaredReach(from) <= bound;
    if (branch.children && !allInside) return branch.children.forEach(visit);
    for (let position = branch.start; position < branch.end; position++) {
      if (!allInside && !isInside(position)) continue;
      const hash = (hashes[position] ||= hashOf(listings[position]!.cafe.id));
      entries.push(mix(mix(hash, salt), day) * POSITIONS + position);
    }
  };
  visit(tree);
  for (const entry of new Float64Array(entries).sort()) yield listings[entry % POSITIONS]!.cafe;
}
