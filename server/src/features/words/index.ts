import type { Feature } from '../feature.js';
import { deleteExpiredRemovedWords, deleteMemberWords } from './queries.js';
import { wordRoutes } from './routes.js';

export const wordsFeature: Feature = {
  routes: wordRoutes,
  deleteAccountData: deleteMemberWords,
  periodicTasks: [deleteExpiredRemovedWords],
};
