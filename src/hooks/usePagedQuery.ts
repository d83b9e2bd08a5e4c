import { useMemo } from 'react';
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
  const hasNextPage = result.hasNextPage && result.currentData !== undefined;
  return {
    ...query,
    data: items,
    isPreviousData: previousData !== undefined,
    nextPage: hasNextPage
      ? { hasFailed: result.isFetchNextPageError, load: () => void result.fetchNextPage() }
      : undefined,
  };
}
