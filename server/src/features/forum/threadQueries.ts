import type { Config } from '../../config.js';
import type { ViewerContext } from '../../context.js';
import { buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import {
  buildFacetsSql,
  buildFilteredListSql,
  type FilteredList,
  type ListFilter,
} from '../../http/filteredList/index.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import { buildSearchFilter } from '../../text/searchFilter.js';
import { buildSearchVector } from '../../text/textSearch.js';
import { BLOCKED_IDS_SQL, buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import { attachMedia, buildMediaIdsSql } from '../media/attachments.js';
import { buildMediaUrl } from '../media/urls.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import type { Thread, ThreadInput, ThreadQuery } from './schemas.js';

interface ThreadRow extends Omit<Thread, 'author' | 'imageUrls' | 'thumbnailUrls'> {
  author: AuthorRow;
  mediaIds: string[];
}

type ThreadValues = ThreadInput & Pick<Thread, 'id' | 'authorId'>;

/** Leaves out the replies by members whom the viewer blocked. */
const REPLY_COUNT_SQL = `CASE WHEN ${BLOCKED_IDS_SQL} = '{}' THEN t.reply_count ELSE t.reply_count - (
  SELECT count(*)::integer FROM replies r
  WHERE r.thread_id = t.id AND NOT r.hidden AND r.author_id = ANY (${BLOCKED_IDS_SQL})
) END`;

const THREAD_COLUMNS_SQL = `t.id, t.author_id AS "authorId", t.topic, t.title, t.body, ${REPLY_COUNT_SQL} AS "replyCount",
    t.created_at AS "createdAt", t.edited_at AS "editedAt", t.last_activity_at AS "lastActivityAt",
    ${buildStatusSql('t')} AS status,
    ${buildAuthorSql('t.author_id')} AS author,
    ${buildMediaIdsSql('t.id')} AS "mediaIds",
    ${buildIsSavedSql('t.id')} AS "isSaved"`;

function toThread(config: Config, row: ThreadRow): Thread {
  return {
    id: row.id,
    authorId: row.authorId,
    topic: row.topic,
    title: row.title,
    body: row.body,
    replyCount: row.replyCount,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
    lastActivityAt: row.lastActivityAt,
    status: row.status,
    isSaved: row.isSaved,
    author: toAuthor(config, row.author),
    imageUrls: row.mediaIds.map((id) => buildMediaUrl(config, id)),
    thumbnailUrls: row.mediaIds.map((id) => buildMediaUrl(config, id, 'thumbnail')),
  };
}

function buildThreadFilter(values: unknown[], { q, topic }: ThreadQuery): ListFilter | undefined {
  const search = buildSearchFilter(values, q);
  if (!search) return undefined;
  return {
    sql: search.sql,
    timeColumn: 'last_activity_at',
    rowFacetsSql: "ARRAY['all', topic]",
    partitions: [
      { wordsSql: search.indexSql, facetsSql: buildFacetsSql(values, [topic ?? 'all']) },
    ],
    areFacetsSelective: topic !== undefined,
  };
}

export async function listThreads({ database, config, viewer }: ViewerContext, query: ThreadQuery) {
  const values: unknown[] = [viewer?.id];
  const list: FilteredList = {
    table: 'threads',
    alias: 't',
    columnsSql: THREAD_COLUMNS_SQL,
    keysSql: 't.id, t.last_activity_at AS "lastActivityAt"',
    scopeSql: `${buildVisibilitySql('t')} AND ${buildFiltersSql(values, { 't.topic =': query.topic })}`,
    filter: buildThreadFilter(values, query),
  };
  const page = await queryPage<ThreadRow>(
    database,
    {
      sql: (order) => buildFilteredListSql(list, order),
      values,
      orderBy: ['lastActivityAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row) => toThread(config, row));
}

export async function getThread({ database, config, viewer }: ViewerContext, id: string) {
  const row = await queryOptionalRow<ThreadRow>(
    database,
    `SELECT ${THREAD_COLUMNS_SQL} FROM threads t WHERE ${buildVisibilitySql('t')} AND t.id = $2`,
    [viewer?.id, id],
  );
  return toThread(config, requireFound(row, 'thread'));
}

function attachImages(transaction: Queryable, { id, authorId, imageUrls }: ThreadValues) {
  return attachMedia(transaction, {
    targetId: id,
    ownerId: authorId,
    purpose: 'post',
    urls: imageUrls,
    field: 'imageUrls',
  });
}

export async function insertThread(transaction: Queryable, thread: ThreadValues): Promise<void> {
  const { id, authorId, topic, title, body } = thread;
  await runStatement(
    transaction,
    `INSERT INTO threads (id, author_id, topic, title, body, search_vector)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, authorId, topic, title, body, buildSearchVector(title, body)],
  );
  await attachImages(transaction, thread);
}

export async function updateThread(transaction: Queryable, thread: ThreadValues): Promise<void> {
  const { id, topic, title, body } = thread;
  await runStatement(
    transaction,
    `UPDATE threads SET topic = $2, title = $3, body = $4, search_vector = $5, edited_at = now()
     WHERE id = $1`,
    [id, topic, title, body, buildSearchVector(title, body)],
  );
  await attachImages(transaction, thread);
}
