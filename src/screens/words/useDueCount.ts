import { useIsFocused } from '@react-navigation/native';
import { useGetDueCountQuery } from '../../api/words';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCurrentUser } from '../../store/hooks';

/** Words become due as time passes. */
const POLLING_INTERVAL_MS = 60_000;

/** Returns undefined for a guest, and until the count is known. */
export function useDueCount() {
  const result = useGetDueCountQuery(undefined, {
    skip: useCurrentUser() === null,
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
  });
  return useCachedQuery(['dueCount'], result).data;
}
