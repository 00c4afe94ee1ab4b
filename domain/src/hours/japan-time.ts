export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

/** The count of days from 1970-01-01 to the date in Japan at an instant. */
export const japanDay = (atMs: number): number => Math.floor((atMs + JAPAN_OFFSET_MS) / DAY_MS);

export const dayStartMs = (day: number): number => day * DAY_MS - JAPAN_OFFSET_MS;

export const minuteOfDay = (atMs: number): number =>
  Math.floor((atMs - dayStartMs(japanDay(atMs))) / MINUTE_MS);

/** 0 is Sunday. */
export const weekdayOf = (day: number): number => (((day + 4) % 7) + 7) % 7;

export function calendarDate(day: number): { year: number; month: number; date: number } {
  const utc = new Date(day * DAY_MS);
  return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, date: utc.getUTCDate() };
}

const ZERO = '0'.charCodeAt(0);

// It runs for each cafe of an "open now" search, so it makes no substrings.
const twoDigits = (text: string, at: number) =>
  (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;

/** Minutes since midnight of "HH:mm". */
export const clockMinutes = (time: string): number => twoDigits(time, 0) * 60 + twoDigits(time, 3);

/** "HH:mm" of minutes since midnight, wrapping into the next day. */
export function clockTime(minutes: number): string {
  const pad = (part: number) => String(part).padStart(2, '0');
  return `${pad(Math.floor(minutes / 60) % 24)}:${pad(minutes % 60)}`;
}
