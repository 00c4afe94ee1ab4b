import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FILTER_IDS, MATCH_MODES, matchFilters } from '@cafe-finder/domain/filters';
import type { Box } from '@cafe-finder/domain/geo';
import { boxHolds, worldX, worldY } from '@cafe-finder/domain/mercator';
import { mapQuerySchema, markerListSchema, type MapMarker } from '@cafe-finder/domain/schemas/map';
import { scratchDir, testBackend } from '../../test/backend';
import { everyDay, makeCafe, SHIBUYA } from '../../test/cafes';
import { markersInBox } from './markers';

const AT = '2027-01-06T12:00:00+09:00';
const fact = fc.constantFrom(true, false, null);
const offset = fc.integer({ min: -1000, max: 1000 });

/** Dense around Shibuya and ever thinner towards the ends of Japan. */
const CAFES = fc
  .sample(
    fc.record({
      north: offset,
      east: offset,
      spread: fc.constantFrom(0, 2e-6, 2e-5, 3e-4, 9e-3),
      wifi: fact,
      outlets: fact,
      hours: fc.constantFrom(
        [],
        everyDay('08:00', '12:00'),
        everyDay('09:00', '12:30'),
        everyDay('11:00', '02:00'),
      ),
    }),
    { numRuns: 3000, unbiased: true },
  )
  .map(({ north, east, spread, ...facts }) =>
    makeCafe({ ...facts, lat: SHIBUYA.lat + north * spread, lng: SHIBUYA.lng + east * spread }),
  );

const boxAt = (half: number, north = 0, east = 0): Box => [
  SHIBUYA.lng + east - half,
  SHIBUYA.lat + north - half,
  SHIBUYA.lng + east + half,
  SHIBUYA.lat + north + half,
];
const boxes = fc.tuple(fc.integer({ min: -130, max: 45 }), offset, offset).map(([power, north, east]) => {
  const half = 2 ** (power / 10);
  return boxAt(half, (north * half) / 1000, (east * half) / 1000);
});
const counted = (markers: MapMarker[]) =>
  markers.reduce((sum, marker) => sum + (marker.type === 'cafe' ? 1 : marker.count), 0);

function mapOf(cafes = CAFES) {
  const { context } = testBackend({ cafes });
  return (bbox: Box, more = {}) => markersInBox(context, mapQuerySchema.parse({ bbox, at: AT, ...more }));
}

describe('markers', () => {
  test('count every match in the box exactly once, within the limit', () => {
    const ask = mapOf();
    const query = fc.record({
      filters: fc.oneof(
        fc.subarray(['openNow', 'wifi', 'outlets'] as const satisfies unknown[]),
        fc.subarray([...FILTER_IDS]),
      ),
      match: fc.constantFrom(...MATCH_MODES),
      stayMin: fc.constantFrom(0, 0, 60),
      limit: fc.constantFrom(1, 7, 200),
      width: fc.constantFrom(390, 2400),
    });
    fc.assert(
      fc.property(boxes, query, (box, { filters, match, stayMin, limit, width }) => {
        const visit = { atMs: Date.parse(AT), stayMin };
        const expected = CAFES.filter(
          (cafe) => boxHolds(box, cafe) && matchFilters(cafe, filters, visit) === match,
        );
        const { total, markers } = ask(box, { filters, match, stayMin, limit, width });
        expect([total, counted(markers)]).toEqual([expected.length, expected.length]);
        expect(markers.length).toBeLessThanOrEqual(limit);
        const covers = (marker: MapMarker, cafe: (typeof CAFES)[number]) =>
          marker.type === 'cafe' ? marker.id === cafe.id : boxHolds(marker.bbox as Box, cafe);
        expect(expected.filter((cafe) => !markers.some((marker) => covers(marker, cafe)))).toEqual([]);
      }),
      { numRuns: 300 },
    );
  });

  test.each([0.01, 0.2, 10])('lie among their cafes and apart on a phone, %s degrees out', (half) => {
    const { markers } = mapOf()(boxAt(half));
    const dpPerUnit = (390 * 360) / (2 * half);
    const gaps = markers.flatMap((a, index) =>
      markers
        .slice(0, index)
        .map((b) => Math.hypot(worldX(a.lng) - worldX(b.lng), worldY(a.lat) - worldY(b.lat))),
    );
    expect(Math.min(...gaps) * dpPerUnit).toBeGreaterThan(43.5);
    expect(
      markers.filter((marker) => marker.type === 'cluster' && !boxHolds(marker.bbox as Box, marker)),
    ).toEqual([]);
  });

  test('stay put when the view slides a little', () => {
    const ask = mapOf();
    const inner = (markers: MapMarker[]) => markers.filter((marker) => boxHolds(boxAt(0.1), marker));
    const before = inner(ask(boxAt(0.2)).markers);
    expect(before.length).toBeGreaterThan(5);
    expect(inner(ask(boxAt(0.2, 0.005, 0.008)).markers)).toEqual(before);
  });

  test('at street zoom only cafes on one spot share a marker', () => {
    const neighbour = makeCafe({ lng: SHIBUYA.lng + 0.0001, hours: everyDay('08:00', '18:00') });
    const { markers } = mapOf([makeCafe(), makeCafe(), makeCafe(), neighbour])(boxAt(0.002));
    expect(markers).toHaveLength(2);
    expect(markers).toContainEqual(expect.objectContaining({ count: 3, oneSpot: true }));
    expect(markers).toContainEqual(expect.objectContaining({ id: neighbour.id, open: true }));
  });
});

