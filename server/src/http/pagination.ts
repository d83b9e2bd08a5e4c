import pg from 'pg';
import { z } from 'zod';
import type { Queryable } from '../database/pool.js';
import { prepareStatement, queryRows } from '../database/query.js';
import { ValidationError } from './errors.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const DATA_EXCEPTION_CLASS = '22';

/** A list route's query schema extends this one with its filters. */
export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional().meta({ description: "The previous page's nextCursor" }),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(id: string, itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

interface PageStatement<Row> {
  /** A SELECT without ORDER BY or LIMIT, or several to merge, each of which reads only one page. */
  sql: string | string[];
  values: unknown[];
  /** Output columns of `sql` that are never null and together unique. Index them in this order. */
  orderBy: (keyof Row & string)[];
  direction: 'ASC' | 'DESC';
  /** See `prepareStatement` for when this is safe. */
  isPrepared?: boolean;
}

function decodeCursor(cursor: string, keyCount: number): string[] {
  try {
    const keys: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(z.string()).length(keyCount).parse(keys);
  } catch {
    throw new ValidationError({ cursor: 'invalid' });
  }
}

function isDataException(error: unknown): boolean {
  return error instanceof pg.DatabaseError && !!error.code?.startsWith(DATA_EXCEPTION_CLASS);
}

/**
 * Runs one keyset page of `sql`. The cursor holds the last row's sort keys as PostgreSQL's own
 * text, so timestamps keep their microseconds.
 */
export async function queryPage<Row extends object>(
  database: Queryable,
  { sql, values, orderBy, direction, isPrepared }: PageStatement<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = orderBy.map((column) => `page.${pg.escapeIdentifier(column)}`);
  const keys = cursor ? decodeCursor(cursor, columns.length) : [];
  const placeholders = keys.map((_key, index) => `$${values.length + index + 1}`);
  const operator = direction === 'ASC' ? '>' : '<';

  const buildPageSql = (select: string, filterSql = '') => `
    FROM (${select}) page ${filterSql}
    ORDER BY ${columns.map((column) => `${column} ${direction}`).join()} LIMIT ${limit + 1}`;

  const cursorSql = cursor ? `WHERE (${columns.join()}) ${operator} (${placeholders.join()})` : '';
  const sourceSql = Array.isArray(sql)
    ? buildPageSql(
        sql.map((select) => `(SELECT * ${buildPageSql(select, cursorSql)})`).join(' UNION ALL '),
      )
    : buildPageSql(sql, cursorSql);
  const keysSql = columns.map((column) => `${column}::text`).join();
  const pageSql = `SELECT page.*, json_build_array(${keysSql})::text AS "cursorJson" ${sourceSql}`;

  const rows = await queryRows<Row & { cursorJson?: string }>(
    database,
    // A generic plan needs the limit as a literal, so only one page size is prepared.
    isPrepared && limit === DEFAULT_PAGE_SIZE ? prepareStatement(pageSql) : pageSql,
    [...values, ...keys],
  ).catch((error: unknown) => {
    // PostgreSQL rejects a cursor key that does not fit its column's type.
    throw cursor && isDataException(error) ? new ValidationError({ cursor: 'invalid' }) : error;
  });

  const items = rows.slice(0, limit);
  const nextJson = rows.length > limit ? items.at(-1)?.cursorJson : undefined;
  // JSON omits undefined, and `delete` would make the rows slow to copy.
  for (const item of items) item.cursorJson = undefined;
  return {
    items,
    nextCursor: nextJson ? Buffer.from(nextJson).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
