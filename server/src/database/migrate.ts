import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations, or the first `count`, in one transaction; returns their names. */
export async function migrateDatabase(databaseUrl: string, count = Infinity): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => undefined,
  });
  return migrations.map((migration) => migration.name);
}
