import type { Config } from '../../config.js';
import type { ViewerContext } from '../../context.js';
import { buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { ApiError, requireFound } from '../../http/errors.js';
import { buildFilteredListSql, type FilteredList } from '../../http/filteredList/index.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import { buildSearchFilter } from '../../text/searchFilter.js';
import { findCity } from '../cities/cityList.js';
import { buildStatusSql, buildVisibilitySql } from '../content/visibility.js';
import { detachMedia } from '../media/attachments.js';
import { addCoverUrls, attachCover, buildCoverSql, type CoverRow } from '../media/cover.js';
import { buildIsSavedSql } from '../saved/queries.js';
import { buildAuthorSql, toAuthor, type AuthorRow } from '../users/author.js';
import type { Shop, ShopInput, ShopQuery, ShopSummary } from './schemas.js';
import { buildMarketSearchVector } from './searchVector.js';

type SummaryRow = Omit<CoverRow<ShopSummary>, 'city'> & { cityId: string };
type ShopRow = SummaryRow & Pick<Shop, 'description' | 'isSaved'> & { owner: AuthorRow };
type ShopValues = ShopInput & Pick<Shop, 'id' | 'ownerId'>;

export const SHOP_STATUS_SQL = buildStatusSql(
  's',
  "CASE WHEN s.closed THEN 'closed' ELSE 'open' END",
);

const SUMMARY_COLUMNS_SQL = `s.id, s.author_id AS "ownerId", s.name, s.city_id AS "cityId",
  s.created_at AS "createdAt", ${SHOP_STATUS_SQL} AS status, ${buildCoverSql('s.id')},
  (SELECT count(*)::integer FROM listings
   WHERE shop_id = s.id AND status = 'active' AND NOT hidden) AS "itemCount"`;

function toShopSummary(config: Config, { cityId, ...row }: SummaryRow): ShopSummary {
  return { ...addCoverUrls(config, row), city: findCity(cityId) };
}

export async function listShops({ database, config, viewer }: ViewerContext, query: ShopQuery) {
  const values: unknown[] = [viewer?.id];
  const filtersSql = buildFiltersSql(values, {
    's.author_id =': query.ownerId,
    's.city_id =': query.cityId,
  });
  const list: FilteredList = {
    table: 'shops',
    alias: 's',
    columnsSql: SUMMARY_COLUMNS_SQL,
    keysSql: 's.id, s.created_at AS "createdAt"',
    scopeSql: `${buildVisibilitySql('s')} AND NOT s.closed AND ${filtersSql}`,
    filter: buildSearchFilter(values, query.q),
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
  return mapPage(page, (row) => toShopSummary(config, row));
}

export async function getShop(context: ViewerContext, id: string): Promise<Shop> {
  const row = await queryOptionalRow<ShopRow>(
    context.database,
    `SELECT ${SUMMARY_COLUMNS_SQL}, s.description, ${buildAuthorSql('s.author_id')} AS owner,
       ${buildIsSavedSql('s.id')} AS "isSaved"
     FROM shops s WHERE ${buildVisibilitySql('s')} AND s.id = $2`,
    [context.viewer?.id, id],
  );
  const { description, owner, isSaved, ...summary } = requireFound(row, 'shop');
  return {
    ...toShopSummary(context.config, summary),
    description,
    owner: toAuthor(context.config, owner),
    isSaved,
  };
}

function toColumnValues({ id, name, description, cityId }: ShopValues) {
  return [id, name, description, cityId, buildMarketSearchVector(cityId, name, description)];
}

export async function insertShop(transaction: Queryable, shop: ShopValues): Promise<void> {
  const { rowCount } = await runStatement(
    transaction,
    `INSERT INTO shops (id, name, description, city_id, search_vector, author_id)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (author_id) DO NOTHING`,
    [...toColumnValues(shop), shop.ownerId],
  );
  if (rowCount === 0) throw new ApiError(409, 'shop_exists', 'This account already has a shop');
  await attachCover(transaction, shop, shop.ownerId);
}

export async function updateShop(transaction: Queryable, shop: ShopValues): Promise<void> {
  await runStatement(
    transaction,
    'UPDATE shops SET name = $2, description = $3, city_id = $4, search_vector = $5 WHERE id = $1',
    toColumnValues(shop),
  );
  await attachCover(transaction, shop, shop.ownerId);
}

/** The description and the cover are where an owner publishes contact details. */
export async function closeShopOfUser(transaction: Queryable, userId: string): Promise<void> {
  const shop = await queryOptionalRow<{ id: string }>(
    transaction,
    `UPDATE shops SET closed = true, description = '', search_vector = ''
     WHERE author_id = $1 RETURNING id`,
    [userId],
  );
  if (shop) await detachMedia(transaction, shop.id);
}
