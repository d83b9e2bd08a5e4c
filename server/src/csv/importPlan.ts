import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { MINUTE_MS } from '../clock.js';
import { ApiError } from '../http/errors.js';
import { timestampSchema } from '../http/validation.js';
import { createCsvIssue, csvIssueSchema, type CsvIssue } from './csvIssues.js';
import type { CsvResult } from './parseCsv.js';
import { dateOrderSchema } from './parseDate.js';
import { decimalSeparatorSchema } from './parseDecimal.js';

const MAX_PREVIEW_LENGTH = 50;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

export const csvInputSchema = z.object({
  csv: z.string(),
  decimalSeparator: decimalSeparatorSchema.optional(),
  dateOrder: dateOrderSchema.optional(),
});
export type CsvInput = z.output<typeof csvInputSchema>;

export const rowOutcomeSchema = z
  .enum(['created', 'updated', 'unchanged', 'skipped'])
  .meta({ id: 'RowOutcome' });
export type RowOutcome = z.output<typeof rowOutcomeSchema>;

export const importCountsSchema = z
  .object({ created: z.int(), updated: z.int(), unchanged: z.int(), skipped: z.int() })
  .meta({ id: 'ImportCounts' });
export type ImportCounts = z.output<typeof importCountsSchema>;

/** What an import would do with each row. It can be stored only when `issues` is empty. */
export interface ImportPlan<Row extends { outcome: RowOutcome }> {
  rows: Row[];
  issues: CsvIssue[];
}

export function createPreviewSchema<Row extends z.ZodType>(id: string, rowSchema: Row) {
  const description = `The first ${MAX_PREVIEW_LENGTH}`;
  return z
    .object({
      counts: importCountsSchema,
      rows: z.array(rowSchema).meta({ description }),
      issueCount: z.int(),
      issues: z.array(csvIssueSchema).meta({ description }),
    })
    .meta({ id });
}

/** A time in the future would displace every real update until then. */
export function createPastTimeSchema(now: Date) {
  return timestampSchema.refine((at) => Date.parse(at) <= now.getTime() + MAX_CLOCK_SKEW_MS, {
    error: 'future_time',
  });
}

export function countOutcomes(rows: { outcome: RowOutcome }[]): ImportCounts {
  const counts = { created: 0, updated: 0, unchanged: 0, skipped: 0 };
  for (const { outcome } of rows) counts[outcome] += 1;
  return counts;
}

export function isChangedRow({ outcome }: { outcome: RowOutcome }): boolean {
  return outcome === 'created' || outcome === 'updated';
}

export function toPreview<Row extends { outcome: RowOutcome }>({ rows, issues }: ImportPlan<Row>) {
  return {
    counts: countOutcomes(rows),
    rows: rows.slice(0, MAX_PREVIEW_LENGTH),
    issueCount: issues.length,
    issues: issues.slice(0, MAX_PREVIEW_LENGTH),
  };
}

/** Drops a repeated row, and reports a row that has an earlier row's key with other values. */
export function removeDuplicateRecords<Values>(
  result: CsvResult<Values>,
  getKey: (values: Values) => string,
): CsvResult<Values> {
  const recordsByKey = new Map<string, CsvResult<Values>['records'][number]>();
  const issues = [...result.issues];
  for (const record of result.records) {
    const key = getKey(record.values);
    const earlierRecord = recordsByKey.get(key);
    if (!earlierRecord) recordsByKey.set(key, record);
    else if (!isDeepStrictEqual(earlierRecord.values, record.values)) {
      issues.push(createCsvIssue('conflicting_row', { row: record.row, value: key }));
    }
  }
  return { records: [...recordsByKey.values()], issues };
}

/** For a route: throws a 400 that names the first of `issues`. */
export function assertImportable([issue]: CsvIssue[]): void {
  if (!issue) return;
  throw new ApiError(400, 'invalid_csv', `Nothing was imported: ${JSON.stringify(issue)}`);
}
