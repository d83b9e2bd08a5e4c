import { getHeadword, isCommonEntry, isFrequentEntry, type Entry } from '../entry.js';
import { toEnglishKey } from '../language/englishText.js';
import { stripClassifier, toVietnameseKey } from '../language/vietnameseText.js';
import { deduplicateKeys, type KeyKind, type SearchKey } from './searchKeys.js';

/** Subtracted from the entry's popularity. */
const PENALTY = {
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
/** Above this, popularity would lift a minor meaning of できる over the main one of 知る. */
const MAX_MEANING_POPULARITY = 118;
const MAX_PENALIZED_POSITION = 4;
const MAX_MEANING_PART_SYLLABLES = 6;
const MAX_ENGLISH_SENSE_COUNT = 2;
const MAX_GLOSS_COUNT = 3;

/** The score of the equivalent at `index` of the sense at `senseIndex`. */
function computeMeaningScore(entry: Entry, senseIndex: number, index: number): number {
  const furtherSenseCount = Math.min(senseIndex - 1, MAX_PENALIZED_POSITION);
  const sensePenalty =
    senseIndex === 0 ? 0 : PENALTY.secondSense + furtherSenseCount * PENALTY.perFurtherSense;
  const penalty = Math.min(index, MAX_PENALIZED_POSITION) * PENALTY.perEarlierEquivalent;
  const excessPopularity = Math.max(0, entry.popularity - MAX_MEANING_POPULARITY);
  const isMainMeaning = senseIndex === 0 && index === 0;
  return entry.popularity - (isMainMeaning ? 0 : excessPopularity) - sensePenalty - penalty;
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
  const keys = translatedSenses.flatMap((equivalents, senseIndex) =>
    equivalents.flatMap((equivalent, index) => {
      const bonus = equivalent === entry.hanViet && equivalent.includes(' ') ? COGNATE_BONUS : 0;
      return buildEquivalentKeys(equivalent, computeMeaningScore(entry, senseIndex, index) + bonus);
    }),
  );
  return deduplicateKeys(keys);
}

export function buildEnglishKeys(entry: Entry): SearchKey[] {
  if (!isCommonEntry(entry) && !entry.jlpt && entry.topics.length === 0) return [];
  const keys = entry.senses.slice(0, MAX_ENGLISH_SENSE_COUNT).flatMap(({ glosses }, senseIndex) =>
    glosses.slice(0, MAX_GLOSS_COUNT).map((gloss, index): SearchKey => {
      const score = computeMeaningScore(entry, senseIndex, index);
      return { kind: 'english', key: toEnglishKey(gloss), spelling: '', wordClassMask: 0, score };
    }),
  );
  return deduplicateKeys(keys);
}
