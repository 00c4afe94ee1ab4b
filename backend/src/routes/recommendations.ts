import type { Feature } from './route';

export const recommendationsFeature: Feature = () => ({ routes: [] });
