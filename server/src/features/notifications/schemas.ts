import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { contentSummarySchema } from '../content/schemas.js';
import { authorSchema } from '../users/author.js';

export const notificationKindSchema = z
  .enum(['reply', 'message', 'moderation'])
  .meta({ id: 'NotificationKind', description: 'Each kind has its own switch' });

const notificationEventSchema = z
  .enum([
    'reply',
    'message',
    'hidden',
    'auto_hidden',
    'restored',
    'banned',
    'unbanned',
    'correction_accepted',
    'correction_rejected',
  ])
  .meta({ id: 'NotificationEvent' });

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: notificationKindSchema,
    event: notificationEventSchema,
    actor: authorSchema.nullable().meta({ description: 'Null for the kind moderation' }),
    target: contentSummarySchema,
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema('NotificationPage', notificationSchema);

export const unreadCountSchema = z.object({ count: z.int() }).meta({ id: 'UnreadCount' });

export const readRequestSchema = z
  .object({ ids: z.array(idSchema).max(100).optional() })
  .meta({ id: 'NotificationReadRequest', description: 'Without ids, all are marked as read' });

export const notificationSettingsSchema = z
  .object({ reply: z.boolean(), message: z.boolean(), moderation: z.boolean() })
  .meta({ id: 'NotificationSettings' });

export type Notification = z.output<typeof notificationSchema>;
export type NotificationKind = z.output<typeof notificationKindSchema>;
export type NotificationEvent = z.output<typeof notificationEventSchema>;
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export function getNotificationKind(event: NotificationEvent): NotificationKind {
  return event === 'reply' || event === 'message' ? event : 'moderation';
}
