import { stripFunctionWords } from '../language/vietnameseSpelling.js';
import { toVietnameseKey } from '../language/vietnameseText.js';
import { getPrefixEnd, type Lookup } from './lookup.js';

export interface VietnameseScores {
  meaning: number;
  hanViet: number;
  partial: number;
}

/** Typed accents outweigh every other criterion. Without them, "ba" only leans towards ba over bà. */
const SPELLING_BONUS = { accented: 2000, unaccented: 12 };
const FUNCTION_WORD_PENALTY = 45;
const UNFINISHED_SYLLABLE_PENALTY = 60;
const MIN_UNFINISHED_LENGTH = 4;
const MAX_HAN_VIET_COUNT = 15;
const MAX_PARTIAL_COUNT = 20;

/** Looks up `text` as a whole Vietnamese equivalent. */
export function createMeaningLookup(text: string, score: number): Lookup {
  const { key, spelling } = toVietnameseKey(text);
  const spellingBonus = key === spelling ? SPELLING_BONUS.unaccented : SPELLING_BONUS.accented;
  return {
    kind: 'meaning',
    key,
    spelling: `${spelling} `,
    spellingBonus,
    score: score - spellingBonus,
    match: { type: 'meaning' },
  };
}

export function createVietnameseLookups(query: string, scores: VietnameseScores): Lookup[] {
  const whole = createMeaningLookup(query, scores.meaning);
  if (whole.key === '') return [];
  const getScore = (score: number) => whole.score + score - scores.meaning;

  const partial: Lookup = {
    ...whole,
    lastKey: getPrefixEnd(`${whole.key} `),
    score: getScore(scores.partial),
    limit: MAX_PARTIAL_COUNT,
  };
  const lookups: Lookup[] = [
    whole,
    {
      ...whole,
      kind: 'hanViet',
      score: getScore(scores.hanViet),
      limit: MAX_HAN_VIET_COUNT,
      match: { type: 'hanViet' },
    },
    partial,
    { ...partial, kind: 'meaningPart' },
  ];
  if (whole.key.length >= MIN_UNFINISHED_LENGTH) {
    lookups.push({
      ...partial,
      // Starts after the keys that `partial` reads.
      key: `${whole.key}!`,
      lastKey: getPrefixEnd(whole.key),
      spelling: whole.spelling?.trimEnd(),
      score: partial.score - UNFINISHED_SYLLABLE_PENALTY,
    });
  }
  const contentWords = stripFunctionWords(query);
  if (contentWords !== query) {
    lookups.push(createMeaningLookup(contentWords, scores.meaning - FUNCTION_WORD_PENALTY));
  }
  return lookups;
}
