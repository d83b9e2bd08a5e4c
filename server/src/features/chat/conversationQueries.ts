import type { Config } from '../../config.js';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRow, runStatement } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import { buildVisibilitySql } from '../content/visibility.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import type { Conversation } from './schemas.js';

const PREVIEW_LENGTH = 120;

interface ConversationRow extends Omit<Conversation, 'otherMember' | 'canSend'> {
  otherMember: AuthorRow;
  isViewerBlocked: boolean;
}

const IS_BLOCKED_SQL =
  'cm.other_user_id = ANY (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = $1))';

const CONVERSATIONS_SQL = `
  SELECT cm.conversation_id AS id, cm.last_message_at AS "lastMessageAt",
    ARRAY[cm.user_id, cm.other_user_id] AS "memberIds",
    ${buildAuthorSql('cm.other_user_id')} AS "otherMember",
    (SELECT last_sequence FROM conversations WHERE id = cm.conversation_id) - cm.read_sequence
      AS "unreadCount",
    (
      SELECT json_build_object('senderId', m.sender_id, 'text', left(m.text, ${PREVIEW_LENGTH}))
      FROM messages m
      WHERE m.conversation_id = cm.conversation_id AND ${buildVisibilitySql('m', 'sender_id')}
      ORDER BY m.sequence DESC LIMIT 1
    ) AS "lastMessage",
    ${IS_BLOCKED_SQL} AS "isBlocked",
    cm.other_user_id = ANY (ARRAY(SELECT blocker_id FROM blocks WHERE blocked_id = $1))
      AS "isViewerBlocked"
  FROM conversation_members cm
  WHERE cm.user_id = $1`;

function toConversation(config: Config, { isViewerBlocked, ...row }: ConversationRow) {
  return {
    ...row,
    otherMember: toAuthor(config, row.otherMember),
    canSend: !row.isBlocked && !isViewerBlocked && !row.otherMember.isDeleted,
  } satisfies Conversation;
}

/** Omits conversations without a message, and those with a member whom the user has blocked. */
export async function listConversations(context: Context, userId: string, query: PageQuery) {
  const page = await queryPage<ConversationRow>(
    context.database,
    {
      sql: `${CONVERSATIONS_SQL} AND cm.last_message_at IS NOT NULL AND NOT ${IS_BLOCKED_SQL}`,
      values: [userId],
      orderBy: ['lastMessageAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row) => toConversation(context.config, row));
}

export async function getConversation({ database, config }: Context, userId: string, id: string) {
  const row = await queryOptionalRow<ConversationRow>(
    database,
    `${CONVERSATIONS_SQL} AND cm.conversation_id = $2`,
    [userId, id],
  );
  return toConversation(config, requireFound(row, 'conversation'));
}

export function countUnreadMessages(database: Queryable, userId: string) {
  return queryRow<{ count: number }>(
    database,
    `SELECT coalesce(sum(c.last_sequence - cm.read_sequence), 0)::integer AS count
     FROM conversation_members cm JOIN conversations c ON c.id = cm.conversation_id
     WHERE cm.user_id = $1 AND NOT ${IS_BLOCKED_SQL}`,
    [userId],
  );
}

/** Returns the id of the pair's one conversation, which it creates if there is none. */
export async function upsertConversation(database: Queryable, userId: string, otherUserId: string) {
  const { id } = await queryRow<{ id: string }>(
    database,
    `WITH conversation AS (
       INSERT INTO conversations (first_member_id, second_member_id)
       VALUES (least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid))
       ON CONFLICT (first_member_id, second_member_id)
         DO UPDATE SET last_sequence = conversations.last_sequence
       RETURNING id
     ), members AS (
       INSERT INTO conversation_members (conversation_id, user_id, other_user_id)
       SELECT id, pair.* FROM conversation, (VALUES ($1, $2), ($2, $1)) pair
       ON CONFLICT DO NOTHING
     )
     SELECT id FROM conversation`,
    [userId, otherUserId],
  );
  return id;
}

/** Throws 404 unless the user is a member of the conversation. */
export async function assertMembership(database: Queryable, userId: string, id: string) {
  const row = await queryOptionalRow(
    database,
    'SELECT FROM conversation_members WHERE conversation_id = $1 AND user_id = $2',
    [id, userId],
  );
  requireFound(row, 'conversation');
}

/** Serialises the conversation's writes. Throws 404 unless the user is one of its members. */
export async function lockConversation(transaction: Queryable, userId: string, id: string) {
  const row = await queryOptionalRow<{ otherUserId: string; lastSequence: number }>(
    transaction,
    `SELECT cm.other_user_id AS "otherUserId", c.last_sequence AS "lastSequence"
     FROM conversations c JOIN conversation_members cm ON cm.conversation_id = c.id
     WHERE c.id = $1 AND cm.user_id = $2 FOR NO KEY UPDATE OF c`,
    [id, userId],
  );
  return requireFound(row, 'conversation');
}

/** Returns false if the user had already read up to `sequence`. */
export async function advanceReadSequence(
  database: Queryable,
  {
    userId,
    conversationId,
    sequence,
  }: { userId: string; conversationId: string; sequence: number },
): Promise<boolean> {
  const { rowCount } = await runStatement(
    database,
    `UPDATE conversation_members SET read_sequence = $3
     WHERE conversation_id = $1 AND user_id = $2 AND read_sequence < $3`,
    [conversationId, userId, sequence],
  );
  return rowCount === 1;
}

/** Nobody can read a conversation once both accounts are deleted. */
export async function deleteOrphanedConversations({ database }: Context): Promise<void> {
  await runStatement(
    database,
    `WITH deleted_users AS (SELECT id FROM users WHERE deleted_at IS NOT NULL)
     DELETE FROM conversations
     WHERE first_member_id IN (TABLE deleted_users) AND second_member_id IN (TABLE deleted_users)`,
  );
}
