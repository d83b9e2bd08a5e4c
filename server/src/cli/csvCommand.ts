import { assertNoCsvIssues } from '../csv/csvIssues.js';
import {
  countOutcomes,
  csvInputSchema,
  type CsvInput,
  type ImportPlan,
  type RowOutcome,
} from '../csv/importPlan.js';
import { readCsvInput } from '../csv/readCsvInput.js';

/** For `parseArgs`. */
export const CSV_OPTIONS = {
  apply: { type: 'boolean', default: false },
  'decimal-separator': { type: 'string' },
  'date-order': { type: 'string' },
} as const;

export const CSV_USAGE =
  '[<file> | -] [--apply] [--decimal-separator point|comma] [--date-order dmy|mdy]';

const CELL_ISSUE_DESCRIPTIONS = {
  invalid_number: 'not a number such as 25520, 25,520.00 or 25.520,00',
  ambiguous_number:
    'the separator may mark thousands or decimals; write 25520 or 25.52, or pass --decimal-separator point|comma',
  invalid_date: 'not a date such as 2027-01-31',
  ambiguous_date: 'the day and month may be swapped; write YYYY-MM-DD or pass --date-order dmy|mdy',
  invalid_time: 'not a time with a zone, such as 2027-01-31T09:00+07:00',
  missing_time_zone: 'the time has no zone; append +07:00 for Vietnam or +09:00 for Japan',
  future_time: 'the time is in the future; check its zone',
  conflicting_row: 'an earlier row has the same key with other values',
};

interface ParsedArguments {
  positionals: string[];
  values: { 'decimal-separator'?: string; 'date-order'?: string };
}

/** Reads the named file, or standard input without one. Throws `usage` for invalid arguments. */
export async function readCommandInput(
  { positionals, values }: ParsedArguments,
  usage: string,
): Promise<CsvInput> {
  const options = csvInputSchema.omit({ csv: true }).safeParse({
    decimalSeparator: values['decimal-separator'],
    dateOrder: values['date-order'],
  });
  const hasNoInput = positionals.length === 0 && process.stdin.isTTY;
  if (!options.success || positionals.length > 1 || hasNoInput) throw new Error(usage);
  return { ...options.data, csv: await readCsvInput(positionals[0] ?? '-') };
}

/** Prints one line for each row of `plan`, or throws an error that lists its issues. */
export function printPlan<Row extends { outcome: RowOutcome }>(
  plan: ImportPlan<Row>,
  formatRow: (row: Row) => string,
  issueDescriptions: Record<string, string>,
): void {
  assertNoCsvIssues(plan.issues, { ...CELL_ISSUE_DESCRIPTIONS, ...issueDescriptions });
  for (const row of plan.rows) console.log(`${row.outcome.padEnd(9)} ${formatRow(row)}`);
}

export function printConclusion(isApplied: boolean): void {
  console.log(isApplied ? 'Imported.' : 'Preview only. Run again with --apply to import.');
}

export function printCounts(rows: { outcome: RowOutcome }[], isApplied: boolean): void {
  const counts = Object.entries(countOutcomes(rows)).map(([name, count]) => `${count} ${name}`);
  console.log(counts.join(', '));
  printConclusion(isApplied);
}
