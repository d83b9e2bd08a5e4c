import { createHash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '../clock.js';
import type { Queryable } from '../database/pool.js';
import { queryOptionalRow, runStatement } from '../database/query.js';

/** A session expires after this long without use. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** The account that sent the request. */
export interface Viewer {
  id: string;
  role: 'member' | 'moderator';
  banned: boolean;
  sessionId: string;
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string, now: Date) {
  const token = randomBytes(32).toString('base64url');
  await runStatement(
    database,
    'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [hashToken(token), userId, addMilliseconds(now, SESSION_LIFETIME_MS)],
  );
  return token;
}

/** Also extends the session, at most once a day. */
export async function findViewerByToken(
  database: Queryable,
  token: string,
  now: Date,
): Promise<Viewer | null> {
  const row = await queryOptionalRow<Viewer & { expiresAt: string }>(
    database,
    `SELECT u.id, u.role, u.banned, s.id AS "sessionId", s.expires_at AS "expiresAt"
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = $1 AND s.expires_at > $2 AND u.deleted_at IS NULL`,
    [hashToken(token), now],
  );
  if (!row) return null;

  const { expiresAt, ...viewer } = row;
  const extendedExpiry = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (extendedExpiry.getTime() - Date.parse(expiresAt) > DAY_MS) {
    await runStatement(database, 'UPDATE sessions SET expires_at = $2 WHERE id = $1', [
      viewer.sessionId,
      extendedExpiry,
    ]);
  }
  return viewer;
}
