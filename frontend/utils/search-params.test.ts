import type { Search } from '@/stores/search';
import { readSearchParams, writeSearchParams } from './search-params';

test('a search survives the trip through an address', () => {
  const search: Search = {
    filters: ['openNow', 'wifi'],
    atMs: Date.parse('2027-01-09T10:30+09:00'),
    stayMin: 120,
    match: 'unconfirmed',
    place: { lat: 26.2124, lng: 127.6792, label: '那覇市', rough: true },
  };
  expect(readSearchParams(writeSearchParams(search))).toEqual(search);
});

test('what cannot be read falls back, and the rest is kept', () => {
  const params = {
    filters: 'pool,smokingOk,nonSmoking',
    at: '5',
    stayMin: '-1',
    match: 'x',
    lat: '',
    lng: '139',
  };
  expect(readSearchParams(params)).toEqual({
    filters: ['nonSmoking'],
    atMs: null,
    stayMin: 0,
    match: 'confirmed',
    place: null,
  });
});
