import type { Queryable } from '../../../database/pool.js';
import { toJapaneseKey } from '../language/japaneseText.js';
import { modernizeKanji } from '../language/oldKanji.js';
import { listWords, standardizeSpelling } from '../language/vietnameseSpelling.js';
import { stripClassifier } from '../language/vietnameseText.js';
import { findCheapestSplit, type Candidate, type Span } from './cheapestSplit.js';
import { createExactLookup, createWordLookups } from './japaneseLookups.js';
import { TRAIT } from './traits.js';
import { createMeaningLookup } from './vietnameseLookups.js';

/** In a sentence, し is rarely 四, パンと is not パント, and 今日は is 今日 and は. */
const UNLIKELY_WORD_COST = 110;
/** After a number, 本 is the counter, and 時に is 時 and に. */
const COUNTER_BONUS = 110;
const VARIANT_PENALTY = 45;
const MAX_WORD_LENGTH = 10;
const MAX_INFLECTED_LENGTH = 18;
const MAX_SYLLABLE_COUNT = 5;

/** No word spans punctuation or a particle, except in a set phrase such as 間に合う. */
const WORD_BOUNDARY_PATTERN =
  /[\s\p{P}]|^を.|..を|(?:[はでともへ]|(?:^|..)[がに])[\p{sc=Han}ァ-ヶ]/u;

/** In 袋はいりますか, は is the particle, and not the start of 入る. */
const NOUN_AND_PARTICLE_PATTERN = /^[\p{sc=Han}ァ-ヶー][はがにでとも]/u;

/** The Vietnamese of its words says more than the English of 8時 or 右に曲がる. */
const PHRASE_PATTERN = /^\d|[\p{sc=Han}ァ-ヶー][をがにの]./u;

/** An inflected form ends in kana, except for the stem of a few verbs (見に行く). */
const INFLECTED_FORM_PATTERN = /[ぁ-ゖ]$|^[見出寝着来]$/;

/** Whether a word can start at `index`: not before a small kana, nor inside 2027 or JLPT. */
function canSplitAt(characters: string[], index: number): boolean {
  const pair = `${characters[index - 1] ?? ' '}${characters[index] ?? ' '}`;
  return !/[ぁぃぅぇぉゃゅょァィゥェォャュョッー々]$|^[a-z\d]{2}$/i.test(pair);
}

function isUnlikelyWord({ span: { text }, lookup, row }: Candidate, previous: string): boolean {
  const { inflections } = lookup.match;
  const scriptPattern = inflections ? /^[ぁ-ゖ]/ : /[ぁ-ゖ]/;
  if (row.traits & TRAIT.katakanaHeadword && scriptPattern.test(text)) return true;
  if (!/^[ぁ-ゖ]+$/.test(text)) return /\p{sc=Han}は$/u.test(text);
  if (inflections?.at(-1) === 'stem' || row.traits & TRAIT.untranslated) return true;
  if (!(row.traits & TRAIT.kanjiHeadword)) return false;
  return text.length <= 2 || NOUN_AND_PARTICLE_PATTERN.test(previous + text);
}

/** `previous` is the character before the candidate. */
function getContextCost(candidate: Candidate, previous: string): number {
  const { span, row } = candidate;
  if (row.traits & TRAIT.suffix && /\d/.test(previous)) return -COUNTER_BONUS;
  if (row.traits & TRAIT.untranslated && PHRASE_PATTERN.test(span.text)) return Infinity;
  return isUnlikelyWord(candidate, previous) ? UNLIKELY_WORD_COST : 0;
}

function createSpanLookups(text: string, key: string) {
  const lookups = INFLECTED_FORM_PATTERN.test(key)
    ? createWordLookups(key, text, 0)
    : [createExactLookup(key, text, 0)];
  return lookups.filter((lookup) => lookup.key.length <= MAX_WORD_LENGTH);
}

function listJapaneseSpans(characters: string[]): Span[] {
  const keys = characters.map(toJapaneseKey);
  const modernKeys = keys.map(modernizeKanji);
  const isSplitPoint = [...characters, ''].map((_, index) => canSplitAt(characters, index));
  const spans: Span[] = [];
  for (let start = 0; start < characters.length; start += 1) {
    if (!isSplitPoint[start]) continue;
    const lastEnd = Math.min(characters.length, start + MAX_INFLECTED_LENGTH);
    let [text, key, modernKey] = ['', '', ''];
    for (let end = start + 1; end <= lastEnd; end += 1) {
      text += characters[end - 1];
      key += keys[end - 1];
      modernKey += modernKeys[end - 1];
      if (WORD_BOUNDARY_PATTERN.test(text)) break;
      // A number or a single letter needs no entry.
      if (!isSplitPoint[end] || /^(?:\d+|[a-z])$/.test(text)) continue;
      const lookups = createSpanLookups(text, key);
      if (modernKey !== key) lookups.push(...createSpanLookups(text, modernKey));
      spans.push({ start, end, text, lookups });
    }
  }
  return spans;
}

/** Returns the words of `sentence` in order, never the whole of it as one word. */
export function splitJapaneseSentence(database: Queryable, sentence: string) {
  const characters = Array.from(sentence.normalize('NFKC'));
  const unitCount = characters.length;
  return findCheapestSplit(database, {
    kind: 'japanese',
    unitCount,
    spans: listJapaneseSpans(characters).filter(({ start, end }) => end - start < unitCount),
    getContextCost: (candidate) =>
      getContextCost(candidate, characters[candidate.span.start - 1] ?? ''),
  });
}

/** `text` as typed, and less likely in standard spelling or without its classifier. */
function createPhraseLookups(text: string) {
  const typedText = text.toLowerCase();
  const standardText = standardizeSpelling(text);
  return [...new Set([typedText, standardText, stripClassifier(standardText)])].map((variant) =>
    createMeaningLookup(variant, variant === typedText ? 0 : -VARIANT_PENALTY),
  );
}

/** Returns a Japanese word for each Vietnamese word of `phrase`, in order. */
export function splitVietnamesePhrase(database: Queryable, phrase: string) {
  const syllables = listWords(phrase);
  if (syllables.length < 2) return Promise.resolve([]);
  const spans: Span[] = [];
  for (let start = 0; start < syllables.length; start += 1) {
    const lastEnd = Math.min(syllables.length, start + MAX_SYLLABLE_COUNT);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const text = syllables.slice(start, end).join(' ');
      spans.push({ start, end, text, lookups: createPhraseLookups(text) });
    }
  }
  return findCheapestSplit(database, { kind: 'meaning', unitCount: syllables.length, spans });
}