describe('GET /api/cafes?bbox', () => {
  test('the nearest pin is the first row of the list', async () => {
    const cafes = [0, 1, 2].map((step) => makeCafe({ lat: SHIBUYA.lat + step * 0.0005, wifi: step > 0 }));
    const { api } = testBackend({ cafes });
    const list = await api.get('/api/cafes').query({ ...SHIBUYA, filters: 'wifi' });
    const map = await api.get('/api/cafes').query({ bbox: boxAt(0.002).join(), filters: 'wifi' });
    const pins = markerListSchema.parse(map.body).markers.sort((a, b) => a.lat - b.lat);
    expect(pins).toMatchObject(list.body.cafes.map(({ id }: { id: string }) => ({ id })));
    expect(pins).toHaveLength(2);
  });

  test.each(['-180,-90,180,90', '139.7016,35.658,139.7016,35.658', '139.7016,-90,139.7016,90'])(
    'answers for %s',
    async (bbox) => {
      const { body } = await testBackend({ cafes: [makeCafe()] })
        .api.get('/api/cafes')
        .query({ bbox })
        .expect(200);
      expect(body).toMatchObject({ total: 1, markers: [{ type: 'cafe' }] });
    },
  );

  test.each(['', '1,2,3', 'a,b,c,d', '140,35,139,36', '139,36,140,35', '139,35,140,91', '1,2,3,4,5'])(
    'refuses "%s"',
    async (bbox) => {
      const { body } = await testBackend().api.get('/api/cafes').query({ bbox }).expect(400);
      expect(body.error.field).toBe('bbox');
    },
  );
});

describe('the basemap', () => {
  test('the street map is served in ranges', async () => {
    const dataDir = scratchDir();
    mkdirSync(join(dataDir, 'basemap'));
    writeFileSync(join(dataDir, 'basemap/japan.pmtiles'), 'x'.repeat(5000));
    const { api } = testBackend({ env: { CAFE_DATA_DIR: dataDir } });
    const getPart = (range: string) => api.get('/api/basemap/japan.pmtiles').set('Range', `bytes=${range}`);
    await api.get('/api/basemap').expect({ streets: true });
    const { headers } = await getPart('100-3099').expect(206);
    expect(headers).toMatchObject({ 'content-range': 'bytes 100-3099/5000', 'content-length': '3000' });
    await getPart('9000-9100').expect(416);
  });

  test('without one there is still the coast', async () => {
    const { api } = testBackend();
    await api.get('/api/basemap').expect({ streets: false });
    await api.get('/api/basemap/japan.pmtiles').expect(404);
    const { body } = await api.get('/api/basemap/coast').expect(200);
    expect(body).toMatchObject({ properties: { name: 'Japan' }, geometry: { type: 'MultiPolygon' } });
  });
});
