import { selectSavedWordIds, useStoredWords } from '../../api/storedWords';
import type { SavedWord } from '../../api/dictionaryStorage';
import { useSyncSavedWordsQuery } from '../../api/words';
import { useCachedQuery, type CachedQuery } from '../../hooks/useCachedQuery';
import { useAppSelector, useCurrentUser } from '../../store/hooks';

const SYNC_INTERVAL_SECONDS = 300;

/**
 * Loads My words and keeps it current. A screen that shows saved state must call it. With
 * `isMainContent` it syncs on each mount, and a guest gets the error that asks for sign-in.
 */
export function useSavedWords({ isMainContent = false } = {}): CachedQuery<SavedWord[]> {
  const words = useStoredWords();
  const sync = useSyncSavedWordsQuery(undefined, {
    skip: useCurrentUser() === null && !isMainContent,
    refetchOnMountOrArgChange: isMainContent || SYNC_INTERVAL_SECONDS,
  });
  return { ...useCachedQuery(null, sync), data: words ?? undefined };
}

export const useIsWordSaved = (id: string) =>
  useAppSelector((state) => selectSavedWordIds(state).has(id));
