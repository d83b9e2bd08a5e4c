import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { Page } from '../api/pagination';
import {
  useCachedQuery,
  type CachedQuery,
  type CacheKey,
  type QueryResult,
} from './useCachedQuery';

const MAX_STORED_PAGES = 3;

interface Pages<Item> {
  pages: Page<Item>[];
}

interface InfiniteQueryResult<Item> extends QueryResult<Pages<Item>> {
  /** Unlike `currentData`, outlasts a change of the arguments. */
  data?: Pages<Item>;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedQuery<Item> extends CachedQuery<Item[]> {
  /** True while `data` is the result of the previous search. */
  isPreviousData?: boolean;
  /** Absent for a list that arrives whole. */
  nextPage?: { hasFailed: boolean; load: () => void };
}

function selectFirstPages<Item>({ pages }: Pages<Item>): Pages<Item> {
  return { pages: pages.slice(0, MAX_STORED_PAGES) };
}

function useNextPage<Item>(result: InfiniteQueryResult<Item>): PagedQuery<Item>['nextPage'] {
  const { currentData, error, isFetching, hasNextPage, isFetchNextPageError } = result;
  const dataAtRequest = useRef<Pages<Item>>(undefined);

  function loadNextPage() {
    dataAtRequest.current = currentData;
    result.fetchNextPage();
  }

  // RTK Query ignores the request during a refetch, and a list asks again only if its items change.
  const repeatIgnoredRequest = useEffectEvent(() => {
    if (error || !currentData || currentData !== dataAtRequest.current) return;
    dataAtRequest.current = undefined;
    result.fetchNextPage();
  });
  useEffect(() => {
    if (!isFetching) repeatIgnoredRequest();
  }, [isFetching]);

  return hasNextPage && currentData
    ? { hasFailed: isFetchNextPageError, load: loadNextPage }
    : undefined;
}

/**
 * `useCachedQuery` for an infinite query: `data` holds the items of all loaded pages. A search,
 * whose `cacheKey` is null, keeps the previous items until its own arrive.
 */
export function usePagedQuery<Item>(
  cacheKey: CacheKey,
  result: InfiniteQueryResult<Item>,
): PagedQuery<Item> {
  const query = useCachedQuery<Pages<Item>>(cacheKey, result, selectFirstPages);
  const isSearchPending = cacheKey === null && !result.currentData && result.isFetching;
  const previousData = isSearchPending && !query.error ? result.data : undefined;
  const data = query.data ?? previousData;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const nextPage = useNextPage(result);
  return { ...query, data: items, isPreviousData: previousData !== undefined, nextPage };
}
