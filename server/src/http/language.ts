import type { Request } from 'express';
import { z } from 'zod';

export const languageSchema = z.enum(['vi', 'ja']).meta({ id: 'Language' });
export type Language = z.output<typeof languageSchema>;

/** From the Accept-Language header; Vietnamese unless Japanese is preferred. */
export function getPreferredLanguage(request: Request): Language {
  return request.acceptsLanguages('vi', 'ja') === 'ja' ? 'ja' : 'vi';
}
