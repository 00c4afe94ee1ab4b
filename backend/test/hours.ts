import type { Schedule, Span } from '@cafe-finder/domain/schemas/hours';

const NAMES = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

const times = (spans: (Span & { weeks?: number[] })[]) =>
  spans.map(({ open, close, weeks }) => `${open}-${close}${weeks ? `[${weeks}]` : ''}`).join() || 'off';

/** A schedule in one line, with the weekdays that have the same hours together. */
export function spell(schedule: Schedule): string {
  if (schedule.hours.length === 0) return 'unknown';
  const groups = new Map<string, string[]>();
  NAMES.forEach((name, day) => {
    const key = times(schedule.hours.filter(({ weekday }) => weekday === day));
    groups.set(key, [...(groups.get(key) ?? []), name]);
  });
  return [
    ...[...groups].map(([key, names]) => (groups.size === 1 ? key : `${names.join('')} ${key}`)),
    ...(schedule.publicHolidayHours ? [`PH ${times(schedule.publicHolidayHours)}`] : []),
    ...(schedule.nthHolidays ?? []).map(({ weekday, week }) => `${NAMES[weekday]}[${week}] off`),
    ...(schedule.closedDates ?? []).map(({ from, to }) => `${from}..${to} off`),
    ...(schedule.hoursMayDiffer ? ['may differ'] : []),
  ].join('; ');
}
