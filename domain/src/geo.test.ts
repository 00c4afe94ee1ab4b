import { expect, test } from 'vitest';
import { distanceM, formatDistance } from './geo';

test('a degree of latitude is 111,195 m', () => {
  expect(distanceM({ lat: 35, lng: 139 }, { lat: 36, lng: 139 })).toBeCloseTo(111_195, 0);
});

test('opposite points are half the globe apart', () => {
  expect(distanceM({ lat: 35, lng: 139 }, { lat: -35, lng: -41 })).toBeCloseTo(20_015_114, 0);
});

test.each([
  [850, '850 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [1249, '1.2 km'],
])('%d m reads as %s', (metres, text) => {
  expect(formatDistance(metres)).toBe(text);
});
