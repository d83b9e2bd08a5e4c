import { getHeadword, isFrequentEntry, isRareForm, listEntryTags, type Entry } from '../entry.js';
import { alignFurigana, type GetKanjiReadings } from '../language/furigana.js';
import { listKanji, toJapaneseKey, toSoundKey } from '../language/japaneseText.js';
import { getWordClasses, toWordClassMask } from '../language/wordClasses.js';
import type { EdictForm } from '../sources/edict.js';

export type KeyKind =
  | 'japanese' // a spelling or reading
  | 'kanaPrefix' // the first one or two kana of a frequent word
  | 'sound' // a reading without vowel length
  | 'mixedSpelling' // a spelling with some kanji in kana
  | 'kanji' // one kanji of a frequent word
  | 'meaning' // a whole Vietnamese equivalent
  | 'meaningPart' // an equivalent from its second or a later syllable
  | 'hanViet'
  | 'english'; // a whole gloss of an everyday word

/** A row of `dictionary_keys`, without its entry's id and traits. */
export interface SearchKey {
  kind: KeyKind;
  key: string;
  spelling: string;
  wordClassMask: number;
  score: number;
}

/** Subtracted from the entry's popularity. */
const PENALTY = {
  secondaryCommonForm: 6,
  secondaryForm: 25,
  rareForm: 45,
  readingOfKanjiWord: 10,
  kanjiOfKanaWord: 5,
};

const MAX_MIXED_SEGMENTS = 4;

/** Thousands of keys start with these, too many to rank at search time. */
export const isShortKanaPrefix = (key: string) => /^[ぁ-ゖー]{1,2}$/.test(key);

/** Keeps the highest score of each key. */
export function deduplicateKeys(keys: SearchKey[]): SearchKey[] {
  const sortedKeys = keys.sort((left, right) => left.score - right.score);
  return [...new Map(sortedKeys.map((row) => [row.kind + row.key + row.spelling, row])).values()];
}

function getFormPenalty(form: EdictForm, index: number): number {
  if (index === 0) return 0;
  if (isRareForm(form)) return PENALTY.rareForm;
  return form.isCommon ? PENALTY.secondaryCommonForm : PENALTY.secondaryForm;
}

/** 吸い込む gives すい込む and 吸いこむ. */
function listMixedSpellings(word: string, reading: string, getReadings: GetKanjiReadings) {
  const segments = alignFurigana(word, reading, getReadings);
  if (segments.filter((segment) => segment.reading).length > MAX_MIXED_SEGMENTS) return [];
  let spellings = [''];
  for (const segment of segments) {
    const choices = segment.reading ? [segment.text, segment.reading] : [segment.text];
    spellings = spellings.flatMap((start) => choices.map((choice) => start + choice));
  }
  return spellings.slice(1, -1);
}

export function buildJapaneseKeys(entry: Entry, getReadings: GetKanjiReadings): SearchKey[] {
  const keys: SearchKey[] = [];
  const wordClassMask = toWordClassMask(getWordClasses(listEntryTags(entry)));
  const headword = getHeadword(entry);
  const showsKana = headword.word === headword.reading;
  const isFrequent = isFrequentEntry(entry);

  function addKey(kind: KeyKind, key: string, penalty: number, spelling = '') {
    keys.push({ kind, key, spelling, wordClassMask, score: entry.popularity - penalty });
  }

  entry.forms.forEach((form, index) => {
    const formPenalty = getFormPenalty(form, index);
    const readingKey = toJapaneseKey(form.reading);
    const readingPenalty = formPenalty + (showsKana ? 0 : PENALTY.readingOfKanjiWord);
    addKey('japanese', readingKey, readingPenalty, form.reading.normalize('NFKC'));
    const soundKey = toSoundKey(readingKey);
    if (soundKey !== readingKey) addKey('sound', soundKey, readingPenalty);
    if (form.word === form.reading) return;
    const wordPenalty =
      (isRareForm(form) ? PENALTY.rareForm : formPenalty) +
      (showsKana ? PENALTY.kanjiOfKanaWord : 0);
    addKey('japanese', toJapaneseKey(form.word), wordPenalty, form.word.normalize('NFKC'));
  });

  if (isFrequent || /[ぁ-ゖ]/.test(headword.word)) {
    for (const spelling of listMixedSpellings(headword.word, headword.reading, getReadings)) {
      addKey('mixedSpelling', toJapaneseKey(spelling), 0);
    }
  }
  if (isFrequent) {
    const readingKey = toJapaneseKey(headword.reading);
    for (const prefix of [readingKey.slice(0, 1), readingKey.slice(0, 2)]) {
      if (isShortKanaPrefix(prefix)) addKey('kanaPrefix', prefix, 0);
    }
    for (const character of listKanji(headword.word)) addKey('kanji', character, 0);
  }
  return deduplicateKeys(keys);
}
