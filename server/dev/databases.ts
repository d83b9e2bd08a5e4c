import { randomBytes } from 'node:crypto';
import pg from 'pg';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs `sql` in the maintenance database of the server that `databaseUrl` names. */
export async function queryServer(databaseUrl: string, sql: string, values: unknown[] = []) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL to a server and a role that may create databases.',
      { cause: error },
    );
  }
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const source = templateUrl ? quoteDatabaseName(templateUrl) : "template0 ENCODING 'UTF8'";
  await queryServer(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${source}`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { rowCount } = await queryServer(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) await createDatabase(databaseUrl);
}

/** Creates a database with a random name, empty or cloned from `templateUrl`; returns its URL. */
export async function createTemporaryDatabase(serverUrl: string, templateUrl?: string) {
  const databaseUrl = replaceDatabaseName(serverUrl, `hasu_test_${randomBytes(8).toString('hex')}`);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

/** `WITH (FORCE)` would fail for an ordinary role while autovacuum is connected. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
    [getDatabaseName(databaseUrl)],
  );
  await queryServer(databaseUrl, `DROP DATABASE ${quoteDatabaseName(databaseUrl)}`);
}
