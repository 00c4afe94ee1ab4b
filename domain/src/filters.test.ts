import { expect, test } from 'vitest';
import { blankCafe } from './blank-cafe';
import { matchFilters, toggleFilter } from './filters';

const cafe = (known) => blankCafe({ id: 'a', name: 'A', lat: 35, lng: 139, prefectureCode: 13, ...known });

test.each([
  [{ wifi: true, outlets: true }, ['wifi', 'outlets'], 'confirmed'],
  [{ wifi: true }, ['wifi', 'outlets'], 'unconfirmed'],
  [{ wifi: false }, ['wifi', 'outlets'], null],
  [{ smoking: 'separated' }, ['smokingOk'], 'confirmed'],
  [{ smoking: 'separated' }, ['nonSmoking'], null],
  [{}, ['nonSmoking'], 'unconfirmed'],
  [{}, ['openNow'], 'unconfirmed'],
  [{ chainId: 'a-chain' }, ['independent'], null],
])('%j under %j is %s', (known, filters, match) => {
  expect(matchFilters(cafe(known), filters, { atMs: 0, stayMin: 0 })).toBe(match);
});

test('one smoking chip turns the other off', () => {
  expect(toggleFilter(['wifi', 'smokingOk'], 'nonSmoking')).toEqual(['wifi', 'nonSmoking']);
  expect(toggleFilter(['wifi', 'nonSmoking'], 'nonSmoking')).toEqual(['wifi']);
});
