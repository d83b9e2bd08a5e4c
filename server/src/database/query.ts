import { createHash } from 'node:crypto';
import type { QueryConfig, QueryResultRow } from 'pg';
import type { Queryable } from './pool.js';

type Statement = string | QueryConfig;

/**
 * Names the statement, so that each connection parses it once and PostgreSQL may reuse a generic
 * plan. Use it only if the best plan is the same for all parameter values, which excludes optional
 * filters on indexed columns. `sql` must come from a fixed set: a connection keeps every statement.
 */
export function prepareStatement(sql: string): QueryConfig {
  return { name: createHash('sha256').update(sql).digest('base64url'), text: sql };
}

export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await database.query<Row>(sql, values)).rows;
}

/** Returns the first row, or undefined when there is none. */
export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row | undefined> {
  return (await queryRows<Row>(database, sql, values))[0];
}

/** For a statement that always returns a row, such as `INSERT ... RETURNING` or an aggregate. */
export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: Statement,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Query returned no row: ${typeof sql === 'string' ? sql : sql.text}`);
  return row;
}
