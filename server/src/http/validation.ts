import { z } from 'zod';
import { ValidationError, type FieldErrors } from './errors.js';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();

const TOO_SMALL_CODES: Record<string, string> = { string: 'too_short', array: 'too_few' };
const TOO_BIG_CODES: Record<string, string> = { string: 'too_long', array: 'too_many' };

/** An issue's message is its field error code. A schema's own `error` takes precedence. */
const getFieldErrorCode: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined || issue.input === null) return 'required';
  if (issue.code === 'too_small') return TOO_SMALL_CODES[issue.origin] ?? 'too_small';
  if (issue.code === 'too_big') return TOO_BIG_CODES[issue.origin] ?? 'too_large';
  return 'invalid';
};

/** Returns the parsed `input`, or throws a 400 with the first error of each top-level field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: getFieldErrorCode });
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[String(issue.path[0] ?? 'request')] ??= issue.message;
  }
  throw new ValidationError(fieldErrors);
}
