import { z } from 'zod';

const MAX_LISTED_ISSUE_COUNT = 20;

export const csvIssueSchema = z
  .object({
    code: z.string().meta({
      description:
        'Stable code: malformed_csv, missing_column, duplicate_column, no_rows, extra_cells, or a field error code',
    }),
    row: z.int().nullable().meta({ description: 'From 1, as a spreadsheet numbers its rows' }),
    column: z.string().nullable(),
    value: z.string().nullable(),
  })
  .meta({ id: 'CsvIssue' });

export type CsvIssue = z.output<typeof csvIssueSchema>;

const DESCRIPTIONS: Record<string, string> = {
  malformed_csv: 'a quoted value has no closing quote',
  missing_column: 'the header row lacks this column',
  duplicate_column: 'the header row has this column twice',
  no_rows: 'the file has no data rows',
  extra_cells: 'more cells than the header row; quote a value that contains the delimiter',
  required: 'a value is required',
  invalid: 'the value is invalid',
};

export function createCsvIssue(code: string, location: Partial<CsvIssue> = {}): CsvIssue {
  return { code, row: null, column: null, value: null, ...location };
}

/** For a command line: throws an error that lists `issues`. `descriptions` explains more codes. */
export function assertNoCsvIssues(issues: CsvIssue[], descriptions: Record<string, string> = {}) {
  if (issues.length === 0) return;
  const lines = issues.slice(0, MAX_LISTED_ISSUE_COUNT).map(({ code, row, column, value }) => {
    const location = [
      row && `row ${row}`,
      column && `column ${column}`,
      value && `value "${value}"`,
    ];
    const description = descriptions[code] ?? DESCRIPTIONS[code] ?? code.replaceAll('_', ' ');
    return `  ${location.filter(Boolean).join(', ') || 'file'}: ${description}`;
  });
  if (issues.length > lines.length) lines.push(`  and ${issues.length - lines.length} more`);
  throw new Error(['Nothing was imported. Correct the file and run again:', ...lines].join('\n'));
}
