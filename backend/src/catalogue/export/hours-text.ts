import type { Schedule, Span } from '@cafe-finder/domain/schemas/hours';

const DAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const spansText = (spans: Span[]) =>
  spans.map(({ open, close }) => `${open}-${close === '00:00' ? '24:00' : close}`).join(',') || 'off';

const dateText = (monthDay: string) => `${MONTHS[Number(monthDay.slice(0, 2)) - 1]} ${monthDay.slice(3)}`;

/** Days with the same hours share a rule. A rule for some weeks replaces the day's, so it repeats its spans. */
function weeklyRules({ hours, regularHolidays }: Schedule): string[] {
  const daysBySpans = new Map<string, string[]>();
  const someWeeks = new Set<string>();
  for (const weekday of MONDAY_FIRST.filter((day) => !regularHolidays.includes(day))) {
    const day = hours.filter((span) => span.weekday === weekday);
    const always = spansText(day.filter(({ weeks }) => !weeks));
    if (always !== 'off') daysBySpans.set(always, [...(daysBySpans.get(always) ?? []), DAYS[weekday]!]);
    for (const week of day.flatMap(({ weeks = [] }) => weeks)) {
      const spans = day.filter(({ weeks }) => weeks?.includes(week) ?? true);
      someWeeks.add(`${DAYS[weekday]}[${week}] ${spansText(spans)}`);
    }
  }
  return [...[...daysBySpans].map(([spans, days]) => `${days.join(',')} ${spans}`), ...someWeeks];
}

/** A schedule in OpenStreetMap's syntax; empty when the hours are unknown. */
export function hoursText(schedule: Schedule): string {
  const { hours, publicHolidayHours, nthHolidays = [], closedDates = [] } = schedule;
  if (hours.length === 0) return '';
  return [
    ...weeklyRules(schedule),
    ...(publicHolidayHours ? [`PH ${spansText(publicHolidayHours)}`] : []),
    ...nthHolidays.map(({ weekday, week }) => `${DAYS[weekday]}[${week}] off`),
    ...closedDates.map(({ from, to }) => `${[...new Set([from, to])].map(dateText).join('-')} off`),
  ].join('; ');
}
