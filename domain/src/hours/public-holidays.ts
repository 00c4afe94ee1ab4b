import { calendarDate, DAY_MS, weekdayOf } from './japan-time';

type MonthDate = [month: number, date: number];

const SUNDAY = 0;
const MONDAY = 1;
const FIXED_DATES: MonthDate[] = [
  [1, 1],
  [2, 11],
  [2, 23],
  [4, 29],
  [5, 3],
  [5, 4],
  [5, 5],
  [8, 11],
  [11, 3],
  [11, 23],
];
const NTH_MONDAYS: [month: number, nth: number][] = [
  [1, 2],
  [7, 3],
  [9, 3],
  [10, 2],
];

/** The usual approximation from the equinoxes of 1980, which holds until 2099. */
function equinoxes(year: number): MonthDate[] {
  const drift = 0.242194 * (year - 1980) - Math.floor((year - 1980) / 4);
  return [
    [3, Math.floor(20.8431 + drift)],
    [9, Math.floor(23.2488 + drift)],
  ];
}

function holidaysOf(year: number): Set<number> {
  const dayOf = ([month, date]: MonthDate) => Date.UTC(year, month - 1, date) / DAY_MS;
  const mondays = NTH_MONDAYS.map(([month, nth]) => {
    const first = dayOf([month, 1]);
    return first + ((MONDAY - weekdayOf(first) + 7) % 7) + (nth - 1) * 7;
  });
  const named = new Set([...FIXED_DATES, ...equinoxes(year)].map(dayOf).concat(mondays));
  const holidays = new Set(named);
  for (const day of named) {
    // 国民の休日: a day between two holidays.
    if (named.has(day + 2)) holidays.add(day + 1);
    // 振替休日: a holiday on a Sunday gives the next day that is not one.
    if (weekdayOf(day) !== SUNDAY) continue;
    let substitute = day + 1;
    while (named.has(substitute)) substitute++;
    holidays.add(substitute);
  }
  return holidays;
}

const byYear = new Map<number, Set<number>>();

/** Whether a `japanDay` is a public holiday, under the law in force since 2022. */
export function isPublicHoliday(day: number): boolean {
  const { year } = calendarDate(day);
  let holidays = byYear.get(year);
  if (!holidays) byYear.set(year, (holidays = holidaysOf(year)));
  return holidays.has(day);
}
