import KDBush from 'kdbush';
import { distanceM, EARTH_RADIUS_M, RADIANS_PER_DEGREE, type Point } from '@cafe-finder/domain/geo';

const FIRST_RADIUS_M = 250;

/** Indexes points, and gives a function that finds the nearest accepted one within a distance. */
export function nearestFinder<T extends Point>(points: readonly T[]) {
  const index = new KDBush(points.length);
  for (const { lng, lat } of points) index.add(lng, lat);
  index.finish();

  function nearestWithin(from: Point, radiusM: number, accepts?: (point: T) => boolean) {
    const north = radiusM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
    const east = north / Math.cos(from.lat * RADIANS_PER_DEGREE);
    let best: T | undefined;
    let bestM = radiusM;
    for (const at of index.range(from.lng - east, from.lat - north, from.lng + east, from.lat + north)) {
      const point = points[at]!;
      if (accepts && !accepts(point)) continue;
      const metres = distanceM(from, point);
      if (metres < bestM) [best, bestM] = [point, metres];
    }
    return best;
  }

  return (from: Point, reachM: number, accepts?: (point: T) => boolean): T | undefined => {
    for (let radiusM = FIRST_RADIUS_M; radiusM < reachM; radiusM *= 3) {
      const found = nearestWithin(from, radiusM, accepts);
      if (found) return found;
    }
    return nearestWithin(from, reachM, accepts);
  };
}
