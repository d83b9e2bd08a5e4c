import { toDisplaySpelling } from './language/japaneseText.js';
import type { EntrySummary, Example, JlptLevel, Topic } from './schemas.js';
import type { EdictForm, EdictSense } from './sources/edict.js';

export interface Sense extends EdictSense {
  /** Vietnamese equivalents; absent while the sense is untranslated. */
  meanings?: string[];
  examples?: Example[];
}

/** An EDICT entry with the project's own data attached. Stored in `dictionary_entries.content`. */
export interface Entry {
  /** The first form is the headword. */
  forms: EdictForm[];
  senses: Sense[];
  jlpt: JlptLevel | null;
  topics: Topic[];
  hanViet: string | null;
  popularity: number;
}

const MAX_FIRST_SENSE_MEANINGS = 3;
const MAX_SUMMARY_MEANINGS = 6;

export const isSearchOnlyForm = ({ tags }: EdictForm) => tags.some((tag) => /^s[Kk]$/.test(tag));

/** Irregular, old, rare or search-only. */
export const isRareForm = ({ tags }: EdictForm) => tags.some((tag) => /^[iors][Kko]$/.test(tag));

export const isCommonEntry = ({ forms }: Entry) => forms.some((form) => form.isCommon);

export const isTranslated = ({ senses }: Entry) => senses.some((sense) => sense.meanings);

export const isFrequentEntry = (entry: Entry) => isCommonEntry(entry) || isTranslated(entry);

export const isUsuallyKana = ({ senses }: Entry) => senses[0]?.tags.includes('uk') ?? false;

export const listEntryTags = ({ senses }: Entry) => senses.flatMap((sense) => sense.tags);

/** The spelling and reading to show. A word usually written in kana shows in kana. */
export function getHeadword(entry: Entry): { word: string; reading: string } {
  const [form] = entry.forms;
  if (!form) throw new Error('entry.forms is empty');
  const reading = toDisplaySpelling(form.reading);
  const showsKana = isUsuallyKana(entry) || form.tags.includes('sK');
  return { word: showsKana ? reading : toDisplaySpelling(form.word), reading };
}

/** The first sense's equivalents, then one for each later sense. */
function summarizeMeanings(entry: Entry): string[] {
  const [firstSense = [], ...laterSenses] = isTranslated(entry)
    ? entry.senses.flatMap((sense) => (sense.meanings ? [sense.meanings] : []))
    : entry.senses.map((sense) => sense.glosses);
  const meanings = new Set([
    ...firstSense.slice(0, laterSenses.length > 0 ? MAX_FIRST_SENSE_MEANINGS : undefined),
    ...laterSenses.flatMap((sense) => sense.slice(0, 1)),
  ]);
  return [...meanings].slice(0, MAX_SUMMARY_MEANINGS);
}

export function buildEntrySummary(id: string, entry: Entry): EntrySummary {
  return {
    id,
    ...getHeadword(entry),
    jlpt: entry.jlpt,
    hanViet: entry.hanViet,
    meaningsVi: summarizeMeanings(entry),
    untranslated: !isTranslated(entry),
  };
}
