import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/clock.js';
import { startTestServer } from './support/testServer.js';

const { guest, inbox, clock, context, database, createClient, createMember } =
  await startTestServer({ settings: { LOG_LEVEL: 'silent' } });

const createEmail = () => `${randomUUID()}@example.com`;
const postCode = (email, language?) => guest.post('/auth/code').send({ email, language });
const verifyCode = (credentials) => guest.post('/auth/verify').send(credentials);
const changeCode = ({ email, code }) => ({ email, code: code === '000000' ? '000001' : '000000' });

async function requestCode(email = createEmail()) {
  await postCode(email).expect(200);
  return { email, code: inbox.listMails(email)[0].code };
}

test('signs in a new member with the mailed code', async () => {
  const credentials = await requestCode();
  const { body } = await verifyCode(credentials).expect(200);

  expect(body.user).toMatchObject({ email: credentials.email, needsDisplayName: true });
  await createClient(body.token).get('/me').expect(200, body.user);
});

test('ignores the case, width and surrounding spaces of an email', async () => {
  const member = await createMember();
  await postCode(` ${member.email.toUpperCase().replace('@', '＠')} `).expect(200);
  const { code } = inbox.listMails(member.email)[0];

  const { body } = await verifyCode({ email: member.email, code }).expect(200);
  expect(body.user.id).toBe(member.id);
});

test('accepts a pasted code with spaces', async () => {
  const { email, code } = await requestCode();
  await verifyCode({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` }).expect(200);
});

test.each(['lan', 'lan@gmail', 'a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com'])(
  'rejects the email %j',
  async (email) => {
    const { body } = await postCode(email).expect(400);
    expect(body.fieldErrors).toEqual({ email: 'invalid' });
  },
);

test.each([
  ['vi', 'mã đăng nhập'],
  ['ja', 'ログインコード'],
])('writes the mail in %s', async (language, expectedSubject) => {
  const email = createEmail();
  await postCode(email, language);
  expect(inbox.listMails(email)[0].subject).toContain(expectedSubject);
});

test('responds alike whether or not the account exists', async () => {
  const existing = await postCode((await createMember()).email);
  await postCode(createEmail()).expect(existing.status, existing.body);
});

test('answers a wrong code with 401 invalid_code', async () => {
  const { body } = await verifyCode(changeCode(await requestCode())).expect(401);
  expect(body.code).toBe('invalid_code');
});

test('accepts a code once, also under concurrent requests', async () => {
  const credentials = await requestCode();
  const responses = await Promise.all([1, 2, 3, 4].map(() => verifyCode(credentials)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i concurrent wrong attempts, answers the right code with %i', async (length, status) => {
  const credentials = await requestCode();
  await Promise.all(Array.from({ length }, () => verifyCode(changeCode(credentials))));
  await verifyCode(credentials).expect(status);
});

test('rejects a code after 10 minutes', async () => {
  const credentials = await requestCode();
  clock.advance(10 * MINUTE_MS);
  await verifyCode(credentials).expect(401);
});

test('refuses to resend during the cooldown, and keeps the first code valid', async () => {
  const credentials = await requestCode();
  const { body } = await postCode(credentials.email).expect(429);

  expect(body).toMatchObject({ code: 'code_cooldown', retryAfterSeconds: expect.any(Number) });
  await verifyCode(credentials).expect(200);
});

test('sends at most 10 codes an hour to one email', async () => {
  const email = createEmail();
  for (let index = 0; index < 10; index++) {
    await requestCode(email);
    clock.advance(MINUTE_MS);
  }
  expect((await postCode(email).expect(429)).body.code).toBe('rate_limited');
});

test('allows an immediate retry after an SMTP failure', async () => {
  const email = createEmail();
  vi.spyOn(context.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  expect((await postCode(email).expect(503)).body.code).toBe('mail_unavailable');
  await verifyCode(await requestCode(email)).expect(200);
});

test('requests that fail during an SMTP outage do not use up the hourly limit', async () => {
  const email = createEmail();
  const sendMail = vi.spyOn(context.mailer, 'sendMail');
  for (let count = 0; count < 11; count++) {
    sendMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await postCode(email).expect(503);
  }
  await verifyCode(await requestCode(email)).expect(200);
});

test('does not accept a code that SMTP has not accepted yet', async () => {
  const email = createEmail();
  let status;
  vi.spyOn(context.mailer, 'sendMail').mockImplementationOnce(async ({ text }) => {
    ({ status } = await verifyCode({ email, code: text.match(/\d{6}/)[0] }));
    throw new Error('ETIMEDOUT');
  });

  await postCode(email).expect(503);
  expect(status).toBe(401);
});

test('stores neither codes nor tokens in plain text', async () => {
  const { code } = await requestCode();
  const { token } = await createMember();
  const { rows } = await database.query(
    'SELECT code_hash AS hash FROM sign_in_codes UNION ALL SELECT token_hash FROM sessions',
  );
  expect(rows.filter(({ hash }) => hash.includes(code) || hash.includes(token))).toEqual([]);
});

test('signing out revokes only that token', async () => {
  const member = await createMember();
  const { body: otherSession } = await verifyCode(await requestCode(member.email));

  await member.api.post('/auth/signout').expect(204);
  await member.api.get('/me').expect(401);
  await createClient(otherSession.token).get('/me').expect(200);
});

test('a session expires after 90 days without use, and use extends it', async () => {
  const [active, idle] = [await createMember(), await createMember()];
  clock.advance(60 * DAY_MS);
  await active.api.get('/me');
  clock.advance(30 * DAY_MS);

  await active.api.get('/me').expect(200);
  await idle.api.get('/me').expect(401);
});

test('a ban stays on the email after the account is deleted', async () => {
  const member = await createMember({ banned: true });
  await member.api.delete('/me').expect(204);

  const { body } = await verifyCode(await requestCode(member.email));
  expect(body.user.banned).toBe(true);
});

test('requests during the cooldown do not use up the hourly limit', async () => {
  const { email } = await requestCode();
  for (let count = 0; count < 11; count++) await postCode(email).expect(429);
  clock.advance(MINUTE_MS);
  await postCode(email).expect(200);
});
