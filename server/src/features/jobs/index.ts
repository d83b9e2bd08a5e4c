import type { Feature } from '../feature.js';

export const jobsFeature: Feature = { routes: [] };
