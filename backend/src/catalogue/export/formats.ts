import { stringify } from 'csv-stringify/sync';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Credit } from '@cafe-finder/domain/schemas/credits';
import { scheduleSchema } from '@cafe-finder/domain/schemas/hours';
import { OWN_FIELDS, type OwnField } from '../sources/own-fields';
import { LIST_SEPARATOR } from '../sources/own-values';
import { guardFormula } from './formula-guard';
import { hoursText } from './hours-text';

/** Gives a file's text piece by piece. */
type Format = (cafes: Cafe[], credits: Credit[]) => Iterable<string>;

/** Opens every exported GeoJSON file, which is how an import tells it from OpenStreetMap's. */
export const GEOJSON_MARK = '"generator":"cafe-finder"';

function* jsonLines(cafes: Cafe[]) {
  for (const cafe of cafes) yield `${JSON.stringify(cafe)}\n`;
}

function* geoJson(cafes: Cafe[], credits: Credit[]) {
  yield `{"type":"FeatureCollection",${GEOJSON_MARK},"credits":${JSON.stringify(credits)},"features":[`;
  for (const [at, { lat, lng, ...properties }] of cafes.entries()) {
    const geometry = { type: 'Point', coordinates: [lng, lat] };
    yield `${at > 0 ? ',' : ''}\n${JSON.stringify({ type: 'Feature', id: properties.id, geometry, properties })}`;
  }
  yield '\n]}\n';
}

const INSIDE_SCHEDULE: OwnField[] = ['publicHolidayHours', 'nthHolidays', 'closedDates', 'hoursMayDiffer'];
const CSV_COLUMNS = OWN_FIELDS.filter((field) => !INSIDE_SCHEDULE.includes(field));

function cellText(value: unknown): string {
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  const isPlainList =
    Array.isArray(value) && value.every((item) => /^\w|^\P{ASCII}/u.test(item) && !LIST_SEPARATOR.test(item));
  return isPlainList ? value.join('; ') : JSON.stringify(value);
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
