import { isCommonEntry, isRareForm, isTranslated, isUsuallyKana, type Entry } from '../entry.js';
import type { JlptLevel } from '../schemas.js';
import type { EdictForm } from '../sources/edict.js';
import { readGzipText } from '../sources/readGzipText.js';

/** Returns the Zipf frequency of a token: 7.7 for の, 5 for 勉強, 0 when unknown. */
export type GetFrequency = (token: string) => number;

const POINTS_PER_ZIPF = 10;
const JLPT_POINTS: Record<JlptLevel, number> = { N5: 45, N4: 36, N3: 27, N2: 19, N1: 12 };
const COMMON_POINTS = 15;
const TRANSLATED_POINTS = 10;
const TOPIC_POINTS = 12;
/** Frequencies know no readings, so a rare word would inherit that of its common homograph. */
const MAX_UNCOMMON_ZIPF = 3.5;
/** Nor do they cover most compounds (在留カード). */
const MIN_KNOWN_WORD_ZIPF = 3;

export function readFrequencies(path: string): GetFrequency {
  const frequencies = new Map<string, number>();
  for (const line of readGzipText(path).trimEnd().split('\n').slice(1)) {
    const [token = '', zipf] = line.split('\t');
    frequencies.set(token, Number(zipf));
  }
  return (token) => frequencies.get(token.normalize('NFKC').toLowerCase()) ?? 0;
}

/** Orders forms for display: common before uncommon, regular before rare, then by frequency. */
export function sortForms(forms: EdictForm[], getFrequency: GetFrequency): EdictForm[] {
  return forms.toSorted(
    (left, right) =>
      Number(right.isCommon) - Number(left.isCommon) ||
      Number(isRareForm(left)) - Number(isRareForm(right)) ||
      getFrequency(right.word) - getFrequency(left.word) ||
      getFrequency(right.reading) - getFrequency(left.reading),
  );
}

function estimateZipf(entry: Entry, getFrequency: GetFrequency): number {
  const [headword] = entry.forms;
  const spellings = entry.forms.filter((form) => !isRareForm(form)).map((form) => form.word);
  if (headword && isUsuallyKana(entry)) spellings.push(headword.reading);
  const zipf = Math.max(0, ...spellings.map(getFrequency));
  const isKnownWord = isCommonEntry(entry) || entry.jlpt !== null || entry.topics.length > 0;
  return isKnownWord ? Math.max(zipf, MIN_KNOWN_WORD_ZIPF) : Math.min(zipf, MAX_UNCOMMON_ZIPF);
}

/** How likely a learner is to mean `entry`: about 150 for の, 120 for 勉強, 0 for the rarest. */
export function computePopularity(entry: Entry, getFrequency: GetFrequency): number {
  const isCommon = isCommonEntry(entry);
  // Vocabulary lists leave out particles and the copula, which learners meet first.
  const isBasicGrammar = isCommon && entry.senses[0]?.tags.some((tag) => /^(prt|cop)$/.test(tag));
  const level = entry.jlpt ?? (isBasicGrammar ? 'N4' : null);
  return Math.round(
    estimateZipf(entry, getFrequency) * POINTS_PER_ZIPF +
      (level ? JLPT_POINTS[level] : 0) +
      (isCommon || entry.jlpt ? COMMON_POINTS : 0) +
      (isTranslated(entry) ? TRANSLATED_POINTS : 0) +
      (entry.topics.length > 0 && !level ? TOPIC_POINTS : 0),
  );
}
