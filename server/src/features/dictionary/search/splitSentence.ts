import type { Queryable } from '../../../database/pool.js';
import { toJapaneseKey } from '../language/japaneseText.js';
import { modernizeKanji } from '../language/oldKanji.js';
import type { EntrySummary, Match, SearchItem } from '../schemas.js';
import { createWordLookups } from './japaneseLookups.js';
import { toSearchItem, type Lookup } from './lookup.js';
import { findKeyRows, type Hit, type KeyRow } from './queries.js';
import type { KeyKind } from './searchKeys.js';
import { createMeaningLookup } from './vietnameseLookups.js';

/** The units (characters or syllables) from `start` up to, not including, `end`. */
interface Span {
  start: number;
  end: number;
  text: string;
  lookups: Lookup[];
}

interface Candidate extends Hit {
  span: Span;
  cost: number;
}

interface Path {
  cost: number;
  words: Candidate[];
}

/** A word costs this less its score, so the split prefers few and popular words. */
const WORD_COST = 260;
const UNKNOWN_UNIT_COST = 400;
/** In a sentence, し is rarely 四, パンと is not パント, and 今日は is 今日 and は. */
const UNLIKELY_WORD_COST = 110;
const MAX_WORD_LENGTH = 10;
const MAX_INFLECTED_LENGTH = 18;
const MAX_SYLLABLE_COUNT = 5;

/** No word spans punctuation or a particle, except in a set phrase such as 間に合う. */
const WORD_BOUNDARY_PATTERN =
  /[\s\p{P}]|^を.|..を|(?:[はでともへ]|(?:^|..)[がに])[\p{sc=Han}ァ-ヶ]/u;

/** Whether a word can start at `index`: not before a small kana, nor inside 2027 or JLPT. */
function canSplitAt(characters: string[], index: number): boolean {
  const pair = `${characters[index - 1] ?? ' '}${characters[index] ?? ' '}`;
  return !/[ぁぃぅぇぉゃゅょァィゥェォャュョッー々]$|^[a-z\d]{2}$/i.test(pair);
}

function isUnlikelyWord(text: string, word: EntrySummary, match: Match): boolean {
  if (/[ぁ-ゖ]/.test(text) && /^[ァ-ヶー]+$/.test(word.word) && !match.inflections) return true;
  if (!/^[ぁ-ゖ]+$/.test(text)) return /\p{sc=Han}は$/u.test(text);
  if (match.inflections?.at(-1) === 'stem') return true;
  return word.word !== word.reading && (text.length <= 2 || word.untranslated);
}

function listCandidates(span: Span, rowsByKey: Map<string, KeyRow[]>): Candidate[] {
  const candidates: Candidate[] = [];
  for (const lookup of span.lookups) {
    for (const { spelling, wordClassMask, score, summary } of rowsByKey.get(lookup.key) ?? []) {
      if (lookup.wordClassMask && (lookup.wordClassMask & wordClassMask) === 0) continue;
      const bonus = spelling === lookup.spelling ? (lookup.spellingBonus ?? 0) : 0;
      const baseCost =
        WORD_COST + (isUnlikelyWord(span.text, summary, lookup.match) ? UNLIKELY_WORD_COST : 0);
      candidates.push({ span, lookup, summary, cost: baseCost - lookup.score - score - bonus });
    }
  }
  return candidates;
}

/** Finds the cheapest sequence of dictionary words that covers `unitCount` units. */
async function findCheapestSplit(
  database: Queryable,
  kind: KeyKind,
  unitCount: number,
  spans: Span[],
): Promise<SearchItem[]> {
  const keys = spans.flatMap((span) => span.lookups.map((lookup) => lookup.key));
  const rowsByKey = await findKeyRows(database, kind, keys);
  const candidates = spans.flatMap((span) => listCandidates(span, rowsByKey));

  let best: Path = { cost: 0, words: [] };
  const paths = [best];
  for (let end = 1; end <= unitCount; end += 1) {
    best = { cost: best.cost + UNKNOWN_UNIT_COST, words: best.words };
    for (const candidate of candidates) {
      const path = candidate.span.end === end ? paths[candidate.span.start] : undefined;
      if (!path || path.cost + candidate.cost >= best.cost) continue;
      best = { cost: path.cost + candidate.cost, words: [...path.words, candidate] };
    }
    paths.push(best);
  }
  return best.words.map(({ span, summary, lookup }) => {
    const item = toSearchItem(summary, lookup);
    return { ...item, match: { ...item.match, type: 'sentencePart', text: span.text } };
  });
}

/** Returns the words of `sentence` in order. */
export function splitJapaneseSentence(database: Queryable, sentence: string) {
  const characters = Array.from(sentence.normalize('NFKC'));
  const spans: Span[] = [];
  for (let start = 0; start < characters.length; start += 1) {
    if (!canSplitAt(characters, start)) continue;
    const lastEnd = Math.min(characters.length, start + MAX_INFLECTED_LENGTH);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const text = characters.slice(start, end).join('');
      if (WORD_BOUNDARY_PATTERN.test(text)) break;
      if (!canSplitAt(characters, end)) continue;
      const spanKey = toJapaneseKey(text);
      const lookups = [...new Set([spanKey, modernizeKanji(spanKey)])]
        .flatMap((key) => createWordLookups(key, text, 0))
        .filter(({ key }) => key.length <= MAX_WORD_LENGTH);
      spans.push({ start, end, text, lookups });
    }
  }
  return findCheapestSplit(database, 'japanese', characters.length, spans);
}

/** Returns a Japanese word for each Vietnamese word of `phrase`, in order. */
export function splitVietnamesePhrase(database: Queryable, phrase: string) {
  const syllables = phrase.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  if (syllables.length < 2) return Promise.resolve([]);
  const spans: Span[] = [];
  for (let start = 0; start < syllables.length; start += 1) {
    const lastEnd = Math.min(syllables.length, start + MAX_SYLLABLE_COUNT);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const text = syllables.slice(start, end).join(' ');
      spans.push({ start, end, text, lookups: [createMeaningLookup(text, 0)] });
    }
  }
  return findCheapestSplit(database, 'meaning', syllables.length, spans);
}
