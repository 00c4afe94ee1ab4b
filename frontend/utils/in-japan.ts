import type { Box, Point } from '@cafe-finder/domain/geo';

/** Coarse boxes that hold every inhabited island, and keep out Korea, Taiwan, China and Primorye. */
const JAPAN: Box[] = [
  [122.9, 24, 131.5, 29.5], // Okinawa and Amami
  [128.3, 29.5, 132.3, 34], // Kyushu
  [129.1, 34, 129.65, 34.75], // Tsushima
  [129.65, 32.5, 137, 36.5], // Western Honshu, Shikoku and Oki
  [135, 33, 142.3, 41.6], // Eastern Honshu
  [139.2, 41.3, 146, 45.6], // Hokkaido
  [139, 24, 142.5, 33], // Izu and Ogasawara islands
];

export const isInJapan = ({ lat, lng }: Point): boolean =>
  JAPAN.some(([west, south, east, north]) => lng >= west && lng <= east && lat >= south && lat <= north);
