import type { Config } from '../../config.js';
import type { ViewerContext } from '../../context.js';
import { buildOptionalFilterSql } from '../../database/optionalFilter.js';
import type { Queryable } from '../../database/pool.js';
import { prepareStatement, queryOptionalRow } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import { buildScannedMatchSql, isFrequentTerm } from '../../text/frequentTerms.js';
import { buildSearchQuery, buildSearchVector } from '../../text/textSearch.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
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

const VISIBLE_THREADS_SQL = `
  SELECT t.id, t.author_id AS "authorId", t.topic, t.title, t.body, t.reply_count AS "replyCount",
    t.created_at AS "createdAt", t.edited_at AS "editedAt", t.last_activity_at AS "lastActivityAt",
    ${buildStatusSql('t')} AS status,
    ${buildAuthorSql('t.author_id')} AS author,
    ${buildMediaIdsSql('t.id')} AS "mediaIds",
    ${buildIsSavedSql('t.id')} AS "isSaved"
  FROM threads t
  WHERE ${buildVisibilitySql('t')}`;

function toThread(config: Config, { author, mediaIds, ...row }: ThreadRow): Thread {
  return {
    ...row,
    author: toAuthor(config, author),
    imageUrls: mediaIds.map((id) => buildMediaUrl(config, id)),
    thumbnailUrls: mediaIds.map((id) => buildMediaUrl(config, id, 'thumbnail')),
  };
}

export async function listThreads({ database, config, viewer }: ViewerContext, query: ThreadQuery) {
  const searchQuery = buildSearchQuery(query.q);
  const topicSql = buildOptionalFilterSql(query.topic, '$2::text', 'topic = $2');
  const sampleSql = `SELECT search_vector FROM threads WHERE ${topicSql} ORDER BY last_activity_at DESC`;
  const isRareTerm =
    searchQuery !== null &&
    !(await isFrequentTerm(database, searchQuery, { sampleSql, scope: query.topic }));
  const matchSql = isRareTerm
    ? `t.id = ANY (ARRAY(SELECT id FROM threads WHERE search_vector @@ $3 AND ${topicSql}))`
    : buildOptionalFilterSql(
        searchQuery,
        '$3::tsquery',
        buildScannedMatchSql('t.search_vector', '$3'),
      );
  const page = await queryPage<ThreadRow>(
    database,
    {
      sql: `${VISIBLE_THREADS_SQL} AND ${topicSql} AND ${matchSql}`,
      isPrepared: !isRareTerm,
      values: [viewer?.id, query.topic, searchQuery],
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
    prepareStatement(`${VISIBLE_THREADS_SQL} AND t.id = $2`),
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
  await transaction.query(
    `INSERT INTO threads (id, author_id, topic, title, body, search_vector)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, authorId, topic, title, body, buildSearchVector(title, body)],
  );
  await attachImages(transaction, thread);
}

export async function updateThread(transaction: Queryable, thread: ThreadValues): Promise<void> {
  const { id, topic, title, body } = thread;
  await transaction.query(
    `UPDATE threads SET topic = $2, title = $3, body = $4, search_vector = $5, edited_at = now()
     WHERE id = $1`,
    [id, topic, title, body, buildSearchVector(title, body)],
  );
  await attachImages(transaction, thread);
}
