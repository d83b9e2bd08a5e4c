import { afterAll, expect, test } from 'vitest';
import { startServerProcess } from '../benchmarks/serverProcess.js';
import { connectSocket, createPair, POLL_OPTIONS } from './support/chat.js';
import { startTestServer } from './support/testServer.js';

const { url, context, database, createMember } = await startTestServer();
const secondProcess = await startServerProcess(
  ['--env-file=.env.example', '--import', 'tsx', 'src/main.ts'],
  { DATABASE_URL: context.config.DATABASE_URL, MEDIA_DIRECTORY: context.config.MEDIA_DIRECTORY },
);
afterAll(() => secondProcess.stop());

const LISTENERS_SQL = `
  FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`;

async function connectToBothProcesses() {
  const { sender, recipient, conversation } = await createPair(createMember);
  const devices = [
    await connectSocket(url, sender),
    await connectSocket(secondProcess.url, recipient),
  ];
  return { conversation, devices };
}

async function expectDeliveryBothWays({ conversation, devices }, text) {
  for (const [index, device] of devices.entries()) {
    const { message } = await device.sendMessage(conversation, { text });
    await expect.poll(() => devices[1 - index].messages, POLL_OPTIONS).toContainEqual(message);
  }
}

test('two members chat through two server processes', async () => {
  await expectDeliveryBothWays(await connectToBothProcesses(), 'Chào bạn');
});

test('a message too large for NOTIFY crosses processes', async () => {
  await expectDeliveryBothWays(await connectToBothProcesses(), '🌸'.repeat(2000));
});

test('after dropped database connections, clients reconnect and delivery resumes', async () => {
  const chat = await connectToBothProcesses();
  const reconnections = chat.devices.map(
    ({ socket }) => new Promise((resolve) => socket.once('connect', resolve)),
  );
  await database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await Promise.all(reconnections);

  await expectDeliveryBothWays(chat, 'Chào bạn');
  expect((await database.query(`SELECT ${LISTENERS_SQL}`)).rowCount).toBe(2);
});
