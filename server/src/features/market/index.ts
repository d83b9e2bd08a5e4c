import type { ContentType } from '../content/contentType.js';
import { buildVisibilitySql } from '../content/visibility.js';
import type { Feature } from '../feature.js';
import { closeListingsOfUser, LISTING_STATUS_SQL, LISTINGS_SQL } from './listingQueries.js';
import { listingRoutes } from './listingRoutes.js';
import { closeShopOfUser, SHOP_STATUS_SQL } from './shopQueries.js';
import { shopRoutes } from './shopRoutes.js';

const shopContentType: ContentType = {
  type: 'shop',
  table: 'shops',
  summarySql: `
    SELECT s.id, s.author_id AS "authorId", s.name AS title, s.description AS body,
      ${SHOP_STATUS_SQL} AS status, s.created_at AS "createdAt",
      ${buildVisibilitySql('s')} AS "isVisible"
    FROM shops s`,
};

const listingContentType: ContentType = {
  type: 'listing',
  table: 'listings',
  container: { table: 'shops', column: 'shop_id' },
  summarySql: `
    SELECT l.id, l.author_id AS "authorId", l.title, l.description AS body,
      ${LISTING_STATUS_SQL} AS status, l.created_at AS "createdAt",
      ${buildVisibilitySql('l')} AS "isVisible"
    FROM ${LISTINGS_SQL} l`,
};

export const marketFeature: Feature = {
  routes: [...shopRoutes, ...listingRoutes],
  contentTypes: [shopContentType, listingContentType],
  async deleteAccountData(transaction, userId) {
    await closeShopOfUser(transaction, userId);
    await closeListingsOfUser(transaction, userId);
  },
};
