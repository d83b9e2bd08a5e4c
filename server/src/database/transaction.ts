import type { PoolClient } from 'pg';
import type { Database } from './pool.js';

/**
 * Commits when `callback` resolves and rolls back when it throws. `callback` must query only
 * through `transaction`: waiting for a second connection can exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
