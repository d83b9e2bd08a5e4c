import type { z } from 'zod';
import { ValidationError } from '../http/errors.js';
import { parseInput } from '../http/validation.js';
import { createCsvIssue, type CsvIssue } from './csvIssues.js';
import { findTable, type CsvColumns } from './findTable.js';

export interface CsvFormat<Values> {
  columns: CsvColumns;
  /**
   * Receives an object of trimmed strings, keyed like `columns`, without the blank cells. A zod
   * issue's message is the `CsvIssue` code, as for a request's field errors.
   */
  rowSchema: z.ZodType<Values>;
}

export interface CsvRecord<Values> {
  /** From 1, as a spreadsheet numbers its rows. */
  row: number;
  values: Values;
}

export interface CsvResult<Values> {
  /** The valid rows. Store none of them unless `issues` is empty. */
  records: CsvRecord<Values>[];
  issues: CsvIssue[];
}

/** What database and spreadsheet exports write for a missing value. */
const MISSING_VALUE = /^(|NULL|null|\\N|#?N\/A)$/;

/**
 * Reads CSV as people save it: with a BOM, a `sep=` line, commas, semicolons or tabs, a title above
 * the header, extra columns and blank rows. Faults in the text are returned, not thrown.
 */
export function parseCsv<Values>(text: string, format: CsvFormat<Values>): CsvResult<Values> {
  const { rows, headerIndex, fields, issues } = findTable(text, format.columns);
  const records: CsvRecord<Values>[] = [];
  if (issues.length > 0) return { records, issues };

  const headerText = rows[headerIndex]?.join();
  for (const [index, cells] of rows.entries()) {
    if (index <= headerIndex || !cells.some(Boolean) || cells.join() === headerText) continue;
    const row = index + 1;
    const extraCell = cells.slice(fields.length).find(Boolean);
    if (extraCell) {
      issues.push(createCsvIssue('extra_cells', { row, value: extraCell }));
      continue;
    }

    const input: Record<string, string> = {};
    for (const [cellIndex, cell] of cells.entries()) {
      const field = fields[cellIndex];
      if (field && !MISSING_VALUE.test(cell)) input[field] = cell;
    }
    try {
      records.push({ row, values: parseInput(format.rowSchema, input) });
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      for (const [column, code] of Object.entries(error.fieldErrors)) {
        issues.push(createCsvIssue(code, { row, column, value: input[column] ?? null }));
      }
    }
  }
  if (records.length + issues.length === 0) issues.push(createCsvIssue('no_rows'));
  return { records, issues };
}
