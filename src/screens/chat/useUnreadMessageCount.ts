import { useCountUnreadMessagesQuery } from '../../api/chat';
import { useCurrentUser } from '../../store/hooks';

export function useUnreadMessageCount(): number {
  const isGuest = useCurrentUser() === null;
  return useCountUnreadMessagesQuery(undefined, { skip: isGuest }).currentData?.count ?? 0;
}
