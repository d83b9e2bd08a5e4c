import { deinflect, type Deinflection } from '../language/deinflect.js';
import {
  listKanji,
  stripHonorificPrefix,
  toJapaneseKey,
  toSoundKey,
} from '../language/japaneseText.js';
import { modernizeKanji } from '../language/oldKanji.js';
import { completeRomaji, parseRomaji } from '../language/romaji.js';
import { toWordClassMask } from '../language/wordClasses.js';
import { getPrefixEnd, type Lookup } from './lookup.js';
import { isShortKanaPrefix } from './searchKeys.js';

/** Subtracted from a lookup's score. An entry's popularity spans about 150. */
const PENALTY = {
  perInflection: 10,
  /** 休み is the noun before it is the stem of 休む. */
  bareStem: 45,
  /** 立てます is 立てる before it is the potential form of 立つ, and いたい is 痛い. */
  derivedVerb: 20,
  mixedSpelling: 60,
  honorificPrefix: 100,
  emphasis: 30,
  vowelLength: 30,
  alternativeSpelling: 15,
};

const SAME_SCRIPT_BONUS = 25;
const MAX_RELATED_COUNT = 30;
/** Before one or two kana, お is more often part of the word (おとこ). */
const HONORIFIC_WORD_PATTERN = /^[おご御](?:\p{sc=Han}|...)/u;

export interface JapaneseScores {
  whole: number;
  related: number;
}

function createInflectedLookup(deinflection: Deinflection, score: number): Lookup {
  const { text, wordClass, inflections } = deinflection;
  const isBareStem = /^(?:stem|imperative)$/.test(inflections.at(-1) ?? '');
  const isDerivedVerb = /^(?:potential|causative|desire)$/.test(inflections[0] ?? '');
  const penalty =
    inflections.length * PENALTY.perInflection +
    (isBareStem ? PENALTY.bareStem : 0) +
    (isDerivedVerb ? PENALTY.derivedVerb : 0);
  return {
    kind: 'japanese',
    key: text,
    wordClassMask: toWordClassMask([wordClass]),
    score: score - penalty,
    match: inflections.length > 0 ? { type: 'inflected', inflections } : { type: 'exact' },
    dictionaryFormSuffix: wordClass === 'suruNoun' ? 'する' : '',
  };
}

export function createExactLookup(key: string, spelling: string, score: number): Lookup {
  const spellingBonus = SAME_SCRIPT_BONUS;
  return { kind: 'japanese', key, spelling, spellingBonus, score, match: { type: 'exact' } };
}

/** Looks up `key` as a word and as an inflection of one. `spelling` is the text as typed. */
export function createWordLookups(key: string, spelling: string, score: number): Lookup[] {
  const lookups = [createExactLookup(key, spelling, score)];
  if (HONORIFIC_WORD_PATTERN.test(key)) {
    const plainScore = score - PENALTY.honorificPrefix;
    lookups.push(
      createExactLookup(stripHonorificPrefix(key), stripHonorificPrefix(spelling), plainScore),
    );
  }
  for (const deinflection of deinflect(key)) {
    lookups.push(createInflectedLookup(deinflection, score));
  }
  return lookups;
}

function createPrefixLookup(prefix: string, score: number): Lookup {
  const lookup = {
    key: prefix,
    score,
    limit: MAX_RELATED_COUNT,
    match: { type: 'related' },
  } as const;
  return isShortKanaPrefix(prefix)
    ? { ...lookup, kind: 'kanaPrefix' }
    : { ...lookup, kind: 'japanese', lastKey: getPrefixEnd(prefix) };
}

