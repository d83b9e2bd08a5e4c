import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../api/notifications';
import type { Schemas } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useOpenContent } from '../library/useOpenContent';
import { NotificationRow } from './NotificationRow';
import { useUnreadNotificationCount } from './useUnreadNotificationCount';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const openContent = useOpenContent();
  const unreadCount = useUnreadNotificationCount();
  const [markRead] = useMarkNotificationsReadMutation();
  const query = usePagedQuery(['notifications'], useListNotificationsInfiniteQuery());

  function openNotification({ id, isRead, target }: Schemas['Notification']) {
    // If this fails, the row stays unread.
    if (!isRead) void markRead({ ids: [id] });
    openContent(target);
  }

  const actions = (
    <>
      {unreadCount > 0 && (
        <IconButton
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          onPress={() => runMemberAction(() => markRead({}).unwrap())}
        />
      )}
      <IconButton
        icon={Settings}
        label={t('me.rows.NotificationSettings')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen title={t('me.rows.Notifications')} actions={actions}>
      <PagedList
        query={query}
        getKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        skeleton={<RowsSkeleton thumbnailSize={40} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty')}
            message={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
