import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryRow, runStatement } from '../../database/query.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import { buildTargetSummarySql, toContentSummary, type SummaryRow } from '../content/summaries.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import {
  getNotificationKind,
  notificationKindSchema,
  type Notification,
  type NotificationKind,
  type NotificationSettings,
} from './schemas.js';

interface NotificationRow extends Omit<Notification, 'kind' | 'actor' | 'target'> {
  actor: AuthorRow | null;
  target: SummaryRow;
}

/** The viewer's notifications whose targets the viewer may still open. */
function buildInboxSql(context: MemberContext): string {
  return `notifications n JOIN ${buildTargetSummarySql(context, 'n')} ON summary."isVisible"
          WHERE n.user_id = $1`;
}

export async function listNotifications(context: MemberContext, query: PageQuery) {
  const page = await queryPage<NotificationRow>(
    context.database,
    {
      sql: `SELECT n.id, n.event, n.is_read AS "isRead", n.created_at AS "createdAt",
              ${buildAuthorSql('n.actor_id')} AS actor, to_json(summary) AS target
            FROM ${buildInboxSql(context)}`,
      values: [context.viewer.id, context.clock.now()],
      orderBy: ['createdAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row): Notification => ({
    ...row,
    kind: getNotificationKind(row.event),
    actor: row.actor && toAuthor(context.config, row.actor),
    target: toContentSummary(context, row.target),
  }));
}

export function countUnreadNotifications(context: MemberContext) {
  return queryRow<{ count: number }>(
    context.database,
    `SELECT count(*)::integer FROM ${buildInboxSql(context)} AND NOT n.is_read`,
    [context.viewer.id, context.clock.now()],
  );
}

/** Marks the user's notifications that match the filter; an empty filter matches all. */
export async function markNotificationsRead(
  database: Queryable,
  userId: string,
  { ids, groupId }: { ids?: string[]; groupId?: string },
): Promise<void> {
  await runStatement(
    database,
    `UPDATE notifications SET is_read = true
     WHERE user_id = $1 AND NOT is_read
       AND ($2::uuid[] IS NULL OR id = ANY($2)) AND ($3::uuid IS NULL OR group_id = $3)`,
    [userId, ids, groupId],
  );
}

export async function getSettings(
  database: Queryable,
  userId: string,
): Promise<NotificationSettings> {
  const { mutedKinds } = await queryRow<{ mutedKinds: NotificationKind[] }>(
    database,
    'SELECT muted_notification_kinds AS "mutedKinds" FROM users WHERE id = $1',
    [userId],
  );
  return {
    reply: !mutedKinds.includes('reply'),
    message: !mutedKinds.includes('message'),
    moderation: !mutedKinds.includes('moderation'),
  };
}

export async function updateSettings(
  database: Queryable,
  userId: string,
  settings: NotificationSettings,
): Promise<void> {
  await runStatement(database, 'UPDATE users SET muted_notification_kinds = $2 WHERE id = $1', [
    userId,
    notificationKindSchema.options.filter((kind) => !settings[kind]),
  ]);
}

export async function deleteNotificationsOfUser(database: Queryable, userId: string) {
  await runStatement(database, 'DELETE FROM notifications WHERE user_id = $1', [userId]);
}
