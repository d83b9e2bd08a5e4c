import { z } from 'zod';
import type { Config } from '../../config.js';
import { computeKeyedHash } from '../../keyedHash.js';

/** Ignores case, surrounding spaces and the full-width letters that a Japanese keyboard types. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }))
  .refine((email) => /@.+\./.test(email));

export function hashEmail(config: Config, email: string): Buffer {
  return computeKeyedHash(config, 'email', email);
}
