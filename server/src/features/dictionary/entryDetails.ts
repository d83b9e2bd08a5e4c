import {
  buildEntrySummary,
  isCommonEntry,
  isRareForm,
  isSearchOnlyForm,
  isTranslated,
  type Entry,
} from './entry.js';
import { listConjugations } from './language/conjugate.js';
import { alignFurigana, createReadingGetter } from './language/furigana.js';
import { listKanji, toDisplaySpelling } from './language/japaneseText.js';
import { formatRomaji } from './language/romaji.js';
import type { EntryDetails, EntrySummary, KanjiSummary } from './schemas.js';
import { getPartsOfSpeech, getUsageTags } from './tags.js';

const OBSOLETE_TAGS = ['arch', 'obs', 'rare'];

/** A translated entry hides the obsolete senses that its translation left out. */
function listSenses(entry: Entry): EntryDetails['senses'] {
  return entry.senses.flatMap(({ tags, glosses, meanings, examples = [] }, index) => {
    const isObsolete = tags.some((tag) => OBSOLETE_TAGS.includes(tag));
    if (!meanings && isObsolete && isTranslated(entry)) return [];
    return {
      number: index + 1,
      meanings: meanings ?? glosses,
      untranslated: !meanings,
      partsOfSpeech: getPartsOfSpeech(tags),
      usageTags: getUsageTags(tags),
      examples,
    };
  });
}

function listOtherSpellings(entry: Entry, headword: EntrySummary): EntryDetails['otherSpellings'] {
  return entry.forms
    .filter((form) => !isSearchOnlyForm(form))
    .map((form) => ({
      word: toDisplaySpelling(form.word),
      reading: toDisplaySpelling(form.reading),
      isRare: isRareForm(form),
    }))
    .filter(({ word, reading }) => word !== headword.word || reading !== headword.reading);
}

/** Everything that the word page shows. `kanjiByCharacter` must hold the headword's kanji. */
export function buildEntryDetails(
  id: string,
  entry: Entry,
  kanjiByCharacter: Map<string, KanjiSummary>,
): EntryDetails {
  const summary = buildEntrySummary(id, entry);
  const { word, reading } = summary;
  const senses = listSenses(entry);
  const furigana = alignFurigana(word, reading, createReadingGetter(kanjiByCharacter));
  const firstSenseTags = entry.senses[0]?.tags ?? [];

  return {
    ...summary,
    isCommon: isCommonEntry(entry),
    furigana,
    romaji: formatRomaji(furigana, getPartsOfSpeech(firstSenseTags)),
    topics: entry.topics,
    senses,
    otherSpellings: listOtherSpellings(entry, summary),
    kanji: [...new Set(listKanji(word))].flatMap((kanji) => kanjiByCharacter.get(kanji) ?? []),
    conjugations: listConjugations(summary, firstSenseTags),
  };
}
