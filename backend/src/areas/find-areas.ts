import { distanceM, type Point } from '@cafe-finder/domain/geo';
import { postalDigits } from '@cafe-finder/domain/postal-code';
import type { Area, AreaQuery } from '@cafe-finder/domain/schemas/area';
import type { AreaTable } from './area-table';
import { cafeDensity } from './cafe-density';
import { matchNames } from './match-names';
import { findPostalCode } from './postal-codes';

const MOST_AREAS = 10;

/** The most for a place close by, and nothing from about 300 km. */
const nearness = (metres: number) => Math.max(0, 12 - 2 * Math.log2(1 + metres / 5000));

/** Best first: by the fit of the name, the kind of place, the cafes around it and the way there. */
export function findAreas(table: AreaTable, cafes: readonly Point[], { q, lat, lng }: AreaQuery): Area[] {
  const digits = postalDigits(q);
  if (digits) return findPostalCode(table, digits);

  const from = lat === undefined || lng === undefined ? null : { lat, lng };
  const cafesAround = cafeDensity(cafes);
  const matches = matchNames(table, q);
  for (const match of matches) {
    match.score += 1.5 * Math.log2(1 + cafesAround(match.area));
    if (from) match.score += nearness(distanceM(from, match.area));
  }

  const best = new Map<string, Area>();
  for (const { area } of matches.sort((a, b) => b.score - a.score)) {
    const label = `${area.within} ${area.name}`;
    if (!best.has(label)) best.set(label, area);
    if (best.size === MOST_AREAS) break;
  }
  return [...best.values()];
}
