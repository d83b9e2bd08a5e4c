import { baseApi } from './baseApi';
import { defineContentList } from './contentEndpoints';
import type { Cursor } from './pagination';
import type { RequestBody, Schemas } from './types';

type Settings = Schemas['NotificationSettings'];

export const notificationsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Notifications'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listNotifications: build.infiniteQuery<Schemas['NotificationPage'], void, Cursor>({
        ...defineContentList('/me/notifications'),
        providesTags: ['Content', 'Notifications'],
      }),
      countUnreadNotifications: build.query<Schemas['UnreadCount'], void>({
        query: () => ({ url: '/me/notifications/unread-count' }),
        providesTags: ['Content', 'Notifications'],
      }),
      markNotificationsRead: build.mutation<void, RequestBody<'markNotificationsRead'>>({
        query: (data) => ({ method: 'POST', url: '/me/notifications/read', data }),
        invalidatesTags: ['Notifications'],
      }),
      getNotificationSettings: build.query<Settings, void>({
        query: () => ({ url: '/me/notification-settings' }),
      }),
      updateNotificationSettings: build.mutation<Settings, Settings>({
        query: (data) => ({ method: 'PUT', url: '/me/notification-settings', data }),
        async onQueryStarted(settings, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            notificationsApi.util.updateQueryData(
              'getNotificationSettings',
              undefined,
              () => settings,
            ),
          );
          await queryFulfilled.catch(patch.undo);
        },
      }),
    }),
  });

export const {
  useListNotificationsInfiniteQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} = notificationsApi;
