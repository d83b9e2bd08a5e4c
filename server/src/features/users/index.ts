import type { ContentType } from '../content/contentType.js';
import { buildStatusSql } from '../content/visibility.js';
import type { Feature } from '../feature.js';
import { userRoutes } from './routes.js';

/** A profile stays reachable when hidden or blocked, without its avatar and bio. */
const memberContentType: ContentType = {
  type: 'member',
  table: 'users',
  summarySql: `
    SELECT u.id, u.id AS "authorId", u.display_name AS title, u.bio AS body,
      ${buildStatusSql('u')} AS status, u.created_at AS "createdAt",
      u.deleted_at IS NULL AS "isVisible"
    FROM users u`,
};

export const usersFeature: Feature = { routes: userRoutes, contentTypes: [memberContentType] };
