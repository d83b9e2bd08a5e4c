import type { Context } from '../../context.js';
import { queryRows } from '../../database/query.js';
import { getConversation } from './conversationQueries.js';
import { buildMessage, type MessageRow } from './messageQueries.js';

export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

/**
 * Sends the user's devices `message:new`, if there is a `message`, and `conversation:update`. It
 * addresses the sessions that are valid now, so an open socket with a revoked token gets nothing.
 * It never rejects, since the change is already stored.
 */
export async function publishChange(
  context: Context,
  change: { userId: string; conversationId: string; message?: MessageRow },
): Promise<void> {
  const { database, clock, logger, socketServer } = context;
  const { userId, conversationId, message } = change;
  try {
    const sessions = await queryRows<{ id: string }>(
      database,
      'SELECT id FROM sessions WHERE user_id = $1 AND expires_at > $2',
      [userId, clock.now()],
    );
    // An empty list of rooms would address every socket.
    if (sessions.length === 0) return;

    const devices = socketServer.to(sessions.map(({ id }) => getSessionRoom(id)));
    if (message) devices.emit('message:new', await buildMessage(context, userId, message));
    devices.emit('conversation:update', await getConversation(context, userId, conversationId));
  } catch (error) {
    logger.error({ err: error, conversationId }, 'Cannot publish chat events');
  }
}
