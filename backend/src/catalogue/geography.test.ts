import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from '@cafe-finder/domain/geo';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { SHIBUYA } from '../../test/cafes';
import { describeWithData, REAL_DATA_DIR } from '../../test/real-data';
import { scratchFolder } from '../../test/scratch-files';
import { loadGeography } from './geography';
import { MUNICIPAL_POINTS, nearestMunicipality } from './places/municipal-points';

const square = (west: number, south: number, side: number) =>
  [
    [0, 0],
    [0, 1],
    [1, 1],
    [1, 0],
    [0, 0],
  ].map(([x, y]) => [west + x! * side, south + y! * side]);

/** A town with an enclave of another prefecture in its middle. */
const AREA_FILES = {
  'areas/boundaries.topojson': JSON.stringify({
    type: 'Topology',
    arcs: [square(139, 35.5, 0.3), square(139.1, 35.6, 0.1)],
    objects: {
      areas: {
        type: 'GeometryCollection',
        geometries: [
          {
            type: 'Polygon',
            arcs: [[0], [1]],
            properties: { N03_003: '外郡', N03_004: '外ケ原町', N03_007: '13901' },
          },
          {
            type: 'Polygon',
            arcs: [[1]],
            properties: { N03_003: '離島支庁', N03_004: '内村', N03_007: '14901' },
          },
        ],
      },
    },
  }),
  'areas/towns.csv': [
    '都道府県コード,都道府県名,市区町村名,大字町丁目名,緯度（代表点）,経度（代表点）',
    '13,東京都,外郡外ヶ原町,一番町,35.65,139.08',
    '13,東京都,外郡外ヶ原町,浜町,35.501,139.05',
    '13,東京都,外郡外ヶ原町,点なし町,,',
    '14,神奈川県,内村,境,35.65,139.101',
  ].join('\n'),
  'areas/stations.csv': [
    'name,original_name,name_kana,lat,lng,closed',
    '旧境,旧境,きゅうさかい,35.65,139.099,1',
    '本町(東京),本町,ほんちょう,35.659,139.099,0',
  ].join('\n'),
};

test('names the nearest town on this side of a border, and the nearest open station', async () => {
  const geography = await loadGeography(scratchFolder(AREA_FILES));
  expect(geography.place({ lat: 35.65, lng: 139.099 })).toEqual({
    prefectureCode: 13,
    municipality: '外郡外ケ原町',
    nearestTown: '東京都外郡外ケ原町一番町',
    station: { name: '本町', nameLatin: 'Honcho', distanceM: 1001 },
  });
});

test('an enclave belongs to its own municipality', async () => {
  const geography = await loadGeography(scratchFolder(AREA_FILES));
  expect(geography.place({ lat: 35.65, lng: 139.19 })).toEqual({
    prefectureCode: 14,
    municipality: '内村',
    nearestTown: '神奈川県内村',
  });
});

test('a point just off the outline goes to the nearest town', async () => {
  const geography = await loadGeography(scratchFolder(AREA_FILES));
  expect(geography.place({ lat: 35.499, lng: 139.05 })?.nearestTown).toBe('東京都外郡外ヶ原町浜町');
});

test('with no area files, every capital is in its prefecture and other countries are outside', async () => {
  const geography = await loadGeography(scratchFolder());
  for (const capital of PREFECTURES)
    expect(geography.place(capital)).toEqual({ prefectureCode: capital.code });
  for (const [lat, lng] of [
    [35.18, 129.07],
    [25.03, 121.56],
    [0, 0],
    [90, 0],
  ] as const) {
    expect(geography.place({ lat, lng })).toBeNull();
  }
});

test('a broken area file is named with its fault', async () => {
  await expect(loadGeography(scratchFolder({ 'areas/towns.csv': 'a,b\n1,2' }))).rejects.toThrow(
    /towns\.csv: it has no column 都道府県名/,
  );
});

test('the index finds what a scan of every point finds', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
  fc.assert(
    fc.property(fc.record({ lat: degrees(31, 44), lng: degrees(130, 144) }), (point) => {
      const least = Math.min(...MUNICIPAL_POINTS.map((other) => distanceM(point, other)));
      const found = nearestMunicipality(point, 200_000);
      expect(found && distanceM(point, found)).toBe(least < 200_000 ? least : undefined);
    }),
  );
});

describeWithData('areas/towns.csv', 'the real area files', () => {
  test('place Shibuya Station and every capital', { timeout: 60_000 }, async () => {
    const geography = await loadGeography(REAL_DATA_DIR);
    expect(geography.place(SHIBUYA)?.nearestTown).toMatch(/^東京都渋谷区./);
    for (const capital of PREFECTURES) expect(geography.place(capital)?.prefectureCode).toBe(capital.code);
  });
});
