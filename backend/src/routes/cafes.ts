import * as z from 'zod';
import { cafeIdSchema, cafeSchema } from '@cafe-finder/domain/schemas/cafe';
import { nearbyPageSchema, nearbyQuerySchema } from '@cafe-finder/domain/schemas/nearby';
import { healthSchema } from '@cafe-finder/domain/schemas/service';
import { notFound } from '../errors';
import { nearbyPage } from '../services/nearby';
import { route, type Feature } from './route';

export const cafesFeature: Feature = (context) => {
  const { catalogue } = context;
  return {
    routes: [
      route({
        method: 'get',
        path: '/cafes',
        summary: 'Cafes by distance from `lat` and `lng`',
        access: 'anyone',
        query: nearbyQuerySchema,
        reply: nearbyPageSchema,
        handle: ({ query }) => nearbyPage(context, query),
      }),
      route({
        method: 'get',
        path: '/cafes/{id}',
        summary: 'One cafe, with the origin of each fact',
        access: 'anyone',
        params: z.object({ id: cafeIdSchema }),
        reply: cafeSchema,
        handle: ({ params }) => {
          const cafe = catalogue.find(params.id);
          if (!cafe) throw notFound('cafe');
          return cafe;
        },
      }),
      route({
        method: 'get',
        path: '/health',
        summary: 'Whether the server is up, and which catalogue it lists',
        access: 'anyone',
        reply: healthSchema,
        handle: () => ({
          status: 'ok' as const,
          catalogue: { kind: catalogue.kind, cafes: catalogue.tree.listings.length },
        }),
      }),
    ],
    chores: [{ name: 'follow imports', everyMs: 500, run: () => catalogue.catchUp() }],
  };
};
