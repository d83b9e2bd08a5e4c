import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../http/pagination.js';
import { idSchema, timestampSchema } from '../../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../../text/textSchema.js';
import { authorSchema } from '../../users/author.js';
import { normalizeToneStyle, splitMeanings } from '../language/vietnameseText.js';
import { entrySummarySchema } from '../schemas.js';

const statusSchema = z.enum(['pending', 'accepted', 'rejected']);

export const correctionInputSchema = z
  .object({
    senseNumber: z.int().min(1).default(1),
    meaning: createLineSchema({ min: 1, max: 300 })
      .refine((text) => /[\p{L}\p{N}]/u.test(text), { error: 'invalid' })
      .meta({ description: "Replaces the sense's meanings; equivalents are separated by ;" }),
    note: createTextSchema({ min: 0, max: 500 }).default(''),
  })
  .meta({ id: 'DictionaryCorrectionInput' });

export const parseMeanings = (meaning: string) => splitMeanings(normalizeToneStyle(meaning));

export const correctionSchema = z
  .object({
    id: idSchema,
    entry: entrySummarySchema,
    senseNumber: z.int(),
    glosses: z.array(z.string()).meta({ description: "The sense's English meanings" }),
    previousMeanings: z.array(z.string()).meta({ description: 'Empty if it was untranslated' }),
    meanings: z.array(z.string()),
    note: z.string(),
    author: authorSchema,
    status: statusSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'DictionaryCorrection' });

export const correctionListQuerySchema = pageQuerySchema.extend({
  status: statusSchema.default('pending'),
});

export const correctionPageSchema = createPageSchema('DictionaryCorrectionPage', correctionSchema);

export const correctionDecisionSchema = z
  .object({ decision: z.enum(['accept', 'reject']) })
  .meta({ id: 'DictionaryCorrectionDecision' });

export type Correction = z.output<typeof correctionSchema>;
export type CorrectionListQuery = z.output<typeof correctionListQuerySchema>;
