import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../text/textSchema.js';
import { searchQuerySchema } from '../../text/textSearch.js';
import { mediaUrlSchema } from '../media/schemas.js';
import { authorSchema } from '../users/author.js';

const topicSchema = z.enum(['work', 'life', 'study', 'other']).meta({ id: 'Topic' });

const postFields = {
  id: idSchema,
  authorId: idSchema,
  author: authorSchema,
  body: z.string(),
  status: z.enum(['visible', 'hidden']),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
};

export const threadSchema = z
  .object({
    ...postFields,
    topic: topicSchema,
    title: z.string(),
    imageUrls: z.array(z.string()),
    thumbnailUrls: z.array(z.string()),
    replyCount: z.int(),
    lastActivityAt: timestampSchema,
    isSaved: z.boolean(),
  })
  .meta({ id: 'Thread' });

export const threadPageSchema = createPageSchema('ThreadPage', threadSchema);

export const threadQuerySchema = pageQuerySchema.extend({
  topic: topicSchema.optional(),
  q: searchQuerySchema,
});

export const threadInputSchema = z
  .object({
    topic: topicSchema,
    title: createLineSchema({ min: 5, max: 120 }),
    body: createTextSchema({ min: 0, max: 5000 }),
    imageUrls: z.array(mediaUrlSchema).max(4).default([]),
  })
  .meta({ id: 'ThreadInput' });

export const replySchema = z.object({ ...postFields, threadId: idSchema }).meta({ id: 'Reply' });

export const replyPageSchema = createPageSchema('ReplyPage', replySchema);

export const replyInputSchema = z
  .object({ body: createTextSchema({ min: 1, max: 3000 }) })
  .meta({ id: 'ReplyInput' });

export type Thread = z.output<typeof threadSchema>;
export type ThreadQuery = z.output<typeof threadQuerySchema>;
export type ThreadInput = z.output<typeof threadInputSchema>;
export type Reply = z.output<typeof replySchema>;
