import type { Context, ViewerContext } from '../../context.js';
import { addParameter, buildFiltersSql } from '../../database/parameters.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, queryRows, runStatement } from '../../database/query.js';
import { requireFound, ValidationError } from '../../http/errors.js';
import { buildFilteredListSql, type FilteredList } from '../../http/filteredList/index.js';
import { mapPage, queryPage } from '../../http/pagination.js';
import { buildSearchFilter } from '../../text/searchFilter.js';
import { buildSearchVector } from '../../text/textSearch.js';
import type { ContentType } from '../content/contentType.js';
import { addRegion, buildVacancySql, getPrefecture, type VacancyStatus } from '../jobs/vacancy.js';
import type { EditorialValues } from '../moderation/editorialRoutes.js';
import { buildIsSavedSql } from '../saved/queries.js';
import type { Order, OrderInput, OrderQuery } from './schemas.js';

type OrderRow = Omit<Order, 'region'>;
type OrderValues = EditorialValues<OrderInput>;

export const MAX_FIELD_COUNT = 100;

const vacancySql = buildVacancySql('o', 'VN');

export const orderContentType: ContentType = {
  type: 'order',
  table: 'labour_orders',
  summarySql: `
    SELECT o.id, o.created_by AS "authorId", o.field AS title, o.requirements AS body,
      o.created_at AS "createdAt", ${vacancySql.status} AS status, true AS "isVisible"
    FROM labour_orders o`,
};

const ORDER_COLUMNS_SQL = `o.id, o.field, o.prefecture, o.openings, o.salary_jpy AS "salaryJpy", o.deadline,
    o.requirements, o.contract_months AS "contractMonths", o.total_fee_vnd AS "totalFeeVnd",
    o.created_at AS "createdAt", ${vacancySql.status} AS status,
    ${buildIsSavedSql('o.id')} AS "isSaved",
    (
      SELECT json_build_object(
        'id', p.id, 'name', p.name, 'ratingAvg', p.rating_avg, 'ratingCount', p.rating_count
      )
      FROM places p WHERE p.id = o.place_id
    ) AS company`;

/** In the order of `toOrderValues`. */
const INPUT_COLUMNS_SQL = `field, prefecture, openings, salary_jpy, deadline, requirements,
  place_id, contract_months, total_fee_vnd, search_vector`;

function toOrderValues(order: OrderInput) {
  const { nameVi, nameJa } = getPrefecture(order.prefecture);
  return [
    order.field,
    order.prefecture,
    order.openings,
    order.salaryJpy,
    order.deadline,
    order.requirements,
    order.placeId,
    order.contractMonths,
    order.totalFeeVnd,
    buildSearchVector(order.field, nameVi, nameJa, order.requirements),
  ];
}

function buildScopeSql(values: unknown[], query: OrderQuery): string {
  const conditions = [
    vacancySql.buildStatusFilter(query.status),
    buildFiltersSql(values, {
      'o.prefecture =': query.prefecture,
      'o.salary_jpy >=': query.minSalaryJpy,
      'o.place_id =': query.placeId,
    }),
  ];
  // Implied by the status, and lets the index scan start after the expired orders.
  if (query.status === 'open') conditions.push(`o.deadline >= ${vacancySql.today}`);
  if (query.field !== undefined) {
    conditions.push(
      `o.field_key = lower(${addParameter(values, query.field)} COLLATE "vi-x-icu") COLLATE "C"`,
    );
  }
  return conditions.join(' AND ');
}

export async function listOrders({ database, clock, viewer }: ViewerContext, query: OrderQuery) {
  const values: unknown[] = [viewer?.id, clock.now()];
  const list: FilteredList = {
    table: 'labour_orders',
    alias: 'o',
    columnsSql: ORDER_COLUMNS_SQL,
    keysSql: 'o.id, o.deadline',
    scopeSql: buildScopeSql(values, query),
    filter: buildSearchFilter(values, query.q),
  };
  const page = await queryPage<OrderRow>(
    database,
    {
      sql: (order) => buildFilteredListSql(list, order),
      values,
      orderBy: ['deadline', 'id'],
      direction: query.status === 'open' ? 'ASC' : 'DESC',
    },
    query,
  );
  return mapPage(page, addRegion);
}

/** Spellings that differ only in case are one field. */
export async function listOpenOrderFields({ database, clock }: Context): Promise<string[]> {
  const rows = await queryRows<{ field: string }>(
    database,
    `SELECT field FROM (
       SELECT max(o.field) AS field FROM labour_orders o WHERE ${vacancySql.isOpen}
       GROUP BY o.field_key ORDER BY count(*) DESC, field LIMIT $1
     ) frequent_fields ORDER BY field`,
    [MAX_FIELD_COUNT, clock.now()],
  );
  return rows.map(({ field }) => field);
}

export async function getOrder({ database, clock, viewer }: ViewerContext, id: string) {
  const row = await queryOptionalRow<OrderRow>(
    database,
    `SELECT ${ORDER_COLUMNS_SQL} FROM labour_orders o WHERE o.id = $3`,
    [viewer?.id, clock.now(), id],
  );
  return addRegion(requireFound(row, 'order'));
}

/** Keeps the company from being deleted until `transaction` ends. */
async function lockCompany(transaction: Queryable, { placeId }: OrderInput): Promise<void> {
  if (!placeId) return;
  const company = await queryOptionalRow(
    transaction,
    `SELECT FROM places WHERE id = $1 AND category = 'labour_export' FOR KEY SHARE`,
    [placeId],
  );
  if (!company) throw new ValidationError({ placeId: 'invalid_company' });
}

export async function insertOrder(transaction: Queryable, order: OrderValues): Promise<void> {
  await lockCompany(transaction, order);
  await runStatement(
    transaction,
    `INSERT INTO labour_orders (id, created_by, ${INPUT_COLUMNS_SQL})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [order.id, order.moderatorId, ...toOrderValues(order)],
  );
}

export async function updateOrder(transaction: Queryable, order: OrderValues): Promise<void> {
  await lockCompany(transaction, order);
  await runStatement(
    transaction,
    `UPDATE labour_orders SET (${INPUT_COLUMNS_SQL}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     WHERE id = $1`,
    [order.id, ...toOrderValues(order)],
  );
}

export async function updateOrderStatus(database: Queryable, id: string, status: VacancyStatus) {
  await runStatement(database, 'UPDATE labour_orders SET closed = $2 WHERE id = $1', [
    id,
    status === 'closed',
  ]);
}
