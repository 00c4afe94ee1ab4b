import type { Schedule, Span } from '../schemas/hours';
import { clockMinutes, DAY_MIN, dayStartMs, japanDay, MINUTE_MS, weekdayOf } from './japan-time';

/** Instants are epoch milliseconds. `closesAt` is null around the clock; `opensAt` when none is in sight. */
export type OpenStatus =
  | { state: 'unknown' }
  | { state: 'open'; closesAt: number | null }
  | { state: 'closed'; opensAt: number | null; closedToday: boolean };

const OPEN_HORIZON_DAYS = 8;
const CLOSED_HORIZON_DAYS = 370;

/** The spans that start on a business day, as counted by `japanDay`. */
export function spansOn(schedule: Schedule, day: number): Span[] {
  const weekday = weekdayOf(day);
  if (schedule.regularHolidays.includes(weekday)) return [];
  return schedule.hours.filter((span) => span.weekday === weekday);
}

/** A span as minutes from its day's midnight; the end passes 1440 when it runs overnight. */
export function spanMinutes({ open, close }: Span): [start: number, end: number] {
  const start = clockMinutes(open);
  const end = clockMinutes(close);
  return [start, end > start ? end : end + DAY_MIN];
}

function intervalsOn(schedule: Schedule, day: number): [startMs: number, endMs: number][] {
  const midnight = dayStartMs(day);
  return spansOn(schedule, day)
    .map(spanMinutes)
    .sort((a, b) => a[0] - b[0])
    .map(([start, end]) => [midnight + start * MINUTE_MS, midnight + end * MINUTE_MS]);
}

/** The end of the unbroken opening that covers `atMs`, followed as far as `horizonMs`; `atMs` when shut. */
function openUntil(schedule: Schedule, atMs: number, horizonMs: number): number {
  let until = atMs;
  for (let day = japanDay(atMs) - 1; dayStartMs(day) <= until && until <= horizonMs; day++) {
    for (const [start, end] of intervalsOn(schedule, day)) if (start <= until && end > until) until = end;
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
    const next = intervalsOn(schedule, day).find(([start]) => start > atMs);
    if (next) return { state: 'closed', opensAt: next[0], closedToday };
  }
  return { state: 'closed', opensAt: null, closedToday };
}
