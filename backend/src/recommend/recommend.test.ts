import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CAFE_KINDS, SMOKING_POLICIES } from '@cafe-finder/domain/facts';
import { MOODS } from '@cafe-finder/domain/recommendations';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import {
  recommendationsSchema,
  type Recommendations,
  type RecommendationsQuery,
} from '@cafe-finder/domain/schemas/recommendations';
import { faultsOf } from '../../test/audit-recommendations';
import { testBackend } from '../../test/backend';
import { everyDay, makeCafe, SHIBUYA } from '../../test/cafes';
import { recommend } from './recommend';
import { themesAt } from './sections';
import type { Taste } from './taste';

const at = (time: string, date = '13') => `2027-01-${date}T${time}:00+09:00`;
const NOON = { ...SHIBUYA, at: at('12:00') };
const DAYTIME = everyDay('08:00', '20:00');

/** A cafe named by its id, this many metres north of the centre. */
const north = (id: string, metres: number, known: Partial<Cafe> = {}) =>
  makeCafe({ id, name: id, lat: SHIBUYA.lat + metres / 111_195, ...known });

const row = (count: number, known: Partial<Cafe> = {}) =>
  Array.from({ length: count }, (_, index) => north(`row-${index}`, 100 + index * 50, known));

function asking(cafes: Cafe[]) {
  const { context } = testBackend({ cafes });
  return (query: Partial<RecommendationsQuery> = {}, taste?: Taste) =>
    recommend(context, { ...NOON, seed: 0, ...query }, taste);
}

const idsIn = ({ sections }: Recommendations, id: string) =>
  sections.find((section) => section.id === id)?.cafes.map((cafe) => cafe.id);

test('no reply has a false reason or heading, a repeat, or a shut cafe above an open one', () => {
  const fact = fc.constantFrom(true, false, null);
  const anyCafe = fc.record({
    lat: fc.integer({ min: -300, max: 300 }).map((step) => SHIBUYA.lat + step / 10_000),
    lng: fc.integer({ min: -100, max: 100 }).map((step) => SHIBUYA.lng + step / 10_000),
    kind: fc.constantFrom(...CAFE_KINDS),
    chainId: fc.constantFrom(undefined, undefined, 'a', 'b'),
    mayHaveNoSeats: fc.constantFrom(undefined, undefined, true),
    smoking: fc.constantFrom(...SMOKING_POLICIES),
    hours: fc.constantFrom([], DAYTIME, everyDay('07:00', '14:30'), everyDay('18:00', '02:00')),
    wifi: fact,
    outlets: fact,
    parking: fact,
    sellsBeans: fact,
    ownRoast: fact,
    breakfast: fact,
  });
  fc.assert(
    fc.property(
      fc.array(anyCafe, { maxLength: 80, size: 'max' }),
      fc.constantFrom('08:00', '14:00', '21:00'),
      (cafes, time) => {
        const ask = asking(cafes.map(makeCafe));
        const asked = { ...SHIBUYA, at: at(time) };
        expect([undefined, ...MOODS].flatMap((mood) => faultsOf(ask({ ...asked, mood }), asked))).toEqual([]);
      },
    ),
    { numRuns: 30 },
  );
});

describe('sections', () => {
  test.each([
    ['08:00', 'breakfast'],
    ['14:00', 'work'],
    ['21:00', 'openLate'],
    ['01:00', 'openLate'],
  ])('at %s the first theme is %s', (time, id) => {
    expect(themesAt(Date.parse(at(time)))[0]?.id).toBe(id);
  });

  test('open cafes come first, and the nearest stand in when none is known to be open', () => {
    const ask = asking(row(8, { hours: DAYTIME }));
    expect(ask().sections[0]?.id).toBe('openNow');
    expect(ask({ at: at('23:00') }).sections[0]?.id).toBe('nearest');
  });

  test('the radius widens in the country, where there is no pick', () => {
    expect(asking(row(38).concat(north('a', 10), north('b', 20)))().sections[0]?.radiusM).toBe(2000);
    expect(asking([north('far', 15_000)])()).toMatchObject({
      radiusM: 20_000,
      pick: null,
      pickChoices: 'none',
      sections: [{ id: 'nearest', cafes: [{ id: 'far', reasons: ['distance'] }] }],
    });
  });
});

