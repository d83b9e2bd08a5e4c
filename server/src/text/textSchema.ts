import { z } from 'zod';

/** In code points, after trimming and NFC. */
interface LengthLimits {
  min: number;
  max: number;
}

const LONE_SURROGATE = /\p{Surrogate}/u;

function findTextError(text: string, { min, max }: LengthLimits): string | undefined {
  if (text.includes('\0') || LONE_SURROGATE.test(text)) return 'invalid';
  const length = [...text].length;
  if (length < min) return length === 0 ? 'required' : 'too_short';
  return length > max ? 'too_long' : undefined;
}

function createSchema(limits: LengthLimits, cleanText: (text: string) => string) {
  return z
    .string()
    .overwrite((text) => cleanText(text).trim().normalize('NFC'))
    .check(({ value, issues }) => {
      const message = findTextError(value, limits);
      if (message) issues.push({ code: 'custom', message, input: value });
    })
    .meta({ minLength: limits.min, maxLength: limits.max });
}

/** Multi-line text that a user typed: trimmed, in NFC, and storable in PostgreSQL. */
export function createTextSchema(limits: LengthLimits) {
  return createSchema(limits, (text) => text.replace(/\r\n?/g, '\n'));
}

/** Like `createTextSchema`, for a name, title or query: line breaks and tabs become a space. */
export function createLineSchema(limits: LengthLimits) {
  return createSchema(limits, (text) => text.replace(/[\t\r\n]+/g, ' '));
}
