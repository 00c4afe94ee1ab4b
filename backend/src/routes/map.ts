import type { Feature } from './route';

export const mapFeature: Feature = () => ({ routes: [] });
