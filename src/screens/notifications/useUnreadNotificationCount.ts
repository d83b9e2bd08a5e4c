import { useCountUnreadNotificationsQuery } from '../../api/notifications';
import { useCurrentUser } from '../../store/hooks';

const POLLING_INTERVAL_MS = 60_000;

/** A banned member cannot mark notifications as read, so they get no badge. */
export function useUnreadNotificationCount(): number {
  const user = useCurrentUser();
  const { currentData } = useCountUnreadNotificationsQuery(undefined, {
    skip: user === null || user.banned,
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return currentData?.count ?? 0;
}
