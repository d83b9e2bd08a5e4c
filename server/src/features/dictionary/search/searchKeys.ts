import {
  getHeadword,
  isCommonEntry,
  isRareForm,
  isTranslated,
  listEntryTags,
  type Entry,
} from '../entry.js';
import { alignFurigana, type GetKanjiReadings } from '../language/furigana.js';
import { listKanji, toJapaneseKey, toSoundKey } from '../language/japaneseText.js';
import { stripClassifier, toVietnameseKey } from '../language/vietnameseText.js';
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
  | 'hanViet';

/** A row of `dictionary_keys`, without its entry id. */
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
  kanaInHanViet: 20,
  secondSense: 22,
  perFurtherSense: 4,
  perEarlierEquivalent: 5,
  explanation: 6,
  classifier: 3,
  perEarlierSyllable: 3,
};

/** For "an toàn", learners expect 安全, which also reads so, before 大丈夫. */
const COGNATE_BONUS = 10;
const MAX_PENALIZED_POSITION = 4;
const MAX_MIXED_SEGMENTS = 4;
const MAX_MEANING_PART_SYLLABLES = 6;

/** Thousands of keys start with these, too many to rank at search time. */
export const isShortKanaPrefix = (key: string) => /^[ぁ-ゖー]{1,2}$/.test(key);

const isFrequentEntry = (entry: Entry) => isCommonEntry(entry) || isTranslated(entry);

/** Keeps the highest score of each key. */
function deduplicateKeys(keys: SearchKey[]): SearchKey[] {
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
    if (toSoundKey(readingKey) !== readingKey)
      addKey('sound', toSoundKey(readingKey), readingPenalty);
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

/** The trailing space of `spelling` lets a prefix comparison stop at the end of a syllable. */
function createVietnameseKey(kind: KeyKind, text: string, score: number): SearchKey {
  const { key, spelling } = toVietnameseKey(text);
  return { kind, key, spelling: `${spelling} `, wordClassMask: 0, score };
}

/** Kana have no Hán-Việt reading, so a rare word that has some (テスト勉強) is left out. */
export function buildHanVietKeys(entry: Entry): SearchKey[] {
  const hasKana = /[ぁ-ヶ]/.test(getHeadword(entry).word);
  if (!entry.hanViet || (hasKana && !isFrequentEntry(entry))) return [];
  const score = entry.popularity - (hasKana ? PENALTY.kanaInHanViet : 0);
  return [createVietnameseKey('hanViet', entry.hanViet, score)];
}

function buildEquivalentKeys(equivalent: string, baseScore: number): SearchKey[] {
  const phrase = equivalent.replace(/\([^)]*\)/g, ' ').trim();
  const score = baseScore - (phrase === equivalent ? 0 : PENALTY.explanation);
  return phrase.split(', ').flatMap((text) => {
    const whole = createVietnameseKey('meaning', text, score);
    if (whole.key === '') return [];
    const syllables = whole.key.split(' ').slice(0, MAX_MEANING_PART_SYLLABLES);
    const parts = syllables.slice(1).map((_syllable, index): SearchKey => {
      const dropSyllables = (phrase: string) =>
        phrase
          .split(' ')
          .slice(index + 1)
          .join(' ');
      return {
        ...whole,
        kind: 'meaningPart',
        key: dropSyllables(whole.key),
        spelling: dropSyllables(whole.spelling),
        score: score - (index + 1) * PENALTY.perEarlierSyllable,
      };
    });
    const noun = stripClassifier(text);
    if (noun !== text) parts.push(createVietnameseKey('meaning', noun, score - PENALTY.classifier));
    return [whole, ...parts];
  });
}

export function buildMeaningKeys(entry: Entry): SearchKey[] {
  const translatedSenses = entry.senses.flatMap(({ meanings }) => (meanings ? [meanings] : []));
  const keys = translatedSenses.flatMap((equivalents, senseIndex) => {
    const furtherSenseCount = Math.min(senseIndex - 1, MAX_PENALIZED_POSITION);
    const sensePenalty =
      senseIndex === 0 ? 0 : PENALTY.secondSense + furtherSenseCount * PENALTY.perFurtherSense;
    return equivalents.flatMap((equivalent, index) => {
      const penalty = Math.min(index, MAX_PENALIZED_POSITION) * PENALTY.perEarlierEquivalent;
      const bonus = equivalent === entry.hanViet && equivalent.includes(' ') ? COGNATE_BONUS : 0;
      return buildEquivalentKeys(equivalent, entry.popularity + bonus - sensePenalty - penalty);
    });
  });
  return deduplicateKeys(keys);
}
