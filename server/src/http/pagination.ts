import pg from 'pg';
import { z } from 'zod';
import { addParameter } from '../database/parameters.js';
import type { Queryable } from '../database/pool.js';
import { queryRows } from '../database/query.js';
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

/** For a statement that has to apply the page's order and cursor in a subquery too. */
export interface PageOrder {
  /** The placeholder for the number of rows that a page reads. */
  rowCountSql: string;
  /** Whether a row of the alias `page` follows the cursor. */
  cursorSql: string;
  /** The first rows of `selectSql` after the cursor, in order; by default, as many as a page reads. */
  buildRowsSql: (selectSql: string, rowCountSql?: string) => string;
}

interface PageStatement<Row> {
  /** A SELECT without ORDER BY or LIMIT. */
  sql: string | ((order: PageOrder) => string);
  values: unknown[];
  /** Output columns of `sql` that are never null and together unique. Index them in this order. */
  orderBy: (keyof Row & string)[];
  direction: 'ASC' | 'DESC';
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
  { sql, values, orderBy, direction }: PageStatement<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = orderBy.map((column) => `page."${column}"`);
  const pageValues = [...values];
  const rowCountSql = `${addParameter(pageValues, limit + 1)}::bigint`;
  const keys = cursor ? decodeCursor(cursor, columns.length) : [];
  const keysSql = keys.map((key) => addParameter(pageValues, key)).join();
  const cursorSql = cursor
    ? `(${columns.join()}) ${direction === 'ASC' ? '>' : '<'} (${keysSql})`
    : 'true';
  const orderSql = columns.map((column) => `${column} ${direction}`).join();

  const buildRowsSql = (selectSql: string, limitSql = rowCountSql) =>
    `SELECT * FROM (${selectSql}) page WHERE ${cursorSql} ORDER BY ${orderSql} LIMIT ${limitSql}`;
  const selectSql = typeof sql === 'string' ? sql : sql({ rowCountSql, cursorSql, buildRowsSql });
  const cursorJsonSql = `to_json(ARRAY[${columns.map((column) => `${column}::text COLLATE "C"`).join()}])::text`;

  const rows = await queryRows<Row & { cursorJson?: string }>(
    database,
    `SELECT *, ${cursorJsonSql} AS "cursorJson" FROM (${buildRowsSql(selectSql)}) page`,
    pageValues,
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
