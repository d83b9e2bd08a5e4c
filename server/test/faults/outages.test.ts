import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectSocket, createPair, POLL_OPTIONS, postMessage } from '../support/chat.js';
import { createThread, THREAD_INPUT } from '../support/fixtures.js';
import { spawnServer } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

vi.setConfig({ testTimeout: 180_000 });

const { context, inbox, createMember } = await startTestServer();
const { DATABASE_URL, SMTP_URL } = context.config;

/** A TCP proxy for `targetUrl`. While it is down, it closes every open and new connection. */
async function startProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let isDown = false;
  const listener = createServer((socket) => {
    if (isDown) return socket.destroy();
    sockets.add(socket);
    const upstream = connect(Number(target.port) || defaultPort, target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  function setDown(value: boolean) {
    isDown = value;
    if (isDown) sockets.forEach((socket) => socket.destroy());
  }
  return { url: url.href, setDown };
}

const waitForHealth = (server, status) =>
  expect.poll(async () => (await server.guest.get('/health')).status, POLL_OPTIONS).toBe(status);

test('refuses writes during a PostgreSQL outage, and accepts them after it', async () => {
  const proxy = await startProxy(DATABASE_URL, 5432);
  const server = await spawnServer(context.config, { DATABASE_URL: proxy.url });
  const api = server.createClient(await createMember());
  await createThread({ api });

  proxy.setDown(true);
  await waitForHealth(server, 503);
  // A 401 would sign the member out.
  await api.post('/threads').send(THREAD_INPUT).expect(500);

  proxy.setDown(false);
  await waitForHealth(server, 200);
  await createThread({ api });
  expect((await api.get('/me/posts').query({ type: 'thread' })).body.items).toHaveLength(2);
});

test("delivers another process's messages when PostgreSQL was down at the start", async () => {
  const proxy = await startProxy(DATABASE_URL, 5432);
  proxy.setDown(true);
  const server = await spawnServer(context.config, { DATABASE_URL: proxy.url });
  await waitForHealth(server, 503);
  proxy.setDown(false);
  await waitForHealth(server, 200);

  const { sender, recipient, conversation } = await createPair(createMember);
  const { messages } = await connectSocket(server.url, recipient);
  await vi.waitFor(
    async () => {
      await postMessage(sender, conversation);
      expect(messages).not.toEqual([]);
    },
    { ...POLL_OPTIONS, interval: 500 },
  );
});

test('an SMTP outage stops only new sign-ins, and only while it lasts', async () => {
  const proxy = await startProxy(SMTP_URL);
  const server = await spawnServer(context.config, { SMTP_URL: proxy.url });
  const email = 'lan@example.com';
  const requestCode = () => server.guest.post('/auth/code').send({ email });

  proxy.setDown(true);
  expect((await requestCode().expect(503)).body.code).toBe('mail_unavailable');
  await createThread({ api: server.createClient(await createMember()) });

  proxy.setDown(false);
  await requestCode().expect(200);
  const [{ code }] = inbox.listMails(email);
  await server.guest.post('/auth/verify').send({ email, code }).expect(200);
});
