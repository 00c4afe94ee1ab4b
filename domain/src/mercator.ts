import { RADIANS_PER_DEGREE, type Box, type Point } from './geo';

/** The latitude at which the square Web Mercator world ends. */
const EDGE_LAT = 85.0511;
const WORLD_AT_ZOOM_0 = 256;

export const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

/** Across and down the world map, from 0 to 1. */
export const worldX = (lng: number) => lng / 360 + 0.5;
export const worldY = (lat: number) =>
  0.5 - Math.atanh(Math.sin(clamp(lat, -EDGE_LAT, EDGE_LAT) * RADIANS_PER_DEGREE)) / (2 * Math.PI);

export const lngAt = (x: number) => (x - 0.5) * 360;
export const latAt = (y: number) => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;

/** The world's width in dp at a zoom, and the reverse. */
export const worldSize = (zoom: number) => WORLD_AT_ZOOM_0 * 2 ** zoom;
export const zoomOfSize = (size: number) => Math.log2(size / WORLD_AT_ZOOM_0);

export const boxHolds = ([west, south, east, north]: Box, { lat, lng }: Point) =>
  lng >= west && lng <= east && lat >= south && lat <= north;
