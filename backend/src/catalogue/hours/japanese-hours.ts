import type { DayKind } from '@cafe-finder/domain/hours/business-day';
import type { Schedule } from '@cafe-finder/domain/schemas/hours';
import { buildSchedule, interval, unknownHours, type Interval } from './build-schedule';
import { namesDay, namesWeekday, WEEKDAYS, type Days } from './days';
import { readClosures, type Closures } from './japanese-closures';
import { readEntries, type Entry } from './japanese-entries';
import { DAYS, foldHoursText } from './japanese-words';

const SUNDAY = 0;
const SATURDAY = 6;
const LONGEST_TEXT = 500;
const CLOSURES = `(?:(?<!不)定休日|休業日)(?![ )]*$).*|(?:(?<=[\\d()/,。※ ])${DAYS}は?(?:定休日?|休業|休み?)|(?:年中)?無休|不定休)(?:\\(.*\\))?`;
const TRAILING_CLOSURES = new RegExp(`(?:\\((${CLOSURES})\\)|※?(${CLOSURES}))$`);

const overlap = (a: Interval, b: Interval) => a[0] < b[1] && b[0] < a[1];
const covers = (a: Interval, b: Interval) => a[0] <= b[0] && b[1] <= a[1];

/**
 * A day's hours. A range for named days replaces the earlier ranges that it overlaps.
 * Unclear when others remain, since the text may have meant to replace them too.
 */
function hoursOn(entries: Entry[], day: DayKind): { intervals: Interval[]; unclear: boolean } {
  const byHolidayRule = day.holiday && entries.some(({ days }) => days?.holidays);
  let held: { days: Days | null; range: Interval; ofMeal: boolean }[] = [];
  let unclear = false;
  for (const { days, start, end, ofMeal } of entries) {
    if (days && !(byHolidayRule ? days.holidays : namesWeekday(days, day))) continue;
    if (start !== undefined && end !== undefined) {
      const range = interval(start, end);
      if (ofMeal && held.some((other) => !other.ofMeal && covers(other.range, range))) continue;
      if (days) held = held.filter((other) => other.days === days || !overlap(other.range, range));
      held.push({ days, range, ofMeal });
      continue;
    }
    const changed = start === undefined ? held.at(-1) : held[0];
    if (!changed || held.length > 1) unclear = true;
    if (!changed) continue;
    const range = interval(start ?? changed.range[0], end ?? changed.range[1]);
    if ((days && !ofMeal) || covers(range, changed.range)) changed.range = range;
    else if (!ofMeal) unclear = true;
  }
  unclear ||= new Set(held.map(({ days }) => days)).size > 1;
  return { intervals: held.map(({ range }) => range), unclear };
}

const isShut = ({ days, opensOnHolidays }: Closures, day: DayKind) =>
  day.holiday && opensOnHolidays ? days.holidays : namesDay(days, day);

/** Reads hours and closing days as Japanese shops write them. What cannot be read stays as the note. */
export function readJapaneseHours(hours: string, closed = ''): Schedule {
  const text = [hours.trim(), closed.trim() && `定休日: ${closed.trim()}`].filter(Boolean).join(' / ');
  if (text.length > LONGEST_TEXT) return unknownHours(text);
  const folded = foldHoursText(hours);
  const [trailing = '', bracketed = '', bare = ''] = TRAILING_CLOSURES.exec(folded) ?? [];
  const closedText = `${bracketed}${bare} ${foldHoursText(closed)}`.trim();
  const reading = readEntries(folded.slice(0, folded.length - trailing.length));
  const closures = readClosures(closedText);
  if (!reading || !closures) return unknownHours(text);

  const { entries } = reading;
  const week = WEEKDAYS.map((weekday) => ({ weekday, weeks: [1, 2, 3, 4, 5], holiday: false }));
  const unstated = week.filter(
    (day) => !isShut(closures, day) && hoursOn(entries, day).intervals.length === 0,
  );
  const isUnstated = (weekday: number) => unstated.some((day) => day.weekday === weekday);
  // 平日 beside 日祝 may or may not take in Saturday.
  if (folded.includes('平日') && isUnstated(SATURDAY) && hoursOn(entries, week[SUNDAY]!).intervals.length > 0)
    return unknownHours(text);
  const holidaysUnstated =
    folded.includes('平日') && !closures.days.holidays && !entries.some(({ days }) => days?.holidays);

  return buildSchedule({
    text,
    closedDates: closures.dates,
    intervalsOn: (day) => (isShut(closures, day) ? [] : hoursOn(entries, day).intervals),
    mayDiffer:
      reading.mayDiffer ||
      closures.mayDiffer ||
      holidaysUnstated ||
      (closedText !== '' && unstated.length > 0) ||
      week.some(
        (day) => hoursOn(entries, day).unclear || hoursOn(entries, { ...day, holiday: true }).unclear,
      ),
  });
}
