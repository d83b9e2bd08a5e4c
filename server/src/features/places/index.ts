import type { Feature } from '../feature.js';

export const placesFeature: Feature = { routes: [] };
