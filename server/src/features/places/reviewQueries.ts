import type { Config } from '../../config.js';
import type { ViewerContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { mapPage, queryPage, type PageQuery } from '../../http/pagination.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import type { Review, ReviewInput } from './schemas.js';

type ReviewRow = Omit<Review, 'author'> & { author: AuthorRow };

const PLACE_REVIEWS_SQL = `
  SELECT r.id, r.place_id AS "placeId", r.author_id AS "userId", r.stars, r.text,
    ${buildAuthorSql('r.author_id')} AS author, ${buildStatusSql('r')} AS status,
    r.created_at AS "createdAt", r.edited_at AS "editedAt"
  FROM reviews r
  WHERE ${buildVisibilitySql('r')} AND r.place_id = $2`;

function toReview(config: Config, { author, ...row }: ReviewRow): Review {
  return { ...row, author: toAuthor(config, author) };
}

export async function listReviews(context: ViewerContext, placeId: string, query: PageQuery) {
  const values = [context.viewer?.id, placeId];
  const page = await queryPage<ReviewRow>(
    context.database,
    { sql: PLACE_REVIEWS_SQL, values, orderBy: ['createdAt', 'id'], direction: 'DESC' },
    query,
  );
  return mapPage(page, (row) => toReview(context.config, row));
}

export async function findOwnReview({ database, config, viewer }: ViewerContext, placeId: string) {
  if (!viewer) return null;
  const sql = `${PLACE_REVIEWS_SQL} AND r.author_id = $1`;
  const row = await queryOptionalRow<ReviewRow>(database, sql, [viewer.id, placeId]);
  return row ? toReview(config, row) : null;
}

/** The caller locks the place first, as every write of a review does. */
export async function upsertReview(
  database: Queryable,
  { placeId, userId, stars, text }: ReviewInput & Pick<Review, 'placeId' | 'userId'>,
): Promise<void> {
  await runStatement(
    database,
    `INSERT INTO reviews (place_id, author_id, stars, text) VALUES ($1, $2, $3, $4)
     ON CONFLICT (author_id, place_id) DO UPDATE SET stars = $3, text = $4, edited_at = now()
     WHERE (reviews.stars, reviews.text) <> ($3, $4)`,
    [placeId, userId, stars, text],
  );
}
