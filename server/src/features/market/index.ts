import type { Feature } from '../feature.js';

export const marketFeature: Feature = { routes: [] };
