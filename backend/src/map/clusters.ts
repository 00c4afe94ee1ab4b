import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Box } from '@cafe-finder/domain/geo';
import { worldSize, worldX, worldY, zoomOfSize } from '@cafe-finder/domain/mercator';
import type { ProjectedTree } from './projected-tree';

/** The least distance between two markers, and the side of a grid cell, in dp. */
const GAP_DP = 44;
/** From here in (about 1.4 m to a dp) only cafes on one spot share a marker. */
const STREET_ZOOM = 16.5;
const SPOT_M = 4;
const MOST_AT_STREET_ZOOM = 600;
const MOST_CELLS = 1500;

/** Cafes under one marker. Lengths are in world units. */
export class Group {
  count = 0;
  x = 0;
  y = 0;
  left = Infinity;
  top = Infinity;
  right = -Infinity;
  bottom = -Infinity;

  /** `first` is the tree position of one of the cafes. */
  constructor(readonly first: number) {}

  cover(x: number, y: number): void {
    if (x < this.left) this.left = x;
    if (x > this.right) this.right = x;
    if (y < this.top) this.top = y;
    if (y > this.bottom) this.bottom = y;
  }
}

/** One group for each of `size` slots that `slotOf` fills, at the mean of its cafes. */
function gather(
  { xs, ys }: ProjectedTree,
  matches: Uint32Array,
  size: number,
  slotOf: (x: number, y: number, index: number) => number,
): Group[] {
  const slots = new Array<Group | undefined>(size).fill(undefined);
  for (let index = 0; index < matches.length; index++) {
    const at = matches[index]!;
    const x = xs[at]!;
    const y = ys[at]!;
    const group = (slots[slotOf(x, y, index)] ??= new Group(at));
    group.count++;
    group.x += x;
    group.y += y;
    group.cover(x, y);
  }
  const groups = slots.filter((group) => group !== undefined);
  for (const group of groups) {
    group.x /= group.count;
    group.y /= group.count;
  }
  return groups.sort((a, b) => b.count - a.count || a.first - b.first);
}

/** Joins each group to the nearest earlier one within `gap`, which keeps its place. Null past `limit`. */
function thinOut(groups: Group[], gap: number, limit: number): Group[] | null {
  const kept: Group[] = [];
  const joins: [host: Group, guest: Group][] = [];
  for (const group of groups) {
    let host: Group | undefined;
    let least = gap * gap;
    for (const other of kept) {
      const apart = (other.x - group.x) ** 2 + (other.y - group.y) ** 2;
      if (apart >= least) continue;
      least = apart;
      host = other;
    }
    if (host) joins.push([host, group]);
    else if (kept.push(group) > limit) return null;
  }
  for (const [host, guest] of joins) {
    host.count += guest.count;
    host.cover(guest.left, guest.top);
    host.cover(guest.right, guest.bottom);
  }
  return kept;
}

/** At most `limit` groups that hold each match once. */
export function cluster(
  projected: ProjectedTree,
  matches: Uint32Array,
  { bbox: [west, south, east, north], width, limit }: { bbox: Box; width: number; limit: number },
): Group[] {
  const [left, top, right, bottom] = [worldX(west), worldY(north), worldX(east), worldY(south)];
  // Half steps of zoom and a grid fixed to the world keep clusters in place while the view slides.
  const zoom = Math.min(22, Math.floor(2 * zoomOfSize(width / (right - left)) + 0.02) / 2);

  if (zoom >= STREET_ZOOM && matches.length <= MOST_AT_STREET_ZOOM) {
    const worldM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(north * RADIANS_PER_DEGREE);
    const singles = gather(projected, matches, matches.length, (_x, _y, index) => index);
    const spots = thinOut(singles, SPOT_M / worldM, limit);
    if (spots) return spots;
  }

  let cell = GAP_DP / worldSize(zoom);
  while (((right - left) / cell + 2) * ((bottom - top) / cell + 2) > MOST_CELLS) cell *= Math.SQRT2;
  const perUnit = 1 / cell;
  const step = (unit: number) => Math.floor(unit * perUnit);
  const [firstColumn, firstRow] = [step(left), step(top)];
  const columns = step(right) - firstColumn + 1;
  const cells = gather(
    projected,
    matches,
    columns * (step(bottom) - firstRow + 1),
    (x, y) => (step(y) - firstRow) * columns + step(x) - firstColumn,
  );
  for (let gap = cell; ; gap *= 1.25) {
    const groups = thinOut(cells, gap, limit);
    if (groups) return groups;
  }
}
