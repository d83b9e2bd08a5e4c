import type { MemberContext } from '../../context.js';
import { runStatement } from '../../database/query.js';
import { runTransaction } from '../../database/transaction.js';
import { copyOpenReportsToAuthors } from '../moderation/reports.js';
import { lockOwnContent } from './lockContent.js';
import type { Target } from './schemas.js';

/** The table's `delete_references` trigger removes the row's images, saves and reports. */
export function deleteOwnContent(context: MemberContext, target: Target): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const content = await lockOwnContent(transaction, context, target);
    await copyOpenReportsToAuthors(transaction, context, content);
    await runStatement(transaction, `DELETE FROM ${content.table} WHERE id = $1`, [
      target.targetId,
    ]);
  });
}
