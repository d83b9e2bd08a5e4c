import type { Config } from '../../config.js';
import type { ViewerContext } from '../../context.js';
import { buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';
import { buildFilteredListSql, type FilteredList } from '../../http/filteredList/index.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import { findCity } from '../cities/cityList.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import { attachMedia, buildMediaIdsSql } from '../media/attachments.js';
import { buildMediaUrl, buildThumbnailUrl } from '../media/urls.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import { buildListingFilter } from './listingFilter.js';
import { normalizePrices } from './prices.js';
import type { Listing, ListingInput, ListingQuery, ListingSummary, SaleStatus } from './schemas.js';
import { buildMarketSearchVector } from './searchVector.js';
import { getShop } from './shopQueries.js';

interface SummaryRow extends Omit<ListingSummary, 'city' | 'photoUrls' | 'thumbnailUrl'> {
  cityId: string;
  mediaIds: string[];
}

interface ListingRow extends SummaryRow, Pick<Listing, 'description' | 'editedAt' | 'isSaved'> {
  seller: AuthorRow;
}

type ListingValues = ListingInput & Pick<Listing, 'id' | 'sellerId'>;

/** For `FROM`, with the alias `l`. Every read uses it, so that a hidden shop hides its items everywhere. */
export const LISTINGS_SQL = `(
  SELECT ctid, id, author_id, shop_id, kind, title, description, city_id, price_jpy, price_vnd, status,
    search_vector, created_at, edited_at, hidden OR shop_hidden AS hidden
  FROM listings
)`;

export const LISTING_STATUS_SQL = buildStatusSql('l', 'l.status');

// pg returns a bigint as text; a float8 holds every allowed price exactly.
const SUMMARY_COLUMNS_SQL = `l.id, l.kind, l.shop_id AS "shopId", l.author_id AS "sellerId",
  l.title, l.city_id AS "cityId", l.price_jpy AS "priceJpy", l.price_vnd::float8 AS "priceVnd",
  l.created_at AS "createdAt", ${LISTING_STATUS_SQL} AS status,
  ${buildMediaIdsSql('l.id')} AS "mediaIds"`;

function toListingSummary(config: Config, row: SummaryRow): ListingSummary {
  return {
    id: row.id,
    kind: row.kind,
    shopId: row.shopId,
    sellerId: row.sellerId,
    title: row.title,
    priceJpy: row.priceJpy,
    priceVnd: row.priceVnd,
    createdAt: row.createdAt,
    status: row.status,
    city: findCity(row.cityId),
    photoUrls: row.mediaIds.map((id) => buildMediaUrl(config, id)),
    thumbnailUrl: buildThumbnailUrl(config, row.mediaIds[0]),
  };
}

export async function listListings(context: ViewerContext, query: ListingQuery) {
  const { database, config, viewer } = context;
  const values: unknown[] = [viewer?.id];
  const filtersSql = buildFiltersSql(values, {
    'l.kind =': query.kind,
    'l.status =': query.status,
    'l.shop_id =': query.shopId,
    'l.city_id =': query.cityId,
  });
  const list: FilteredList = {
    table: LISTINGS_SQL,
    alias: 'l',
    columnsSql: SUMMARY_COLUMNS_SQL,
    keysSql: 'l.id, l.created_at AS "createdAt"',
    scopeSql: `${buildVisibilitySql('l')} AND l.status <> 'closed' AND ${filtersSql}`,
    filter: buildListingFilter(values, query, filtersSql),
  };
  const page = await queryPage<SummaryRow>(
    database,
    {
      sql: (order) => buildFilteredListSql(list, order),
      values,
      orderBy: ['createdAt', 'id'],
      direction: 'DESC',
    },
    query,
  );
  return mapPage(page, (row) => toListingSummary(config, row));
}

export async function getListing(context: ViewerContext, id: string): Promise<Listing> {
  const row = await queryOptionalRow<ListingRow>(
    context.database,
    `SELECT ${SUMMARY_COLUMNS_SQL}, l.description, l.edited_at AS "editedAt",
       ${buildAuthorSql('l.author_id')} AS seller, ${buildIsSavedSql('l.id')} AS "isSaved"
     FROM ${LISTINGS_SQL} l WHERE ${buildVisibilitySql('l')} AND l.id = $2`,
    [context.viewer?.id, id],
  );
  const { description, editedAt, seller, isSaved, ...summary } = requireFound(row, 'listing');
  return {
    ...toListingSummary(context.config, summary),
    description,
    editedAt,
    isSaved,
    seller: toAuthor(context.config, seller),
    shop: summary.shopId === null ? null : await getShop(context, summary.shopId),
  };
}

function toColumnValues(listing: ListingValues) {
  const { id, title, description, cityId } = listing;
  const { priceJpy, priceVnd } = normalizePrices(listing);
  const searchVector = buildMarketSearchVector(cityId, title, description);
  return [id, title, description, cityId, priceJpy, priceVnd, searchVector];
}

function attachPhotos(transaction: Queryable, { id, sellerId, photoUrls }: ListingValues) {
  return attachMedia(transaction, {
    targetId: id,
    ownerId: sellerId,
    purpose: 'post',
    urls: photoUrls,
    field: 'photoUrls',
  });
}

/** For an item, the caller locks the shop's row first. */
export async function insertListing(transaction: Queryable, listing: ListingValues) {
  await runStatement(
    transaction,
    `INSERT INTO listings (id, title, description, city_id, price_jpy, price_vnd, search_vector,
       author_id, shop_id, shop_hidden)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, EXISTS (SELECT FROM shops WHERE id = $9 AND hidden))`,
    [...toColumnValues(listing), listing.sellerId, listing.shopId],
  );
  await attachPhotos(transaction, listing);
}

export async function updateListing(transaction: Queryable, listing: ListingValues) {
  await runStatement(
    transaction,
    `UPDATE listings SET title = $2, description = $3, city_id = $4, price_jpy = $5,
       price_vnd = $6, search_vector = $7, edited_at = now()
     WHERE id = $1`,
    toColumnValues(listing),
  );
  await attachPhotos(transaction, listing);
}

export async function updateListingStatus(database: Queryable, id: string, status: SaleStatus) {
  await runStatement(database, 'UPDATE listings SET status = $2 WHERE id = $1', [id, status]);
}

/** The description is where a seller publishes contact details. */
export async function closeListingsOfUser(database: Queryable, userId: string): Promise<void> {
  await runStatement(
    database,
    `UPDATE listings SET status = 'closed', description = '', search_vector = ''
     WHERE author_id = $1`,
    [userId],
  );
}
