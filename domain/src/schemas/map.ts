import * as z from 'zod';
import { cafeSchema, latitude, longitude } from './cafe';
import { criteriaParams, listParam, numberParam } from './query';

const MOST_MARKERS = 200;
const PHONE_WIDTH = 390;

const boxSchema = z
  .tuple([numberParam(longitude), numberParam(latitude), numberParam(longitude), numberParam(latitude)], {
    error: 'Expected west,south,east,north',
  })
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    'West must not pass east, nor south pass north',
  );

export const mapQuerySchema = z.object({
  bbox: listParam(boxSchema).describe('west,south,east,north'),
  limit: numberParam(z.int().min(1).max(MOST_MARKERS)).default(MOST_MARKERS),
  width: numberParam(z.int().min(100).max(8000))
    .default(PHONE_WIDTH)
    .describe("The map's width in dp, at which clusters do not overlap"),
  ...criteriaParams,
});

const cafeMarkerSchema = cafeSchema.pick({ id: true, name: true, lat: true, lng: true }).extend({
  type: z.literal('cafe'),
  open: z.boolean().nullable().describe('At `at`; null when the hours are unknown'),
});

const clusterSchema = z.object({
  type: z.literal('cluster'),
  count: z.int(),
  lat: latitude,
  lng: longitude,
  bbox: z.array(z.number()).length(4).describe('Around its cafes: west, south, east, north'),
  oneSpot: z.boolean().describe('Zooming in would not part its cafes'),
});

export const markerListSchema = z.object({
  total: z.int().describe('The matches in the box, which the markers count exactly once each'),
  markers: z.array(z.discriminatedUnion('type', [cafeMarkerSchema, clusterSchema])),
});

export const basemapSchema = z.object({
  streets: z.boolean().describe('Whether /basemap/japan.pmtiles is there'),
});

export type MapQuery = z.infer<typeof mapQuerySchema>;
export type MarkerList = z.infer<typeof markerListSchema>;
export type MapMarker = MarkerList['markers'][number];
export type Cluster = z.infer<typeof clusterSchema>;
export type Basemap = z.infer<typeof basemapSchema>;
