import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { createTextSchema } from '../../text/textSchema.js';
import { contentSummarySchema } from '../content/schemas.js';
import { mediaUrlSchema } from '../media/schemas.js';
import { authorSchema } from '../users/author.js';

export const messageInputSchema = z
  .object({
    clientId: idSchema
      .optional()
      .meta({ description: 'A UUID per message. A repeat returns the stored message.' }),
    text: createTextSchema({ min: 0, max: 2000 }).nullish(),
    imageUrl: mediaUrlSchema.nullish(),
    listingId: idSchema.nullish().meta({ description: 'The listing to quote' }),
  })
  .refine(({ text, imageUrl }) => text || imageUrl, { path: ['text'], error: 'required' })
  .meta({ id: 'MessageInput' });

export const sendEventSchema = messageInputSchema.safeExtend({ conversationId: idSchema });

export const readEventSchema = z.object({ conversationId: idSchema, sequence: z.int32().min(0) });

export const messageSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    sequence: z.int().meta({ description: 'Counts from 1 within the conversation' }),
    senderId: idSchema,
    clientId: idSchema,
    text: z.string(),
    imageUrl: z.string().nullable().meta({ description: 'Signed; valid for one to two hours' }),
    thumbnailUrl: z.string().nullable(),
    listingId: idSchema.nullable(),
    listing: contentSummarySchema
      .nullable()
      .meta({ description: 'Null without listingId, or if the viewer cannot open that listing' }),
    status: z.enum(['visible', 'hidden']),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Message' });

export const messagePageSchema = createPageSchema('MessagePage', messageSchema);

export const conversationInputSchema = z
  .object({ memberId: idSchema })
  .meta({ id: 'ConversationInput' });

export const conversationSchema = z
  .object({
    id: idSchema,
    memberIds: z.array(idSchema).length(2),
    otherMember: authorSchema,
    lastMessage: z.object({ senderId: idSchema, text: z.string() }).nullable().meta({
      description: 'The start of the newest visible message; text is empty for an image alone',
    }),
    lastMessageAt: timestampSchema.nullable(),
    unreadCount: z.int(),
    isBlocked: z.boolean().meta({ description: 'Whether the viewer has blocked otherMember' }),
    canSend: z.boolean().meta({ description: 'False after a block by either, or a deletion' }),
  })
  .meta({ id: 'Conversation' });

export const conversationPageSchema = createPageSchema('ConversationPage', conversationSchema);

export type MessageInput = z.output<typeof messageInputSchema>;
export type Message = z.output<typeof messageSchema>;
export type Conversation = z.output<typeof conversationSchema>;
