import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Schedule } from '../schemas/hours';
import { clockTime, japanDay, MINUTE_MS } from './japan-time';
import { isOpenFor, openStatus, spansOn } from './open-status';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const at = (time: string) => Date.parse(`${time}+09:00`);
const on = (weekdays: number[], open: string, close: string) =>
  weekdays.map((weekday) => ({ weekday, open, close }));
const schedule = (hours: Schedule['hours'], rest: Partial<Schedule> = {}): Schedule => ({
  hours,
  regularHolidays: [],
  holidayNote: '',
  ...rest,
});
const openUntil = (time: string) => ({ state: 'open', closesAt: at(time) });
const shutUntil = (time: string, closedToday: boolean) => ({
  state: 'closed',
  opensAt: at(time),
  closedToday,
});

describe('past midnight', () => {
  it('keeps Friday night open into a Saturday that is a regular holiday', () => {
    const cafe = schedule(on([5], '18:00', '02:00'), { regularHolidays: [6] });
    expect(openStatus(cafe, at('2027-01-09T01:00'))).toEqual(openUntil('2027-01-09T02:00'));
  });

  it('is open on Tuesday at 01:30 after Monday 22:00 to 26:00, and closed at 02:00', () => {
    const cafe = schedule(on([1], '22:00', clockTime(26 * 60)));
    expect(isOpenFor(cafe, at('2027-01-05T01:30'))).toBe(true);
    expect(isOpenFor(cafe, at('2027-01-05T02:00'))).toBe(false);
  });

  it('joins spans that meet at midnight', () => {
    const cafe = schedule([...on([1], '09:00', '00:00'), ...on([2], '00:00', '03:00')]);
    expect(openStatus(cafe, at('2027-01-04T16:00'))).toEqual(openUntil('2027-01-05T03:00'));
  });

  it('has no closing time around the clock', () => {
    expect(openStatus(schedule(on(EVERY_DAY, '00:00', '00:00')), at('2027-01-04T16:00'))).toEqual({
      state: 'open',
      closesAt: null,
    });
  });
});

describe('the calendar', () => {
  it("goes by Japan's clock and Japan's date", () => {
    const cafe = schedule(on(EVERY_DAY, '10:00', '18:00'), { regularHolidays: [4] });
    expect(isOpenFor(cafe, Date.parse('2027-01-06T10:30Z'))).toBe(false);
    expect(openStatus(cafe, Date.parse('2027-01-06T16:00Z'))).toEqual(shutUntil('2027-01-08T10:00', true));
  });

  it('is closed today on a public holiday, and opens on Tuesday', () => {
    const cafe = schedule(on(EVERY_DAY.slice(1), '08:00', '20:00'), { publicHolidayHours: [] });
    expect(openStatus(cafe, at('2027-01-11T12:00'))).toEqual(shutUntil('2027-01-12T08:00', true));
  });

  it('lets holiday hours open a regular holiday, but not a closed date', () => {
    const cafe = schedule(on([2], '08:00', '20:00'), {
      regularHolidays: [1],
      publicHolidayHours: [{ open: '10:00', close: '17:00' }],
      closedDates: [{ from: '01-01', to: '01-01' }],
    });
    expect(openStatus(cafe, at('2027-01-11T12:00'))).toEqual(openUntil('2027-01-11T17:00'));
    expect(isOpenFor(cafe, at('2027-01-01T12:00'))).toBe(false);
  });

  it('opens on the first and third Saturday', () => {
    const cafe = schedule([{ weekday: 6, open: '09:00', close: '13:00', weeks: [1, 3] }]);
    expect(['02', '09', '16'].map((date) => isOpenFor(cafe, at(`2027-01-${date}T10:00`)))).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('shuts on the last Sunday, be it the fourth or the fifth', () => {
    const cafe = schedule(on([0], '09:00', '13:00'), { nthHolidays: [{ weekday: 0, week: -1 }] });
    expect(['01-24', '01-31', '02-28'].map((date) => isOpenFor(cafe, at(`2027-${date}T10:00`)))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('opens on 4 January after the new year', () => {
    const cafe = schedule(on(EVERY_DAY, '09:00', '18:00'), { closedDates: [{ from: '12-29', to: '01-03' }] });
    expect(openStatus(cafe, at('2027-01-02T08:00'))).toEqual(shutUntil('2027-01-04T09:00', true));
    expect(isOpenFor(cafe, at('2026-12-28T12:00'))).toBe(true);
  });
});

it('is closed half a minute before the second span, and lists both', () => {
  const cafe = schedule([...on(EVERY_DAY, '07:00', '11:00'), ...on(EVERY_DAY, '14:00', '18:00')]);
  const now = at('2027-01-06T13:59:30');
  expect(openStatus(cafe, now)).toEqual(shutUntil('2027-01-06T14:00', false));
  expect(spansOn(cafe, japanDay(now)).map(({ open }) => open)).toEqual(['07:00', '14:00']);
});

it('knows nothing of a cafe with no hours', () => {
  expect(isOpenFor(schedule([]), 0)).toBeNull();
  expect(openStatus(schedule([]), 0)).toEqual({ state: 'unknown' });
});

it('is open for a stay exactly when it is open all through it, whatever the order of the spans', () => {
  const hour = fc.nat(23).map((value) => clockTime(value * 60));
  const spans = fc.array(fc.record({ weekday: fc.nat(6), open: hour, close: hour }), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(spans, fc.nat(7 * 24), fc.integer({ min: 1, max: 30 }), (hours, startHour, stayHours) => {
      const after = (count: number) => at('2027-01-04T00:00') + (startHour + count) * 60 * MINUTE_MS;
      const each = Array.from({ length: stayHours }, (_, count) => isOpenFor(schedule(hours), after(count)));
      expect(isOpenFor(schedule(hours), after(0), stayHours * 60)).toBe(each.every(Boolean));
    }),
  );
});
