import { z } from 'zod';
import type { KeyValueStorage } from '../device/DeviceServices';
import { readJson, removeKeysWithPrefix, writeJson } from './storedJson';

/** Everything under this prefix is a copy of server data, removed when the account changes. */
export const CACHE_PREFIX = 'cache:';
export const MAX_CACHED_RESPONSES = 120;

const RESPONSE_PREFIX = `${CACHE_PREFIX}response:`;
const INDEX_KEY = `${CACHE_PREFIX}responseIndex`;
const VERSION_KEY = 'cacheVersion';
const indexSchema = z.array(z.string()).catch([]);

export const getResponseStorageKey = (key: string) => RESPONSE_PREFIX + key;

export function readCachedResponse(storage: KeyValueStorage, key: string): unknown {
  return readJson(storage, getResponseStorageKey(key));
}

/** Stores `response` and evicts the least recently written ones beyond the limit. */
export function writeCachedResponse(storage: KeyValueStorage, key: string, response: unknown) {
  const otherKeys = indexSchema
    .parse(readJson(storage, INDEX_KEY))
    .filter((other) => other !== key);
  const keys = [key, ...otherKeys];
  for (const evictedKey of keys.splice(MAX_CACHED_RESPONSES)) {
    removeCachedResponse(storage, evictedKey);
  }
  writeJson(storage, INDEX_KEY, keys);
  writeJson(storage, getResponseStorageKey(key), response);
}

export function removeCachedResponse(storage: KeyValueStorage, key: string): void {
  storage.remove(getResponseStorageKey(key));
}

function clearCachedResponses(storage: KeyValueStorage): void {
  removeKeysWithPrefix(storage, RESPONSE_PREFIX);
  storage.remove(INDEX_KEY);
}

/** Responses cached by another release may have another shape. */
export function clearOutdatedResponses(storage: KeyValueStorage, appVersion: string): void {
  if (storage.getString(VERSION_KEY) === appVersion) return;
  clearCachedResponses(storage);
  storage.set(VERSION_KEY, appVersion);
}
