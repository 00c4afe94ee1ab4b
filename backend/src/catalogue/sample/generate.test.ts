import { expect, test } from 'vitest';
import { CHAIN_NAMES } from '@cafe-finder/domain/chain-names';
import { CAFE_KINDS, YES_NO_FACTS } from '@cafe-finder/domain/facts';
import { distanceM, type Point } from '@cafe-finder/domain/geo';
import { cafeSchema } from '@cafe-finder/domain/schemas/cafe';
import { SHIBUYA } from '../../../test/cafes';
import { generateSampleCafes } from './generate';

const cafes = generateSampleCafes();
const distinct = <T>(values: T[]) => new Set(values);
const countWithin = (metres: number, point: Point) =>
  cafes.filter((cafe) => distanceM(point, cafe) < metres).length;

test('has at least 35,000 valid cafes of every kind, in all 47 prefectures', () => {
  expect(distinct(cafes.map(({ id }) => id)).size).toBeGreaterThanOrEqual(35_000);
  expect(cafes.find((cafe) => !cafeSchema.safeParse(cafe).success)).toBeUndefined();
  expect(distinct(cafes.map(({ prefectureCode }) => prefectureCode)).size).toBe(47);
  expect(distinct(cafes.map(({ kind }) => kind))).toEqual(new Set(CAFE_KINDS));
});

test('a seed always gives the same cafes, and another seed gives others', () => {
  expect(generateSampleCafes(7, 50)).toEqual(generateSampleCafes(7, 50));
  expect(generateSampleCafes(8, 50)).not.toEqual(generateSampleCafes(7, 50));
});

test('is dense in the big cities, thin in the mountains and empty at sea', () => {
  expect(countWithin(1000, SHIBUYA)).toBeGreaterThan(100);
  expect(countWithin(2000, { lat: 33.59, lng: 130.4 })).toBeGreaterThan(100);
  expect(countWithin(10_000, { lat: 37.02, lng: 139.39 })).toBeLessThan(15);
  expect(countWithin(3000, { lat: 35.5, lng: 139.9 })).toBe(0);
});

test.each(YES_NO_FACTS)('%s is yes, no and unknown, and has an origin exactly when known', (fact) => {
  expect(distinct(cafes.map((cafe) => cafe[fact]))).toEqual(new Set([true, false, null]));
  expect(cafes.find((cafe) => (cafe[fact] !== null) !== fact in cafe.origins)).toBeUndefined();
});

test('has unknown, overnight, all-day and split hours', () => {
  const spans = cafes.flatMap(({ hours }) => hours);
  expect(cafes.some(({ hours }) => hours.length === 0)).toBe(true);
  expect(cafes.some(({ hours }) => hours.length > 7)).toBe(true);
  expect(spans.some(({ open, close }) => close < open)).toBe(true);
  expect(spans.some(({ open, close }) => close === open)).toBe(true);
});

test('its chains are not real ones, and their facts are marked as typical of the chain', () => {
  const branches = cafes.filter(({ chainId }) => chainId);
  expect(branches.length).toBeGreaterThan(1000);
  expect(
    branches.find(({ chainId, origins }) => chainId! in CHAIN_NAMES || origins.smoking?.by !== 'chain'),
  ).toBeUndefined();
});
