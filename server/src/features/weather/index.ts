import type { Feature } from '../feature.js';

export const weatherFeature: Feature = { routes: [] };
