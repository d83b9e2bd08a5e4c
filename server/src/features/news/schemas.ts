import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createLineSchema, createTextSchema } from '../../text/textSchema.js';
import { coverFields, coverInputSchema } from '../media/cover.js';

const categorySchema = z
  .enum(['community', 'life', 'culture', 'food'])
  .meta({ id: 'NewsCategory' });

const blockSchema = z
  .object({ type: z.enum(['heading', 'paragraph']), text: z.string() })
  .meta({ id: 'ArticleBlock' });

const articleSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    category: categorySchema,
    ...coverFields,
    publishedAt: timestampSchema,
  })
  .meta({ id: 'ArticleSummary' });

export const articleSchema = articleSummarySchema
  .extend({
    body: z.string(),
    blocks: z.array(blockSchema),
    shareUrl: z.string(),
    isSaved: z.boolean(),
  })
  .meta({ id: 'Article' });

export const articlePageSchema = createPageSchema('ArticlePage', articleSummarySchema);

export const articleQuerySchema = pageQuerySchema.extend({ category: categorySchema.optional() });

export const articleInputSchema = z
  .object({
    title: createLineSchema({ min: 5, max: 160 }),
    category: categorySchema,
    coverUrl: coverInputSchema,
    body: createTextSchema({ min: 1, max: 20_000 }),
  })
  .meta({
    id: 'ArticleInput',
    description: 'Each line of body is a paragraph, or a heading after "# "',
  });

export const previewSchema = z
  .object({ blocks: z.array(blockSchema) })
  .meta({ id: 'ArticlePreview' });

export type Article = z.output<typeof articleSchema>;
export type ArticleBlock = z.output<typeof blockSchema>;
export type ArticleSummary = z.output<typeof articleSummarySchema>;
export type ArticleQuery = z.output<typeof articleQuerySchema>;
export type ArticleInput = z.output<typeof articleInputSchema>;
