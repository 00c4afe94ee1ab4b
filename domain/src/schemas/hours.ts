import * as z from 'zod';

const weekday = z.int().min(0).max(6).describe('0 is Sunday');
const weekOfMonth = z
  .literal([1, 2, 3, 4, 5, -1])
  .describe('The nth such weekday of the month; -1 is the last');
const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time from 00:00 to 23:59');
const monthDay = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, 'Expected MM-DD');

const span = z.object({
  open: clockTime,
  close: clockTime.describe('At or before `open` means the next day'),
});

export const scheduleSchema = z.object({
  hours: z
    .array(span.extend({ weekday, weeks: z.array(weekOfMonth).optional() }))
    .describe('Empty when unknown'),
  regularHolidays: z.array(weekday),
  holidayNote: z.string(),
  publicHolidayHours: z
    .array(span)
    .optional()
    .describe('Replaces the weekday on public holidays; empty is shut'),
  nthHolidays: z.array(z.object({ weekday, week: weekOfMonth })).optional(),
  closedDates: z.array(z.object({ from: monthDay, to: monthDay })).optional(),
  hoursMayDiffer: z.boolean().optional().describe('`holidayNote` holds a rule that the other fields cannot'),
});

export type Span = z.infer<typeof span>;
export type Schedule = z.infer<typeof scheduleSchema>;
