import { clockMinutes, DAY_MIN } from '@cafe-finder/domain/hours/japan-time';
import type { Schedule } from '@cafe-finder/domain/schemas/hours';
import { buildSchedule, interval, unknownHours, type Interval } from './build-schedule';
import { namesDay, weekdayRange, yearlyDate, type ClosedDates, type Days } from './days';
import { osmRules } from './osm-rules';

const WEEKDAY_NAMES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const EVERY_DAY: Days = { weekdays: weekdayRange(0, 6), holidays: true };
const ALL_DAY: Interval[] = [[0, DAY_MIN]];

/** All of a comma-separated list, or null when an item cannot be read. */
function readList<Item>(list: string, read: (item: string) => Item[] | null): Item[] | null {
  const items = list.split(/,(?![^[]*\])/).map(read);
  return items.includes(null) ? null : items.flatMap((item) => item ?? []);
}

const readWeeks = (list: string) =>
  readList(list, (item) => {
    const [, from, to = from] = /^(-1|[1-5])(?:-([1-5]))?$/.exec(item) ?? [];
    return from ? [-1, 1, 2, 3, 4, 5].filter((week) => week >= Number(from) && week <= Number(to)) : null;
  });

function readDays(list: string): Days | null {
  const weekdays = readList<Days['weekdays'][number]>(list, (item) => {
    if (item === 'PH') return [];
    const [, from = '', to = from, nth] = /^(\w\w)(?:-(\w\w)|\[(.+)\])?$/.exec(item) ?? [];
    const weekday = WEEKDAY_NAMES.indexOf(from);
    if (weekday < 0) return null;
    if (!nth) return weekdayRange(weekday, WEEKDAY_NAMES.indexOf(to));
    const weeks = readWeeks(nth);
    return weeks && [{ weekday, weeks }];
  });
  return weekdays && { weekdays, holidays: list.includes('PH') };
}

const readTimes = (list: string) =>
  readList(list, (item) => {
    const [, open, close] = /^(\d\d:\d\d)-(\d\d:\d\d)\+?$/.exec(item) ?? [];
    return open && close ? [interval(clockMinutes(open), clockMinutes(close))] : null;
  });

const readDates = (list: string) =>
  readList(list, (item): ClosedDates | null => {
    const [, month = '', date, lastMonth = month, lastDate = date] =
      /^([A-Z]\w\w)(?: (\d\d))?(?:-([A-Z]\w\w)? ?(\d\d)?)?$/.exec(item) ?? [];
    if (!MONTH_NAMES.includes(month)) return null;
    const from = yearlyDate(MONTH_NAMES.indexOf(month) + 1, Number(date ?? 1));
    const to = yearlyDate(MONTH_NAMES.indexOf(lastMonth) + 1, lastDate ? Number(lastDate) : undefined);
    return from && to ? [{ from, to }] : null;
  });

/** Reads an OpenStreetMap `opening_hours` value. What cannot be read gives no hours, and stays as the note. */
export function readOsmHours(text: string): Schedule {
  const rules: { days: Days; intervals: Interval[]; adds: boolean }[] = [];
  const closedDates: ClosedDates = [];
  let mayDiffer = false;

  for (const { selectors, adds } of osmRules(text) ?? []) {
    const { weekday, holiday, time, month, state, comment, '24/7': always, ...others } = selectors;
    const named = [weekday, holiday].filter(Boolean).join();
    const shut = state === 'off' || state === 'closed';
    const days = named ? readDays(named) : EVERY_DAY;
    if (comment || state === 'unknown' || time?.includes('+')) mayDiffer = true;

    if (month || !days || Object.keys(others).length > 0 || (shut && time)) {
      const dates = month && shut && !named && !time && Object.keys(others).length === 0 && readDates(month);
      // A closure or a single date is an exception to the week. Seasons and the like replace it.
      const exception = shut ? !time : others.fallback || /^\w{3} \d\d$/.test(month ?? '');
      if (dates) closedDates.push(...dates);
      else if (exception) mayDiffer = true;
      else return unknownHours(text);
    } else if (shut) {
      if (named || !comment) rules.push({ days, intervals: [], adds: false });
    } else if (time || always || (state === 'open' && !comment)) {
      const intervals = time ? readTimes(time) : ALL_DAY;
      // Mappers mean different things by bare times after a semicolon.
      if (!intervals || (!named && !adds && rules.length > 0)) return unknownHours(text);
      // By the syntax, this rule reopens the closed dates, which is seldom meant.
      if (closedDates.length > 0) mayDiffer = true;
      rules.push({ days, intervals, adds });
    } else if (named) {
      // Days with no times say that it opens, not that it never closes.
      return unknownHours(text);
    }
  }

  return buildSchedule({
    text,
    closedDates,
    mayDiffer,
    intervalsOn: (day) =>
      rules
        .filter(({ days }) => namesDay(days, day))
        .reduce<Interval[]>(
          (earlier, { intervals, adds }) => (adds ? [...earlier, ...intervals] : intervals),
          [],
        ),
  });
}
