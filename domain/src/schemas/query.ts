import * as z from 'zod';
import { FILTER_IDS, MATCH_MODES } from '../filters';
import { latitude, longitude } from './cafe';

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** A number in a query string. Unlike `z.coerce`, it does not read an empty value as 0. */
export const numberParam = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (typeof value === 'string' && DECIMAL.test(value) ? Number(value) : value), schema);

export const listParam = <T extends z.ZodType>(schema: T) =>
  z.preprocess((value) => (typeof value === 'string' ? value.split(',').filter(Boolean) : value), schema);

export const pointParams = { lat: numberParam(latitude), lng: numberParam(longitude) };

export const atParam = z
  .preprocess(
    // An unescaped "+09:00" arrives with a space for its plus.
    (value) => (typeof value === 'string' ? value.replace(/ (?=\d\d:\d\d$)/, '+') : value),
    z.union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })], {
      error: 'Expected an ISO instant such as 2027-01-06T12:00:00+09:00',
    }),
  )
  .optional()
  .describe('An ISO instant, by default now');

export const searchText = z.string().trim().max(100);

/** What narrows a search, the same for the list and the map. */
export const criteriaParams = {
  filters: listParam(z.array(z.enum(FILTER_IDS)).max(FILTER_IDS.length * 2))
    .default([])
    .describe('A comma list; all must hold'),
  at: atParam,
  stayMin: numberParam(z.int().min(0).max(1440)).default(0).describe('Open for this long from `at`'),
  match: z
    .enum(MATCH_MODES)
    .default('confirmed')
    .describe('`unconfirmed`: no filter is contradicted and at least one is unknown'),
  q: searchText.optional().describe('Part of a name'),
};
