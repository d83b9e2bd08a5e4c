import { z } from 'zod';
import { entrySummarySchema, kanjiSummarySchema } from '../dictionary/schemas.js';

export const kanjiParamsSchema = z.object({
  character: z
    .string()
    .refine((text) => /^\p{Script=Han}$/u.test(text))
    .meta({ description: 'One kanji' }),
});

export const kanjiSchema = z
  .object({
    ...kanjiSummarySchema.shape,
    strokes: z.array(z.string()).meta({
      description: 'SVG paths in stroke order, in a 109 × 109 box; empty when KanjiVG has none',
    }),
    words: z.array(entrySummarySchema).meta({ description: 'The most used words that contain it' }),
  })
  .meta({ id: 'Kanji' });

export type Kanji = z.output<typeof kanjiSchema>;
