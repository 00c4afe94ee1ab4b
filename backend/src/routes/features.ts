import { areasFeature } from './areas';
import { cafesFeature } from './cafes';
import { creditsFeature } from './credits';
import { mapFeature } from './map';
import { recommendationsFeature } from './recommendations';
import type { Feature } from './route';

/** Express tries routes in order, so the busiest come first. */
export const FEATURES: Feature[] = [
  mapFeature,
  cafesFeature,
  recommendationsFeature,
  areasFeature,
  creditsFeature,
];
