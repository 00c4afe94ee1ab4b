import { expect, test } from 'vitest';
import { CHAIN_NAMES } from '@cafe-finder/domain/chain-names';
import { testBackend } from '../../test/backend';
import { makeCafe } from '../../test/cafes';
import { saveBaseCafes } from '../database/cafe-rows';
import { nameMatcher, prepareNames, treeForName } from './name-match';

const starbucks = Object.keys(CHAIN_NAMES).find((id) => CHAIN_NAMES[id]!.en.startsWith('Starbucks'));
const cafes = [
  makeCafe({ name: '喫茶 星', nameKana: 'キッサホシ' }),
  makeCafe({ name: 'Café Tsubame' }),
  makeCafe({ name: 'スターバックス 渋谷店', chainId: starbucks }),
  makeCafe({ name: '珈琲 月' }),
  makeCafe({ name: '&' }),
];

test.each([
  ['喫茶星', ['喫茶 星']],
  ['ﾎｼ', ['喫茶 星']],
  ['hoshi kissa', ['喫茶 星']],
  ['ＣＡＦＥ', ['Café Tsubame']],
  ['つばめ', ['Café Tsubame']],
  ['starbucks 渋谷', ['スターバックス 渋谷店']],
  ['starbucks 新宿', []],
  ['tsuki', []],
  ['&', ['&']],
  ['%', []],
])('%s finds %j', async (q, names) => {
  expect(cafes.filter(nameMatcher(q)).map(({ name }) => name)).toEqual(names);

  const { catalogue } = testBackend({ cafes }).context;
  await prepareNames(catalogue);
  const indexed = treeForName(catalogue, q).listings.map(({ cafe }) => cafe);
  expect(indexed.filter(nameMatcher(q)).map(({ name }) => name)).toEqual(names);
});

test('the index narrows a search, and is not used once the catalogue has changed', async () => {
  const { catalogue, db } = testBackend({ cafes }).context;
  await prepareNames(catalogue);
  expect(treeForName(catalogue, 'tsubame').listings).toHaveLength(1);
  saveBaseCafes(db, [makeCafe({ name: 'つばめ珈琲' })]);
  catalogue.refresh();
  expect(treeForName(catalogue, 'tsubame')).toBe(catalogue.tree);
});
