import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { callApi } from './callApi';
import { runSql } from './runSql';
import type { TestServer } from './startServer';

const MAIL_TIMEOUT_MS = 15_000;
const MAIL_POLL_INTERVAL_MS = 50;

/** The body of `POST /auth/verify`, which the app stores under the key `session`. */
export interface Session {
  token: string;
  user: { id: string; displayName: string; email: string };
}

/** Waits for a mail to `email` and returns the code in the newest one. */
export async function readSignInCode(server: TestServer, email: string): Promise<string> {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(`${server.inboxUrl}/messages?to=${encodeURIComponent(email)}`);
    const [newestMail] = (await response.json()) as { code: string | null }[];
    if (newestMail?.code) return newestMail.code;
    await sleep(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(`No sign-in code reached ${email} within ${MAIL_TIMEOUT_MS} ms`);
}

/** Signs in over HTTP with the emailed code, which creates the account if it is new. */
export async function signIn(server: TestServer, email: string): Promise<Session> {
  await callApi(server, 'POST /auth/code', { body: { email } });
  const code = await readSignInCode(server, email);
  return callApi<Session>(server, 'POST /auth/verify', { body: { email, code } });
}

async function updateUser(
  server: TestServer,
  { token, user }: Session,
  assignment: string,
  values: unknown[] = [],
): Promise<Session> {
  await runSql(server, `UPDATE users SET ${assignment} WHERE id = $1`, [user.id, ...values]);
  return { token, user: await callApi<Session['user']>(server, 'GET /me', { token }) };
}

export async function createMember(server: TestServer, displayName = 'Minh Anh'): Promise<Session> {
  const session = await signIn(server, `${randomUUID()}@example.com`);
  return updateUser(server, session, 'display_name = $2', [displayName]);
}

export async function createModerator(
  server: TestServer,
  displayName = 'Thu Hà',
): Promise<Session> {
  return updateUser(server, await createMember(server, displayName), "role = 'moderator'");
}
