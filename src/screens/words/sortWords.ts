import { JLPT_LEVELS } from '../../api/dictionary';
import type { SavedWord } from '../../api/dictionaryStorage';
import { foldText } from '../../lib/filterWords';

export const SORT_ORDERS = ['newest', 'oldest', 'reading', 'level'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const SORT_KEYS: Record<SortOrder, (word: SavedWord) => string | number> = {
  newest: ({ savedAt }) => -Date.parse(savedAt),
  oldest: ({ savedAt }) => Date.parse(savedAt),
  // Hiragana code points are in syllabary order.
  reading: ({ reading }) => foldText(reading),
  level: ({ jlpt }) => (jlpt ? JLPT_LEVELS.indexOf(jlpt) : JLPT_LEVELS.length),
};

export function sortWords(words: SavedWord[], order: SortOrder): SavedWord[] {
  return words
    .map((word) => ({ word, key: SORT_KEYS[order](word) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ word }) => word);
}
