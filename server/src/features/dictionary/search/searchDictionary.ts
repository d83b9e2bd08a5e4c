import type { Queryable } from '../../../database/pool.js';
import { hasJapaneseScript } from '../language/japaneseText.js';
import { parseRomaji } from '../language/romaji.js';
import type { Direction, SearchItem } from '../schemas.js';
import { createJapaneseLookups, createRomajiLookups } from './japaneseLookups.js';
import { MAX_RESULT_COUNT, type Lookup } from './lookup.js';
import { findBestHits, toSearchItem } from './queries.js';
import { splitJapaneseSentence, splitVietnamesePhrase } from './splitSentence.js';
import { createVietnameseLookups } from './vietnameseLookups.js';

/**
 * The base score of each kind of match. The direction only decides between readings of a Latin
 * query; it never hides a result. Steps of 200 are wider than any difference in popularity.
 */
const SCORES = {
  'ja-vi': { whole: 1000, meaning: 800, hanViet: 600, related: 400, partial: 200 },
  'vi-ja': { meaning: 1000, hanViet: 800, whole: 600, partial: 400, related: 200 },
};

/** With fewer results than this, none of them for the whole query, it is split into words. */
const MIN_PARTIAL_RESULT_COUNT = 3;

function createLookups(query: string, direction: Direction): Lookup[] {
  if (hasJapaneseScript(query)) return createJapaneseLookups(query, SCORES['ja-vi']);
  // ô and ê are long vowels in Kunrei romaji, but far more often Vietnamese.
  const scores = SCORES[/[âêô]/i.test(query) ? 'vi-ja' : direction];
  const lookups = [
    ...createRomajiLookups(query, scores),
    ...createVietnameseLookups(query, scores),
  ];
  const canBeJapaneseSpelling = !/[\sÀ-ỹ]/.test(query);
  return canBeJapaneseSpelling ? [...lookups, ...createJapaneseLookups(query, scores)] : lookups;
}

function splitQuery(database: Queryable, query: string, direction: Direction) {
  if (hasJapaneseScript(query)) return splitJapaneseSentence(database, query);
  const isRomajiSentence = direction === 'ja-vi' && query.includes(' ') && !/[âêô]/i.test(query);
  const [hiragana] = isRomajiSentence ? parseRomaji(query) : [];
  return hiragana
    ? splitJapaneseSentence(database, hiragana)
    : splitVietnamesePhrase(database, query);
}

/** Takes one round trip, and a second for a query that has to be split into words. */
export async function searchDictionary(
  database: Queryable,
  query: string,
  direction: Direction,
): Promise<SearchItem[]> {
  const lookups = createLookups(query, direction);
  const hits = await findBestHits(database, lookups);
  const items = hits.map((hit) => toSearchItem(hit, lookups));
  const hasWholeMatch = hits.some(({ lookupIndex }) => {
    const lookup = lookups[lookupIndex];
    return !lookup?.lastKey && lookup?.match.type !== 'related';
  });
  if (hasWholeMatch || items.length >= MIN_PARTIAL_RESULT_COUNT) return items;

  const parts = await splitQuery(database, query, direction);
  const newParts = parts.filter((part) => !items.some(({ id }) => id === part.id));
  return [...items, ...newParts].slice(0, MAX_RESULT_COUNT);
}
