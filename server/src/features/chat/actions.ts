import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow } from '../../database/query.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError, requireFound, ValidationError } from '../../http/errors.js';
import { hasBlockBetween } from '../blocks/queries.js';
import { attachMedia } from '../media/attachments.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { markNotificationsRead } from '../notifications/queries.js';
import {
  advanceReadSequence,
  getConversation,
  lockConversation,
  upsertConversation,
} from './conversationQueries.js';
import { publishChange } from './events.js';
import { buildMessage, findMessageId, getMessageRow, insertMessage } from './messageQueries.js';
import type { Conversation, Message, MessageInput } from './schemas.js';

type SendRequest = MessageInput & { conversationId: string };

async function assertCanMessage(database: Queryable, senderId: string, recipientId: string) {
  const recipient = await queryOptionalRow<{ isDeleted: boolean }>(
    database,
    'SELECT deleted_at IS NOT NULL AS "isDeleted" FROM users WHERE id = $1',
    [recipientId],
  );
  const { isDeleted } = requireFound(recipient, 'member');
  if (isDeleted || (await hasBlockBetween(database, senderId, recipientId))) {
    throw new ApiError(403, 'recipient_unavailable', 'This member cannot receive your messages');
  }
}

export async function openConversation(
  context: MemberContext,
  memberId: string,
): Promise<Conversation> {
  const { database, viewer } = context;
  if (memberId === viewer.id) throw new ValidationError({ memberId: 'invalid' });
  await assertCanMessage(database, viewer.id, memberId);
  const id = await upsertConversation(database, viewer.id, memberId);
  return getConversation(context, viewer.id, id);
}

/** A repeated `clientId` stores nothing, and gives the first message's id with `isNew` false. */
async function storeMessage(transaction: Queryable, senderId: string, request: SendRequest) {
  const { conversationId, clientId = randomUUID(), text, imageUrl, listingId } = request;
  const { otherUserId: recipientId } = await lockConversation(
    transaction,
    senderId,
    conversationId,
  );
  const key = { conversationId, senderId, clientId };
  const storedId = await findMessageId(transaction, key);
  if (storedId) return { id: storedId, recipientId, isNew: false };

  await assertCanMessage(transaction, senderId, recipientId);
  const id = await insertMessage(transaction, { ...key, text: text ?? '', listingId });
  if (imageUrl) {
    await attachMedia(transaction, {
      targetId: id,
      ownerId: senderId,
      purpose: 'chat',
      urls: [imageUrl],
      field: 'imageUrl',
    });
  }
  await notifyUser(transaction, {
    userId: recipientId,
    event: 'message',
    actorId: senderId,
    targetType: 'message',
    targetId: id,
    groupId: conversationId,
  });
  await markNotificationsRead(transaction, senderId, { groupId: conversationId });
  return { id, recipientId, isNew: true };
}

/** Resolves after the commit. */
export async function sendMessage(context: MemberContext, request: SendRequest): Promise<Message> {
  const { database, viewer } = context;
  const { id, recipientId, isNew } = await runTransaction(database, (transaction) =>
    storeMessage(transaction, viewer.id, request),
  );
  const message = await getMessageRow(database, id);
  if (isNew) {
    const change = { conversationId: request.conversationId, message };
    await Promise.all(
      [recipientId, viewer.id].map((userId) => publishChange(context, { ...change, userId })),
    );
  }
  return buildMessage(context, viewer.id, message);
}

/** Marks the messages up to `sequence` as read, and the notification once none is unread. */
export async function markConversationRead(
  context: MemberContext,
  { conversationId, sequence }: { conversationId: string; sequence: number },
): Promise<void> {
  const userId = context.viewer.id;
  const hasAdvanced = await runTransaction(context.database, async (transaction) => {
    const { lastSequence } = await lockConversation(transaction, userId, conversationId);
    if (sequence >= lastSequence) {
      await markNotificationsRead(transaction, userId, { groupId: conversationId });
    }
    return advanceReadSequence(transaction, {
      userId,
      conversationId,
      sequence: Math.min(sequence, lastSequence),
    });
  });
  if (hasAdvanced) await publishChange(context, { userId, conversationId });
}
