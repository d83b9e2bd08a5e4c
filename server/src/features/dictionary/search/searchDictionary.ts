import type { Queryable } from '../../../database/pool.js';
import { toEnglishKey } from '../language/englishText.js';
import { hasJapaneseScript } from '../language/japaneseText.js';
import { parseRomaji } from '../language/romaji.js';
import {
  isVietnameseSyllable,
  listWords,
  standardizeSpelling,
} from '../language/vietnameseSpelling.js';
import type { Direction, SearchItem } from '../schemas.js';
import { cleanQuery } from './cleanQuery.js';
import { createJapaneseLookups, createRomajiLookups } from './japaneseLookups.js';
import { MAX_RESULT_COUNT, toSearchItem, type Lookup } from './lookup.js';
import { findBestHits, type Hit } from './queries.js';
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
const ENGLISH_SCORE = 720;
/** Below English, since "bus" and "test" are also Telex for bú and tét. */
const STANDARDIZED_SCORES = { meaning: 620, hanViet: 420, partial: 250 };
const MAX_ENGLISH_COUNT = 10;

/** With fewer translated results, none of them for the whole query, it is split into words. */
const MIN_PARTIAL_RESULT_COUNT = 3;
/** Longer Japanese text is a sentence, and is split without a lookup of the whole. */
const MAX_ENTRY_LENGTH = 35;
/** An untranslated count (3枚), compound (賃金控除) or phrase is also split into words. */
const COMPOUND_PATTERN = /^\p{Nd}|\p{sc=Han}{4}|..[がを]../u;
/** Shorter romaji without a space is a misspelled word more often than a sentence. */
const ROMAJI_SENTENCE_PATTERN = / |.{12}/;

/** Romaji can have these too (Kunrei's long vowels, keyboard spellings), but rarely does. */
const VIETNAMESE_LETTER_PATTERN = /[âêôlqvx]|c(?![ch])/i;

function getLikelyDirection(query: string, direction: Direction): Direction {
  if (VIETNAMESE_LETTER_PATTERN.test(query)) return 'vi-ja';
  // A short word may be a half-typed syllable: nha g, ngh.
  const isRomaji = listWords(query).some((word) => word.length > 3 && !isVietnameseSyllable(word));
  return isRomaji ? 'ja-vi' : direction;
}

function createLatinLookups(query: string, direction: Direction): Lookup[] {
  const scores = SCORES[getLikelyDirection(query, direction)];
  const lookups = [
    ...createRomajiLookups(query, scores),
    ...createVietnameseLookups(query, scores),
  ];
  const standardQuery = standardizeSpelling(query);
  if (standardQuery !== query.toLowerCase()) {
    lookups.push(...createVietnameseLookups(standardQuery, STANDARDIZED_SCORES));
  }
  if (/[À-ỹ]/.test(query)) return lookups;

  lookups.push({
    kind: 'english',
    key: toEnglishKey(query) || query,
    score: ENGLISH_SCORE,
    limit: MAX_ENGLISH_COUNT,
    match: { type: 'meaning' },
  });
  if (!query.includes(' ')) lookups.push(...createJapaneseLookups(query, SCORES[direction]));
  return lookups;
}

async function findHits(database: Queryable, query: string, direction: Direction) {
  if (!hasJapaneseScript(query)) {
    return findBestHits(database, createLatinLookups(query, direction));
  }
  if (query.length > MAX_ENTRY_LENGTH) return [];
  return findBestHits(database, createJapaneseLookups(query, SCORES['ja-vi']));
}

/** Text in another language, such as an English sentence, has no words. */
async function splitQuery(database: Queryable, query: string): Promise<SearchItem[]> {
  if (hasJapaneseScript(query)) return splitJapaneseSentence(database, query);
  const words = listWords(standardizeSpelling(query));
  const syllableCount = words.filter(isVietnameseSyllable).length;
  const canBeRomaji =
    syllableCount < words.length &&
    !VIETNAMESE_LETTER_PATTERN.test(query) &&
    ROMAJI_SENTENCE_PATTERN.test(query);
  const [hiragana] = canBeRomaji ? parseRomaji(query) : [];
  if (hiragana) return splitJapaneseSentence(database, hiragana);
  return syllableCount * 2 >= words.length ? splitVietnamesePhrase(database, query) : [];
}

const isWholeMatch = ({ lookup }: Hit) =>
  !lookup.lastKey && lookup.kind !== 'kanaPrefix' && lookup.kind !== 'kanji';

const isTranslatedHit = ({ summary }: Hit) => !summary.untranslated;

function needsSplit(query: string, hits: Hit[]): boolean {
  const wholeHits = hits.filter(isWholeMatch);
  return wholeHits.length > 0
    ? !wholeHits.some(isTranslatedHit) && COMPOUND_PATTERN.test(query)
    : hits.filter(isTranslatedHit).length < MIN_PARTIAL_RESULT_COUNT;
}

const toItems = (hits: Hit[]) => hits.map(({ summary, lookup }) => toSearchItem(summary, lookup));

/** Takes one round trip, and two more for a query that has to be split into words. */
export async function searchDictionary(
  database: Queryable,
  typedQuery: string,
  direction: Direction,
): Promise<SearchItem[]> {
  const query = cleanQuery(typedQuery);
  const hits = await findHits(database, query, direction);
  if (!needsSplit(query, hits)) return toItems(hits);

  const rankedItems = [
    ...toItems(hits.filter((hit) => isWholeMatch(hit) || isTranslatedHit(hit))),
    ...(await splitQuery(database, query)),
    ...toItems(hits),
  ];
  return rankedItems
    .filter((item, index) => rankedItems.findIndex(({ id }) => id === item.id) === index)
    .slice(0, MAX_RESULT_COUNT);
}
