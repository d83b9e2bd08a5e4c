import { z } from 'zod';
import type { DeviceServices, KeyValueStorage } from '../device/DeviceServices';
import { CACHE_PREFIX } from '../lib/responseCache';
import { readJson, writeJson } from '../lib/storedJson';
import type { Entry, Lookup } from './dictionary';
import type { Schemas } from './types';

export type SavedWord = Schemas['SavedWord'];

export interface RecentLookup extends Lookup {
  /** The result that the user opened or saved. */
  selectedId?: string;
}

export const MAX_RECENT_LOOKUPS = 20;
export const ENTRY_KEY_PREFIX = `${CACHE_PREFIX}entry:`;
const RECENT_LOOKUPS_KEY = 'recentLookups';
const SAVED_WORDS_KEY = `${CACHE_PREFIX}savedWords`;

const summarySchema = z.looseObject({
  id: z.string(),
  word: z.string(),
  reading: z.string(),
  meaningsVi: z.array(z.string()),
});

const lookupSchema = z.looseObject({
  query: z.string(),
  direction: z.enum(['ja-vi', 'vi-ja']),
  items: z.array(summarySchema.extend({ match: z.looseObject({ type: z.string() }) })),
});

const entrySchema = summarySchema.extend({ senses: z.array(z.object({ number: z.number() })) });

const savedWordsSchema = z.array(summarySchema.extend({ savedAt: z.string(), dueAt: z.string() }));

/** The newest comes first. A corrupt lookup is left out. */
export function readRecentLookups(storage: KeyValueStorage): RecentLookup[] {
  const json = readJson(storage, RECENT_LOOKUPS_KEY);
  const lookups: unknown[] = Array.isArray(json) ? json : [];
  return lookups.filter((lookup): lookup is RecentLookup => lookupSchema.safeParse(lookup).success);
}

export function writeRecentLookups(storage: KeyValueStorage, lookups: RecentLookup[]): void {
  writeJson(storage, RECENT_LOOKUPS_KEY, lookups.slice(0, MAX_RECENT_LOOKUPS));
}

/** Puts `lookup` first, in place of an earlier lookup of the same query. */
export function addRecentLookup(storage: KeyValueStorage, lookup: RecentLookup): void {
  const lookups = readRecentLookups(storage);
  const previous = lookups.find(({ query }) => query === lookup.query);
  writeRecentLookups(storage, [
    { ...lookup, selectedId: lookup.selectedId ?? previous?.selectedId },
    ...lookups.filter((other) => other !== previous),
  ]);
}

/** Returns null until the account's list has been downloaded or changed on this phone. */
export function readSavedWords(storage: KeyValueStorage): SavedWord[] | null {
  const json = readJson(storage, SAVED_WORDS_KEY);
  return savedWordsSchema.safeParse(json).success ? (json as SavedWord[]) : null;
}

export function writeSavedWords(storage: KeyValueStorage, words: SavedWord[]): void {
  writeJson(storage, SAVED_WORDS_KEY, words);
}

/** The key has the app's version, since another release may store another shape. */
export const getEntryKey = ({ appVersion }: DeviceServices, id: string) =>
  `${ENTRY_KEY_PREFIX}${appVersion}:${id}`;

/** Removes a corrupt entry, so that the next download replaces it. */
export function readOfflineEntry(services: DeviceServices, id: string): Entry | undefined {
  const key = getEntryKey(services, id);
  const json = readJson(services.storage, key);
  if (entrySchema.safeParse(json).success) return json as Entry;
  services.storage.remove(key);
  return undefined;
}
