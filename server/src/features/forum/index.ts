import type { ContentType } from '../content/contentType.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import type { Feature } from '../feature.js';
import { replyRoutes } from './replyRoutes.js';
import { threadRoutes } from './threadRoutes.js';

const threadContentType: ContentType = {
  type: 'thread',
  table: 'threads',
  summarySql: `
    SELECT t.id, t.author_id AS "authorId", t.title, t.body, t.created_at AS "createdAt",
      ${buildStatusSql('t')} AS status, ${buildVisibilitySql('t')} AS "isVisible"
    FROM threads t`,
};

const replyContentType: ContentType = {
  type: 'reply',
  table: 'replies',
  parentType: 'thread',
  container: { table: 'threads', column: 'thread_id' },
  summarySql: `
    SELECT r.id, r.author_id AS "authorId", t.title, r.body, r.created_at AS "createdAt",
      t.id AS "parentId", ${buildStatusSql('r')} AS status,
      ${buildVisibilitySql('r')} AND ${buildVisibilitySql('t')} AS "isVisible"
    FROM replies r JOIN threads t ON t.id = r.thread_id`,
};

export const forumFeature: Feature = {
  routes: [...threadRoutes, ...replyRoutes],
  contentTypes: [threadContentType, replyContentType],
};
