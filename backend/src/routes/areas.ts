import type { Feature } from './route';

export const areasFeature: Feature = () => ({ routes: [] });
