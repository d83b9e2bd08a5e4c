import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { timestampSchema } from '../../http/validation.js';
import { entryIdSchema, entrySummarySchema } from '../dictionary/schemas.js';

const MAX_WORD_PAGE_SIZE = 1000;

export const savedWordSchema = z
  .object({
    ...entrySummarySchema.shape,
    meaningVi: z.string().meta({ description: 'meaningsVi as one line' }),
    savedAt: timestampSchema,
    dueAt: timestampSchema.meta({ description: 'The next review; a new word is due at once' }),
    reviewCount: z.int(),
  })
  .meta({ id: 'SavedWord', description: "id is the dictionary entry's id" });

export const savedWordPageSchema = createPageSchema('SavedWordPage', savedWordSchema);

/** Pages are large because the phone keeps the whole list. */
export const savedWordListQuerySchema = pageQuerySchema.extend({
  limit: z.coerce.number().int().min(1).max(MAX_WORD_PAGE_SIZE).default(100),
});

export const saveWordInputSchema = z
  .object({ entryId: entryIdSchema })
  .meta({ id: 'SaveWordInput' });

const ratingSchema = z.enum(['again', 'hard', 'good', 'easy']).meta({ id: 'ReviewRating' });

export const reviewCardSchema = z
  .object({
    ...savedWordSchema.shape,
    intervalSeconds: z
      .object({ again: z.int(), hard: z.int(), good: z.int(), easy: z.int() })
      .meta({ description: 'The time until the next review, for each rating' }),
  })
  .meta({ id: 'ReviewCard' });

export const reviewQueueQuerySchema = pageQuerySchema.pick({ limit: true });

export const reviewQueueSchema = z
  .object({
    dueCount: z.int(),
    nextDueAt: timestampSchema.nullable().meta({ description: 'Of the words not yet due' }),
    items: z.array(reviewCardSchema),
  })
  .meta({ id: 'ReviewQueue' });

export const reviewInputSchema = z
  .object({
    rating: ratingSchema,
    reviewCount: z.int().min(0).meta({
      description: "The card's reviewCount as shown. If it has changed, the rating is ignored",
    }),
  })
  .meta({ id: 'ReviewInput' });

export type SavedWord = z.output<typeof savedWordSchema>;
export type ReviewCard = z.output<typeof reviewCardSchema>;
export type ReviewRating = z.output<typeof ratingSchema>;
