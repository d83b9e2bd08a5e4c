import { useEffect, useMemo, useState } from 'react';
import {
  useSearchDictionaryQuery,
  type EntrySummary,
  type Lookup,
  type SearchItem,
  type SearchRequest,
} from '../../../api/dictionary';
import { NO_CONNECTION_ERROR, type RequestError } from '../../../api/requestError';
import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { filterWords } from '../../../lib/filterWords';
import { useIsConnected } from '../../../store/hooks';
import { useSavedWords } from '../../words/useSavedWords';
import { groupResults } from './groupResults';
import type { RecentLookups } from './useRecentLookups';

/** Results that stay on the screen this long count as a lookup. */
const PAUSE_MS = 1500;
const MAX_OFFLINE_RESULT_COUNT = 50;

export const removeDuplicateEntries = <Item extends EntrySummary>(items: Item[]) => [
  ...new Map(items.map((item) => [item.id, item])).values(),
];

/** Drops the match, which describes another query. */
export const toPlainItem = (entry: EntrySummary): SearchItem => ({
  ...entry,
  match: { type: 'exact' },
});

function findOfflineItems(query: string, lookups: Lookup[], savedWords: EntrySummary[] = []) {
  const words = filterWords([...savedWords, ...lookups.flatMap(({ items }) => items)], query);
  const exactWords = words.filter(({ word, reading }) => word === query || reading === query);
  return removeDuplicateEntries([...exactWords, ...words])
    .slice(0, MAX_OFFLINE_RESULT_COUNT)
    .map(toPlainItem);
}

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
    lookups.find((recent) => recent.query === query) ??
    (error ? undefined : response.data);

  const offlineItems = useMemo(
    () => (error && !lookup ? findOfflineItems(query, lookups, savedWords) : undefined),
    [error, lookup, query, lookups, savedWords],
  );
  const items = lookup?.items ?? offlineItems;
  const results = useMemo(() => items && groupResults(items), [items]);

  useEffect(() => {
    if (!currentData) return;
    const timer = setTimeout(() => recordLookup(currentData), isSubmitted ? 0 : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [currentData, isSubmitted, recordLookup]);

  return { lookup, results, error, refetch };
}
