import {
  recommendationsQuerySchema,
  recommendationsSchema,
  sectionPageSchema,
  sectionParamsSchema,
  sectionQuerySchema,
} from '@cafe-finder/domain/schemas/recommendations';
import { recommend, sectionPage } from '../recommend/recommend';
import { route, type Feature } from './route';

export const recommendationsFeature: Feature = (context) => ({
  routes: [
    route({
      method: 'get',
      path: '/recommendations',
      summary: 'Sections of cafes for a place, a time and a mood, and a random pick within 5 km',
      access: 'anyone',
      query: recommendationsQuerySchema,
      reply: recommendationsSchema,
      handle: ({ query }) => recommend(context, query),
    }),
    route({
      method: 'get',
      path: '/recommendations/{section}',
      summary: 'One section in full, a page at a time',
      access: 'anyone',
      params: sectionParamsSchema,
      query: sectionQuerySchema,
      reply: sectionPageSchema,
      handle: ({ params, query }) => sectionPage(context, params.section, query),
    }),
  ],
});
