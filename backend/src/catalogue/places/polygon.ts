import type { Point } from '@cafe-finder/domain/geo';

/** A closed line of [lng, lat] corners. */
export type Ring = number[][];

type Edge = [fromLng: number, fromLat: number, toLng: number, toLat: number];

const BANDS_PER_DEGREE = 20;
const bandOf = (lat: number) => Math.floor(lat * BANDS_PER_DEGREE);

/** Gives a test of whether rings enclose a point, by the even-odd rule, which covers holes and islands. */
export function insideTest(rings: Ring[]): (point: Point) => boolean {
  const bands = new Map<number, Edge[]>();
  for (const ring of rings) {
    for (let at = 1; at < ring.length; at++) {
      const edge = [...ring[at - 1]!, ...ring[at]!] as Edge;
      const last = bandOf(Math.max(edge[1], edge[3]));
      for (let band = bandOf(Math.min(edge[1], edge[3])); band <= last; band++) {
        if (!bands.get(band)?.push(edge)) bands.set(band, [edge]);
      }
    }
  }
  return ({ lat, lng }) => {
    let inside = false;
    for (const [fromLng, fromLat, toLng, toLat] of bands.get(bandOf(lat)) ?? []) {
      if (fromLat > lat === toLat > lat) continue;
      if (lng < fromLng + ((lat - fromLat) * (toLng - fromLng)) / (toLat - fromLat)) inside = !inside;
    }
    return inside;
  };
}
