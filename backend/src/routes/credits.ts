import { creditListSchema } from '@cafe-finder/domain/schemas/credits';
import { listCredits } from '../services/credits';
import { route, type Feature } from './route';

export const creditsFeature: Feature = (context) => ({
  routes: [
    route({
      method: 'get',
      path: '/credits',
      summary: 'The licences and credits of the loaded data',
      access: 'anyone',
      reply: creditListSchema,
      handle: () => ({ credits: listCredits(context) }),
    }),
  ],
});
