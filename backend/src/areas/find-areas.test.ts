import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { distanceM, type Point } from '@cafe-finder/domain/geo';
import { areaListSchema } from '@cafe-finder/domain/schemas/area';
import { writeAreaFiles } from '../../test/area-files';
import { scratchDir, testBackend } from '../../test/backend';
import { SHIBUYA } from '../../test/cafes';
import { allPostalCodes } from '../../test/postal-codes';
import { describeWithData, REAL_DATA_DIR } from '../../test/real-data';
import { loadAreaTable, prepareAreas, type AreaTable } from './area-table';
import { findAreas } from './find-areas';

const SLOW_MS = 120_000;
const someCodes = allPostalCodes().filter((_code, index) => index % 10 === 0);

function withTable(dataDirIn: (scratch: string) => string) {
  let table: AreaTable;
  let scratch: string;
  beforeAll(async () => {
    scratch = mkdtempSync(join(tmpdir(), 'cafe-finder-'));
    table = await loadAreaTable(dataDirIn(scratch), scratch, expect.unreachable);
  }, SLOW_MS);
  afterAll(() => rmSync(scratch, { recursive: true }));
  return (q: string, from?: Point, cafes: Point[] = []) => findAreas(table, cafes, { q, ...from });
}

function searchCases(find: ReturnType<typeof withTable>) {
  test.each(['渋谷', 'しぶや', 'ｼﾌﾞﾔ', 'shibuya', '渋谷駅', 'Shibuya Station', 'Shibuya, Tokyo'])(
    '%s puts Shibuya first',
    (q) => {
      expect(distanceM(find(q)[0]!, SHIBUYA)).toBeLessThan(1000);
    },
  );

  test('千駄ケ谷 and 千駄ヶ谷 are the same place', () => {
    expect(find('千駄ケ谷')[0]?.within).toBe('東京都渋谷区');
    expect(find('千駄ヶ谷')).toEqual(find('千駄ケ谷'));
  });

  test.each(['きょうと', 'kyoto', 'kyouto', 'Kyōto'])('%s puts Kyoto first', (q) => {
    expect(find(q)[0]).toMatchObject({ name: '京都市', nameLatin: 'Kyoto', prefectureCode: 26 });
  });

  test('仙台 finds 仙台市', () => {
    expect(find('仙台')[0]).toMatchObject({ name: '仙台市', kind: 'city', nameLatin: 'Sendai' });
  });

  test("府中 offers Tokyo's and Hiroshima's, told apart", () => {
    const cities = find('府中').filter(({ name }) => name === '府中市');
    expect(cities.map(({ within }) => within).sort()).toEqual(['広島県', '東京都']);
  });

  test.each(['〒１５０－０００１', '150ー0001', '1500001'])('%s is Jingumae', (q) => {
    const [area] = find(q);
    expect(area).toMatchObject({ name: '〒150-0001 神宮前', kind: 'postalCode', precision: 'town' });
    expect(distanceM(area!, { lat: 35.6691, lng: 139.7078 })).toBeLessThan(500);
  });

  test('001-0010 keeps its zeros and is in Sapporo', () => {
    expect(find('001-0010')).toMatchObject([
      { name: '〒001-0010 北十条西', within: '北海道札幌市北区', precision: 'town' },
    ]);
  });

  test('a name with no known reading gets no Latin form', () => {
    expect(find('渋谷区猿楽町')[0]).toMatchObject({ name: '猿楽町', nameLatin: null });
  });
}

