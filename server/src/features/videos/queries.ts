import type { ViewerContext } from '../../context.js';
import { buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import type { ContentType } from '../content/contentType.js';
import { addCoverUrls, attachCover, buildCoverSql, type CoverRow } from '../media/cover.js';
import type { EditorialValues } from '../moderation/editorialRoutes.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { parseVideoId } from './parseVideoId.js';
import type { Video, VideoInput, VideoQuery } from './schemas.js';

const VIDEOS_SQL = `
  SELECT v.id, v.title, v.level, v.video_id AS "videoId", v.description,
    v.published_at AS "publishedAt", ${buildCoverSql('v.id')}, ${buildIsSavedSql('v.id')} AS "isSaved"
  FROM videos v`;

export const videoContentType: ContentType = {
  type: 'video',
  table: 'videos',
  summarySql: `
    SELECT id, NULL AS "authorId", title, description AS body, published_at AS "createdAt",
      'visible' AS status, true AS "isVisible"
    FROM videos`,
};

export async function listVideos({ database, config, viewer }: ViewerContext, query: VideoQuery) {
  const values: unknown[] = [viewer?.id];
  const page = await queryPage<CoverRow<Video>>(
    database,
    {
      sql: `${VIDEOS_SQL} WHERE ${buildFiltersSql(values, { 'v.level =': query.level })}`,
      values,
      orderBy: ['publishedAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row) => addCoverUrls(config, row));
}

export async function getVideo(
  { database, config, viewer }: ViewerContext,
  id: string,
): Promise<Video> {
  const row = await queryOptionalRow<CoverRow<Video>>(database, `${VIDEOS_SQL} WHERE v.id = $2`, [
    viewer?.id,
    id,
  ]);
  return addCoverUrls(config, requireFound(row, 'video'));
}

function toColumnValues({ id, level, title, videoId, description }: EditorialValues<VideoInput>) {
  return [id, level, title, parseVideoId(videoId), description];
}

export async function insertVideo(transaction: Queryable, video: EditorialValues<VideoInput>) {
  await runStatement(
    transaction,
    'INSERT INTO videos (id, level, title, video_id, description) VALUES ($1, $2, $3, $4, $5)',
    toColumnValues(video),
  );
  await attachCover(transaction, video, video.moderatorId);
}

export async function updateVideo(transaction: Queryable, video: EditorialValues<VideoInput>) {
  await runStatement(
    transaction,
    'UPDATE videos SET level = $2, title = $3, video_id = $4, description = $5 WHERE id = $1',
    toColumnValues(video),
  );
  await attachCover(transaction, video, video.moderatorId);
}
