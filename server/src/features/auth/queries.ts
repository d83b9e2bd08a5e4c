import { randomInt } from 'node:crypto';
import type { Config } from '../../config.js';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryRow, runStatement } from '../../database/query.js';
import { hashEmail } from '../users/email.js';

/** Returns the account's id. A ban left on the email by a deleted account moves to the new one. */
export async function findOrCreateUser(transaction: Queryable, config: Config, email: string) {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `WITH previous_ban AS (
       UPDATE users SET banned_email_hash = NULL WHERE banned_email_hash = $2 RETURNING id
     )
     INSERT INTO users (email, display_name, needs_display_name, banned)
     VALUES ($1, $3, true, EXISTS (SELECT FROM previous_ban))
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id`,
    [email, hashEmail(config, email), `Hasu ${randomInt(1000, 10_000)}`],
  );
  return id;
}

export async function deleteSession(database: Queryable, sessionId: string): Promise<void> {
  await runStatement(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteSessionsOfUser(database: Queryable, userId: string): Promise<void> {
  await runStatement(database, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
}

export async function deleteExpiredSessions({ database, clock }: Context): Promise<void> {
  await runStatement(database, 'DELETE FROM sessions WHERE expires_at <= $1', [clock.now()]);
}
