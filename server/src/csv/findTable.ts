import { CsvError, parse } from 'csv-parse/sync';
import { normalizeSearchText } from '../text/normalizeSearchText.js';
import { createCsvIssue, type CsvIssue } from './csvIssues.js';

/** Keyed by field name. A header matches the key or an alias, ignoring case, accents and spacing. */
export type CsvColumns = Record<string, { aliases?: string[]; isRequired?: boolean }>;

export interface CsvTable {
  /** Every row of the file, including blank ones and those above the header. */
  rows: string[][];
  headerIndex: number;
  /** The field name of each header cell, or undefined for an extra column. */
  fields: (string | undefined)[];
}

const DELIMITERS = [',', ';', '\t'];
const DELIMITER_DECLARATION = /^\uFEFF?"?sep=(.)/i;
const MAX_HEADER_ROW = 50;

/** Drops a unit or note in brackets too: `Latitude (°)` gives `latitude`. */
function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');
}

/** On a syntax error, `rows` holds the rows before it. */
function splitRows(text: string, delimiter: string, maxRowCount = -1) {
  const rows: string[][] = [];
  try {
    parse(text, {
      delimiter,
      to: maxRowCount,
      bom: true,
      ltrim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      on_record: (cells: string[]) => void rows.push(cells.map((cell) => cell.trim())),
    });
    return { rows, isMalformed: false };
  } catch (error) {
    if (error instanceof CsvError) return { rows, isMalformed: true };
    throw error;
  }
}

/** The header is the first row, under any delimiter, that names the most columns. */
function findHeader(text: string, columns: CsvColumns) {
  const fieldsByHeader = new Map(
    Object.entries(columns).flatMap(([field, { aliases = [] }]) =>
      [field, ...aliases].map((header) => [normalizeHeader(header), field] as const),
    ),
  );
  const declaredDelimiter = DELIMITER_DECLARATION.exec(text)?.[1];
  let best = { delimiter: ',', headerIndex: 0, fields: [] as CsvTable['fields'], matchCount: 0 };
  for (const delimiter of declaredDelimiter ? [declaredDelimiter] : DELIMITERS) {
    for (const [headerIndex, cells] of splitRows(text, delimiter, MAX_HEADER_ROW).rows.entries()) {
      const fields = cells.map((cell) => fieldsByHeader.get(normalizeHeader(cell)));
      const matchCount = new Set(fields.filter(Boolean)).size;
      if (matchCount > best.matchCount) best = { delimiter, headerIndex, fields, matchCount };
    }
  }
  return best;
}

/** Splits `text` into rows and locates the header. The table is usable only without issues. */
export function findTable(text: string, columns: CsvColumns): CsvTable & { issues: CsvIssue[] } {
  const { delimiter, headerIndex, fields, matchCount } = findHeader(text, columns);
  const { rows, isMalformed } = splitRows(text, delimiter);
  const table = { rows, headerIndex, fields };
  if (isMalformed) {
    return { ...table, issues: [createCsvIssue('malformed_csv', { row: rows.length + 1 })] };
  }
  if (!rows.some((cells) => cells.some(Boolean))) {
    return { ...table, issues: [createCsvIssue('no_rows')] };
  }

  const row = matchCount > 0 ? headerIndex + 1 : null;
  const issues = Object.entries(columns).flatMap(([column, { isRequired }]) => {
    const count = fields.filter((field) => field === column).length;
    if (count > 1) return [createCsvIssue('duplicate_column', { row, column })];
    return count === 0 && isRequired ? [createCsvIssue('missing_column', { row, column })] : [];
  });
  return { ...table, issues };
}
