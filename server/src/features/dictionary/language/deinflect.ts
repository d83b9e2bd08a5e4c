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

/** A trie of the rules' suffixes, read from the last character backwards. */
interface SuffixNode {
  rules: InflectionRule[];
  children: Map<string, SuffixNode>;
}

const createNode = (): SuffixNode => ({ rules: [], children: new Map() });

const suffixTrie = createNode();
for (const rule of INFLECTION_RULES) {
  let node = suffixTrie;
  for (const character of [...rule.suffix].reverse()) {
    const child = node.children.get(character) ?? createNode();
    node.children.set(character, child);
    node = child;
  }
  node.rules.push(rule);
}

/** Returns the rules that can have produced the derivation's text, the longest suffix first. */
function findRules({ text, rules: outerRules }: Derivation): InflectionRule[] {
  const resultClass = outerRules[0]?.baseClass;
  const rules: InflectionRule[] = [];
  function collectRules(node: SuffixNode, index: number): void {
    const child = node.children.get(text.charAt(index));
    if (child) collectRules(child, index - 1);
    for (const rule of node.rules) {
      if (!resultClass || rule.resultClass === resultClass) rules.push(rule);
    }
  }
  collectRules(suffixTrie, text.length - 1);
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
  const queue: Derivation[] = [{ text, rules: [] }];
  for (const derivation of queue) {
    if (derivation.rules.length === MAX_RULE_COUNT) continue;
    for (const rule of findRules(derivation)) {
      const { baseClass } = rule;
      const baseText = undoRule(derivation.text, rule);
      const isWord = isWordClass(baseClass);
      if (!baseText || (isWord && !canBelongToClass(baseText, baseClass))) continue;
      const isQueued = queue.some(
        (other) => other.rules[0]?.baseClass === baseClass && other.text === baseText,
      );
      if (isQueued) continue;
      const rules = [rule, ...derivation.rules];
      queue.push({ text: baseText, rules });
      if (isWord) {
        const inflections = getInflectionNames(rules);
        deinflections.push({ text: baseText, wordClass: baseClass, inflections });
      }
    }
  }
  return deinflections;
}
