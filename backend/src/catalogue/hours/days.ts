import { monthDay, type DayKind } from '@cafe-finder/domain/hours/business-day';
import { calendarDate, DAY_MS } from '@cafe-finder/domain/hours/japan-time';
import type { Schedule } from '@cafe-finder/domain/schemas/hours';

export type ClosedDates = NonNullable<Schedule['closedDates']>;

/** The days that a rule names. */
export interface Days {
  weekdays: { weekday: number; weeks?: number[] }[];
  holidays: boolean;
}

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** A range may run over the weekend, as Friday to Tuesday does. */
export const weekdayRange = (from: number, to: number): Days['weekdays'] =>
  WEEKDAYS.slice(0, ((to - from + 7) % 7) + 1).map((offset) => ({ weekday: (from + offset) % 7 }));

export const namesWeekday = ({ weekdays }: Days, day: DayKind): boolean =>
  weekdays.some(
    ({ weekday, weeks }) =>
      weekday === day.weekday && (weeks?.some((week) => day.weeks.includes(week)) ?? true),
  );

export const namesDay = (days: Days, day: DayKind): boolean =>
  (days.holidays && day.holiday) || namesWeekday(days, day);

const LEAP_YEAR = 2028;

/** "MM-DD", of the month's last day when no date is given. Null for a date that no year has. */
export function yearlyDate(month: number, date?: number): string | null {
  const utc = date === undefined ? Date.UTC(LEAP_YEAR, month, 0) : Date.UTC(LEAP_YEAR, month - 1, date);
  const found = calendarDate(utc / DAY_MS);
  return found.month === month ? monthDay(month, found.date) : null;
}
