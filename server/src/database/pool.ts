import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '../clock.js';

export type Database = pg.Pool;
/** The pool or a transaction's connection. Query functions take this as their first parameter. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows hold times as the API does: `date` as YYYY-MM-DD and `timestamptz` as ISO 8601 in UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text: string) => text);
types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());

export function createPool(connectionString: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10 * SECOND_MS,
    // Compiling a query with many subqueries takes far longer than running one page of it.
    options: '-c jit=off',
  });
  // Without listeners, a dropped connection ends the process. The pool replaces the connection.
  pool.on('error', (error) => logger.debug({ err: error }, 'Idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return pool;
}
