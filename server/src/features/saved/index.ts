import type { Feature } from '../feature.js';
import { deleteSavedItemsOfUser } from './queries.js';
import { savedRoutes } from './routes.js';

export const savedFeature: Feature = {
  routes: savedRoutes,
  deleteAccountData: deleteSavedItemsOfUser,
};
