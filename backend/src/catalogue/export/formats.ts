import { stringify } from 'csv-stringify/sync';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Credit } from '@cafe-finder/domain/schemas/credits';
import { scheduleSchema } from '@cafe-finder/domain/schemas/hours';
import { OWN_FIELDS, type OwnField } from '../sources/own-fields';
import { LIST_SEPARATOR, meansUnknown } from '../sources/own-values';
import { guardFormula } from './formula-guard';
import { hoursText } from './hours-text';

/** Gives a file's text piece by piece. */
type Format = (cafes: Cafe[], credits: Credit[]) => Iterable<string>;

function* jsonLines(cafes: Cafe[]) {
  for (const cafe of cafes) yield `${JSON.stringify(cafe)}\n`;
}

function* geoJson(cafes: Cafe[], credits: Credit[]) {
  yield '{"type":"FeatureCollection","features":[';
  for (const [at, { lat, lng, ...properties }] of cafes.entries()) {
    const geometry = { type: 'Point', coordinates: [lng, lat] };
    yield `${at > 0 ? ',' : ''}\n${JSON.stringify({ type: 'Feature', id: properties.id, geometry, properties })}`;
  }
  // The credits come last, since an import knows this format by the first cafe's fields.
  yield `\n],"credits":${JSON.stringify(credits)}}\n`;
}

const INSIDE_SCHEDULE: OwnField[] = ['publicHolidayHours', 'nthHolidays', 'closedDates', 'hoursMayDiffer'];
const CSV_COLUMNS = OWN_FIELDS.filter((field) => !INSIDE_SCHEDULE.includes(field));

/** A list goes without JSON's brackets where it reads back the same. */
const isPlainItem = (item: unknown) =>
  typeof item !== 'string' || (/^[\p{L}\d]/u.test(item) && !LIST_SEPARATOR.test(item) && !meansUnknown(item));

function cellText(value: unknown): string {
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return Array.isArray(value) && value.every(isPlainItem) ? value.join('; ') : JSON.stringify(value);
}

function* csv(cafes: Cafe[]) {
  // Excel reads UTF-8 only after a byte order mark.
  yield stringify([CSV_COLUMNS], { bom: true, record_delimiter: 'windows' });
  for (const cafe of cafes) {
    const hasSchedule = cafe.hours.length > 0 || INSIDE_SCHEDULE.some((field) => field in cafe);
    const schedule = hasSchedule ? scheduleSchema.parse(cafe) : undefined;
    const row = { ...cafe, hours: hoursText(cafe), schedule };
    const cells = CSV_COLUMNS.map((field) => guardFormula(cellText(row[field])));
    yield stringify([cells], { record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ });
  }
}

export const FORMATS_BY_EXTENSION: Record<string, Format> = {
  '.jsonl': jsonLines,
  '.csv': csv,
  '.geojson': geoJson,
};
