import type { Feature } from '../feature.js';
import { detachMedia } from './attachments.js';
import { deleteUnusedMedia } from './cleanup.js';
import { mediaRoutes } from './routes.js';

export const mediaFeature: Feature = {
  routes: mediaRoutes,
  // The only image attached to a user's own id is the avatar.
  deleteAccountData: detachMedia,
  periodicTasks: [deleteUnusedMedia],
};
