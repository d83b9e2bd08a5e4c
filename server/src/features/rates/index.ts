import type { Feature } from '../feature.js';

export const ratesFeature: Feature = { routes: [] };
