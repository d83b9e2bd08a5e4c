import { getHeadword, isTranslated, type Entry } from '../entry.js';

/** The bits of `dictionary_keys.traits`, with which a search ranks an entry without reading it. */
export const TRAIT = {
  untranslated: 1,
  kanjiHeadword: 2,
  katakanaHeadword: 4,
  /** A counter or other suffix, which can follow a number. */
  suffix: 8,
};

export function getTraits(entry: Entry): number {
  const { word, reading } = getHeadword(entry);
  const isSuffix = entry.senses[0]?.tags.some((tag) => /^(?:ctr|suf|n-suf)$/.test(tag));
  return (
    (isTranslated(entry) ? 0 : TRAIT.untranslated) |
    (word === reading ? 0 : TRAIT.kanjiHeadword) |
    (/^[ァ-ヶー]+$/.test(word) ? TRAIT.katakanaHeadword : 0) |
    (isSuffix ? TRAIT.suffix : 0)
  );
}
