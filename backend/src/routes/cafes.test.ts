import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchFilters } from '@cafe-finder/domain/filters';
import { distanceM } from '@cafe-finder/domain/geo';
import { nearbyPageSchema } from '@cafe-finder/domain/schemas/nearby';
import { anyCafe, anyCriteria, anywhere } from '../../test/arbitraries';
import { testBackend } from '../../test/backend';
import { makeCafe, SHIBUYA } from '../../test/cafes';
import { saveBaseCafes, saveCafeEdits } from '../database/cafe-rows';

const ids = (cafes) => cafes.map(({ id }) => id);

describe('GET /cafes', () => {
  test('two pages equal a brute-force haversine sort, from Japan, the sea and abroad, under any filters', async () => {
    const cafes = fc.sample(anyCafe, 3000);
    const { api } = testBackend({ cafes });
    await fc.assert(
      fc.asyncProperty(anywhere, anyCriteria, async (centre, { filters, atMs, stayMin, match }) => {
        const expected = cafes
          .filter((cafe) => matchFilters(cafe, filters, { atMs, stayMin }) === match)
          .map((cafe) => ({ id: cafe.id, metres: distanceM(centre, cafe) }))
          .sort((a, b) => a.metres - b.metres)
          .slice(0, 40);
        const query = {
          ...centre,
          filters: filters.join(),
          at: new Date(atMs).toISOString(),
          stayMin,
          match,
        };
        const first = (await api.get('/api/cafes').query(query).expect(200)).body;
        const second =
          first.nextCursor &&
          (await api.get('/api/cafes').query({ ...query, cursor: first.nextCursor })).body;
        const listed = [...first.cafes, ...(second?.cafes ?? [])];
        expect(ids(listed)).toEqual(ids(expected));
        listed.forEach((cafe, row) => expect(cafe.distanceM).toBeCloseTo(expected[row].metres, 1));
      }),
      { numRuns: 200 },
    );
  });

  test('25 cafes at one point come as 20 then 5, each once, though the phone drifts 30 m', async () => {
    const cafes = Array.from({ length: 25 }, () => makeCafe());
    const { api } = testBackend({ cafes });
    const first = (await api.get('/api/cafes').query({ lat: 35.659, lng: 139.7 })).body;
    const second = (
      await api.get('/api/cafes').query({ lat: 35.65927, lng: 139.7, cursor: first.nextCursor })
    ).body;
    expect([first.cafes.length, second.cafes.length, second.nextCursor]).toEqual([20, 5, null]);
    expect(ids([...first.cafes, ...second.cafes]).sort()).toEqual(ids(cafes).sort());
    expect(nearbyPageSchema.parse(first)).toEqual(first);
  });

  test.each([
    ['lat', 'lng=139'],
    ['lat', 'lat=&lng=139'],
    ['lat', 'lat=91&lng=139'],
    ['lat', 'lat=1&lat=2&lng=139'],
    ['lng', 'lat=35&lng=east'],
    ['limit', 'lat=35&lng=139&limit=101'],
    ['limit', 'lat=35&lng=139&limit=2.5'],
    ['cursor', 'lat=35&lng=139&cursor=nonsense'],
    ['filters', 'lat=35&lng=139&filters=wifi,jacuzzi'],
    ['at', 'lat=35&lng=139&at=2027-02-30T10:00:00Z'],
    ['match', 'lat=35&lng=139&match=maybe'],
  ])('a bad %s gets a 400 that names it: %s', async (field, query) => {
    const { body } = await testBackend().api.get(`/api/cafes?${query}`).expect(400);
    expect(body.error).toMatchObject({
      code: 'invalid_input',
      field,
      message: expect.stringContaining(field),
    });
  });

  test('an edit shows at once, and outlasts a later import', async () => {
    const cafe = makeCafe();
    const { api, context } = testBackend({ cafes: [cafe, makeCafe()] });
    const withOutlets = async () =>
      (await api.get('/api/cafes').query({ ...SHIBUYA, filters: 'outlets' })).body.cafes;
    expect(await withOutlets()).toEqual([]);

    saveCafeEdits(context.db, cafe.id, {
      outlets: { value: true, by: 'members', at: '2027-01-05T03:00:00.000Z' },
    });
    context.catalogue.refresh();
    expect(await withOutlets()).toMatchObject([
      { source: 'user', origins: { outlets: { by: 'members', date: '2027-01-05' } } },
    ]);

    saveBaseCafes(context.db, [{ ...cafe, name: 'Renamed', outlets: false }]);
    await context.catalogue.catchUp();
    expect(await withOutlets()).toMatchObject([{ name: 'Renamed' }]);
  });
});

test('a closed cafe is unlisted but keeps its page, and a draft has neither', async () => {
  const [active, closed, draft] = ['active', 'closed', 'pending'].map((status) => makeCafe({ status }));
  const { api } = testBackend({ cafes: [active, closed, draft] });
  expect(ids((await api.get('/api/cafes').query(SHIBUYA)).body.cafes)).toEqual([active.id]);
  expect((await api.get(`/api/cafes/${closed.id}`)).body).toEqual(closed);
  await api.get(`/api/cafes/${draft.id}`).expect(404);
  expect((await api.get('/api/health')).body).toEqual({
    status: 'ok',
    catalogue: { kind: 'real', cafes: 1 },
  });
});
