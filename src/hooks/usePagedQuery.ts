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
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedQuery<Item> extends CachedQuery<Item[]> {
  /** Absent for a list that arrives whole. */
  nextPage?: { hasFailed: boolean; load: () => void };
}

function selectFirstPages<Item>({ pages }: Pages<Item>): Pages<Item> {
  return { pages: pages.slice(0, MAX_STORED_PAGES) };
}

/** `useCachedQuery` for an infinite query: `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  cacheKey: CacheKey,
  result: InfiniteQueryResult<Item>,
): PagedQuery<Item> {
  const query = useCachedQuery<Pages<Item>>(cacheKey, result, selectFirstPages);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const hasNextPage = result.hasNextPage && result.currentData !== undefined;
  return {
    ...query,
    data: items,
    nextPage: hasNextPage
      ? { hasFailed: result.isFetchNextPageError, load: () => void result.fetchNextPage() }
      : undefined,
  };
}
