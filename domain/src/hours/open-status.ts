import type { Schedule, Span } from '../schemas/hours';
import { businessDay, type DayKind } from './business-day';
import { clockMinutes, DAY_MIN, dayStartMs, japanDay, MINUTE_MS } from './japan-time';

/** Instants are epoch milliseconds. `closesAt` is null around the clock; `opensAt` when none is in sight. */
export type OpenStatus =
  | { state: 'unknown' }
  | { state: 'open'; closesAt: number | null }
  | { state: 'closed'; opensAt: number | null; closedToday: boolean };

const OPEN_HORIZON_DAYS = 8;
const CLOSED_HORIZON_DAYS = 370;

/** A range may run over the new year. */
const inRange = (monthDay: string, { from, to }: { from: string; to: string }) =>
  from <= to ? from <= monthDay && monthDay <= to : from <= monthDay || monthDay <= to;

/** The spans that start on a kind of day, yearly closed dates aside. */
export function spansOnKind(schedule: Schedule, { weekday, weeks, holiday }: DayKind): Span[] {
  if (holiday && schedule.publicHolidayHours) return schedule.publicHolidayHours;
  if (schedule.regularHolidays.includes(weekday)) return [];
  if (schedule.nthHolidays?.some((nth) => nth.weekday === weekday && weeks.includes(nth.week))) return [];
  return schedule.hours.filter(
    (span) => span.weekday === weekday && (span.weeks?.some((week) => weeks.includes(week)) ?? true),
  );
}

/** The spans that start on a business day, as counted by `japanDay`. */
export function spansOn(schedule: Schedule, day: number): Span[] {
  const kind = businessDay(day);
  if (schedule.closedDates?.some((range) => inRange(kind.monthDay, range))) return [];
  return spansOnKind(schedule, kind);
}

/** A span as minutes from its day's midnight; the end passes 1440 when it runs overnight. */
export function spanMinutes({ open, close }: Span): [start: number, end: number] {
  const start = clockMinutes(open);
  const end = clockMinutes(close);
  return [start, end > start ? end : end + DAY_MIN];
}

/** The end of the unbroken opening that covers `atMs`, followed as far as `horizonMs`; `atMs` when shut. */
function openUntil(schedule: Schedule, atMs: number, horizonMs: number): number {
  let until = atMs;
  for (let day = japanDay(atMs) - 1; dayStartMs(day) <= until && until <= horizonMs; day++) {
    const midnight = dayStartMs(day);
    const spans = spansOn(schedule, day);
    // Spans come in any order, so each extension calls for another look at them all.
    for (let index = 0; index < spans.length; index++) {
      const [start, end] = spanMinutes(spans[index]!);
      if (midnight + start * MINUTE_MS > until || midnight + end * MINUTE_MS <= until) continue;
      until = midnight + end * MINUTE_MS;
      index = -1;
    }
  }
  return until;
}

/** Whether the cafe is open at `atMs` and for `stayMin` after it; null when its hours are unknown. */
export function isOpenFor(schedule: Schedule, atMs: number, stayMin = 0): boolean | null {
  if (schedule.hours.length === 0) return null;
  const leaveMs = atMs + stayMin * MINUTE_MS;
  const until = openUntil(schedule, atMs, leaveMs);
  return until > atMs && until >= leaveMs;
}

export function openStatus(schedule: Schedule, atMs: number): OpenStatus {
  if (schedule.hours.length === 0) return { state: 'unknown' };
  const today = japanDay(atMs);
  const horizonMs = dayStartMs(today + OPEN_HORIZON_DAYS);
  const until = openUntil(schedule, atMs, horizonMs);
  if (until > atMs) return { state: 'open', closesAt: until > horizonMs ? null : until };

  const closedToday = spansOn(schedule, today).length === 0;
  for (let day = today; day < today + CLOSED_HORIZON_DAYS; day++) {
    const openings = spansOn(schedule, day)
      .map(({ open }) => dayStartMs(day) + clockMinutes(open) * MINUTE_MS)
      .filter((start) => start > atMs);
    if (openings.length > 0) return { state: 'closed', opensAt: Math.min(...openings), closedToday };
  }
  return { state: 'closed', opensAt: null, closedToday };
}
