import * as z from 'zod';
import { latitude, longitude } from './cafe';
import { pointParams, searchText } from './query';

const areaSchema = z.object({
  name: z.string(),
  nameLatin: z.string().nullable().describe('From a known reading, never guessed'),
  kind: z.enum(['prefecture', 'city', 'ward', 'town', 'station', 'postalCode']),
  within: z
    .string()
    .describe('What tells it from its namesakes, such as 東京都渋谷区; empty for a prefecture'),
  withinLatin: z.string().nullable(),
  prefectureCode: z.int().min(1).max(47),
  lat: latitude,
  lng: longitude,
  precision: z
    .enum(['station', 'town', 'municipality', 'prefecture'])
    .describe('What the point is the centre of'),
});

export const areaQuerySchema = z.object({
  q: searchText.min(1),
  lat: pointParams.lat.optional().describe('With `lng`, puts the nearer of two namesakes first'),
  lng: pointParams.lng.optional(),
});

export const areaListSchema = z.object({ areas: z.array(areaSchema) });

export type Area = z.infer<typeof areaSchema>;
export type AreaQuery = z.infer<typeof areaQuerySchema>;
export type AreaList = z.infer<typeof areaListSchema>;
