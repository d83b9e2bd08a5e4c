/** The inflecting word classes, each with the EDICT part-of-speech tags that select it. */
const TAGS_BY_WORD_CLASS = {
  ichidan: ['v1'],
  ichidanKureru: ['v1-s'],
  godan: ['v5u', 'v5k', 'v5g', 'v5s', 'v5t', 'v5n', 'v5b', 'v5m', 'v5r'],
  godanIku: ['v5k-s'],
  godanTou: ['v5u-s'],
  godanAru: ['v5r-i'],
  godanHonorific: ['v5aru'],
  kuru: ['vk'],
  suru: ['vs-i'],
  suruSpecial: ['vs-s'],
  zuru: ['vz'],
  iAdjective: ['adj-i'],
  iiAdjective: ['adj-ix'],
  suruNoun: ['vs'],
  naAdjective: ['adj-na'],
};

export type WordClass = keyof typeof TAGS_BY_WORD_CLASS;

export const isWordClass = (name: string): name is WordClass => name in TAGS_BY_WORD_CLASS;

const WORD_CLASSES = Object.keys(TAGS_BY_WORD_CLASS).filter(isWordClass);

const WORD_CLASSES_BY_TAG = new Map(
  WORD_CLASSES.flatMap((name) => TAGS_BY_WORD_CLASS[name].map((tag) => [tag, name] as const)),
);

/** Returns the word classes that `tags` select, in the order of `tags`. */
export function getWordClasses(tags: string[]): WordClass[] {
  return [...new Set(tags.flatMap((tag) => WORD_CLASSES_BY_TAG.get(tag) ?? []))];
}

/** Encodes `wordClasses` as the bit mask stored in `dictionary_keys.word_classes`. */
export function toWordClassMask(wordClasses: WordClass[]): number {
  return wordClasses.reduce((mask, name) => mask | (1 << WORD_CLASSES.indexOf(name)), 0);
}

/** How the words of a class end, where the inflection rules alone allow more. */
const ENDING_PATTERNS: Partial<Record<WordClass, RegExp>> = {
  ichidan:
    /[いきぎしじちぢにひびぴみりえけげせぜてでねへべぺめれ〆見視観診看着似煮出寝得獲経居射鋳干来]る$/u,
  ichidanKureru: /[く呉]れる$/,
  godan: /../,
  godanIku: /[いゆてで行逝往]く$/,
  godanTou: /[とどこもま\p{sc=Han}]う$/u,
  godanAru: /[あ有在]る$/,
  godanHonorific: /[さゃざな下座有仰]る$/,
};

/** Rules out a dictionary form that no word of `wordClass` has, such as the ichidan verb ねこる. */
export function canBelongToClass(word: string, wordClass: WordClass): boolean {
  return ENDING_PATTERNS[wordClass]?.test(word) ?? true;
}
