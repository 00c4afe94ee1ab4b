import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { cafeSchema } from '@cafe-finder/domain/schemas/cafe';
import { scratchDir, testBackend } from '../../test/backend';
import { latitudeAt, osmNode, PERMITS_HEADER, permitRow, type Permit } from '../../test/source-files';
import { readCafesSince, saveCafeEdits } from '../database/cafe-rows';
import { importCatalogue } from './import';

const ROASTER = '16 コーヒー製造・加工業(飲料の製造を除く。)';

const permits = (...rows: Permit[]) => ({ 'permits.csv': PERMITS_HEADER + rows.map(permitRow).join('') });
const overpass = (...elements: object[]) => ({ 'osm.json': JSON.stringify({ elements }) });
const geoJson = (...features: object[]) => ({
  'osm.geojson': JSON.stringify({ type: 'FeatureCollection', features }),
});
const north = (metres: number) => ({
  lat: String(latitudeAt(metres)),
  address: `東京都架空市本町9-${metres}`,
});

function operator() {
  const { context, api } = testBackend();
  const dataDir = scratchDir();
  const cafes = () => readCafesSince(context.db, 0).cafes;
  function load(...files: Record<string, string>[]) {
    const paths = files.flatMap(Object.entries).map(([name, content]) => {
      writeFileSync(join(dataDir, name), content);
      return join(dataDir, name);
    });
    return importCatalogue({ db: context.db, dataDir, paths });
  }
  return { ...context, api, cafes, load };
}

async function imported(...files: Record<string, string>[]) {
  const { load, cafes } = operator();
  const summary = await load(...files);
  return { ...summary, cafes: cafes().map((cafe) => cafeSchema.parse(cafe)) };
}

beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => {}));

describe('cleaning', () => {
  it.each([
    ['タリーズコーヒー渋谷スクランブルスクエア店(E0911)', 'タリーズコーヒー渋谷スクランブルスクエア店'],
    ['ＣＡＦＥ　こもれび　架空店（１０６区画）', 'CAFE こもれび 架空店'],
    ['株式会社 架空珈琲', '架空珈琲'],
    ['cafe 501', 'cafe 501'],
    ['架空珈琲 日の出店', '架空珈琲 日の出店'],
  ])('shows %s as %s', async (name, shown) => {
    expect((await imported(permits({ name }))).cafes).toMatchObject([{ name: shown }]);
  });

  it.each<[Permit, string]>([
    [{ name: 'エヌエヌ生命保険 本社カフェ' }, 'staff canteen'],
    [{ name: '西友浦安店内 社員喫茶' }, 'staff canteen'],
    [{ name: '架空珈琲(品川800さ1234)' }, 'van, stall or event'],
    [{ name: '架空珈琲', address: '都内一円' }, 'van, stall or event'],
    [{ name: '架空カフェ', business_type: '⑤ コップ式自動販売機' }, 'vending machine or shop counter'],
    [{ name: 'まんが喫茶 架空' }, 'net cafe or nightlife'],
    [{ name: '架空珈琲 焙煎工場' }, 'factory, office or mail order'],
    [{ name: '架空珈琲', business_type: ROASTER, address: '本町1-2 架空ハイツ203' }, 'home business'],
    [{ name: '架空珈琲', business_type: ROASTER, address: '本町1-2-3-405' }, 'home business'],
    [{ name: '居酒屋 架空' }, 'not a cafe'],
    [{ name: '架空珈琲', lat: '' }, 'no position'],
    [{ name: '架空珈琲', lat: '139.7', lng: '35.66' }, 'outside Japan'],
  ])('leaves out %o: %s', async (permit, reason) => {
    expect(await imported(permits(permit))).toMatchObject({ cafes: [], leftOut: { [reason]: 1 } });
  });

  it('completes the address, and keeps branch, floor, kana and a rough position', async () => {
    const row = {
      name: '森珈琲 駅前店',
      name_kana: 'ﾓﾘｺｰﾋｰ',
      address: '本町１－２ 架空ビル地下１階',
      geocoding_level: '3',
    };
    expect((await imported(permits(row))).cafes).toMatchObject([
      {
        branch: '駅前店',
        floor: 'B1F',
        nameKana: 'モリコーヒー',
        address: '東京都架空市本町1-2 架空ビル地下1階',
        positionRough: true,
      },
    ]);
  });

  it('reads an area of a GeoJSON export at its middle', async () => {
    const geometry = {
      type: 'Polygon',
      coordinates: [
        [
          [139.5, 35.5],
          [139.75, 35.5],
          [139.75, 35.75],
          [139.5, 35.5],
        ],
      ],
    };
    const { cafes, leftOut } = await imported(
      geoJson(
        { geometry, properties: { amenity: 'cafe', name: '四角', level: 1 } },
        { geometry: null, properties: { amenity: 'cafe', name: '無' } },
      ),
    );
    expect(cafes).toMatchObject([{ lat: 35.625, lng: 139.625, floor: '2F' }]);
    expect(leftOut).toEqual({ 'no position': 1 });
  });
});

