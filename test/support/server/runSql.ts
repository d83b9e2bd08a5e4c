import { Client, type QueryResultRow } from 'pg';
import type { TestServer } from './startServer';

/** Runs one statement on the server's database, to arrange or check what the API cannot. */
export async function runSql<Row extends QueryResultRow>(
  server: TestServer,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(server.databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}
