import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';

export async function listBlockedMembers(context: MemberContext, query: PageQuery) {
  const page = await queryPage<{ id: string; blockedAt: string; member: AuthorRow }>(
    context.database,
    {
      sql: `SELECT b.blocked_id AS id, b.created_at AS "blockedAt",
              ${buildAuthorSql('b.blocked_id')} AS member
            FROM blocks b WHERE b.blocker_id = $1`,
      values: [context.viewer.id],
      orderBy: ['blockedAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row) => toAuthor(context.config, row.member));
}

/** Returns false when `blockedId` is not a user. */
export async function insertBlock(database: Queryable, blockerId: string, blockedId: string) {
  const { rowCount } = await runStatement(
    database,
    `INSERT INTO blocks (blocker_id, blocked_id) SELECT $1, id FROM users WHERE id = $2
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at`,
    [blockerId, blockedId],
  );
  return rowCount === 1;
}

export async function deleteBlock(database: Queryable, blockerId: string, blockedId: string) {
  await runStatement(database, 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
}

/** Whether either user has blocked the other. */
export async function hasBlockBetween(database: Queryable, userId: string, otherUserId: string) {
  const block = await queryOptionalRow(
    database,
    'SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1))',
    [userId, otherUserId],
  );
  return block !== undefined;
}

/** Others' blocks on the user stay, since the user's posts stay. */
export async function deleteBlocksByUser(database: Queryable, userId: string): Promise<void> {
  await runStatement(database, 'DELETE FROM blocks WHERE blocker_id = $1', [userId]);
}
