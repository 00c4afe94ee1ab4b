import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { basemapSchema, mapQuerySchema, markerListSchema } from '@cafe-finder/domain/schemas/map';
import { ApiError, notFound } from '../errors';
import { readCoast } from '../map/coast';
import { markersInBox } from '../map/markers';
import { route, type Feature } from './route';

const STREET_MAP = 'basemap/japan.pmtiles';
const CACHE_FOR_A_DAY = 'public, max-age=86400';

export const mapFeature: Feature = (context) => {
  const root = context.settings.dataDir;
  const hasStreets = () => existsSync(join(root, STREET_MAP));
  let coast: Promise<string> | undefined;
  return {
    routes: [
      route({
        method: 'get',
        path: '/cafes',
        onlyWith: 'bbox',
        summary: 'Pins and clusters for the cafes in `bbox`',
        access: 'anyone',
        query: mapQuerySchema,
        reply: markerListSchema,
        handle: ({ query }) => markersInBox(context, query),
      }),
      route({
        method: 'get',
        path: '/basemap',
        summary: "What there is to draw beneath the web map's pins",
        access: 'anyone',
        reply: basemapSchema,
        handle: () => ({ streets: hasStreets() }),
      }),
      route({
        method: 'get',
        path: `/${STREET_MAP}`,
        summary: 'The street map as PMTiles, read with Range requests',
        access: 'anyone',
        handle: async ({ res }) => {
          if (!hasStreets()) throw notFound('street map');
          // Compressing a part of the file would spoil its byte offsets.
          res.type('application/vnd.pmtiles').set('Cache-Control', `${CACHE_FOR_A_DAY}, no-transform`);
          const send = promisify((done: (error?: Error) => void) => res.sendFile(STREET_MAP, { root }, done));
          await send().catch((error: NodeJS.ErrnoException & { status?: number }) => {
            if (res.headersSent || error.code === 'ECONNABORTED') return;
            res.set('Cache-Control', 'no-store');
            throw error.status && error.status < 500
              ? new ApiError(error.status, 'invalid_input', error.message)
              : error;
          });
        },
      }),
      route({
        method: 'get',
        path: '/basemap/coast',
        summary: "Japan's outline as GeoJSON, for when there is no street map",
        access: 'anyone',
        handle: async ({ res }) => {
          res
            .type('json')
            .set('Cache-Control', CACHE_FOR_A_DAY)
            .send(await (coast ??= readCoast()));
        },
      }),
    ],
  };
};
