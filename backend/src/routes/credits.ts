import type { Feature } from './route';

export const creditsFeature: Feature = () => ({ routes: [] });
