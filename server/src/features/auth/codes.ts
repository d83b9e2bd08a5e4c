import { randomInt } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../clock.js';
import type { Dependencies } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryOptionalRow, runStatement } from '../../database/query.js';
import { ApiError, RateLimitError } from '../../http/errors.js';
import type { Language } from '../../http/language.js';
import { computeKeyedHash } from '../../keyedHash.js';
import { hashEmail } from '../users/email.js';
import { buildCodeMail } from './codeMail.js';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const RESEND_COOLDOWN_MS = MINUTE_MS;
const MAX_ATTEMPTS = 5;

function hashCode({ config }: Dependencies, email: string, code: string): Buffer {
  return computeKeyedHash(config, 'code', `${email}:${code}`);
}

function getExpiryCutoff({ clock }: Dependencies): Date {
  return addMilliseconds(clock.now(), -CODE_LIFETIME_MS);
}

/** Throws 429 if the email's previous code is too recent. */
export async function assertCooldownElapsed({ database, clock }: Dependencies, emailHash: Buffer) {
  const previous = await queryOptionalRow<{ sentAt: string }>(
    database,
    'SELECT sent_at AS "sentAt" FROM sign_in_codes WHERE email_hash = $1',
    [emailHash],
  );
  if (!previous) return;
  const remainingMs = Date.parse(previous.sentAt) + RESEND_COOLDOWN_MS - clock.now().getTime();
  if (remainingMs > 0) throw new RateLimitError(remainingMs, 'code_cooldown');
}

/**
 * Replaces the email's previous code, or throws 429 if a concurrent request just did. The code has
 * no attempts until it is sent: a failed request is not rate-limited, so it must allow no guess.
 */
async function storeCode({ database, clock }: Dependencies, emailHash: Buffer, codeHash: Buffer) {
  const now = clock.now();
  const { rowCount } = await runStatement(
    database,
    `INSERT INTO sign_in_codes (email_hash, code_hash, remaining_attempts, sent_at)
     VALUES ($1, $2, 0, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, remaining_attempts = 0, sent_at = $3
     WHERE sign_in_codes.sent_at <= $4`,
    [emailHash, codeHash, now, addMilliseconds(now, -RESEND_COOLDOWN_MS)],
  );
  if (rowCount === 0) throw new RateLimitError(RESEND_COOLDOWN_MS, 'code_cooldown');
}

export async function sendCode(context: Dependencies, email: string, language: Language) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const emailHash = hashEmail(context.config, email);
  const codeHash = hashCode(context, email, code);
  await storeCode(context, emailHash, codeHash);
  try {
    await context.mailer.sendMail(
      buildCodeMail(email, language, code, CODE_LIFETIME_MS / MINUTE_MS),
    );
  } catch (error) {
    context.logger.error({ err: error }, 'Cannot send mail through SMTP_URL');
    // Without the row there is no cooldown, so the user can retry at once.
    await runStatement(context.database, 'DELETE FROM sign_in_codes WHERE email_hash = $1', [
      emailHash,
    ]);
    throw new ApiError(503, 'mail_unavailable', 'The code could not be sent; try again');
  }
  await runStatement(
    context.database,
    'UPDATE sign_in_codes SET remaining_attempts = $3 WHERE email_hash = $1 AND code_hash = $2',
    [emailHash, codeHash, MAX_ATTEMPTS],
  );
}

/**
 * Counts one attempt, and deletes the code if it matches. The row stays locked until `transaction`
 * ends, so concurrent attempts are counted one by one. Commit also when this returns false.
 */
export async function consumeCode(
  transaction: Queryable,
  context: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<boolean> {
  const emailHash = hashEmail(context.config, email);
  const attempt = await queryOptionalRow<{ isMatch: boolean }>(
    transaction,
    `UPDATE sign_in_codes SET remaining_attempts = remaining_attempts - 1
     WHERE email_hash = $1 AND remaining_attempts > 0 AND sent_at > $2
     RETURNING code_hash = $3 AS "isMatch"`,
    [emailHash, getExpiryCutoff(context), hashCode(context, email, code)],
  );
  if (!attempt?.isMatch) return false;
  await runStatement(transaction, 'DELETE FROM sign_in_codes WHERE email_hash = $1', [emailHash]);
  return true;
}

export async function deleteExpiredCodes(context: Dependencies): Promise<void> {
  await runStatement(context.database, 'DELETE FROM sign_in_codes WHERE sent_at <= $1', [
    getExpiryCutoff(context),
  ]);
}
