import type { Queryable } from '../../../database/pool.js';
import { listKanji, toJapaneseKey } from '../language/japaneseText.js';
import { modernizeKanji } from '../language/oldKanji.js';
import type { SearchItem } from '../schemas.js';
import { createWordLookups } from './japaneseLookups.js';
import type { Lookup } from './lookup.js';
import { findAllHits, toSearchItem } from './queries.js';
import { createMeaningLookup } from './vietnameseLookups.js';

/** A lookup of the units (characters or syllables) from `start` up to, not including, `end`. */
interface SpanLookup extends Lookup {
  start: number;
  end: number;
}

interface Path {
  cost: number;
  items: SearchItem[];
}

/** A word costs this less its score, so the split prefers few and popular words. */
const WORD_COST = 260;
const UNKNOWN_UNIT_COST = 400;
/** し alone is rarely 四, and 今日は inside a sentence is 今日 and は. */
const UNLIKELY_WORD_COST = 110;
const MAX_WORD_LENGTH = 10;
const MAX_INFLECTED_LENGTH = 18;
const MAX_SYLLABLE_COUNT = 5;

/** No word spans punctuation, を, or a particle before kanji or katakana. */
const WORD_BOUNDARY_PATTERN = /[\s\p{P}]|.を|を.|[はがにでともへ][\p{sc=Han}ァ-ヶ]/u;
const DEPENDENT_CHARACTER_PATTERN = /^[ぁぃぅぇぉゃゅょァィゥェォャュョッー々]/;

function getWordCost(item: SearchItem, text: string, score: number, isLast: boolean): number {
  const isReading = /^[ぁ-ゖ]+$/.test(text) && listKanji(item.word).length > 0;
  const isUnlikelyReading = isReading && (text.length <= 2 || item.untranslated);
  const hidesParticle = /\p{sc=Han}は$/u.test(text) && !isLast;
  const isStem = item.match.inflections?.at(-1) === 'stem' && !/\p{sc=Han}/u.test(text);
  return (
    WORD_COST - score + (isUnlikelyReading || hidesParticle || isStem ? UNLIKELY_WORD_COST : 0)
  );
}

/** Finds the cheapest sequence of dictionary words that covers `unitCount` units. */
async function findCheapestSplit(database: Queryable, unitCount: number, lookups: SpanLookup[]) {
  const hits = await findAllHits(database, lookups);
  const paths: Path[] = [{ cost: 0, items: [] }];
  for (let end = 1; end <= unitCount; end += 1) {
    const previous = paths[end - 1] ?? { cost: 0, items: [] };
    let best: Path = { cost: previous.cost + UNKNOWN_UNIT_COST, items: previous.items };
    for (const hit of hits) {
      const lookup = lookups[hit.lookupIndex];
      const path = lookup?.end === end ? paths[lookup.start] : undefined;
      if (!path) continue;
      const item = toSearchItem(hit, lookups);
      const cost =
        path.cost + getWordCost(item, item.match.text ?? '', hit.score, end === unitCount);
      if (cost < best.cost) best = { cost, items: [...path.items, item] };
    }
    paths.push(best);
  }
  return paths.at(-1)?.items ?? [];
}

function toSpanLookup(lookup: Lookup, text: string, start: number, end: number): SpanLookup {
  const match = { ...lookup.match, type: 'sentencePart', text } as const;
  return { ...lookup, start, end, match };
}

/** Returns the words of `sentence` in order. */
export function splitJapaneseSentence(database: Queryable, sentence: string) {
  const characters = Array.from(sentence.normalize('NFKC'));
  const lookups: SpanLookup[] = [];
  for (let start = 0; start < characters.length; start += 1) {
    const lastEnd = Math.min(characters.length, start + MAX_INFLECTED_LENGTH);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const text = characters.slice(start, end).join('');
      if (WORD_BOUNDARY_PATTERN.test(text) || DEPENDENT_CHARACTER_PATTERN.test(text)) break;
      if (DEPENDENT_CHARACTER_PATTERN.test(characters[end] ?? '')) continue;
      // A Latin letter or a digit is an entry too, but not as a piece of a longer run.
      if (
        /^[a-z\d]+$/i.test(text) &&
        /[a-z\d]/i.test(`${characters[start - 1] ?? ''}${characters[end] ?? ''}`)
      )
        continue;
      for (const lookup of createWordLookups(modernizeKanji(toJapaneseKey(text)), text, 0)) {
        if (lookup.key.length > MAX_WORD_LENGTH) continue;
        // Two hits, since the best one may be an unlikely word in a sentence.
        lookups.push({ ...toSpanLookup(lookup, text, start, end), limit: 2 });
      }
    }
  }
  return findCheapestSplit(database, characters.length, lookups);
}

/** Returns a Japanese word for each Vietnamese word of `phrase`, in order. */
export function splitVietnamesePhrase(database: Queryable, phrase: string) {
  const syllables = phrase.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  if (syllables.length < 2) return Promise.resolve([]);
  const lookups: SpanLookup[] = [];
  for (let start = 0; start < syllables.length; start += 1) {
    const lastEnd = Math.min(syllables.length, start + MAX_SYLLABLE_COUNT);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const text = syllables.slice(start, end).join(' ');
      lookups.push({ ...toSpanLookup(createMeaningLookup(text, 0), text, start, end), limit: 1 });
    }
  }
  return findCheapestSplit(database, syllables.length, lookups);
}
