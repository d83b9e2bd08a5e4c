import { createContext, useContext, useEffect, useMemo } from 'react';
import {
  isConnectionError,
  isRefusal,
  toRequestError,
  type RequestError,
} from '../api/requestError';
import { useDeviceServices } from '../device/DeviceServicesContext';
import {
  getResponseStorageKey,
  readCachedResponse,
  removeCachedResponse,
  writeCachedResponse,
} from '../lib/responseCache';
import { useAppSelector } from '../store/hooks';

const RETRY_INTERVAL_MS = 10_000;

/** The part of an RTK Query hook's result that the cache needs. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export interface CachedQuery<Data> {
  data: Data | undefined;
  error: RequestError | undefined;
  /** True while `data` is the stored copy. An edit form waits for the server's. */
  isFromCache: boolean;
  refetch: () => unknown;
}

/** The endpoint and its arguments. Null keeps a result, such as a search, off the phone. */
export type CacheKey = readonly unknown[] | null;

/** Tells the nearest `CacheRecoveryBoundary` the storage key of each cached value that is rendered. */
export const CacheReadContext = createContext<(storageKey: string) => void>(() => undefined);

const selectAllData = <Data>(data: Data) => data;

/**
 * Shows the stored response until the server's arrives, and while offline. Retries a query that
 * could not reach the server. `selectStoredData` must be a stable function.
 */
export function useCachedQuery<Data>(
  cacheKey: CacheKey,
  { currentData, error: cause, isFetching, refetch }: QueryResult<Data>,
  selectStoredData: (data: Data) => Data = selectAllData,
): CachedQuery<Data> {
  const { storage } = useDeviceServices();
  const recordRead = useContext(CacheReadContext);
  const userId = useAppSelector((state) => state.session?.user.id);
  const key = cacheKey && JSON.stringify([userId, ...cacheKey]);
  const error = useMemo(() => (cause ? toRequestError(cause) : undefined), [cause]);
  const isRefused = isRefusal(error);
  const needsStoredData = currentData === undefined && !isRefused;

  const storedData = useMemo(() => {
    if (!key || !needsStoredData) return undefined;
    const response = readCachedResponse(storage, key);
    if (response !== undefined) recordRead(getResponseStorageKey(key));
    return response as Data | undefined;
  }, [storage, key, needsStoredData, recordRead]);

  useEffect(() => {
    if (!key) return;
    if (isRefused) removeCachedResponse(storage, key);
    else if (currentData !== undefined) {
      writeCachedResponse(storage, key, selectStoredData(currentData));
    }
  }, [storage, key, currentData, isRefused, selectStoredData]);

  useEffect(() => {
    if (isFetching || !isConnectionError(error)) return;
    const timer = setTimeout(() => refetch(), RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [error, isFetching, refetch]);

  return {
    data: isRefused ? undefined : (currentData ?? storedData),
    error,
    isFromCache: storedData !== undefined,
    refetch,
  };
}
