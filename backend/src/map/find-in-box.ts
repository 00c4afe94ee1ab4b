import { filtersInForce } from '@cafe-finder/domain/filters';
import type { Box } from '@cafe-finder/domain/geo';
import { boxHolds } from '@cafe-finder/domain/mercator';
import type { Branch } from '../search/cafe-tree';
import { Sieve, type Criteria } from '../search/sieve';
import type { ProjectedTree } from './projected-tree';

const [PASSES, FAILS] = [1, 2];
let found = new Uint32Array();

/** The tree positions of the cafes in the box that meet the criteria. The next call overwrites them. */
export function findInBox(
  { tree, traits, schedules, scheduleCount }: ProjectedTree,
  box: Box,
  criteria: Omit<Criteria, 'test'>,
): Uint32Array {
  const [west, south, east, north] = box;
  const { listings } = tree;
  const { filters = [], atMs = 0, stayMin = 0, q } = criteria;
  const keepsAll =
    !q && criteria.match !== 'unconfirmed' && !filtersInForce(filters, { atMs, stayMin }).length;
  const sieve = new Sieve(criteria);
  const verdicts = new Uint8Array(scheduleCount);
  if (found.length < listings.length) found = new Uint32Array(listings.length);
  let count = 0;

  const confirms = (at: number) => {
    if (q) return sieve.confirms(listings[at]!);
    return (verdicts[schedules[at]!] ||= sieve.confirms(listings[at]!) ? PASSES : FAILS) === PASSES;
  };

  const visit = (branch: Branch) => {
    if (branch.west > east || branch.east < west || branch.south > north || branch.north < south) return;
    if (!sieve.enters(branch)) return;
    const inside =
      branch.west >= west && branch.east <= east && branch.south >= south && branch.north <= north;
    if (inside && keepsAll) {
      for (let at = branch.start; at < branch.end; at++) found[count++] = at;
    } else if (branch.children && !inside) {
      branch.children.forEach(visit);
    } else {
      for (let at = branch.start; at < branch.end; at++) {
        if (!sieve.allows({ yes: traits[at * 3]!, unknown: traits[at * 3 + 1]!, hours: traits[at * 3 + 2]! }))
          continue;
        if ((inside || boxHolds(box, listings[at]!)) && confirms(at)) found[count++] = at;
      }
    }
  };

  visit(tree);
  return found.subarray(0, count);
}
