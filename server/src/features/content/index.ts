import { mapPage, pageQuerySchema, queryPage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';
import { deleteExpiredIdempotencyKeys } from './idempotency.js';
import { contentSummaryPageSchema, postTypeSchema } from './schemas.js';
import {
  buildSummariesSql,
  listContentTypes,
  toContentSummary,
  type SummaryRow,
} from './summaries.js';

const listMyPosts = defineRoute({
  method: 'get',
  path: '/me/posts',
  operationId: 'listMyPosts',
  summary: "List the viewer's posts of every type, newest first",
  access: 'signedIn',
  query: pageQuerySchema.extend({ targetType: postTypeSchema.optional() }),
  response: contentSummaryPageSchema,
  async handler(context) {
    const { database, clock, viewer, query } = context;
    const types: string[] = query.targetType ? [query.targetType] : postTypeSchema.options;
    const contentTypes = listContentTypes(context).filter(({ type }) => types.includes(type));
    const selectsSql = contentTypes.map((contentType) =>
      buildSummariesSql(
        [contentType],
        () => 'content."authorId"::uuid = $1 AND content."isVisible"',
      ),
    );
    const page = await queryPage<SummaryRow>(
      database,
      {
        // Each type reads one page from its own index, and the page merges them.
        sql: (order) => selectsSql.map((sql) => `(${order.buildRowsSql(sql)})`).join(' UNION ALL '),
        values: [viewer.id, clock.now()],
        orderBy: ['createdAt', 'targetId'],
        direction: 'DESC',
      },
      query,
    );
    return mapPage(page, (row) => toContentSummary(context, row));
  },
});

export const contentFeature: Feature = {
  routes: [listMyPosts],
  periodicTasks: [deleteExpiredIdempotencyKeys],
};
