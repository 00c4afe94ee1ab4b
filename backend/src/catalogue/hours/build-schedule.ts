import { LAST_WEEK, type DayKind } from '@cafe-finder/domain/hours/business-day';
import { clockTime, DAY_MIN } from '@cafe-finder/domain/hours/japan-time';
import { spansOnKind } from '@cafe-finder/domain/hours/open-status';
import type { Schedule, Span } from '@cafe-finder/domain/schemas/hours';
import { WEEKDAYS, type ClosedDates } from './days';

/** Minutes from the business day's midnight. */
export type Interval = [start: number, end: number];

/** What a reader made of a text. */
interface Reading {
  text: string;
  intervalsOn: (day: DayKind) => Interval[];
  closedDates: ClosedDates;
  mayDiffer: boolean;
}

const WEEKS = [1, 2, 3, 4, 5, LAST_WEEK] as const;
const PLACES_IN_MONTH = [[1], [2], [3], [4], [4, LAST_WEEK], [5, LAST_WEEK]];

const kindsOfDay = (holiday: boolean): DayKind[] =>
  WEEKDAYS.flatMap((weekday) => PLACES_IN_MONTH.map((weeks) => ({ weekday, weeks, holiday })));

const ORDINARY_KINDS = kindsOfDay(false);
const HOLIDAY_KINDS = kindsOfDay(true);
const ALL_KINDS = [...ORDINARY_KINDS, ...HOLIDAY_KINDS];

export const unknownHours = (text: string): Schedule => ({
  hours: [],
  regularHolidays: [],
  holidayNote: text,
});

/** An end at or before the start is on the next day. */
export const interval = (start: number, end: number): Interval => [start, end > start ? end : end + DAY_MIN];

const fitsSpan = ([start, end]: Interval) => start < DAY_MIN && end > start && end - start <= DAY_MIN;

function joined(intervals: Interval[]): Interval[] {
  const result: Interval[] = [];
  for (const [start, end] of [...intervals].sort((a, b) => a[0] - b[0])) {
    const last = result.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else result.push([start, end]);
  }
  return result;
}

const keyOf = (spans: Span[]) =>
  spans
    .map(({ open, close }) => open + close)
    .sort()
    .join();

/** The fewest weeks of the month in which every day passes the test. */
function weeksWhere(kinds: DayKind[], test: (day: DayKind) => boolean) {
  const weeks = WEEKS.filter((week) => kinds.filter((day) => day.weeks.includes(week)).every(test));
  const needless = weeks.includes(4) ? LAST_WEEK : weeks.includes(LAST_WEEK) ? 5 : null;
  return weeks.filter((week) => week !== needless);
}

function addWeekday(schedule: Schedule, weekday: number, spansOf: (day: DayKind) => Span[]): void {
  const kinds = ORDINARY_KINDS.filter((day) => day.weekday === weekday);
  const openKinds = kinds.filter((day) => spansOf(day).length > 0);
  if (openKinds.length === 0) return void schedule.regularHolidays.push(weekday);

  // "Shut on the second" for a weekday that is mostly open, and otherwise "open on the first and third".
  const mostlyOpen = openKinds.length >= kinds.length / 2;
  for (const week of mostlyOpen ? weeksWhere(kinds, (day) => !openKinds.includes(day)) : [])
    (schedule.nthHolidays ??= []).push({ weekday, week });
  for (const [key, span] of new Map(kinds.flatMap(spansOf).map((each) => [keyOf([each]), each]))) {
    const holds = (day: DayKind) => spansOf(day).some((other) => keyOf([other]) === key);
    const weekly = mostlyOpen && openKinds.every(holds);
    schedule.hours.push({ weekday, ...span, ...(!weekly && { weeks: weeksWhere(kinds, holds) }) });
  }
}

function commonest(lists: Span[][]): Span[] {
  const keys = lists.map(keyOf);
  const counts = keys.map((key) => keys.filter((other) => other === key).length);
  return lists[counts.indexOf(Math.max(...counts))]!;
}

/**
 * Puts a reading into the schedule's fields, then asks the evaluator about every kind of day.
 * Where the fields could not hold the reading, the schedule says that hours may differ.
 */
export function buildSchedule({ text, intervalsOn, closedDates, mayDiffer }: Reading): Schedule {
  const spans = new Map<DayKind, Span[]>();
  for (const day of ALL_KINDS) {
    const stated = intervalsOn(day);
    const intervals = joined(stated);
    if (!stated.every(fitsSpan) || !intervals.every(fitsSpan)) return unknownHours(text);
    spans.set(
      day,
      intervals.map(([start, end]) => ({ open: clockTime(start), close: clockTime(end) })),
    );
  }
  const spansOf = (day: DayKind) => spans.get(day)!;

  const schedule = unknownHours('');
  for (const weekday of WEEKDAYS) addWeekday(schedule, weekday, spansOf);
  if (schedule.hours.length === 0) return unknownHours(text);

  const misses = (candidate: Schedule, kinds: DayKind[]) =>
    kinds.filter((day) => keyOf(spansOnKind(candidate, day)) !== keyOf(spansOf(day))).length;
  const holidayMisses = misses(schedule, HOLIDAY_KINDS);
  if (holidayMisses > 0) {
    const publicHolidayHours = commonest(HOLIDAY_KINDS.map(spansOf));
    if (misses({ ...schedule, publicHolidayHours }, HOLIDAY_KINDS) <= holidayMisses)
      schedule.publicHolidayHours = publicHolidayHours;
  }
  if (closedDates.length > 0) schedule.closedDates = closedDates;
  const exact = !mayDiffer && misses(schedule, ALL_KINDS) === 0;
  return exact ? schedule : { ...schedule, holidayNote: text, hoursMayDiffer: true };
}
