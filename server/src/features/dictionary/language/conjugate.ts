import type { InflectionName } from './inflectionNames.js';
import { INFLECTION_RULES, type InflectionClass } from './inflectionRules.js';
import type { WordClass } from './wordClasses.js';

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