describe('with a few hand-written area files', () => {
  const find = withTable(writeAreaFiles);
  searchCases(find);

  test.each([
    ['東京都渋谷区神宮前1-2-3', '神宮前一丁目'],
    ['渋谷区 神宮前５丁目', '神宮前五丁目'],
    ['jingumae', '神宮前'],
    ['東京都西多摩郡瑞穂町箱根ヶ崎', '箱根ケ崎'],
    ['札幌市北区', '北区'],
    ['shibuy', '渋谷駅'],
    ['沖縄', '沖縄県'],
  ])('%s finds %s', (q, name) => {
    expect(
      find(q)
        .slice(0, 4)
        .map((area) => area.name),
    ).toContain(name);
  });

  test('of namesakes, the one that is named, close by or has more cafes comes first', () => {
    const hiroshima = find('府中 広島')[0]!;
    expect(hiroshima).toMatchObject({ name: '府中市', prefectureCode: 34 });
    expect(find('fuchu', hiroshima)[0]).toEqual(hiroshima);
    expect(find('fuchu', SHIBUYA)[0]?.prefectureCode).toBe(13);
    expect(find('府中', undefined, [hiroshima])[0]).toEqual(hiroshima);
  });

  test.each(['999-9999', '000-0000', '150-00', '15000011', '万世橋', '鶯谷町', '%'])(
    '%s finds nothing',
    (q) => {
      expect(find(q)).toEqual([]);
    },
  );

  test('any text gets a well-formed reply', () => {
    const pieces = fc.array(
      fc.constantFrom('東京都', '市', '区', '字', '1-', ' ', 'っ', 'ゃ', 'ー', 'n', ',', '〒', '渋谷区'),
    );
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string({ unit: 'binary' }),
          pieces.map((parts) => parts.join('')),
        ),
        (q) => {
          expect(areaListSchema.safeParse({ areas: find(q) }).success).toBe(true);
        },
      ),
    );
  });
});

describe('with no area files', () => {
  const find = withTable((scratch) => scratch);

  test('postal codes resolve to their municipality or prefecture, and say so', () => {
    expect(new Set(someCodes.map((code) => find(code)[0]?.precision))).toEqual(
      new Set(['municipality', 'prefecture']),
    );
    expect(find('150-0001')).toMatchObject([{ within: '東京都渋谷区', precision: 'municipality' }]);
  });

  test.each(['福岡市', 'はかた', 'naha', '八丈町'])('%s is found', (q) => {
    expect(find(q)[0]?.precision).toBe('municipality');
  });
});

describeWithData('areas/towns.csv', 'with the real area files', () => {
  const find = withTable(() => REAL_DATA_DIR);

  test('the nearest of hundreds of namesakes comes first', () => {
    const town = find('本町', { lat: 32.75, lng: 129.87 }).find(({ kind }) => kind === 'town');
    expect(town?.within).toMatch(/^長崎県/);
  });

  searchCases(find);

  test(
    'at least 94% of every tenth postal code resolve to the town',
    () => {
      const toTown = someCodes.filter((code) => find(code)[0]?.precision === 'town');
      expect(toTown.length / someCodes.length).toBeGreaterThan(0.94);
    },
    SLOW_MS,
  );
});

test('a changed town list replaces its cached table', async () => {
  const dir = writeAreaFiles(scratchDir());
  await prepareAreas(dir, dir);
  writeAreaFiles(dir, {
    'towns.csv': '都道府県名,市区町村名,大字町丁目名,緯度,経度\n東京都,港区,架空町,35.6,139.7\n',
  });
  const table = await loadAreaTable(dir, dir, expect.unreachable);
  expect(findAreas(table, [], { q: '架空' })).toMatchObject([{ name: '架空町' }]);
  expect(readdirSync(dir).filter((name) => name.startsWith('towns-'))).toHaveLength(1);
});

test('damaged area files are reported, and search goes on without them', async () => {
  const dir = writeAreaFiles(scratchDir(), {
    'towns.csv': 'a\n"',
    'stations.csv': 'a\n"',
    'municipalities.json': '{',
  });
  const warn = vi.fn();
  const table = await loadAreaTable(dir, dir, warn);
  expect(warn).toHaveBeenCalledTimes(3);
  expect(findAreas(table, [], { q: '渋谷' })[0]?.name).toBe('渋谷区');
  expect(readdirSync(dir)).toEqual(['areas']);
});

test('GET /api/areas answers a search, and refuses an empty one', async () => {
  const { api } = testBackend();
  const found = await api
    .get('/api/areas')
    .query({ q: '那覇', ...SHIBUYA })
    .expect(200);
  expect(found.body.areas[0]).toMatchObject({ name: '那覇市', nameLatin: 'Naha', prefectureCode: 47 });
  await api.get('/api/areas?q=9999999').expect(200, { areas: [] });
  expect((await api.get('/api/areas?q=%20').expect(400)).body.error.field).toBe('q');
});