describe('merging', () => {
  it.each([
    ['ドトールコーヒーショップ', 'ドトールコーヒーショップ沖縄県庁店', 0, 1],
    ['Starbucks', 'スターバックスコーヒー架空店', 90, 1],
    ['Red Stone Coffee', 'レッドストーンコーヒー', 20, 1],
    ['セーヌ', '喫茶 セーヌ', 100, 1],
    ['セーヌ', '喫茶 セーヌ', 3000, 2],
    ['喫茶 さくら', '喫茶 もみじ', 0, 2],
    ['タリーズコーヒー', 'スターバックスコーヒー架空店', 0, 2],
  ])('%s and %s, %i m apart, are %i', async (mapped, name, metres, count) => {
    const { cafes } = await imported(overpass(osmNode(1, { name: mapped }, metres)), permits({ name }));
    expect(cafes).toHaveLength(count);
    expect(cafes).toContainEqual(expect.objectContaining({ lat: latitudeAt(metres) }));
  });

  it('keeps two named branches apart, also with a nameless branch between them', async () => {
    const { cafes } = await imported(
      permits(
        { name: 'ドトールコーヒーショップ東口店' },
        { name: 'ドトールコーヒーショップ西口店', ...north(150) },
      ),
      overpass(osmNode(1, { name: 'ドトール' }, 100)),
    );
    expect(cafes.map(({ branch, lat }) => [branch, lat])).toEqual([
      ['東口店', latitudeAt(0)],
      ['西口店', latitudeAt(100)],
    ]);
  });
});

describe('facts', () => {
  it("ranks a source's statement over chain policy, and dates it by the source", async () => {
    const tags = { name: 'Starbucks', internet_access: 'no', check_date: '2024-05-06' };
    const [cafe] = (await imported(overpass(osmNode(1, tags)))).cafes;
    expect(cafe).toMatchObject({
      chainId: 'starbucks',
      wifi: false,
      sellsBeans: true,
      outlets: null,
      hours: [],
      updatedAt: null,
    });
    expect(cafe!.origins).toEqual({
      wifi: { by: 'stated', sourceId: 'osm', date: '2024-05-06' },
      sellsBeans: { by: 'chain', date: '2023' },
      smoking: { by: 'chain', date: null },
    });
  });

  it('maps OpenStreetMap tags', async () => {
    const tags = {
      name: '森',
      branch: '駅前店',
      'name:en': 'Mori',
      smoking: 'outside',
      'socket:typea': '4',
      cuisine: 'coffee_shop',
      opening_hours: 'Mo 18:00-26:00',
    };
    expect((await imported(overpass(osmNode(1, tags)))).cafes).toMatchObject([
      {
        name: '森 駅前店',
        nameEn: 'Mori',
        smoking: 'separated',
        outlets: true,
        sellsBeans: null,
        hours: [{ weekday: 1, open: '18:00', close: '02:00' }],
      },
    ]);
  });

  it('marks a roaster without a restaurant permit as one that may have no seats', async () => {
    const roaster = { name: '架空焙煎所', business_type: ROASTER };
    expect((await imported(permits(roaster))).cafes).toMatchObject([
      {
        kind: 'roaster',
        mayHaveNoSeats: true,
        origins: { ownRoast: { by: 'stated' }, sellsBeans: { by: 'inferred' } },
      },
    ]);
    const { cafes } = await imported(permits(roaster, { name: roaster.name }));
    expect(cafes.map(({ ownRoast, mayHaveNoSeats }) => [ownRoast, mayHaveNoSeats])).toEqual([
      [true, undefined],
    ]);
  });
});

