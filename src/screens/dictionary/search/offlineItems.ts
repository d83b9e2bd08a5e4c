import type { EntrySummary, Lookup, SearchItem } from '../../../api/dictionary';
import { filterWords } from '../../../lib/filterWords';

const MAX_OFFLINE_RESULT_COUNT = 50;

/** Removes duplicate entries, and each item's match, which describes another query. */
export function toUniqueItems(entries: EntrySummary[]): SearchItem[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return [...entriesById.values()].map((entry) => ({ ...entry, match: { type: 'exact' } }));
}

/** Searches the words that the phone has stored, exact matches first. */
export function findOfflineItems(
  query: string,
  lookups: Lookup[],
  savedWords: EntrySummary[] = [],
) {
  const words = filterWords([...savedWords, ...lookups.flatMap(({ items }) => items)], query);
  const exactWords = words.filter(({ word, reading }) => word === query || reading === query);
  return toUniqueItems([...exactWords, ...words]).slice(0, MAX_OFFLINE_RESULT_COUNT);
}
