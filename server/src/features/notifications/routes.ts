import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import * as queries from './queries.js';
import {
  notificationPageSchema,
  notificationSettingsSchema,
  readRequestSchema,
  unreadCountSchema,
} from './schemas.js';

const listNotifications = defineRoute({
  method: 'get',
  path: '/me/notifications',
  operationId: 'listNotifications',
  summary: "List the viewer's notifications, newest first",
  access: 'signedIn',
  query: pageQuerySchema,
  response: notificationPageSchema,
  handler: (context) => queries.listNotifications(context, context.query),
});

const countUnreadNotifications = defineRoute({
  method: 'get',
  path: '/me/notifications/unread-count',
  operationId: 'countUnreadNotifications',
  summary: "Count the viewer's unread notifications",
  access: 'signedIn',
  response: unreadCountSchema,
  handler: queries.countUnreadNotifications,
});

const markNotificationsRead = defineRoute({
  method: 'post',
  path: '/me/notifications/read',
  operationId: 'markNotificationsRead',
  summary: 'Mark notifications as read, and count those still unread',
  access: 'member',
  body: readRequestSchema,
  response: unreadCountSchema,
  async handler(context) {
    await queries.markNotificationsRead(context.database, context.viewer.id, context.body);
    return queries.countUnreadNotifications(context);
  },
});

const getNotificationSettings = defineRoute({
  method: 'get',
  path: '/me/notification-settings',
  operationId: 'getNotificationSettings',
  summary: 'Get the switch of each notification kind',
  access: 'signedIn',
  response: notificationSettingsSchema,
  handler: ({ database, viewer }) => queries.getSettings(database, viewer.id),
});

const updateNotificationSettings = defineRoute({
  method: 'put',
  path: '/me/notification-settings',
  operationId: 'updateNotificationSettings',
  summary: 'Set the switch of each notification kind',
  access: 'member',
  body: notificationSettingsSchema,
  response: notificationSettingsSchema,
  async handler({ database, viewer, body }) {
    await queries.updateSettings(database, viewer.id, body);
    return body;
  },
});

export const notificationRoutes = [
  listNotifications,
  countUnreadNotifications,
  markNotificationsRead,
  getNotificationSettings,
  updateNotificationSettings,
];
