/** One field's limits, as the server's OpenAPI file states them. */
export interface FieldRule {
  isRequired?: boolean;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  maxItems?: number;
}

/** Counts as the server does: code points, after trimming and NFC. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}

/**
 * Reads a whole amount as people type it: 1500000, 1.500.000, 1,500,000, 1 500 000, or in
 * full-width digits. Returns null for blank text and NaN for anything else, such as 1.5.
 */
export function parseAmount(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return null;
  const isWholeNumber = /^\d+$/.test(digits) || /^\d{1,3}([., ])\d{3}(\1\d{3})*$/.test(digits);
  return isWholeNumber ? Number(digits.replace(/\D/g, '')) : NaN;
}

function findAmountError(text: string, { minimum = 0, maximum = Infinity }: FieldRule) {
  const amount = parseAmount(text) ?? NaN;
  if (Number.isNaN(amount)) return 'not_a_whole_number';
  if (amount < minimum) return 'too_small';
  return amount > maximum ? 'too_large' : undefined;
}

function findLengthError(text: string, { minLength = 0, maxLength = Infinity }: FieldRule) {
  const length = countCharacters(text);
  if (length < minLength) return 'too_short';
  return length > maxLength ? 'too_long' : undefined;
}

/** Returns the server's error code for `value`, or undefined when `rule` accepts it. */
export function findFieldError(value: unknown, rule: FieldRule): string | undefined {
  const isBlank = value === null || (typeof value === 'string' && value.trim() === '');
  if (isBlank) return rule.isRequired ? 'required' : undefined;
  if (typeof value !== 'string') return undefined;
  const isAmount = rule.minimum !== undefined || rule.maximum !== undefined;
  return isAmount ? findAmountError(value, rule) : findLengthError(value, rule);
}
