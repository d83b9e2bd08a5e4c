import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow } from '../../database/query.js';
import { requireFound } from '../../http/errors.js';

/** Keeps a write that overlaps the account's deletion from storing personal data again. */
export async function lockActiveAccount(transaction: Queryable, userId: string): Promise<void> {
  const account = await queryOptionalRow(
    transaction,
    'SELECT FROM users WHERE id = $1 AND deleted_at IS NULL FOR KEY SHARE',
    [userId],
  );
  requireFound(account, 'account');
}
