import type { Config } from '../../config.js';
import type { ViewerContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import type { Reply } from './schemas.js';

interface ReplyRow extends Omit<Reply, 'author'> {
  author: AuthorRow;
}

const VISIBLE_REPLIES_SQL = `
  SELECT r.id, r.thread_id AS "threadId", r.author_id AS "authorId", r.body,
    r.created_at AS "createdAt", r.edited_at AS "editedAt",
    ${buildStatusSql('r')} AS status,
    ${buildAuthorSql('r.author_id')} AS author
  FROM replies r
  WHERE ${buildVisibilitySql('r')}`;

function toReply(config: Config, row: ReplyRow): Reply {
  return { ...row, author: toAuthor(config, row.author) };
}

/** The caller checks that the viewer may see the thread. */
export async function listReplies(
  { database, config, viewer }: ViewerContext,
  threadId: string,
  query: PageQuery,
) {
  const page = await queryPage<ReplyRow>(
    database,
    {
      sql: `${VISIBLE_REPLIES_SQL} AND r.thread_id = $2`,
      values: [viewer?.id, threadId],
      orderBy: ['createdAt', 'id'],
      direction: 'ASC',
    },
    query,
  );
  return mapPage(page, (row) => toReply(config, row));
}

export async function getReply({ database, config, viewer }: ViewerContext, id: string) {
  const row = await queryOptionalRow<ReplyRow>(database, `${VISIBLE_REPLIES_SQL} AND r.id = $2`, [
    viewer?.id,
    id,
  ]);
  return toReply(config, requireFound(row, 'reply'));
}

export async function insertReply(
  database: Queryable,
  { id, threadId, authorId, body }: Pick<Reply, 'id' | 'threadId' | 'authorId' | 'body'>,
): Promise<void> {
  await runStatement(
    database,
    'INSERT INTO replies (id, thread_id, author_id, body) VALUES ($1, $2, $3, $4)',
    [id, threadId, authorId, body],
  );
}

export async function updateReply(database: Queryable, id: string, body: string): Promise<void> {
  await runStatement(database, 'UPDATE replies SET body = $2, edited_at = now() WHERE id = $1', [
    id,
    body,
  ]);
}
