import type { Queryable } from '../../database/pool.js';
import { runStatement } from '../../database/query.js';
import type { LockedContent } from '../content/lockContent.js';
import { notifyUser } from '../notifications/notifyUser.js';

/** Hides or restores `content` and tells its author. Returns false if nothing changed. */
export async function setHidden(
  transaction: Queryable,
  { table, targetType, targetId, authorId }: LockedContent,
  event: 'hidden' | 'auto_hidden' | 'restored',
): Promise<boolean> {
  const { rowCount } = await runStatement(
    transaction,
    `UPDATE ${table} SET hidden = $2 WHERE id = $1 AND hidden <> $2`,
    [targetId, event !== 'restored'],
  );
  if (rowCount === 0) return false;
  await notifyUser(transaction, { userId: authorId, event, targetType, targetId });
  return true;
}
