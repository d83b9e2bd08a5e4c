import { useEffect, useMemo, useState } from 'react';
import { useSearchDictionaryQuery, type SearchRequest } from '../../../api/dictionary';
import { NO_CONNECTION_ERROR, type RequestError } from '../../../api/requestError';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { useIsConnected } from '../../../store/hooks';
import { useSavedWords } from '../../words/useSavedWords';
import { groupResults } from './groupResults';
import { findOfflineItems } from './offlineItems';
import type { RecentLookups } from './useRecentLookups';

/** Results that stay on the screen this long count as a lookup. */
const RECORDING_DELAY_MS = 1500;

/**
 * Keeps the previous results or error until the response to `request` arrives. After an error it
 * searches the recent and saved words instead. `results` is undefined before the first response.
 */
export function useSearch(
  request: SearchRequest,
  { lookups, recordLookup }: RecentLookups,
  isSubmitted: boolean,
) {
  const { query } = request;
  const { data: savedWords } = useSavedWords();
  const response = useSearchDictionaryQuery(request);
  const { currentData, isFetching } = response;
  const { error: currentError, refetch } = useCachedQuery(null, response);
  const [lastError, setLastError] = useState<RequestError>();
  if (!isFetching && currentError !== lastError) setLastError(currentError);
  const error = useIsConnected() ? lastError : NO_CONNECTION_ERROR;

  const lookup =
    currentData ??
    lookups.find((other) => other.query === query) ??
    (error ? undefined : response.data);

  const offlineItems = useMemo(
    () => (error && !lookup ? findOfflineItems(query, lookups, savedWords) : undefined),
    [error, lookup, query, lookups, savedWords],
  );
  const items = lookup?.items ?? offlineItems;
  const results = useMemo(() => items && groupResults(items), [items]);

  useEffect(() => {
    if (!currentData) return;
    const timer = setTimeout(() => recordLookup(currentData), isSubmitted ? 0 : RECORDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [currentData, isSubmitted, recordLookup]);

  return { lookup, results, error, refetch };
}
