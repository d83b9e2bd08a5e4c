import type { Feature } from '../feature.js';

export const chatFeature: Feature = { routes: [] };
