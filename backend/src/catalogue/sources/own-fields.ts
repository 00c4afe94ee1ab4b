import * as z from 'zod';
import { CAFE_KINDS } from '@cafe-finder/domain/facts';
import { cafeSchema } from '@cafe-finder/domain/schemas/cafe';
import { scheduleSchema } from '@cafe-finder/domain/schemas/hours';
import * as values from './own-values';

const { shape } = cafeSchema;

/** A row of the project's own cafe file: a Cafe of which most may be left out, and whose hours may be text. */
const rowSchema = cafeSchema
  .extend({
    hours: z.union([shape.hours, z.string()]),
    regularHolidays: z.union([shape.regularHolidays, z.string()]),
    schedule: scheduleSchema.describe('In an exported CSV, exactly what the text in `hours` stands for'),
  })
  .partial()
  .required({ name: true, lat: true, lng: true });

export type OwnRow = z.infer<typeof rowSchema>;
export type OwnField = keyof OwnRow;
export const OWN_FIELDS = rowSchema.keyof().options;

/** A fault in one row. Whoever knows the file and the row's number adds them. */
export class RowError extends Error {}

/** A row that has yet to be checked. */
export interface RawRow {
  /** Such as "row 12". */
  where: string;
  read(): unknown;
}

type Reader = [read: (text: string) => unknown, expected: string];

const yesNo: Reader = [values.readYesNo, 'yes or no (also ○ or ×, あり or なし), or nothing when unknown'];
const json: Reader = [values.readJson, 'JSON, as `export` writes it'];
const list: Reader = [values.readList, 'a list of texts'];
const oneOf = (choices: readonly string[]): Reader => [
  values.choiceReader(choices),
  `one of ${choices.join(', ')}`,
];

const READERS: Partial<Record<OwnField, Reader>> = {
  lat: [values.readNumber, 'a latitude in degrees, such as 35.658'],
  lng: [values.readNumber, 'a longitude in degrees, such as 139.7016'],
  prefectureCode: [values.readPrefecture, 'a number from 1 to 47, or a name such as 東京都'],
  kind: oneOf(CAFE_KINDS),
  source: oneOf(shape.source.options),
  status: oneOf(shape.status.options),
  smoking: [values.readSmoking, 'allowed, separated or nonSmoking (also 喫煙可, 分煙 or 禁煙)'],
  regularHolidays: [values.readWeekdays, 'weekdays from 0 (Sunday) to 6, or words such as 月曜'],
  updatedAt: [values.readInstant, 'a date with the year first, such as 2026-07-01'],
  wifi: yesNo,
  outlets: yesNo,
  parking: yesNo,
  sellsBeans: yesNo,
  ownRoast: yesNo,
  breakfast: yesNo,
  mayHaveNoSeats: yesNo,
  addressApproximate: yesNo,
  positionRough: yesNo,
  hoursMayDiffer: yesNo,
  tags: list,
  photoUrls: list,
  station: json,
  origins: json,
  schedule: json,
  publicHolidayHours: json,
  nthHolidays: json,
  closedDates: json,
};

const GARBLED = /[^\P{Cc}\t\n\r]/u;

function readValue(field: OwnField, value: unknown): unknown {
  if (field === 'id' && typeof value === 'number') return String(value);
  if (typeof value !== 'string') return value ?? undefined;
  if (GARBLED.test(value)) throw new RowError(`${field} holds a control character or garbled text`);
  const text = (field === 'name' ? value.replace(/[\t\n\r\u00a0]+/g, ' ') : value).trim();
  const read = READERS[field]?.[0];
  if (text === '' || ((read || field === 'hours') && values.meansUnknown(text))) return undefined;
  return read ? read(text) : text;
}

function describeFault(
  { path, message, ...issue }: z.core.$ZodIssue,
  given: Record<string, unknown>,
): string {
  const field = path[0] as OwnField;
  if (readValue(field, given[field]) === undefined) return `${field} is missing`;
  const expected = READERS[field]?.[1];
  if (expected && path.length === 1)
    return `${field} is ${JSON.stringify(given[field])}; expected ${expected}`;
  const inner = 'errors' in issue ? issue.errors[0]?.[0] : undefined;
  return `${[...path, ...(inner?.path ?? [])].join('.')}: ${inner?.message ?? message}`;
}

/** Reads and checks one row's fields. */
export function checkRow(record: unknown): OwnRow {
  if (typeof record !== 'object' || record === null || Array.isArray(record)) {
    throw new RowError('expected one cafe as a JSON object');
  }
  const given = record as Record<string, unknown>;
  const read = OWN_FIELDS.map((field) => [field, readValue(field, given[field])] as const);
  const known = Object.fromEntries(read.filter(([, value]) => value !== undefined));
  const { data, error } = rowSchema.safeParse(known);
  if (data) return data;
  const swapped = Number(known.lat) > 90 && Number(known.lng) <= 90 ? '. Are lat and lng swapped?' : '';
  throw new RowError(error.issues.map((issue) => describeFault(issue, given)).join(', and ') + swapped);
}
