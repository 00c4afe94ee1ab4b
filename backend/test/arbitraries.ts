import fc from 'fast-check';
import { FILTER_IDS } from '@cafe-finder/domain/filters';
import { clockTime } from '@cafe-finder/domain/hours/japan-time';
import { SMOKING_POLICIES } from '@cafe-finder/domain/facts';
import { makeCafe } from './cafes';

const degrees = (min, max) =>
  fc
    .noBias(fc.integer({ min: Math.round(min * 1e5), max: Math.round(max * 1e5) }))
    .map((units) => units / 1e5);
const fact = fc.constantFrom(true, false, null);
const time = fc.integer({ min: 0, max: 47 }).map((halfHours) => clockTime(halfHours * 30));

const inJapan = fc.record({ lat: degrees(24, 46), lng: degrees(123, 146) });
const inTokyo = fc.record({ lat: degrees(35.6, 35.75), lng: degrees(139.6, 139.8) });
export const anywhere = fc.oneof(
  inJapan,
  inTokyo,
  fc.record({ lat: degrees(-90, 90), lng: degrees(-180, 180) }),
);

export const anyCafe = fc
  .record({
    point: fc.oneof(inJapan, inTokyo),
    wifi: fact,
    outlets: fact,
    parking: fact,
    sellsBeans: fact,
    ownRoast: fact,
    breakfast: fact,
    smoking: fc.constantFrom(...SMOKING_POLICIES),
    chainId: fc.constantFrom(undefined, 'a-chain'),
    hours: fc.array(fc.record({ weekday: fc.nat(6), open: time, close: time }), { maxLength: 9 }),
    regularHolidays: fc.subarray([1, 2]),
  })
  .map(({ point, ...facts }) => makeCafe({ ...point, ...facts }));

export const anyCriteria = fc.record({
  filters: fc.subarray([...FILTER_IDS], { maxLength: 4 }),
  atMs: fc.noBias(fc.integer({ min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) })),
  stayMin: fc.constantFrom(0, 0, 60, 180),
  match: fc.constantFrom('confirmed', 'confirmed', 'unconfirmed'),
});
