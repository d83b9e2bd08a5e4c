import type { Feature } from '../feature.js';
import { deleteBlocksByUser } from './queries.js';
import { blockRoutes } from './routes.js';

export const blocksFeature: Feature = {
  routes: blockRoutes,
  deleteAccountData: deleteBlocksByUser,
};
