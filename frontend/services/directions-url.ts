import type { Point } from '@cafe-finder/domain/geo';

export const directionsUrl = ({ lat, lng }: Point) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`;
