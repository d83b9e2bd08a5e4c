import type { DeviceServices } from '../device/DeviceServices';
import { writeJson } from '../lib/storedJson';
import { baseApi, type StoreDependencies } from './baseApi';
import {
  ENTRY_KEY_PREFIX,
  getEntryKey,
  readRecentLookups,
  type SavedWord,
} from './dictionaryStorage';
import { getStoredWords } from './storedWords';
import type { Schemas } from './types';

const BATCH_SIZE = 100;
/** The later results of a lookup open offline with their summary only. */
const ENTRIES_PER_LOOKUP = 5;

function listOfflineIds({ storage }: DeviceServices, savedWords: SavedWord[]): string[] {
  const recentIds = readRecentLookups(storage).flatMap(({ items, selectedId }) =>
    items.filter(({ id }, index) => index < ENTRIES_PER_LOOKUP || id === selectedId),
  );
  return [...new Set([...recentIds, ...savedWords].map(({ id }) => id))];
}

/** Removes the stored entries that are not in `ids`, and returns the ids that are not stored. */
function pruneEntries(services: DeviceServices, ids: string[]): string[] {
  const missingIdsByKey = new Map(ids.map((id) => [getEntryKey(services, id), id]));
  for (const key of services.storage.getAllKeys()) {
    const isUnused = key.startsWith(ENTRY_KEY_PREFIX) && !missingIdsByKey.delete(key);
    if (isUnused) services.storage.remove(key);
  }
  return [...missingIdsByKey.values()];
}

const offlineEntriesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    downloadOfflineEntries: build.query<null, void>({
      async queryFn(_argument, { dispatch, extra, signal }, _options, sendRequest) {
        const { services } = extra as StoreDependencies;
        const requestedIds = new Set<string>();
        // The ids are listed for each batch, to include the words saved during the download.
        while (!signal.aborted) {
          const ids = pruneEntries(services, listOfflineIds(services, dispatch(getStoredWords())))
            .filter((id) => !requestedIds.has(id))
            .slice(0, BATCH_SIZE);
          if (ids.length === 0) break;
          ids.forEach((id) => requestedIds.add(id));

          const params = { ids: ids.join(',') };
          const { data, error } = await sendRequest({ url: '/dictionary/entries', params });
          if (error) return { error };
          for (const entry of (data as Schemas['DictionaryEntryBatch']).items) {
            writeJson(services.storage, getEntryKey(services, entry.id), entry);
          }
        }
        return { data: null };
      },
    }),
  }),
});

/** Stores the pages of the saved and recent words. After a failure, the next call resumes. */
export const downloadOfflineEntries = () =>
  offlineEntriesApi.endpoints.downloadOfflineEntries.initiate(undefined, {
    forceRefetch: true,
    subscribe: false,
  });
