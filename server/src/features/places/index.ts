import type { Feature } from '../feature.js';
import { placeContentType, reviewContentType } from './contentTypes.js';
import { placeRoutes } from './placeRoutes.js';
import { reviewRoutes } from './reviewRoutes.js';

export const placesFeature: Feature = {
  routes: [...placeRoutes, ...reviewRoutes],
  contentTypes: [placeContentType, reviewContentType],
};
