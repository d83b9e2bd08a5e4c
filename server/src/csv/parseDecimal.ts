import { z } from 'zod';
import { CellError } from './cellSchema.js';

export const decimalSeparatorSchema = z.enum(['point', 'comma']).meta({
  id: 'DecimalSeparator',
  description: 'Needed only for a number such as 25.520, which has two readings',
});
export type DecimalSeparator = z.output<typeof decimalSeparatorSchema>;

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^([+-]?)(\d+|[1-9]\d{0,2}([, '’])\d{3}(?:\3\d{3})*)(?:\.(\d+))?$/,
  comma: /^([+-]?)(\d+|[1-9]\d{0,2}([. '’])\d{3}(?:\3\d{3})*)(?:,(\d+))?$/,
};

function matchNumber(text: string, separator: DecimalSeparator): number[] {
  const match = NUMBER_PATTERNS[separator].exec(text.replace('−', '-'));
  if (!match) return [];
  const [, sign, integerPart = '', , fractionPart = '0'] = match;
  return [Number(`${sign}${integerPart.replace(/\D/g, '')}.${fractionPart}`)];
}

/** Reads 25,520.00 and 25.520,00 alike. Without `separator`, it refuses 25.520 and 25,520. */
export function parseDecimal(text: string, separator?: DecimalSeparator): number {
  const separators = separator ? [separator] : decimalSeparatorSchema.options;
  const [value, otherValue] = new Set(separators.flatMap((name) => matchNumber(text, name)));
  if (value === undefined) throw new CellError('invalid_number');
  if (otherValue !== undefined) throw new CellError('ambiguous_number');
  return value;
}