describe('moods', () => {
  test("a cafe's own word outranks its chain's habit, and unknown cafes stand apart", () => {
    const reply = asking([
      north('chain', 100, { wifi: true, chainId: 'a', origins: { wifi: { by: 'chain', date: null } } }),
      north('branch', 110, { wifi: true, chainId: 'a', origins: { wifi: { by: 'chain', date: null } } }),
      north('stated', 150, { wifi: true }),
      north('unknown', 10),
      north('without', 10, { wifi: false }),
      north('closing', 10, { wifi: true, hours: everyDay('08:00', '12:30') }),
    ])({ mood: 'work' });
    expect(idsIn(reply, 'work')).toEqual(['stated', 'chain']);
    expect(reply.sections[1]).toMatchObject({
      id: 'unconfirmed',
      cafes: [{ id: 'unknown', unknown: ['wifi'] }],
    });
  });

  test('a roaster with no seats appears only for beans', () => {
    const ask = asking([north('works', 100, { ownRoast: true, mayHaveNoSeats: true })]);
    expect(ask()).toMatchObject({ sections: [], pick: null });
    expect(idsIn(ask({ mood: 'beans' }), 'beans')).toEqual(['works']);
  });

  test('driving looks wider and prefers what lies ahead', () => {
    const ask = asking([
      ...row(38),
      north('up', 7000, { parking: true }),
      north('down', -4000, { parking: true }),
    ]);
    expect(idsIn(ask({ mood: 'driving' }), 'driving')).toEqual(['down', 'up']);
    expect(ask({ mood: 'driving', heading: 350 }).sections[0]?.cafes).toMatchObject([
      { id: 'up', reasons: ['parking', 'ahead', 'distance'] },
      { id: 'down', reasons: ['parking', 'distance'] },
    ]);
  });

  test('a walk does not double back, and leaves out a cafe that would be shut', () => {
    const [walk] = asking([
      north('third', 600, { ownRoast: true, hours: DAYTIME }),
      north('first', 120),
      north('second', 380),
      north('shuts', 200, { hours: everyDay('08:00', '12:20') }),
    ])({ mood: 'hopping' }).sections;
    expect(walk?.cafes).toMatchObject([
      { id: 'first', unknown: ['hours'], stop: { travelMin: 2, arriveAt: '2027-01-13T03:02:00.000Z' } },
      { id: 'second', stop: { travelMin: 4, arriveAt: '2027-01-13T03:46:00.000Z' } },
      { id: 'third', reasons: expect.arrayContaining(['openOnArrival']) },
    ]);
  });

  test('two cafes make no walk', () => {
    expect(idsIn(asking(row(2))({ mood: 'hopping' }), 'hopping')).toBeUndefined();
  });
});

describe('the pick', () => {
  const cafes = [
    ...row(20),
    north('chain', 50, { chainId: 'a' }),
    north('shut', 60, { hours: everyDay('18:00', '19:00') }),
    north('far', 5100),
  ];

  test('holds through the day and down the street, and changes with the day', () => {
    const ask = asking(cafes);
    expect(ask({ at: at('17:00'), lat: SHIBUYA.lat - 0.002 }).pick?.id).toBe(ask().pick?.id);
    const week = ['11', '12', '13', '14', '15'].map((date) => ask({ at: at('12:00', date) }).pick?.id);
    expect(new Set(week).size).toBeGreaterThan(2);
  });

  test('goes through the independents, then the chains, before it repeats', () => {
    const ask = asking(cafes);
    const picks = Array.from({ length: 22 }, (_, seed) => ask({ seed }).pick?.id);
    expect(new Set(picks.slice(0, 20))).toEqual(new Set(row(20).map(({ id }) => id)));
    expect(picks.slice(20)).toEqual(['chain', picks[0]]);
  });
});

describe("members' taste", () => {
  const cafes = [north('near', 100, { wifi: true }), north('next', 200, { wifi: true })];

  test('a member is sent where they have not been, and a guest is not affected', () => {
    const ask = asking(cafes);
    const guestPick = ask().pick!.id;
    expect(ask({}, { visited: new Set([guestPick]) }).pick).toMatchObject({
      id: guestPick === 'near' ? 'next' : 'near',
      reasons: expect.arrayContaining(['unvisited']),
    });
    expect(idsIn(ask({ mood: 'work' }, { visited: new Set(['near']) }), 'work')).toEqual(['next', 'near']);
    expect(idsIn(ask({ mood: 'work' }), 'work')).toEqual(['near', 'next']);
  });

  test.each([
    [2, ['near', 'next']],
    [3, ['next', 'near']],
  ])('%i public ratings give the order %j', (count, order) => {
    const publicRating = (id: string) => (id === 'next' ? { stars: 5, count } : undefined);
    expect(idsIn(asking(cafes)({ mood: 'work' }, { publicRating }), 'work')).toEqual(order);
  });
});

describe('over HTTP', () => {
  test('a guest gets sections for the present time', async () => {
    const { api, clock } = testBackend({ cafes: row(5, { hours: DAYTIME }) });
    clock.nowMs = Date.parse(NOON.at);
    const { body } = await api.get('/api/recommendations').query(SHIBUYA).expect(200);
    expect(recommendationsSchema.parse(body).sections[0]?.id).toBe('openNow');
  });

  test('the pages of a section hold each of its cafes once', async () => {
    const cafes = row(25, { kind: 'kissaten' });
    const { api } = testBackend({ cafes });
    const first = await api.get('/api/recommendations/kissaten').query(NOON);
    const second = await api
      .get('/api/recommendations/kissaten')
      .query({ ...NOON, cursor: first.body.nextCursor });
    expect([...first.body.cafes, ...second.body.cafes]).toMatchObject(cafes.map(({ id }) => ({ id })));
    expect(second.body.nextCursor).toBeNull();
  });

  test.each([
    ['?lng=139', 'lat'],
    ['?lat=35&lng=139&mood=sleepy', 'mood'],
    ['?lat=35&lng=139&seed=-1', 'seed'],
    ['?lat=35&lng=139&heading=400', 'heading'],
    ['/hopping?lat=35&lng=139', 'section'],
    ['/unconfirmed?lat=35&lng=139', 'mood'],
    ['/work?lat=35&lng=139&cursor=x', 'cursor'],
  ])('%s is refused for its %s', async (rest, field) => {
    const { body } = await testBackend().api.get(`/api/recommendations${rest}`).expect(400);
    expect(body.error.field).toBe(field);
  });
});
