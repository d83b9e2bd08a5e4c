import type { Feature } from '../feature.js';

export const videosFeature: Feature = { routes: [] };
