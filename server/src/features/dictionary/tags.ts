/** The API's small tag sets, each name with the EDICT tags that it stands for. */
const PART_OF_SPEECH_PATTERNS = {
  noun: /^n$/,
  pronoun: /^pn$/,
  ichidanVerb: /^v1/,
  godanVerb: /^v5/,
  irregularVerb: /^v(?:[knrz]|s-[isc]|[24].*)$/,
  suruVerb: /^vs$/,
  transitive: /^vt$/,
  intransitive: /^vi$/,
  iAdjective: /^adj-ix?$/,
  naAdjective: /^adj-na$/,
  prenominal: /^adj-(?:pn|f|t)$/,
  adverb: /^adv/,
  particle: /^prt$/,
  conjunction: /^conj$/,
  interjection: /^int$/,
  auxiliary: /^(?:aux|cop)/,
  counter: /^ctr$/,
  numeral: /^num$/,
  prefix: /^(?:n-)?pref$/,
  suffix: /^(?:n-)?suf$/,
  expression: /^exp$/,
};

const USAGE_PATTERNS = {
  usuallyKana: /^uk$/,
  honorific: /^hon$/,
  humble: /^hum$/,
  polite: /^pol$/,
  formal: /^(?:form|poet)$/,
  colloquial: /^(?:col|fam)$/,
  slang: /^(?:net-|m-)?sl$/,
  offensive: /^(?:derog|vulg|sens)$/,
  dated: /^(?:arch|obs|dated|hist)$/,
  rare: /^rare$/,
  abbreviation: /^abbr$/,
  idiom: /^(?:id|proverb|yoji)$/,
  mimetic: /^on-mim$/,
  childSpeech: /^chn$/,
  femaleSpeech: /^fem$/,
  maleSpeech: /^male$/,
  dialect: /:$/,
  medicine: /^(?:med|anat|dent|pharm|pathol|surg|physiol)$/,
  law: /^law$/,
  business: /^(?:bus|econ|finc|stockm)$/,
  computing: /^(?:comp|internet|telec)$/,
  food: /^food$/,
  sports: /^(?:sports|baseb|sumo|golf|MA|boxing|ski)$/,
};

function createTagMapper<Name extends string>(patterns: Record<Name, RegExp>) {
  const names = Object.keys(patterns) as Name[];
  const mapTags = (tags: string[]) =>
    names.filter((name) => tags.some((tag) => patterns[name].test(tag)));
  return [names, mapTags] as const;
}

export const [PARTS_OF_SPEECH, getPartsOfSpeech] = createTagMapper(PART_OF_SPEECH_PATTERNS);
export const [USAGE_TAGS, getUsageTags] = createTagMapper(USAGE_PATTERNS);
