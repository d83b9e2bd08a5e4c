import type { ContentType } from '../content/contentType.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import type { Feature } from '../feature.js';
import { deleteOrphanedConversations } from './conversationQueries.js';
import { chatRoutes } from './routes.js';
import { registerSocketHandlers } from './socketHandlers.js';

/** Visible to the two members only. A moderator sees a message through its report. */
const messageContentType: ContentType = {
  type: 'message',
  table: 'messages',
  parentType: 'conversation',
  hasPrivateImages: true,
  summarySql: `
    SELECT m.id, m.sender_id AS "authorId", sender.display_name AS title, m.text AS body,
      m.created_at AS "createdAt", c.id AS "parentId", ${buildStatusSql('m')} AS status,
      ($1 IN (c.first_member_id, c.second_member_id)) IS TRUE
        AND ${buildVisibilitySql('m', 'sender_id')} AS "isVisible"
    FROM messages m
    JOIN conversations c ON c.id = m.conversation_id
    JOIN users sender ON sender.id = m.sender_id`,
};

export const chatFeature: Feature = {
  routes: chatRoutes,
  contentTypes: [messageContentType],
  periodicTasks: [deleteOrphanedConversations],
  registerSocketHandlers,
};
