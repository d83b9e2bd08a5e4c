import type { QueryResultRow } from 'pg';
import type { Queryable } from './pool.js';

export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await database.query<Row>(sql, values)).rows;
}

/** Returns the first row, or undefined when there is none. */
export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  return (await queryRows<Row>(database, sql, values))[0];
}

/** For a statement that always returns a row, such as `INSERT ... RETURNING` or an aggregate. */
export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Query returned no row: ${sql}`);
  return row;
}
