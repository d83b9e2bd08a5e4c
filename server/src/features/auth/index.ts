import { deleteExpiredRateLimits } from '../../http/rateLimit.js';
import type { Feature } from '../feature.js';
import { deleteExpiredCodes } from './codes.js';
import { deleteExpiredSessions, deleteSessionsOfUser } from './queries.js';
import { authRoutes } from './routes.js';

export const authFeature: Feature = {
  routes: authRoutes,
  deleteAccountData: deleteSessionsOfUser,
  periodicTasks: [deleteExpiredCodes, deleteExpiredSessions, deleteExpiredRateLimits],
};
