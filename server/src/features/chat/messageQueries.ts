import type { Context } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRow, queryRows } from '../../database/query.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import type { ContentSummary } from '../content/schemas.js';
import {
  buildSummariesSql,
  getContentType,
  toContentSummary,
  type SummaryRow,
} from '../content/summaries.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import { buildMediaIdSql } from '../media/attachments.js';
import { buildSignedMediaUrl } from '../media/urls.js';
import type { Message } from './schemas.js';

export interface MessageRow extends Omit<Message, 'imageUrl' | 'thumbnailUrl' | 'listing'> {
  mediaId: string | null;
}

type MessageKey = Pick<Message, 'conversationId' | 'senderId' | 'clientId'>;

const MESSAGES_SQL = `
  SELECT m.id, m.conversation_id AS "conversationId", m.sequence, m.sender_id AS "senderId",
    m.client_id AS "clientId", m.text, m.listing_id AS "listingId", m.created_at AS "createdAt",
    ${buildStatusSql('m')} AS status, ${buildMediaIdSql('m.id')} AS "mediaId"
  FROM messages m`;

/** The listings that `rows` quote and that the user may open. */
async function listQuotedListings(context: Context, userId: string, rows: MessageRow[]) {
  const listingIds = rows.flatMap((row) => row.listingId ?? []);
  if (listingIds.length === 0) return [];

  const listingType = getContentType(context, 'listing');
  const summaries = await queryRows<SummaryRow>(
    context.database,
    buildSummariesSql([listingType], () => 'content.id = ANY($3) AND content."isVisible"'),
    [userId, context.clock.now(), listingIds],
  );
  return summaries.map((summary) => toContentSummary(context, summary));
}

function toMessage(
  context: Context,
  { mediaId, ...row }: MessageRow,
  listings: ContentSummary[],
): Message {
  return {
    ...row,
    imageUrl: mediaId && buildSignedMediaUrl(context, mediaId),
    thumbnailUrl: mediaId && buildSignedMediaUrl(context, mediaId, 'thumbnail'),
    listing: listings.find((listing) => listing.targetId === row.listingId) ?? null,
  };
}

/** The message as the member `userId` sees it. */
export async function buildMessage(context: Context, userId: string, row: MessageRow) {
  return toMessage(context, row, await listQuotedListings(context, userId, [row]));
}

/** The caller checks that the user is a member of the conversation. */
export async function listMessages(
  context: Context,
  { userId, conversationId }: { userId: string; conversationId: string },
  query: PageQuery,
) {
  const page = await queryPage<MessageRow>(
    context.database,
    {
      sql: `${MESSAGES_SQL} WHERE m.conversation_id = $2 AND ${buildVisibilitySql('m', 'sender_id')}`,
      values: [userId, conversationId],
      orderBy: ['sequence'],
      direction: 'DESC',
    },
    query,
  );
  const listings = await listQuotedListings(context, userId, page.items);
  return mapPage(page, (row) => toMessage(context, row, listings));
}

export async function findMessageId(database: Queryable, key: MessageKey) {
  const row = await queryOptionalRow<{ id: string }>(
    database,
    'SELECT id FROM messages WHERE client_id = $1 AND sender_id = $2 AND conversation_id = $3',
    [key.clientId, key.senderId, key.conversationId],
  );
  return row?.id;
}

export function getMessageRow(database: Queryable, id: string): Promise<MessageRow> {
  return queryRow<MessageRow>(database, `${MESSAGES_SQL} WHERE m.id = $1`, [id]);
}

/** Appends a message, moves the conversation up in both lists, and marks it read for the sender. */
export async function insertMessage(
  database: Queryable,
  message: MessageKey & { text: string; listingId?: string | null; createdAt?: Date },
): Promise<string> {
  const { conversationId, senderId, clientId, text, listingId, createdAt } = message;
  const { id } = await queryRow<{ id: string }>(
    database,
    `WITH latest AS (
       UPDATE conversations SET last_sequence = last_sequence + 1 WHERE id = $1
       RETURNING last_sequence AS sequence, coalesce($6, clock_timestamp()) AS created_at
     ), members AS (
       UPDATE conversation_members SET
         last_message_at = latest.created_at,
         read_sequence = CASE WHEN user_id = $2 THEN latest.sequence ELSE read_sequence END
       FROM latest WHERE conversation_id = $1
     )
     INSERT INTO messages (conversation_id, sender_id, client_id, text, listing_id, sequence, created_at)
     SELECT $1, $2, $3, $4, $5, sequence, created_at FROM latest
     RETURNING id`,
    [conversationId, senderId, clientId, text, listingId, createdAt],
  );
  return id;
}
