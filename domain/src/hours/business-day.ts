import { calendarDate, weekdayOf } from './japan-time';
import { isPublicHoliday } from './public-holidays';

export const LAST_WEEK = -1;

/** All that a weekly rule can ask about a day. */
export interface DayKind {
  weekday: number;
  /** The day is the nth such weekday of its month, and `LAST_WEEK` too when it is the last. */
  weeks: number[];
  holiday: boolean;
}

export const monthDay = (month: number, date: number): string =>
  `${String(month).padStart(2, '0')}-${String(date).padStart(2, '0')}`;

function describe(day: number) {
  const { month, date } = calendarDate(day);
  const week = Math.ceil(date / 7);
  return {
    day,
    weekday: weekdayOf(day),
    weeks: calendarDate(day + 7).month === month ? [week] : [week, LAST_WEEK],
    holiday: isPublicHoliday(day),
    monthDay: monthDay(month, date),
  };
}

// A search asks about the same two or three days for every cafe.
const REMEMBERED_DAYS = 16;
const remembered: ReturnType<typeof describe>[] = [];

export function businessDay(day: number): DayKind & { monthDay: string } {
  const slot = day & (REMEMBERED_DAYS - 1);
  const known = remembered[slot];
  return known?.day === day ? known : (remembered[slot] = describe(day));
}
