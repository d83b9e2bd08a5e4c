import type { Feature } from '../feature.js';

export const freshnessFeature: Feature = { routes: [] };
