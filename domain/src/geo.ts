export interface Point {
  lat: number;
  lng: number;
}

export type Box = [west: number, south: number, east: number, north: number];

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The pace that Japanese property listings use for "minutes on foot". */
const WALK_M_PER_MIN = 80;
/** Streets are longer than the straight line. */
const STREET_DETOUR = 1.25;

/** Great-circle distance by the haversine formula. */
export function distanceM(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    north * north +
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function formatDistance(metres: number): string {
  const rounded = Math.round(metres);
  return rounded < 1000 ? `${rounded} m` : `${(Math.round(metres / 100) / 10).toFixed(1)} km`;
}

/** An estimate from the straight-line distance; at least one minute. */
export function walkMinutes(metres: number): number {
  return Math.max(1, Math.round((metres * STREET_DETOUR) / WALK_M_PER_MIN));
}
