import {
  getHeadword,
  isCommonEntry,
  isRareForm,
  isTranslated,
  isUsuallyKana,
  type Entry,
} from '../entry.js';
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
/** So would a common one: 狭間 is also spelled 間. */
const MAX_HOMOGRAPH_ZIPF = 4.5;
/** Frequencies cover few compounds (在留カード). */
const MIN_KNOWN_WORD_ZIPF = 3;
const MIN_BASIC_GRAMMAR_ZIPF = 7.5;

const FUNCTION_WORD_PATTERN = /^(?:prt|cop|aux|conj|exp|ctr|(?:n-)?(?:suf|pref)$)/;
const LIST_PENALTY = {
  functionWord: 100,
  /** The frequency of 的 or 者 is mostly that of the suffix. */
  singleCharacter: 15,
};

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

/** The spellings whose frequency counts for `entry`. */
function listSpellings(entry: Entry): string[] {
  const [headword] = entry.forms;
  const spellings = entry.forms.filter((form) => !isRareForm(form)).map((form) => form.word);
  if (headword && isUsuallyKana(entry)) spellings.push(headword.reading);
  return spellings;
}

/** Maps each spelling of a JLPT word to its main entry: the easiest, then the one with most senses. */
function findMainEntries(entries: Entry[]): Map<string, Entry> {
  const getLevelPoints = ({ jlpt }: Entry) => (jlpt ? JLPT_POINTS[jlpt] : 0);
  return new Map(
    entries
      .filter((entry) => entry.jlpt)
      .sort(
        (left, right) =>
          getLevelPoints(left) - getLevelPoints(right) || left.senses.length - right.senses.length,
      )
      .flatMap((entry) => listSpellings(entry).map((spelling) => [spelling, entry] as const)),
  );
}

/** How likely a learner is to mean `entry`: about 150 for の, 120 for 勉強, 0 for the rarest. */
function computePopularity(entry: Entry, zipf: number): number {
  // Vocabulary lists and EDICT's common marks both miss particles, which learners meet first.
  const isGrammarWord = entry.senses[0]?.tags.some((tag) => tag === 'prt' || tag === 'cop');
  const isBasicGrammar =
    isGrammarWord && zipf >= (isCommonEntry(entry) ? 0 : MIN_BASIC_GRAMMAR_ZIPF);
  const level = entry.jlpt ?? (isBasicGrammar ? 'N4' : null);
  const isCommon = isCommonEntry(entry) || level !== null;
  const isTopicTerm = entry.topics.length > 0;
  const boundedZipf =
    isCommon || isTopicTerm
      ? Math.max(zipf, MIN_KNOWN_WORD_ZIPF)
      : Math.min(zipf, MAX_UNCOMMON_ZIPF);
  return Math.round(
    boundedZipf * POINTS_PER_ZIPF +
      (level ? JLPT_POINTS[level] : 0) +
      (isCommon ? COMMON_POINTS : 0) +
      (isTranslated(entry) ? TRANSLATED_POINTS : 0) +
      (isTopicTerm && !level ? TOPIC_POINTS : 0),
  );
}

export function assignPopularity(entries: Entry[], getFrequency: GetFrequency): void {
  const mainEntries = findMainEntries(entries);
  for (const entry of entries) {
    const zipfs = listSpellings(entry).map((spelling) => {
      const isHomograph = (mainEntries.get(spelling) ?? entry) !== entry;
      return Math.min(getFrequency(spelling), isHomograph ? MAX_HOMOGRAPH_ZIPF : Infinity);
    });
    entry.popularity = computePopularity(entry, Math.max(0, ...zipfs));
  }
}

/** Orders a level or topic by popularity, with particles, affixes and set phrases last. */
export function computeListScore(entry: Entry): number {
  const isFunctionWord = FUNCTION_WORD_PATTERN.test(entry.senses[0]?.tags[0] ?? '');
  if (isFunctionWord) return entry.popularity - LIST_PENALTY.functionWord;
  const isSingleCharacter = getHeadword(entry).word.length === 1;
  return entry.popularity - (isSingleCharacter ? LIST_PENALTY.singleCharacter : 0);
}
