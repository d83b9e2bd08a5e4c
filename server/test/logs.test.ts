import { expect, test } from 'vitest';
import { connectSocket, getMessagesPath, openConversation, postMessage } from './support/chat.js';
import { uploadImage } from './support/fixtures.js';
import { spawnServer } from './support/serverProcess.js';
import { startTestServer } from './support/testServer.js';

const EMAIL = 'lan@example.com';
const TEXT = 'confidential';

const { context, database, inbox, createMember } = await startTestServer();

test('the log holds no token, code, email, signature or text, also after failures', async () => {
  const server = await spawnServer(context.config);
  await server.guest.post('/auth/code').send({ email: EMAIL }).expect(200);
  const [{ code }] = inbox.listMails(EMAIL);
  const verification = server.guest.post('/auth/verify').send({ email: EMAIL, code });
  const { token } = (await verification.expect(200)).body;
  const member = { token, api: server.createClient({ token }) };

  const conversation = await openConversation(member, await createMember());
  const messagesPath = getMessagesPath(conversation);
  const { sendMessage } = await connectSocket(server.url, member);
  await sendMessage(conversation, { text: TEXT });
  const { url: imageUrl } = await uploadImage(member, 'chat');
  const message = await postMessage(member, conversation, { text: TEXT, imageUrl });
  const signedUrl = new URL(message.imageUrl);
  await server.guest.get(signedUrl.pathname + signedUrl.search).expect(200);
  await server.guest.get('/threads').query({ q: TEXT }).expect(200);

  await member.api.post(messagesPath).type('json').send(`{"text": ${TEXT}}`).expect(400);
  // PostgreSQL quotes the failing row in the error of a constraint.
  await database.query('ALTER TABLE messages ADD CONSTRAINT refuse_all CHECK (false) NOT VALID');
  await member.api.post(messagesPath).send({ text: TEXT }).expect(500);
  expect((await sendMessage(conversation, { text: TEXT })).error.status).toBe(500);
  await server.stop('SIGTERM');

  const log = server.logLines.join('\n');
  expect(log).toMatch(/Request failed[^]*Socket event failed/);
  for (const secret of [token, EMAIL, TEXT, signedUrl.searchParams.get('signature')]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
}, 180_000);
