import { blankCafe } from '@cafe-finder/domain/blank-cafe';
import { FACTS, type Fact } from '@cafe-finder/domain/facts';
import { DAY_MS, japanDay } from '@cafe-finder/domain/hours/japan-time';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Schedule } from '@cafe-finder/domain/schemas/hours';
import { hoursText } from '../export/hours-text';
import type { Geography } from '../geography';
import { readHours } from '../hours/read-hours';
import { nearestMunicipality } from '../places/municipal-points';
import { RowError, type OwnRow } from './own-fields';

export type OwnCafe = Omit<Cafe, 'id'> & { id?: string };

const OFFSHORE_REACH_M = 300_000;

function scheduleOf({ hours = '', regularHolidays, holidayNote, schedule }: OwnRow): Schedule {
  const text = typeof hours === 'string' ? hours : '';
  const closed = typeof regularHolidays === 'string' ? regularHolidays : undefined;
  let read: Schedule = { hours: [], regularHolidays: [], holidayNote: '' };
  // An exported schedule counts only while its text is as exported; otherwise someone has corrected the text.
  if (schedule && !closed && hoursText(schedule) === text)
    read = { ...schedule, regularHolidays: [], holidayNote: '' };
  else if (text || closed) read = readHours(text, closed);
  const restDays = Array.isArray(regularHolidays) ? regularHolidays : [];
  return {
    ...read,
    ...(Array.isArray(hours) && { hours }),
    regularHolidays: [...new Set([...restDays, ...read.regularHolidays])],
    holidayNote: [...new Set([holidayNote, read.holidayNote])].filter(Boolean).join(' / '),
  };
}

/** A row that names its prefecture or has an id is kept even where the map shows no land. */
function prefectureOf(row: OwnRow, geography: Geography, warn: (message: string) => void): number {
  const placement = geography.place(row);
  if (placement) return placement.prefectureCode;
  const code = row.prefectureCode ?? (row.id && nearestMunicipality(row, OFFSHORE_REACH_M)?.prefectureCode);
  const doubt = `${row.lat}, ${row.lng} is not on land in Japan; check lat and lng`;
  if (!code) throw new RowError(doubt);
  warn(doubt);
  return code;
}

const isKnown = (cafe: Cafe, fact: Fact) =>
  fact === 'hours' ? cafe.hours.length > 0 : cafe[fact] !== null && cafe[fact] !== 'unknown';

/** Fills in what a row leaves out. A fact with no origin counts as stated, on the row's `updatedAt`. */
export function completeRow(row: OwnRow, geography: Geography, warn: (message: string) => void): OwnCafe {
  const { hours: _hours, regularHolidays: _closed, holidayNote: _note, schedule: _schedule, ...given } = row;
  const schedule = scheduleOf(row);
  if (typeof row.hours === 'string' && schedule.hours.length === 0) {
    warn(`the hours "${row.hours}" could not be read, and are kept as a note`);
  }
  const cafe = blankCafe({
    id: '',
    prefectureCode: prefectureOf(row, geography, warn),
    ...schedule,
    ...given,
  });
  const date =
    cafe.updatedAt && new Date(japanDay(Date.parse(cafe.updatedAt)) * DAY_MS).toISOString().slice(0, 10);
  for (const fact of FACTS) if (isKnown(cafe, fact)) cafe.origins[fact] ??= { by: 'stated', date };
  return { ...cafe, id: row.id };
}
