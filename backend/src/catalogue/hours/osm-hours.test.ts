import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { DAY_MS, dayStartMs, japanDay, MINUTE_MS, minuteOfDay } from '@cafe-finder/domain/hours/japan-time';
import { isOpenFor, spanMinutes, spansOn } from '@cafe-finder/domain/hours/open-status';
import { isPublicHoliday } from '@cafe-finder/domain/hours/public-holidays';
import type { Schedule } from '@cafe-finder/domain/schemas/hours';
import { spell } from '../../../test/hours';
import { describeWithData, REAL_DATA_DIR } from '../../../test/real-data';
import { readOsmHours } from './osm-hours';
import { parseOpeningHours } from './osm-rules';

// In this year the library's calendar has every public holiday. It lacks 2026-09-22 and 2027-03-22.
const YEAR_START = Date.parse('2028-01-01T00:00+09:00');
const YEAR_END = YEAR_START + 366 * DAY_MS;
const QUARTER_MS = 15 * MINUTE_MS;

// The library works in the local time zone.
beforeAll(() => void vi.stubEnv('TZ', 'Asia/Tokyo'));
afterAll(() => void vi.unstubAllEnvs());

/** Here a night belongs to the day on which it began; the library lets the next day's rule cut it. */
const inLastNight = (schedule: Schedule, atMs: number) =>
  spansOn(schedule, japanDay(atMs) - 1).some((span) => spanMinutes(span)[1] > minuteOfDay(atMs) + 24 * 60);

/** The first quarter hour of the year at which the evaluator and the library disagree. */
function firstDisagreement(text: string, schedule: Schedule): string | null {
  const intervals = parseOpeningHours(text).getOpenIntervals(new Date(YEAR_START), new Date(YEAR_END));
  let next = 0;
  for (let atMs = YEAR_START; atMs < YEAR_END; atMs += QUARTER_MS) {
    while ((intervals[next]?.[1].getTime() ?? Infinity) <= atMs) next++;
    const theirs = (intervals[next]?.[0].getTime() ?? Infinity) <= atMs;
    if (isOpenFor(schedule, atMs) !== theirs && !inLastNight(schedule, atMs))
      return `${text} at ${new Date(atMs).toISOString()}`;
  }
  return null;
}

const isExact = (schedule: Schedule) => schedule.hours.length > 0 && !schedule.hoursMayDiffer;

it.each([
  ['24/7', '00:00-00:00'],
  ['8:00-17:00', '08:00-17:00'],
  ['Mo 22:00-26:00', 'SuTuWeThFrSa off; Mo 22:00-02:00'],
  ['Mo 10:00-10:00', 'SuTuWeThFrSa off; Mo 10:00-10:00'],
  ['Mo 18:00-02:00; Tu off', 'SuTuWeThFrSa off; Mo 18:00-02:00'],
  ['Mo-We 10:00-18:00; Tu 12:00-14:00', 'SuThFrSa off; MoWe 10:00-18:00; Tu 12:00-14:00'],
  ['Mo-We 10:00-12:00, Tu 14:00-16:00', 'SuThFrSa off; MoWe 10:00-12:00; Tu 10:00-12:00,14:00-16:00'],
  ['Mo-Sa 08:00-20:00; PH off', 'Su off; MoTuWeThFrSa 08:00-20:00; PH off'],
  ['Mo-Fr 07:00-20:00; Sa,Su,PH 09:00-18:00', 'SuSa 09:00-18:00; MoTuWeThFr 07:00-20:00; PH 09:00-18:00'],
  ['Sa[1,3] 09:00-13:00', 'SuMoTuWeThFr off; Sa 09:00-13:00[1,3]'],
  ['09:00-18:00; Tu[2],Su[-1] off', '09:00-18:00; Su[-1] off; Tu[2] off'],
  ['09:00-18:00; Dec 29-Jan 03 off', '09:00-18:00; 12-29..01-03 off'],
  ['09:00-18:00; Aug 13-15,Jan 01 off', '09:00-18:00; 08-13..08-15 off; 01-01..01-01 off'],
  ['09:00-18:00; Feb off', '09:00-18:00; 02-01..02-29 off'],
])('reads %s as the library does', (text, expected) => {
  const schedule = readOsmHours(text);
  expect(spell(schedule)).toBe(expected);
  expect(firstDisagreement(text, schedule)).toBeNull();
});

