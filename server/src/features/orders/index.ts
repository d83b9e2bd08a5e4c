import type { ContentType } from '../content/contentType.js';
import type { Feature } from '../feature.js';
import { ORDER_STATUS_SQL } from './queries.js';
import { orderRoutes } from './routes.js';

const orderContentType: ContentType = {
  type: 'order',
  table: 'labour_orders',
  summarySql: `
    SELECT o.id, NULL::uuid AS "authorId", o.field AS title, o.requirements AS body,
      o.created_at AS "createdAt", ${ORDER_STATUS_SQL} AS status, true AS "isVisible"
    FROM labour_orders o`,
};

export const ordersFeature: Feature = { routes: orderRoutes, contentTypes: [orderContentType] };
