import { isCommonEntry, isTranslated, type Entry } from '../entry.js';
import { deinflect } from '../language/deinflect.js';
import { listKanji, toJapaneseKey } from '../language/japaneseText.js';
import { normalizeToneStyle } from '../language/vietnameseText.js';
import { jlptLevelSchema } from '../schemas.js';
import { formatProblem, type DataRow, type RowLocation } from '../sources/dataFiles.js';
import { isEdictTag } from '../sources/edictTags.js';
import { listSpokenKanji, type Dictionary } from './buildDictionary.js';
import { getFormKey, resolveSense, type SenseName } from './entryIndex.js';

type Check<Row> = (row: Row) => string | false;

const ENGLISH_WORD_PATTERN =
  /(?<![\p{L}-])(?:of|and|with|for|from|esp|e\.g|etc|someone|something|one's)(?![\p{L}-])/u;

function runChecks<Row extends RowLocation>(rows: Row[], ...checks: Check<Row>[]): string[] {
  return rows.flatMap((row) =>
    checks.flatMap((check) => {
      const message = check(row);
      return message ? formatProblem(row, message) : [];
    }),
  );
}

function checkCells(row: RowLocation): string | false {
  for (const [column, value] of Object.entries(row)) {
    if (typeof value !== 'string') continue;
    const isKokujiReading = column === 'hanViet' && row.file === 'kanji.tsv';
    if (value === '' && !isKokujiReading) return `${column} is empty`;
    // EDICT's own text is copied as it is.
    if (['word', 'reading', 'english'].includes(column)) continue;
    if (value !== value.normalize('NFC')) return `${column} is not in NFC`;
    if (value !== value.trim() || value.includes('  ')) return `${column} has extra spaces`;
    if (value !== normalizeToneStyle(value)) return `${column} needs the tone style of hòa, thủy`;
  }
  return false;
}

function checkMeanings(text: string): string | false {
  if (ENGLISH_WORD_PATTERN.test(text)) return `English is left in "${text}"`;
  if (text.split('(').length !== text.split(')').length) return `unbalanced parentheses: "${text}"`;
  const meanings = text.split(/;(?![^(]*\))/).map((meaning) => meaning.trim());
  if (meanings.includes('')) return `an equivalent is empty in "${text}"`;
  return new Set(meanings).size < meanings.length && `an equivalent is repeated in "${text}"`;
}

function createDuplicateCheck<Row extends RowLocation>(getKey: (row: Row) => unknown): Check<Row> {
  const rowsByKey = new Map<unknown, Row>();
  return (row) => {
    const key = getKey(row) ?? row;
    const firstRow = rowsByKey.get(key);
    if (!firstRow) rowsByKey.set(key, row);
    return !!firstRow && `duplicate of ${firstRow.file}:${firstRow.lineNumber}`;
  };
}

function createOrderCheck(): Check<RowLocation & Partial<SenseName & { character: string }>> {
  let previous = { file: '', sortKey: Buffer.of() };
  return ({ file, character, reading, word, sense, english }) => {
    // UTF-8 bytes sort in code point order.
    const sortKey = Buffer.from([character, reading, word, sense?.padStart(2), english].join('\t'));
    const isUnsorted = previous.file === file && sortKey.compare(previous.sortKey) < 0;
    previous = { file, sortKey };
    return isUnsorted && 'not sorted after the previous row';
  };
}

function checkExample({ japanese }: DataRow<'examples'>, entry: Entry | undefined): string | false {
  const word = /^[^{}]*\{([^{}]+)\}[^{}]*$/.exec(japanese)?.[1];
  if (word === undefined) return 'japanese needs exactly one word in braces';
  const key = toJapaneseKey(word);
  const baseKeys = [key, ...deinflect(key).map(({ text }) => text)];
  const containsWord = entry?.forms.some((form) =>
    [form.word, form.reading].some((spelling) => baseKeys.includes(toJapaneseKey(spelling))),
  );
  return containsWord === false && `{${word}} is not a form of the entry`;
}

function checkHanVietLength({ word, hanViet }: DataRow<'han-viet-words.tsv'>): string | false {
  const syllableCount = hanViet.split(' ').length;
  const isComplete = [listKanji(word), listSpokenKanji(word)].some(
    (kanji) => kanji.length === syllableCount,
  );
  return !isComplete && `hanViet "${hanViet}" needs one syllable for each kanji of ${word}`;
}

/** Returns one message for each problem in the project's own files, with its file and line. */
export function validateDictionary({ dataSets, entriesByForm, staleRows }: Dictionary): string[] {
  const resolveRow = (row: SenseName) => resolveSense(entriesByForm, row);
  const checkVietnamese = (row: { vietnamese: string }) => checkMeanings(row.vietnamese);
  const getFormEntries = (row: { word: string; reading: string }) =>
    entriesByForm.get(getFormKey(row)) ?? [];
  const createEntryDuplicateCheck = () =>
    createDuplicateCheck((row: SenseName & RowLocation) => resolveRow(row)?.entry);
  const topicFiles = [...new Set(dataSets.topics.map((row) => row.file))];

  return [
    ...staleRows,
    ...Object.values(dataSets).flatMap((rows: RowLocation[]) =>
      runChecks(rows, checkCells, createOrderCheck()),
    ),
    ...runChecks(
      dataSets.meanings,
      checkVietnamese,
      createDuplicateCheck((row) => resolveRow(row)?.sense),
    ),
    ...runChecks(dataSets.jlpt, createEntryDuplicateCheck()),
    ...topicFiles.flatMap((file) =>
      runChecks(
        dataSets.topics.filter((row) => row.file === file),
        createEntryDuplicateCheck(),
      ),
    ),
    ...runChecks(
      dataSets.examples,
      (row) => checkExample(row, resolveRow(row)?.entry),
      createDuplicateCheck((row) => resolveRow(row)?.sense),
    ),
    ...runChecks(
      dataSets['supplement.tsv'],
      checkVietnamese,
      (row) => !row.partOfSpeech.split(',').every(isEdictTag) && 'partOfSpeech is not EDICT tags',
      (row) => getFormEntries(row).length > 1 && `${row.word} is already in the dictionary`,
    ),
    ...runChecks(
      dataSets['kanji.tsv'],
      (row) => checkMeanings(row.meaning),
      (row) => row.hanViet !== row.hanViet.toLowerCase() && 'hanViet is not in lower case',
      createDuplicateCheck((row) => row.character),
    ),
    ...runChecks(
      dataSets['han-viet-words.tsv'],
      (row) =>
        getFormEntries(row).length === 0 && `stale: no entry has ${row.word} [${row.reading}]`,
      checkHanVietLength,
      createDuplicateCheck((row) => getFormKey(row)),
    ),
  ];
}

/** The size of each part of the dictionary, and what is still missing from it. */
export function countDictionary({ entries, dataSets }: Dictionary): Record<string, number> {
  const countEntries = (isCounted: (entry: Entry) => unknown) => entries.filter(isCounted).length;
  const hasExample = (entry: Entry) => entry.senses.some((sense) => sense.examples);
  const levelCounts = jlptLevelSchema.options.map((level) => [
    `${level} words`,
    countEntries((entry) => entry.jlpt === level),
  ]);
  return {
    entries: entries.length,
    'translated entries': countEntries(isTranslated),
    'translated senses': dataSets.meanings.length + dataSets['supplement.tsv'].length,
    ...Object.fromEntries(levelCounts),
    'topic terms': countEntries((entry) => entry.topics.length > 0),
    'supplement entries': dataSets['supplement.tsv'].length,
    examples: dataSets.examples.length,
    'translated kanji': dataSets['kanji.tsv'].length,
    'Hán-Việt exceptions': dataSets['han-viet-words.tsv'].length,
    'untranslated common, JLPT or topic words': countEntries(
      (entry) => !isTranslated(entry) && (isCommonEntry(entry) || entry.jlpt || entry.topics[0]),
    ),
    'N5 to N3 words without an example': countEntries(
      (entry) => entry.jlpt && entry.jlpt >= 'N3' && !hasExample(entry),
    ),
  };
}