describe('refreshing', () => {
  const mori = osmNode(1, { name: '森珈琲', internet_access: 'wlan' });
  const umi = { name: '喫茶 うみ', ...north(900) };

  it('changes nothing the second time, or when a file lacks cafes', async () => {
    const { load, db } = operator();
    const files = [overpass(mori), permits({ name: '森珈琲' }, umi)];
    expect(await load(...files)).toMatchObject({ added: 2, merged: 1 });
    const before = readCafesSince(db, 0);
    for (const again of [files, [permits(umi)], [overpass()]]) {
      expect(await load(...again)).toMatchObject({ added: 0, changed: 0, merged: 0 });
    }
    expect(readCafesSince(db, 0)).toEqual(before);
  });

  it('keeps the id when a cafe gains a source, moves and is renamed', async () => {
    const { load, cafes } = operator();
    await load(permits({ name: '森珈琲' }));
    const { id } = cafes()[0]!;
    await load(overpass(mori));
    expect(await load(overpass(osmNode(1, { name: '林珈琲' }, 400)))).toMatchObject({ added: 0, changed: 1 });
    expect(cafes()).toMatchObject([{ id, name: '林珈琲', wifi: null }]);
  });

  it("keeps members' facts over a source's newer ones", async () => {
    const { load, cafes, db } = operator();
    await load(overpass(mori));
    saveCafeEdits(db, cafes()[0]!.id, {
      wifi: { value: false, by: 'members', at: '2025-01-01T00:00:00.000Z' },
    });
    await load(overpass(osmNode(1, { ...mori.tags, smoking: 'no', check_date: '2026-01-01' })));
    expect(cafes()).toMatchObject([
      { wifi: false, smoking: 'nonSmoking', origins: { wifi: { by: 'members' } } },
    ]);
  });

  it('closes and reopens a cafe as its source says, and a running server follows', async () => {
    const { load, cafes, catalogue } = operator();
    await load(overpass(mori), permits({ name: '森珈琲' }));
    const { id } = cafes()[0]!;
    for (const [node, status] of [
      [osmNode(1, { amenity: undefined, 'disused:amenity': 'cafe' }), 'closed'],
      [mori, 'active'],
    ] as const) {
      await load(overpass(node));
      await catalogue.catchUp();
      expect(catalogue.find(id)?.status).toBe(status);
    }
  });

  it.each([
    ['cut.json', '{"elements":[{"type":"node"', /cut\.json.*ends too early/],
    ['late.json', '{"elements":[],"remark":"runtime error: Query timed out"}', /Overpass did not finish/],
    ['page.json', '<html>', /page\.json/],
    ['other.json', '{"cafes":[]}', /neither an Overpass reply/],
    ['cut.csv', `${PERMITS_HEADER}東京都,架空市,,喫茶`, /cut\.csv.*line 2/],
    ['narrow.csv', 'name,business_type\n', /column prefecture is missing/],
  ])('imports nothing when %s is faulty', async (name, content, message) => {
    const { load, cafes } = operator();
    await load(overpass(mori));
    await expect(load(permits(umi), { [name]: content })).rejects.toThrow(message);
    expect(cafes()).toMatchObject([{ name: '森珈琲' }]);
  });

  it('undoes its writes when the last one fails', async () => {
    const { load, cafes, db } = operator();
    db.$client.exec(
      "create trigger full before insert on credits begin select raise(abort, 'disk full'); end",
    );
    await expect(load(overpass(mori))).rejects.toThrow();
    expect(cafes()).toEqual([]);
  });

  it("lays the operator's corrected cafe over the public sources, under the same id", async () => {
    const { load, cafes } = operator();
    await load(overpass(mori));
    const { id } = cafes()[0]!;
    await load({ 'own.jsonl': JSON.stringify({ ...cafes()[0], name: '森の珈琲', parking: true }) });
    await load(overpass(mori));
    expect(cafes()).toMatchObject([{ id, name: '森の珈琲', parking: true, wifi: true }]);
  });
});

it('credits the loaded sources only, with each publisher and its licence', async () => {
  const { load, api } = operator();
  await load(permits({ name: '森珈琲' }));
  const { body } = await api.get('/api/credits').expect(200);
  expect(body.credits).toMatchObject([{ id: 'permits' }]);
  expect(body.credits[0].publishers).toContainEqual({
    name: '架空市 食品等営業許可・届出一覧',
    licence: 'CC BY 4.0',
  });
  await load(overpass(osmNode(1, { name: '森珈琲' })));
  expect((await api.get('/api/credits')).body.credits).toContainEqual(
    expect.objectContaining({ id: 'osm', licence: 'ODbL 1.0' }),
  );
});
