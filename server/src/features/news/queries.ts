import type { Context, ViewerContext } from '../../context.js';
import { buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import type { ContentType } from '../content/contentType.js';
import { addCoverUrls, attachCover, buildCoverSql, type CoverRow } from '../media/cover.js';
import type { EditorialValues } from '../moderation/editorialRoutes.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { parseBlocks } from './parseBlocks.js';
import type { Article, ArticleInput, ArticleQuery, ArticleSummary } from './schemas.js';

const SUMMARY_COLUMNS_SQL = `a.id, a.title, a.category, a.published_at AS "publishedAt", ${buildCoverSql('a.id')}`;

export const articleContentType: ContentType = {
  type: 'news',
  table: 'articles',
  summarySql: `
    SELECT id, NULL AS "authorId", title, body, published_at AS "createdAt", 'visible' AS status,
      true AS "isVisible"
    FROM articles`,
};

export async function listArticles({ database, config }: Context, query: ArticleQuery) {
  const values: unknown[] = [];
  const filtersSql = buildFiltersSql(values, { 'a.category =': query.category });
  const page = await queryPage<CoverRow<ArticleSummary>>(
    database,
    {
      sql: `SELECT ${SUMMARY_COLUMNS_SQL} FROM articles a WHERE ${filtersSql}`,
      values,
      orderBy: ['publishedAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row) => addCoverUrls(config, row));
}

export async function getArticle(
  { database, config, viewer }: ViewerContext,
  id: string,
): Promise<Article> {
  const row = await queryOptionalRow<Omit<CoverRow<Article>, 'blocks' | 'shareUrl'>>(
    database,
    `SELECT ${SUMMARY_COLUMNS_SQL}, a.body, ${buildIsSavedSql('a.id')} AS "isSaved"
     FROM articles a WHERE a.id = $2`,
    [viewer?.id, id],
  );
  const article = addCoverUrls(config, requireFound(row, 'article'));
  return {
    ...article,
    blocks: parseBlocks(article.body),
    shareUrl: `${config.PUBLIC_URL}/share/news/${id}`,
  };
}

export async function insertArticle(
  transaction: Queryable,
  article: EditorialValues<ArticleInput>,
) {
  await runStatement(
    transaction,
    'INSERT INTO articles (id, category, title, body) VALUES ($1, $2, $3, $4)',
    [article.id, article.category, article.title, article.body],
  );
  await attachCover(transaction, article, article.moderatorId);
}

export async function updateArticle(
  transaction: Queryable,
  article: EditorialValues<ArticleInput>,
) {
  await runStatement(
    transaction,
    'UPDATE articles SET category = $2, title = $3, body = $4 WHERE id = $1',
    [article.id, article.category, article.title, article.body],
  );
  await attachCover(transaction, article, article.moderatorId);
}
