import type { Feature } from '../feature.js';
import { deleteNotificationsOfUser } from './queries.js';
import { notificationRoutes } from './routes.js';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  deleteAccountData: deleteNotificationsOfUser,
};
