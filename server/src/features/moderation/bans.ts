import type { Context } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { ForbiddenError, NotFoundError, requireFound } from '../../http/errors.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import { notifyUser } from '../notifications/notifyUser.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import { updateUser } from '../users/queries.js';
import { logModerationAction } from './actionLog.js';
import { resolveReports } from './reports.js';

interface BanChange {
  moderatorId: string;
  userId: string;
  banned: boolean;
}

async function lockUser(transaction: Queryable, userId: string) {
  const user = await queryOptionalRow<{ role: string; banned: boolean; isDeleted: boolean }>(
    transaction,
    `SELECT role, banned, deleted_at IS NOT NULL AS "isDeleted"
     FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  return requireFound(user, 'member');
}

export async function setBanned(
  transaction: Queryable,
  { moderatorId, userId, banned }: BanChange,
) {
  const user = await lockUser(transaction, userId);
  if (banned) await resolveReports(transaction, userId);
  if (user.banned === banned) return;
  // A deleted account has no email left to ban.
  if (banned && user.isDeleted) throw new NotFoundError('member');
  if (banned && user.role === 'moderator') throw new ForbiddenError('A moderator cannot be banned');

  await runStatement(
    transaction,
    'UPDATE users SET banned = $2, banned_email_hash = NULL WHERE id = $1',
    [userId, banned],
  );
  // A banned member cannot edit the profile, so could not withdraw the position.
  if (banned) await updateUser(transaction, userId, { discoverable: false });
  const target = { targetType: 'member', targetId: userId } as const;
  await logModerationAction(transaction, {
    moderatorId,
    action: banned ? 'ban' : 'unban',
    ...target,
  });
  await notifyUser(transaction, { userId, event: banned ? 'banned' : 'unbanned', ...target });
}

/** Includes the deleted accounts whose email is still banned. */
export async function listBannedMembers({ database, config }: Context, query: PageQuery) {
  const page = await queryPage<{ id: string; name: string; member: AuthorRow }>(
    database,
    {
      sql: `SELECT u.id, u.display_name AS name, ${buildAuthorSql('u.id')} AS member FROM users u
            WHERE u.banned AND (u.deleted_at IS NULL OR u.banned_email_hash IS NOT NULL)`,
      values: [],
      orderBy: ['name', 'id'],
      direction: 'ASC',
    },
    query,
  );
  return mapPage(page, (row) => toAuthor(config, row.member));
}
