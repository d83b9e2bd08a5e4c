import type { Feature } from '../feature.js';

export const newsFeature: Feature = { routes: [] };
