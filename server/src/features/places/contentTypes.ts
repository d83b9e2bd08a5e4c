import type { ContentType } from '../content/contentType.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';

export const placeContentType: ContentType = {
  type: 'place',
  table: 'places',
  summarySql: `
    SELECT p.id, p.created_by AS "authorId", p.name COLLATE "default" AS title, p.address AS body,
      p.created_at AS "createdAt", 'visible' AS status, true AS "isVisible"
    FROM places p`,
};

export const reviewContentType: ContentType = {
  type: 'review',
  table: 'reviews',
  parentType: 'place',
  container: { table: 'places', column: 'place_id' },
  summarySql: `
    SELECT r.id, r.author_id AS "authorId", p.name COLLATE "default" AS title,
      rtrim(rpad(repeat('★', r.stars), 5, '☆') || ' ' || r.text) AS body,
      r.created_at AS "createdAt", p.id AS "parentId", ${buildStatusSql('r')} AS status,
      ${buildVisibilitySql('r')} AS "isVisible"
    FROM reviews r JOIN places p ON p.id = r.place_id`,
};
