import { worldX, worldY } from '@cafe-finder/domain/mercator';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { scheduleSchema } from '@cafe-finder/domain/schemas/hours';
import type { Branch } from '../search/cafe-tree';
import type { Catalogue } from '../search/catalogue';

/** What the map needs of each listing, by its position in the tree. */
export interface ProjectedTree {
  tree: Branch;
  xs: Float64Array;
  ys: Float64Array;
  /** Each listing's `yes`, `unknown` and `hours` side by side: a scan of all Japan then reads memory in order. */
  traits: Int32Array;
  /** Equal for cafes with the same hours, so that a search works each schedule out once. */
  schedules: Uint32Array;
  scheduleCount: number;
}

const SCHEDULE_FIELDS = scheduleSchema.keyof().options;
const scheduleKeys = new WeakMap<Cafe, string>();

function scheduleKey(cafe: Cafe): string {
  if (cafe.hours.length === 0) return '';
  let key = scheduleKeys.get(cafe);
  if (!key) scheduleKeys.set(cafe, (key = JSON.stringify(SCHEDULE_FIELDS.map((field) => cafe[field]))));
  return key;
}

function project(tree: Branch): ProjectedTree {
  const { length } = tree.listings;
  const [xs, ys, schedules] = [new Float64Array(length), new Float64Array(length), new Uint32Array(length)];
  const traits = new Int32Array(length * 3);
  const numbers = new Map<string, number>();
  tree.listings.forEach(({ cafe, lat, lng, yes, unknown, hours }, at) => {
    const key = scheduleKey(cafe);
    if (!numbers.has(key)) numbers.set(key, numbers.size);
    xs[at] = worldX(lng);
    ys[at] = worldY(lat);
    traits.set([yes, unknown, hours], at * 3);
    schedules[at] = numbers.get(key)!;
  });
  return { tree, xs, ys, traits, schedules, scheduleCount: numbers.size };
}

const projected = new WeakMap<Catalogue, { version: number; value: ProjectedTree }>();

export function projectedTree(catalogue: Catalogue): ProjectedTree {
  let known = projected.get(catalogue);
  if (known?.version !== catalogue.version)
    projected.set(catalogue, (known = { version: catalogue.version, value: project(catalogue.tree) }));
  return known.value;
}
