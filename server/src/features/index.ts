import type { Feature } from './feature.js';
import { healthFeature } from './health/index.js';

export const features: Feature[] = [
  // Express matches routes in this order.
  healthFeature,
];