it.each([
  '09:00-18:00+',
  '09:00-18:00 "不定休"',
  '09:00-18:00; Dec 31 09:00-15:00',
  '09:00-18:00; 2027 Mar 01 off',
  '09:00-18:00; PH +1 day off',
  '09:00-18:00 || "by appointment"',
])('says that %s may differ', (text) => {
  expect(spell(readOsmHours(text))).toBe('09:00-18:00; may differ');
  expect(readOsmHours(text).holidayNote).toBe(text);
});

it.each([
  '',
  '10:00+',
  'Mo-Fr',
  'We off',
  'sunrise-sunset',
  'Apr-Sep 09:00-18:00; Oct-Mar 10:00-16:00',
  '09:00-18:00; We 12:00-13:00 off',
  '"call first"',
  'when the owner is in',
])('gives no hours for "%s"', (text) => {
  expect(readOsmHours(text)).toEqual({ hours: [], regularHolidays: [], holidayNote: text });
});

it('has the same public holidays as the library in the year of the comparison', () => {
  const holidays = parseOpeningHours('PH');
  for (let day = japanDay(YEAR_START); day < japanDay(YEAR_END); day++)
    expect(isPublicHoliday(day)).toBe(holidays.getState(new Date(dayStartMs(day))));
});

it('agrees with the library on generated rules, or says that hours may differ', () => {
  const days = fc.constantFrom(
    'Mo-Fr',
    'Fr-Mo',
    'Tu',
    'Sa,Su,PH',
    'PH',
    'Sa[1,3]',
    'Su[-1]',
    'Su[4]',
    'We[2-5]',
    'Mo-Su',
    '',
    'Dec 30-Jan 02',
  );
  const times = fc.constantFrom('08:00-12:00', '11:00-18:00', '07:00-10:00,15:00-24:00', 'off');
  const rules = fc.array(fc.tuple(fc.constantFrom('; ', ', '), days, fc.constant(' '), times), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(rules, (parts) => {
      const text = parts.flat().slice(1).join('');
      const schedule = readOsmHours(text);
      fc.pre(isExact(schedule));
      expect(firstDisagreement(text, schedule)).toBeNull();
    }),
    { numRuns: 60 },
  );
}, 120_000);

describeWithData('cafes', 'the hours in the OpenStreetMap files', () => {
  it('agree with the library at each quarter hour of a year, or are marked', () => {
    const folder = join(REAL_DATA_DIR, 'cafes');
    const texts = new Set(
      readdirSync(folder)
        .filter((name) => name.endsWith('json'))
        .flatMap((name) => [
          ...readFileSync(join(folder, name), 'utf8').matchAll(/"opening_hours":\s*("(?:[^"\\]|\\.)*")/g),
        ])
        .map(([, quoted]) => JSON.parse(quoted!) as string),
    );
    const read = [...texts].map((text) => ({ text, schedule: readOsmHours(text) }));
    const exact = read.filter(({ schedule }) => isExact(schedule));
    const mayDiffer = read.filter(({ schedule }) => schedule.hoursMayDiffer).length;
    console.log(`Of ${texts.size} different values, ${exact.length} are exact and ${mayDiffer} may differ.`);
    expect(exact.flatMap(({ text, schedule }) => firstDisagreement(text, schedule) ?? [])).toEqual([]);
    expect(exact.length).toBeGreaterThan(texts.size * 0.8);
  }, 300_000);
});
