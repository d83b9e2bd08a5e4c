import type { InflectionName } from './inflectionNames.js';
import { INFLECTION_RULES, type InflectionRule } from './inflectionRules.js';
import { stripHonorificPrefix } from './japaneseText.js';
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

/** Every ending of a rule's suffix is a key too, so a missing key means that no longer suffix fits. */
const rulesBySuffix = new Map<string, InflectionRule[]>();
for (const rule of INFLECTION_RULES) {
  for (let start = 0; start <= rule.suffix.length; start += 1) {
    const ending = rule.suffix.slice(start);
    if (!rulesBySuffix.has(ending)) rulesBySuffix.set(ending, []);
  }
  rulesBySuffix.get(rule.suffix)?.push(rule);
}

/** Returns the rules that can have produced the derivation's text, the longest suffix first. */
function findRules({ text, rules: outerRules }: Derivation): InflectionRule[] {
  const resultClass = outerRules[0]?.baseClass;
  let rules: InflectionRule[] = [];
  for (let start = text.length; start >= 0; start -= 1) {
    const suffixRules = rulesBySuffix.get(text.slice(start));
    if (!suffixRules) break;
    rules = suffixRules
      .filter((rule) => !resultClass || rule.resultClass === resultClass)
      .concat(rules);
  }
  return rules;
}

/** Returns `text` as it was before `rule`, or undefined if it lacks the rule's honorific prefix. */
function undoRule(text: string, rule: InflectionRule): string | undefined {
  const stem = text.slice(0, text.length - rule.suffix.length);
  if (!rule.isHonorific) return stem + rule.baseSuffix;
  const plainStem = stripHonorificPrefix(stem);
  return plainStem === stem || plainStem === '' ? undefined : plainStem + rule.baseSuffix;
}

function getInflectionNames(rules: InflectionRule[]): InflectionName[] {
  const names: InflectionName[] = [];
  rules.forEach(({ name, baseClass }, index) => {
    // て only connects the auxiliary verb that follows it, and お送りします is polite once.
    if (!name || (name === 'te' && index < rules.length - 1)) return;
    if (name === 'polite' && names.at(-1) === name) return;
    // Directly on these verbs, られる is both forms.
    const isAmbiguous = index === 0 && name === 'passive' && /^(?:ichidan|kuru)$/.test(baseClass);
    names.push(isAmbiguous ? 'potentialOrPassive' : name);
  });
  return names;
}

/** Lists every dictionary form that could inflect to `text`, each with its shortest derivation. */
export function deinflect(text: string): Deinflection[] {
  const deinflections: Deinflection[] = [];
  const visited = new Set<string>();
  const queue: Derivation[] = [{ text, rules: [] }];
  for (const derivation of queue) {
    if (derivation.rules.length === MAX_RULE_COUNT) continue;
    for (const rule of findRules(derivation)) {
      const baseText = undoRule(derivation.text, rule);
      if (!baseText) continue;
      const visitKey = baseText + rule.baseClass;
      if (visited.has(visitKey)) continue;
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
