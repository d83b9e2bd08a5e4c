import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';

const POST_TYPES = ['thread', 'reply', 'review', 'job', 'shop', 'listing'] as const;

export const targetTypeSchema = z
  .enum([...POST_TYPES, 'message', 'member', 'place', 'order', 'news', 'video', 'correction'])
  .meta({ id: 'TargetType' });

export const postTypeSchema = z.enum([...POST_TYPES, 'order']).meta({ id: 'PostType' });

export const reportableTypeSchema = targetTypeSchema
  .extract([...POST_TYPES, 'message', 'member'])
  .meta({ id: 'ReportableType' });

export const savableTypeSchema = targetTypeSchema
  .extract(['thread', 'job', 'shop', 'listing', 'place', 'order', 'news', 'video'])
  .meta({ id: 'SavableType' });

const parentTypeSchema = z
  .enum(['thread', 'place', 'conversation', 'word'])
  .meta({ id: 'ParentType' });

export const contentSummarySchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: idSchema,
    title: z.string(),
    excerpt: z.string(),
    imageUrl: z.string().nullable(),
    status: z
      .enum(['visible', 'hidden', 'open', 'closed', 'active', 'sold'])
      .meta({ id: 'ContentStatus' }),
    createdAt: timestampSchema,
    parent: z
      .object({ type: parentTypeSchema, id: z.string() })
      .nullable()
      .meta({ description: 'What to open for a reply, review, message or correction' }),
  })
  .meta({ id: 'ContentSummary', description: 'One row for content of any type' });

export const contentSummaryPageSchema = createPageSchema(
  'ContentSummaryPage',
  contentSummarySchema,
);

export type TargetType = z.output<typeof targetTypeSchema>;
export type ReportableType = z.output<typeof reportableTypeSchema>;
export type SavableType = z.output<typeof savableTypeSchema>;
export type ParentType = z.output<typeof parentTypeSchema>;
export type ContentSummary = z.output<typeof contentSummarySchema>;

export interface Target<Type extends TargetType = TargetType> {
  targetType: Type;
  targetId: string;
}
