import type { InflectionName } from './inflectionNames.js';
import { INFLECTION_RULES, type InflectionClass } from './inflectionRules.js';
import { isNonVolitionalVerb } from './nonVolitionalVerbs.js';
import { getWordClasses, type WordClass } from './wordClasses.js';

export interface Conjugation {
  inflections: InflectionName[];
  text: string;
}

const SHARED_FORMS: InflectionName[][] = [
  ['polite'],
  ['negative'],
  ['past'],
  ['negative', 'past'],
  ['te'],
  ['conditionalBa'],
  ['past', 'conditionalTara'],
];

const POLITE_FORMS: InflectionName[][] = [
  ['polite', 'negative'],
  ['polite', 'past'],
  ['polite', 'negative', 'past'],
];

const VERB_FORMS: InflectionName[][] = [
  ['potential'],
  ['passive'],
  ['causative'],
  ['causative', 'passive'],
  ['volitional'],
  ['imperative'],
  ['prohibitive'],
  ['desire'],
];

/** Of the verb forms, いらっしゃる and くださる are used only in the imperative. */
const NON_HONORIFIC_NAMES = VERB_FORMS.flat().filter((name) => name !== 'imperative');

function applyInflections(
  text: string,
  baseClass: InflectionClass | undefined,
  [name, ...remainingNames]: InflectionName[],
): string | undefined {
  if (name === undefined) return text;
  const rule = INFLECTION_RULES.find(
    (rule) => rule.name === name && rule.baseClass === baseClass && text.endsWith(rule.baseSuffix),
  );
  if (!rule) return undefined;
  const stem = text.slice(0, text.length - rule.baseSuffix.length);
  return applyInflections(stem + rule.suffix, rule.resultClass, remainingNames);
}

/** Builds the conjugation table of `word`, leaving out the forms that its class lacks. */
export function conjugate(word: string, wordClass: WordClass): Conjugation[] {
  if (wordClass === 'suruNoun') return conjugate(`${word}する`, 'suru');
  const classForms: InflectionName[][] = wordClass.endsWith('Adjective')
    ? [['adverbial'], ['attributive']]
    : VERB_FORMS;
  const isIAdjective = wordClass === 'iAdjective' || wordClass === 'iiAdjective';
  return [...SHARED_FORMS, ...POLITE_FORMS, ...classForms].flatMap((inflections) => {
    // An い adjective takes です last: 高かったです.
    const isPoliteLast = isIAdjective && inflections[0] === 'polite';
    const steps: InflectionName[] = isPoliteLast
      ? [...inflections.slice(1), 'polite']
      : inflections;
    const text = applyInflections(word, wordClass, steps);
    return text === undefined ? [] : { inflections, text };
  });
}

/** The conjugation table of a word whose first sense has `tags`, without the forms not in use. */
export function listConjugations(
  { word, reading }: { word: string; reading: string },
  tags: string[],
): Conjugation[] {
  // A noun that is also an adjective (安心) is mostly conjugated with する.
  const [wordClass] = getWordClasses(tags[0] === 'n' && tags.includes('vs') ? ['vs'] : tags);
  if (!wordClass) return [];
  // Unlike 愛する, 達する and 関する keep the stem し.
  const isRegularSuru = wordClass === 'suruSpecial' && /[っん]する$/.test(reading);

  const unusedNames: InflectionName[] = [];
  if (isRegularSuru) unusedNames.push('potential');
  // 同じ precedes a noun without な.
  if (tags[0] === 'adj-f') unusedNames.push('attributive');
  if (isNonVolitionalVerb(word, tags)) unusedNames.push(...VERB_FORMS.flat());
  if (wordClass === 'godanHonorific') unusedNames.push(...NON_HONORIFIC_NAMES);
  return conjugate(word, isRegularSuru ? 'suru' : wordClass).filter(
    ({ inflections }) => !inflections.some((name) => unusedNames.includes(name)),
  );
}
