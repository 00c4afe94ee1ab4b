import type { TFunction } from 'i18next';
import {
  calendarDate,
  clockTime,
  DAY_MS,
  japanDay,
  MINUTE_MS,
  minuteOfDay,
  weekdayOf,
} from '@cafe-finder/domain/hours/japan-time';
import { openStatus } from '@cafe-finder/domain/hours/open-status';
import type { Schedule } from '@cafe-finder/domain/schemas/hours';
import type { Tone } from '@/constants/theme';
import type { Language } from '@/i18n';
import { formatMonthDay } from '@/utils/format-date';

const SOON_MIN = 45;
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

interface Wording {
  t: TFunction<'cafe'>;
  language: Language;
}

/** A time as a shop sign writes it: 7:00, and 24:00 for a closing at midnight. */
export const signTime = (time: string, closing = false): string =>
  closing && time === '00:00' ? '24:00' : time.replace(/^0/, '');

export const weekdayName = (weekday: number, t: Wording['t']): string => t(`weekday.${WEEKDAYS[weekday]!}`);

const timeOf = (ms: number, closing = false) => signTime(clockTime(minuteOfDay(ms)), closing);

function dayAndTime(ms: number, nowMs: number, { t, language }: Wording): string {
  const time = timeOf(ms);
  const day = japanDay(ms);
  const daysAhead = day - japanDay(nowMs);
  if (daysAhead === 0) return time;
  if (daysAhead === 1) return t('status.tomorrow', { time });
  const { month, date } = calendarDate(day);
  return t('status.onDay', {
    time,
    day: daysAhead < 7 ? weekdayName(weekdayOf(day), t) : formatMonthDay(month, date, language),
  });
}

/** What happens next at a cafe, in words; null when its hours are unknown. */
export function statusText(
  schedule: Schedule,
  atMs: number,
  wording: Wording,
  walkMin = 0,
): { label: string; tone: Tone; next?: string } | null {
  const { t } = wording;
  const status = openStatus(schedule, atMs);
  const minutesTo = (ms: number) => Math.ceil((ms - atMs) / MINUTE_MS);
  if (status.state === 'unknown') return null;

  if (status.state === 'open') {
    const { closesAt } = status;
    if (closesAt === null) return { label: t('status.allDay'), tone: 'good' };
    const minutes = minutesTo(closesAt);
    if (minutes <= walkMin) return { label: t('status.tooLate', { minutes }), tone: 'bad' };
    if (minutes <= SOON_MIN) return { label: t('status.closesSoon', { minutes }), tone: 'warn' };
    const when = closesAt - atMs <= DAY_MS ? timeOf(closesAt, true) : dayAndTime(closesAt, atMs, wording);
    return { label: t('status.open', { when }), tone: 'good' };
  }

  const { opensAt, closedToday } = status;
  if (opensAt === null)
    return { label: t(closedToday ? 'status.closedToday' : 'status.closed'), tone: 'bad' };
  const minutes = minutesTo(opensAt);
  if (minutes <= SOON_MIN) return { label: t('status.opensSoon', { minutes }), tone: 'warn' };
  const when = dayAndTime(opensAt, atMs, wording);
  if (closedToday) return { label: t('status.closedToday'), tone: 'bad', next: t('status.opens', { when }) };
  return {
    label: t(japanDay(opensAt) === japanDay(atMs) ? 'status.opensToday' : 'status.opens', { when }),
    tone: 'bad',
  };
}
