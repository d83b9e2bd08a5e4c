import type { Queryable } from '../../database/pool.js';
import { runStatement } from '../../database/query.js';
import type { Target } from '../content/schemas.js';
import { getNotificationKind, type NotificationEvent } from './schemas.js';

interface NewNotification extends Target {
  userId: string | null;
  event: NotificationEvent;
  /** The member who caused it. Moderators are not named. */
  actorId?: string;
  /** The notification replaces the user's earlier one with this id, such as a conversation's. */
  groupId?: string;
}

/** Does nothing if the user is the actor, has blocked the actor, muted the kind or is deleted. */
export async function notifyUser(
  database: Queryable,
  { userId, event, actorId, targetType, targetId, groupId }: NewNotification,
): Promise<void> {
  await runStatement(
    database,
    `INSERT INTO notifications (user_id, event, actor_id, target_type, target_id, group_id)
     SELECT id, $2, $3::uuid, $4, $5, $6 FROM users
     WHERE id = $1 AND deleted_at IS NULL AND id IS DISTINCT FROM $3
       AND $7 <> ALL (muted_notification_kinds)
       AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $3)
     ON CONFLICT (user_id, group_id) DO UPDATE
       SET actor_id = $3, target_id = $5, is_read = false, created_at = excluded.created_at`,
    [userId, event, actorId, targetType, targetId, groupId, getNotificationKind(event)],
  );
}
