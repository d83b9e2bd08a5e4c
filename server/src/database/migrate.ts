import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations in one transaction and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Each feature has its own range of numbers, so a new file can sort before an applied one.
    checkOrder: false,
    log: () => undefined,
  });
  return migrations.map((migration) => migration.name);
}
