import { z } from 'zod';

/** Thrown by a cell parser. The message is the `CsvIssue` code. */
export class CellError extends Error {}

/** A row schema's field. `parseCell` receives the text in NFKC, so without full-width forms. */
export function createCellSchema<Value>(parseCell: (text: string) => Value) {
  return z.string().transform((text, context) => {
    try {
      return parseCell(text.normalize('NFKC').trim());
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      context.addIssue({ code: 'custom', message: error.message });
      return z.NEVER;
    }
  });
}
