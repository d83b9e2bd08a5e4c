import type { Queryable } from '../../../database/pool.js';
import { hasJapaneseScript } from '../language/japaneseText.js';
import { parseRomaji } from '../language/romaji.js';
import type { Direction, SearchItem } from '../schemas.js';
import { createJapaneseLookups, createRomajiLookups } from './japaneseLookups.js';
import { MAX_RESULT_COUNT, toSearchItem, type Lookup } from './lookup.js';
import { findBestHits } from './queries.js';
import { splitJapaneseSentence, splitVietnamesePhrase } from './splitSentence.js';
import { createVietnameseLookups } from './vietnameseLookups.js';

/**
 * The base score of each kind of match; an entry's popularity, up to about 150, is added to it.
 * The direction only decides between readings of a Latin query, and never hides a result. Under
 * ja-vi, an everyday Vietnamese word (mua) still outranks a rare Japanese one (ムーア).
 */
const SCORES = {
  'ja-vi': { whole: 1000, meaning: 970, hanViet: 700, related: 500, partial: 300 },
  'vi-ja': { meaning: 1000, hanViet: 800, whole: 600, partial: 400, related: 200 },
};

/** With fewer translated results, none of them for the whole query, it is split into words. */
const MIN_PARTIAL_RESULT_COUNT = 3;

/** Romaji can have these too (Kunrei's long vowels, keyboard spellings), but rarely does. */
const VIETNAMESE_LETTER_PATTERN = /[âêôlqx]|c(?![ch])/i;

const getLikelyDirection = (query: string, direction: Direction): Direction =>
  VIETNAMESE_LETTER_PATTERN.test(query) ? 'vi-ja' : direction;

function createLookups(query: string, direction: Direction): Lookup[] {
  if (hasJapaneseScript(query)) return createJapaneseLookups(query, SCORES['ja-vi']);
  const scores = SCORES[getLikelyDirection(query, direction)];
  const lookups = [
    ...createRomajiLookups(query, scores),
    ...createVietnameseLookups(query, scores),
  ];
  const canBeJapaneseSpelling = !/[\sÀ-ỹ]/.test(query);
  return canBeJapaneseSpelling
    ? [...lookups, ...createJapaneseLookups(query, SCORES[direction])]
    : lookups;
}

function splitQuery(database: Queryable, query: string, direction: Direction) {
  if (hasJapaneseScript(query)) return splitJapaneseSentence(database, query);
  const canBeRomaji = getLikelyDirection(query, direction) === 'ja-vi' && query.includes(' ');
  const [hiragana] = canBeRomaji ? parseRomaji(query) : [];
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
  const hits = await findBestHits(database, createLookups(query, direction));
  const items = hits.map(({ summary, lookup }) => toSearchItem(summary, lookup));
  const hasWholeMatch = hits.some(
    ({ lookup }) => !lookup.lastKey && lookup.kind !== 'kanaPrefix' && lookup.kind !== 'kanji',
  );
  const translatedItems = items.filter((item) => !item.untranslated);
  if (hasWholeMatch || translatedItems.length >= MIN_PARTIAL_RESULT_COUNT) return items;

  const parts = await splitQuery(database, query, direction);
  const rankedItems = [...translatedItems, ...parts, ...items];
  return rankedItems
    .filter((item, index) => rankedItems.findIndex(({ id }) => id === item.id) === index)
    .slice(0, MAX_RESULT_COUNT);
}
