import path from 'node:path';
import { getHeadword, isTranslated, type Entry } from '../entry.js';
import { listKanji, toDisplaySpelling } from '../language/japaneseText.js';
import { splitMeanings } from '../language/vietnameseText.js';
import { jlptLevelSchema, topicSchema, type KanjiSummary } from '../schemas.js';
import {
  formatProblem,
  readDataSets,
  type DataRow,
  type DataSets,
  type RowLocation,
} from '../sources/dataFiles.js';
import { readEdict, type EdictEntry, type EdictForm } from '../sources/edict.js';
import { readKanjidic } from '../sources/kanjidic.js';
import type { SourcePaths } from '../sources/sourcePaths.js';
import {
  getFormKey,
  groupByForm,
  resolveSense,
  type ResolvedSense,
  type SenseName,
} from './entryIndex.js';
import { assignPopularity, readFrequencies, sortForms } from './popularity.js';

export interface Dictionary {
  entries: Entry[];
  entriesByForm: Map<string, Entry[]>;
  kanjiByCharacter: Map<string, KanjiSummary>;
  dataSets: DataSets;
  /** One message for each row that matches no EDICT sense, and so was not attached. */
  staleRows: string[];
}

function parseSupplementRow(row: DataRow<'supplement.tsv'>): EdictEntry & Pick<Entry, 'senses'> {
  const meanings = splitMeanings(row.vietnamese);
  return {
    forms: [{ word: row.word, reading: row.reading, isCommon: false, tags: [] }],
    senses: [{ tags: row.partOfSpeech.split(','), glosses: [row.english], meanings }],
  };
}

function setHeadword(entry: Entry, headword: EdictForm): void {
  entry.forms = [headword, ...entry.forms.filter((form) => form !== headword)];
}

/** A word that can be written with a digit (１人) shows its common kanji numeral (一人). */
function preferKanjiNumeral(entry: Entry): void {
  const hasDigit = ({ word }: EdictForm) => /[０-９]/.test(word);
  const [headword] = entry.forms;
  if (!headword || !entry.forms.some(hasDigit)) return;
  const numeralForm = entry.forms.find(
    (form) =>
      form.isCommon &&
      form.reading === headword.reading &&
      /[一二三四五六七八九十百千万]/.test(form.word) &&
      !hasDigit(form),
  );
  if (numeralForm) setHeadword(entry, numeralForm);
}

function attachWordData({ dataSets, entriesByForm, staleRows }: Dictionary): void {
  function attachRows<Row extends SenseName & RowLocation>(
    rows: Row[],
    attachRow: (row: Row, resolved: ResolvedSense) => void,
  ) {
    for (const row of rows) {
      const resolved = resolveSense(entriesByForm, row);
      const name = `${row.word} [${row.reading}] sense ${row.sense ?? 1} "${row.english}"`;
      if (resolved) attachRow(row, resolved);
      else staleRows.push(formatProblem(row, `stale: no entry has ${name}`));
    }
  }
  const getFileStem = ({ file }: RowLocation) => path.basename(file, '.tsv');

  attachRows(dataSets.meanings, (row, { entry, form, sense }) => {
    if (row.sense === '1' || !isTranslated(entry)) {
      setHeadword(entry, form);
    }
    sense.meanings = splitMeanings(row.vietnamese);
  });
  attachRows(dataSets.jlpt, (row, { entry }) => {
    entry.jlpt = jlptLevelSchema.parse(getFileStem(row).toUpperCase());
  });
  attachRows(dataSets.topics, (row, { entry }) => {
    entry.topics.push(topicSchema.parse(getFileStem(row)));
  });
  attachRows(dataSets.examples, ({ japanese, vietnamese }, { sense }) => {
    const [before = '', word = '', after = ''] = japanese.split(/[{}]/);
    sense.examples = [...(sense.examples ?? []), { before, word, after, vietnamese }];
  });
}

function attachKanjiData({ dataSets, kanjiByCharacter, staleRows }: Dictionary): void {
  for (const row of dataSets['kanji.tsv']) {
    const kanji = kanjiByCharacter.get(row.character);
    const hanViet = row.hanViet === '' ? [] : row.hanViet.split(', ');
    if (kanji) Object.assign(kanji, { hanViet, meaning: row.meaning, untranslated: false });
    else staleRows.push(formatProblem(row, `stale: KANJIDIC has no ${row.character}`));
  }
}

/** 々 repeats the kanji before it, so 時々 has two. */
export const listSpokenKanji = (word: string) => listKanji(word.replace(/(.)々/gu, '$1$1'));

function attachHanViet({ entries, dataSets, kanjiByCharacter }: Dictionary): void {
  const exceptions = new Map(
    dataSets['han-viet-words.tsv'].map((row) => [toDisplaySpelling(getFormKey(row)), row.hanViet]),
  );
  for (const entry of entries) {
    const headword = getHeadword(entry);
    const firstReadings = listSpokenKanji(headword.word).flatMap(
      (character) => kanjiByCharacter.get(character)?.hanViet[0] ?? [],
    );
    entry.hanViet = exceptions.get(getFormKey(headword)) ?? (firstReadings.join(' ') || null);
  }
}

/** Reads the sources and the project's own files into memory. */
export function buildDictionary(paths: SourcePaths): Dictionary {
  const dataSets = readDataSets(paths.dataDirectory);
  const getFrequency = readFrequencies(paths.frequencies);
  const edictEntries = readEdict(paths.edict);
  if (edictEntries.length === 0) throw new Error(`${paths.edict} holds no EDICT entry`);

  const entries = [...edictEntries, ...dataSets['supplement.tsv'].map(parseSupplementRow)].map(
    ({ forms, senses }): Entry => ({
      forms: sortForms(forms, getFrequency),
      // Synonyms share one senses array in the parser's output.
      senses: senses.map((sense) => ({ ...sense })),
      jlpt: null,
      topics: [],
      hanViet: null,
      popularity: 0,
    }),
  );
  const dictionary: Dictionary = {
    entries,
    entriesByForm: groupByForm(entries),
    kanjiByCharacter: readKanjidic(paths.kanjidic),
    dataSets,
    staleRows: [],
  };
  attachWordData(dictionary);
  entries.forEach(preferKanjiNumeral);
  attachKanjiData(dictionary);
  attachHanViet(dictionary);
  assignPopularity(entries, getFrequency);
  return dictionary;
}
