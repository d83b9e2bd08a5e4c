import type { Context } from '../../context.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { runTransaction } from '../../database/transaction.js';
import { deleteUnusedMediaOfOwner } from '../media/cleanup.js';
import { DELETED_USER_NAME } from './author.js';
import { hashEmail } from './email.js';

/** Empties the user's row, which stays as the author of their posts, and calls every feature. */
export async function deleteAccount(
  context: Omit<Context, 'socketServer'>,
  userId: string,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const user = await queryOptionalRow<{ email: string }>(
      transaction,
      'SELECT email FROM users WHERE id = $1 AND deleted_at IS NULL FOR UPDATE',
      [userId],
    );
    if (!user) return;

    for (const feature of context.features) await feature.deleteAccountData?.(transaction, userId);
    await runStatement(
      transaction,
      `UPDATE users SET
         deleted_at = now(), email = NULL, display_name = $2, bio = '', role = 'member',
         city_id = NULL, country = NULL, discoverable = false, approx_lat = NULL, approx_lng = NULL,
         banned_email_hash = CASE WHEN banned THEN $3::bytea END
       WHERE id = $1`,
      [userId, DELETED_USER_NAME, hashEmail(context.config, user.email)],
    );
  });

  // The account is gone by now, so a storage fault must not fail the request.
  await deleteUnusedMediaOfOwner(context, userId).catch((error: unknown) => {
    context.logger.error({ err: error, userId }, "Cannot delete a deleted account's images");
  });
}
