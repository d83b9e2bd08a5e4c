import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsScreens = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};
