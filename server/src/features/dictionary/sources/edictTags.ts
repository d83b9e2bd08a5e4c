const createTagSet = (tags: string) => new Set(tags.trim().split(/\s+/));

/** Marks that describe one spelling or reading, not a sense. */
const FORM_TAGS = createTagSet('ateji gikun iK ik io oK ok rK rk sK sk');

const PART_OF_SPEECH_PATTERN =
  /^(?:n|n-pref|n-suf|pn|adv|adv-to|adj-\w+|aux(?:-\w+)?|conj|cop|ctr|exp|int|num|pref|prt|suf|unc|v[1245][\w-]*|v[iknrtz]|vs(?:-\w)?)$/;

const DIALECT_PATTERN = /^(?:bra|hob|ksb|ktb|kyb|kyu|nab|osb|rkb|thb|tsb|tsug):$/;

const USAGE_TAGS = createTagSet(`
  abbr arch chn col dated derog euph fam fem form hist hon hum id joc m-sl male net-sl obs on-mim
  poet pol proverb quote rare sens sl uk vulg yoji
  char company creat dei doc ev fict leg myth obj org person place product serv surname unclass work
`);

const FIELD_TAGS = createTagSet(`
  agric anat archeol archit art astron audvid aviat baseb biochem biol bot boxing Buddh bus cards
  chem chmyth Christn civeng cloth comp cryst dent ecol econ elec electr engr ent figskt film finc
  fish food gardn genet geogr geol geom go golf gramm grmyth hanaf horse internet jpmyth kabuki law
  ling logic MA mahj math mech med met mil min mining motor music noh ornith pathol pharm phil
  photo physics physiol politics print prowres psy psyanal psych rail rommyth Shinto shogi ski
  sports stat stockm sumo surg telec tradem tv vet vidg zool
`);

export const isFormTag = (tag: string): boolean => FORM_TAGS.has(tag);

export const isPartOfSpeechTag = (tag: string): boolean => PART_OF_SPEECH_PATTERN.test(tag);

export const isSenseNumber = (tag: string): boolean => /^\d{1,2}$/.test(tag);

/** A gloss may itself start with a word in parentheses, so only listed abbreviations are tags. */
export function isEdictTag(text: string): boolean {
  return (
    isPartOfSpeechTag(text) ||
    isSenseNumber(text) ||
    isFormTag(text) ||
    USAGE_TAGS.has(text) ||
    FIELD_TAGS.has(text) ||
    DIALECT_PATTERN.test(text)
  );
}
