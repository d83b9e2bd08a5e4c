import type { QueryResult, QueryResultRow } from 'pg';
import type { Queryable } from './pool.js';

const statementNames = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

/**
 * Runs `sql` as a prepared statement, which each connection parses and plans once. A connection
 * keeps every statement, so `sql` must come from a fixed set: pass all input in `values`.
 */
export function runStatement<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<QueryResult<Row>> {
  return database.query<Row>({ name: getStatementName(sql), text: sql, values });
}

export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  return (await runStatement<Row>(database, sql, values)).rows;
}

/** Returns the first row, or undefined when there is none. */
export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values?: unknown[],
): Promise<Row | undefined> {
  return (await queryRows<Row>(database, sql, values))[0];
}

/** For a statement that always returns a row, such as `INSERT ... RETURNING` or an aggregate. */
export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  sql: string,
  values?: unknown[],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, sql, values);
  if (!row) throw new Error(`Query returned no row: ${sql}`);
  return row;
}
