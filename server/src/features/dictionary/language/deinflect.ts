import type { InflectionName } from './inflectionNames.js';
import { INFLECTION_RULES, type InflectionRule } from './inflectionRules.js';
import { canBelongToClass, isWordClass, type WordClass } from './wordClasses.js';

/** A dictionary form that the text may be an inflection of, if it exists with `wordClass`. */
export interface Deinflection {
  text: string;
  wordClass: WordClass;
  /** From the dictionary form outwards: 食べなかった is `negative`, `past`. */
  inflections: InflectionName[];
}

interface Derivation {
  text: string;
  rules: InflectionRule[];
}

const MAX_RULE_COUNT = 8;

const MAX_SUFFIX_LENGTH = Math.max(...INFLECTION_RULES.map((rule) => rule.suffix.length));

const rulesBySuffix = new Map<string, InflectionRule[]>();
for (const rule of INFLECTION_RULES) {
  rulesBySuffix.set(rule.suffix, [...(rulesBySuffix.get(rule.suffix) ?? []), rule]);
}

/** Returns the rules that can have produced the derivation's text, the longest suffix first. */
function findRules({ text, rules: [outerRule] }: Derivation): InflectionRule[] {
  const rules: InflectionRule[] = [];
  for (let start = Math.max(0, text.length - MAX_SUFFIX_LENGTH); start <= text.length; start += 1) {
    for (const rule of rulesBySuffix.get(text.slice(start)) ?? []) {
      if (!outerRule || rule.resultClass === outerRule.baseClass) rules.push(rule);
    }
  }
  return rules;
}

function getInflectionNames(rules: InflectionRule[]): InflectionName[] {
  return rules.flatMap(({ name, baseClass }, index) => {
    // Directly on these verbs, られる is both forms.
    if (index === 0 && name === 'passive' && ['ichidan', 'kuru'].includes(baseClass)) {
      return 'potentialOrPassive';
    }
    // て only connects the auxiliary verb that follows it.
    if (name === 'te' && index < rules.length - 1) return [];
    return name ?? [];
  });
}

/** Lists every dictionary form that could inflect to `text`, each with its shortest derivation. */
export function deinflect(text: string): Deinflection[] {
  const deinflections: Deinflection[] = [];
  const visited = new Set<string>();
  const queue: Derivation[] = [{ text, rules: [] }];
  for (const derivation of queue) {
    if (derivation.rules.length === MAX_RULE_COUNT) continue;
    for (const rule of findRules(derivation)) {
      const stem = derivation.text.slice(0, derivation.text.length - rule.suffix.length);
      const baseText = stem + rule.baseSuffix;
      const visitKey = baseText + rule.baseClass;
      if (baseText.length === 0 || visited.has(visitKey)) continue;
      visited.add(visitKey);
      const rules = [rule, ...derivation.rules];
      queue.push({ text: baseText, rules });
      if (isWordClass(rule.baseClass) && canBelongToClass(baseText, rule.baseClass)) {
        const inflections = getInflectionNames(rules);
        deinflections.push({ text: baseText, wordClass: rule.baseClass, inflections });
      }
    }
  }
  return deinflections;
}
