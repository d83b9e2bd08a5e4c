import { createHash, randomUUID } from 'node:crypto';
import type { Request } from 'express';
import { z } from 'zod';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import type { Context, MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryRow, runStatement } from '../../database/query.js';
import { runTransaction } from '../../database/transaction.js';
import { idSchema } from '../../http/validation.js';

const KEY_RETENTION_MS = 30 * DAY_MS;

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': idSchema
    .optional()
    .meta({ description: 'A UUID per draft. A repeat with the same body stores nothing new.' }),
});

interface CreateRequest extends MemberContext {
  request: Request;
  headers: z.output<typeof idempotencyHeadersSchema>;
  body: unknown;
}

/**
 * Runs `insert` in a transaction with a new id, and returns that id. A repeat of the request (the
 * same key, path and body) waits for the first, skips `insert` and returns the same id. A changed
 * body is a new request, so that text edited after a timeout is not discarded.
 */
export function createOnce(
  { database, viewer, request, headers, body }: CreateRequest,
  insert: (transaction: Queryable, id: string) => Promise<void>,
): Promise<string> {
  const newId = randomUUID();
  const requestHash = createHash('sha256')
    .update(JSON.stringify([headers['idempotency-key'] ?? newId, request.path, body]))
    .digest();

  return runTransaction(database, async (transaction) => {
    const { id } = await queryRow<{ id: string }>(
      transaction,
      `INSERT INTO idempotency_keys (user_id, request_hash, resource_id) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, request_hash) DO UPDATE SET created_at = now()
       RETURNING resource_id AS id`,
      [viewer.id, requestHash, newId],
    );
    if (id === newId) await insert(transaction, id);
    return id;
  });
}

export async function deleteExpiredIdempotencyKeys({ database, clock }: Context): Promise<void> {
  await runStatement(database, 'DELETE FROM idempotency_keys WHERE created_at < $1', [
    addMilliseconds(clock.now(), -KEY_RETENTION_MS),
  ]);
}