function createKeyLookups(key: string, spelling: string, scores: JapaneseScores): Lookup[] {
  const wordLookups = createWordLookups(key, spelling, scores.whole);
  const lookups = [...wordLookups, createPrefixLookup(key, scores.related)];
  const kanji = listKanji(key);
  if (kanji.length === 0) return lookups;

  for (const lookup of wordLookups) {
    if (kanji.length < key.length) {
      lookups.push({
        ...lookup,
        kind: 'mixedSpelling',
        score: lookup.score - PENALTY.mixedSpelling,
      });
    }
    // 勉強しました is related to 勉強会.
    if (lookup.dictionaryFormSuffix && lookup.key.length > 1) {
      lookups.push(createPrefixLookup(lookup.key, scores.related));
    }
  }
  if (kanji[0] === key) {
    const score = scores.related - PENALTY.alternativeSpelling;
    lookups.push({
      kind: 'kanji',
      key,
      score,
      limit: MAX_RELATED_COUNT,
      match: { type: 'related' },
    });
  }
  return lookups;
}

/** Chat lengthens a word (すごーい, ありがとー) or cuts it short (やばっ). */
function listPlainSpellings(spelling: string): string[] {
  const spellings = [
    spelling.replace(/(?<=[ぁ-ゖ])[ー〜~]+/g, ''),
    spelling.replace(/(?<=[^ぁ-ゖ]|..)[っッ]$/, 'い'),
  ];
  return spellings.filter((plainSpelling) => plainSpelling !== spelling);
}

/** For text as Japanese writes it, which includes Latin letters (CD) and digits. */
export function createJapaneseLookups(query: string, scores: JapaneseScores): Lookup[] {
  const key = toJapaneseKey(query);
  const spelling = query.normalize('NFKC');
  const lookups = createKeyLookups(key, spelling, scores);
  const modernKey = modernizeKanji(key);
  if (modernKey !== key) lookups.push(...createKeyLookups(modernKey, spelling, scores));
  for (const plainSpelling of listPlainSpellings(spelling)) {
    const score = scores.related - PENALTY.emphasis;
    const lookup = createExactLookup(toJapaneseKey(plainSpelling), plainSpelling, score);
    lookups.push({ ...lookup, limit: 3, match: { type: 'related' } });
  }
  // The keyboard has not yet turned the last consonants into kana: かいsh.
  const [, start, consonants] = /^(.*[ぁ-ゖ\p{sc=Han}])([a-z]{1,2})$/u.exec(key) ?? [];
  if (start && consonants) {
    for (const syllable of [...completeRomaji(consonants), ...parseRomaji(consonants)]) {
      lookups.push(createPrefixLookup(start + syllable, scores.related));
    }
  }
  // こうひい and せんせー spell a long vowel in another way than the dictionary.
  if (/^[ぁ-ゖー]+$/.test(key) && toSoundKey(key) !== key) {
    const match = { type: 'related' } as const;
    lookups.push({ kind: 'sound', key: toSoundKey(key), score: scores.related, limit: 3, match });
  }
  return lookups;
}

export function createRomajiLookups(query: string, scores: JapaneseScores): Lookup[] {
  const readingLookups = parseRomaji(query).flatMap((reading, index) => {
    const penalty = index === 0 ? 0 : PENALTY.alternativeSpelling;
    // Romaji has no script, so an empty spelling gives every exact match the bonus.
    const wordLookups = createWordLookups(reading, '', scores.whole - penalty);
    const soundLookups = wordLookups.map((lookup): Lookup => {
      const key = toSoundKey(lookup.key);
      // A typed long vowel is right in all but its spelling (kōhī for コーヒー).
      const lengthPenalty = key === lookup.key ? PENALTY.vowelLength : PENALTY.alternativeSpelling;
      return { ...lookup, kind: 'sound', key, score: lookup.score - lengthPenalty };
    });
    return [...wordLookups, ...soundLookups, createPrefixLookup(reading, scores.related - penalty)];
  });
  const prefixLookups = completeRomaji(query).map((prefix) =>
    createPrefixLookup(prefix, scores.related),
  );
  return [...readingLookups, ...prefixLookups];
}
