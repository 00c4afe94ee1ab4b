import type { CafeKind } from '@cafe-finder/domain/facts';
import type { Schedule, Span } from '@cafe-finder/domain/schemas/hours';
import type { Dice } from './dice';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** The earliest and latest hour of opening, and the same of closing. */
const USUAL_DAY: Record<CafeKind, [number, number, number, number]> = {
  cafe: [8, 11, 17, 22],
  kissaten: [6, 9, 16, 20],
  roaster: [9, 11, 17, 19],
  specialty: [7, 10, 17, 20],
  beanShop: [10, 11, 18, 19],
  tea: [10, 12, 17, 20],
};

const clock = (hour: number, minutes = '00') => `${String(hour % 24).padStart(2, '0')}:${minutes}`;

export const weekOf = (spans: Span[], regularHolidays: number[] = []): Schedule => ({
  hours: WEEK.filter((weekday) => !regularHolidays.includes(weekday)).flatMap((weekday) =>
    spans.map((span) => ({ weekday, ...span })),
  ),
  regularHolidays,
  holidayNote: '',
});

function inventDay(kind: CafeKind, dice: Dice): Span[] {
  const [openFrom, openTo, closeFrom, closeTo] = USUAL_DAY[kind];
  const open = clock(dice.between(openFrom, openTo), dice.pick(['00', '00', '30']));
  const close = clock(dice.between(closeFrom, closeTo), dice.pick(['00', '00', '30']));
  if (kind !== 'cafe' || dice.chance(0.85)) return [{ open, close }];
  return dice.pick([
    [{ open: clock(dice.between(15, 19)), close: clock(dice.between(24, 27)) }],
    [
      { open, close: '14:30' },
      { open: '17:30', close: '22:00' },
    ],
  ]);
}

/** An independent cafe's week, now and then with each of the rules that the evaluator knows. */
export function inventSchedule(kind: CafeKind, dice: Dice): Schedule {
  const restDay = dice.pick([0, 1, 1, 2, 2, 3, 3, 4]);
  const schedule = weekOf(
    inventDay(kind, dice),
    dice.pick([[], [restDay], [restDay], [restDay, restDay + 1]]),
  );
  if (dice.chance(0.08)) schedule.publicHolidayHours = dice.pick([[], [{ open: '10:00', close: '17:00' }]]);
  if (dice.chance(0.06)) schedule.nthHolidays = [{ weekday: 6, week: dice.pick([1, 2, 3, -1] as const) }];
  if (dice.chance(0.3)) schedule.closedDates = [{ from: '12-30', to: '01-03' }];
  return dice.chance(0.06) ? { ...schedule, holidayNote: '不定休', hoursMayDiffer: true } : schedule;
}
