import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createTextSchema } from '../../text/textSchema.js';
import {
  contentSummarySchema,
  reportableTypeSchema,
  targetTypeSchema,
} from '../content/schemas.js';
import { authorSchema } from '../users/author.js';

const reportReasonSchema = z
  .enum(['scam', 'spam', 'harassment', 'inappropriate', 'misinformation', 'other'])
  .meta({ id: 'ReportReason' });

export const reportInputSchema = z
  .object({
    targetType: reportableTypeSchema,
    targetId: idSchema,
    reason: reportReasonSchema,
    note: createTextSchema({ min: 0, max: 500 }).optional(),
  })
  .meta({ id: 'ReportInput' });

export const reportSchema = reportInputSchema
  .extend({ note: z.string(), reporterId: idSchema, resolved: z.boolean() })
  .meta({ id: 'Report' });

export const decisionSchema = z
  .object({
    targetType: reportableTypeSchema,
    targetId: idSchema,
    decision: z.enum(['hide', 'restore']),
  })
  .meta({
    id: 'Decision',
    description:
      "restore on visible content dismisses its reports. hide on a member hides the profile's avatar and bio.",
  });

const queueItemSchema = z
  .object({
    target: contentSummarySchema,
    body: z.string(),
    imageUrls: z.array(z.string()),
    author: authorSchema,
    isAuthorBanned: z.boolean(),
    reports: z.array(
      z.object({ reason: reportReasonSchema, note: z.string(), reporter: authorSchema }),
    ),
    firstReportedAt: timestampSchema,
  })
  .meta({ id: 'ReportedItem' });

export const queuePageSchema = createPageSchema('ReportedItemPage', queueItemSchema);

const moderationActionSchema = z
  .object({
    id: idSchema,
    moderator: authorSchema.nullable().meta({ description: 'Null for auto_hide' }),
    action: z.enum([
      'auto_hide',
      'hide',
      'restore',
      'dismiss',
      'ban',
      'unban',
      'accept',
      'reject',
      'create',
      'update',
      'delete',
      'import',
    ]),
    targetType: z.enum([...targetTypeSchema.options, 'rate', 'forecast']),
    target: contentSummarySchema
      .nullable()
      .meta({ description: 'Its current state; null once deleted, and for rates and forecasts' }),
    detail: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ModerationAction' });

export const actionPageSchema = createPageSchema('ModerationActionPage', moderationActionSchema);

export type ReportInput = z.output<typeof reportInputSchema>;
export type Report = z.output<typeof reportSchema>;
export type Decision = z.output<typeof decisionSchema>;
export type QueueItem = z.output<typeof queueItemSchema>;
export type ModerationAction = z.output<typeof moderationActionSchema>;
