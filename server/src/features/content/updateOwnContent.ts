import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { runTransaction } from '../../database/transaction.js';
import { lockOwnContent } from './lockContent.js';
import type { TargetType } from './schemas.js';
import { lockActiveAccount } from '../users/lockActiveAccount.js';

/** Runs `update` if the viewer is the author of the row `params.id` and still has an account. */
export function updateOwnContent(
  context: MemberContext & { params: { id: string } },
  targetType: TargetType,
  update: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockActiveAccount(transaction, context.viewer.id);
    await lockOwnContent(transaction, context, { targetType, targetId: context.params.id });
    await update(transaction);
  });
}
