import type { EntrySummary, Match, SearchItem } from '../schemas.js';
import type { KeyKind } from './searchKeys.js';

export const MAX_RESULT_COUNT = 50;

/** One index range to read. A search is a list of lookups that run in a single statement. */
export interface Lookup {
  kind: KeyKind;
  key: string;
  /** The inclusive end of the range; without it, only `key` matches. */
  lastKey?: string;
  /** A key whose spelling starts with this gains `spellingBonus`. */
  spelling?: string | undefined;
  spellingBonus?: number;
  /** Only entries of one of these word classes match. */
  wordClassMask?: number;
  /** Added to each key's own score. */
  score: number;
  limit?: number;
  match: Match;
  /** Appended to the entry's word to give the dictionary form of an inflected match. */
  dictionaryFormSuffix?: string;
}

/** The last possible key that starts with `prefix`. */
export const getPrefixEnd = (prefix: string) => `${prefix}\u{10ffff}`;

export function toSearchItem(summary: EntrySummary, lookup: Lookup): SearchItem {
  const { match, dictionaryFormSuffix = '' } = lookup;
  const dictionaryForm = summary.word + dictionaryFormSuffix;
  return { ...summary, match: match.inflections ? { ...match, dictionaryForm } : match };
}
