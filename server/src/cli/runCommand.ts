import { loadDatabaseUrl } from '../config.js';
import { createPool, type Database } from '../database/pool.js';
import { createLogger } from '../logger.js';

function formatError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(formatError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs a command-line entry point. A failure prints one message and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(formatError(error));
    process.exit(1);
  }
}

/** Like `runCommand`, with a pool on `DATABASE_URL` that is closed afterwards. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const database = createPool(loadDatabaseUrl(process.env), createLogger('warn'));
    await command(database);
    await database.end();
  });
}
