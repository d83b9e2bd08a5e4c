import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { callApi } from './callApi';
import { runSql } from './runSql';
import type { Session, TestServer } from './startServer';

const MAIL_TIMEOUT_MS = 15_000;
const MAIL_POLL_INTERVAL_MS = 50;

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

export async function createMember(server: TestServer, displayName = 'Minh Anh'): Promise<Session> {
  const { token } = await signIn(server, `${randomUUID()}@example.com`);
  const user = await callApi<Session['user']>(server, 'PUT /me', { token, body: { displayName } });
  return { token, user };
}

export async function createModerator(
  server: TestServer,
  displayName = 'Thu Hà',
): Promise<Session> {
  const { token, user } = await createMember(server, displayName);
  await runSql(server, "UPDATE users SET role = 'moderator' WHERE id = $1", [user.id]);
  return { token, user: await callApi<Session['user']>(server, 'GET /me', { token }) };
}
