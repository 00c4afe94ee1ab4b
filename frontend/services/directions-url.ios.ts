import type { Point } from '@cafe-finder/domain/geo';

export const directionsUrl = ({ lat, lng }: Point) => `https://maps.apple.com/?daddr=${lat},${lng}`;
