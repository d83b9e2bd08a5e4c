import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { connectSocket, createPair, getMessagesPath, POLL_OPTIONS } from '../support/chat.js';
import { createThread, listAllItems } from '../support/fixtures.js';
import { APPLICATION_NAME, spawnServer } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

vi.setConfig({ testTimeout: 180_000 });

const WRITES_BEFORE_FAULT = 5;
const CONNECTIONS_SQL = `FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = '${APPLICATION_NAME}'`;

const { context, database, createMember } = await startTestServer({
  settings: { WRITES_PER_MINUTE: '100000' },
});

function restartAfterSignal(signal) {
  return async (server) => {
    await server.stop(signal);
    return spawnServer(context.config);
  };
}

async function dropConnections(server) {
  await database.query(`SELECT pg_terminate_backend(pid, 20000) ${CONNECTIONS_SQL}`);
  await expect.poll(async () => (await server.guest.get('/health')).status, POLL_OPTIONS).toBe(200);
  return server;
}

/** Each fault resolves with the server that takes the retries. */
const KILL = ['the server is killed', restartAfterSignal('SIGKILL')];
const TERMINATE = ['the server is restarted', restartAfterSignal('SIGTERM')];
const DROP = ['PostgreSQL drops the connections', dropConnections];

// A writer's `connect(server)` returns a function that stores a UUID, which is both the text and
// the idempotency key, and that rejects unless the server acknowledges it.

async function createReplyWriter() {
  const thread = await createThread(await createMember());
  const member = await createMember();
  const path = `/threads/${thread.id}/replies`;
  return {
    connect: async (server) => (id) =>
      server
        .createClient(member)
        .post(path)
        .set('Idempotency-Key', id)
        .send({ body: id })
        .expect(201),
    listStored: async () => (await listAllItems(member.api, path)).map(({ body }) => body),
    getCounter: async () => (await member.api.get(`/threads/${thread.id}`)).body.replyCount,
  };
}

async function createMessageWriter() {
  const { sender, recipient, conversation } = await createPair(createMember);
  const listMessages = () => listAllItems(recipient.api, getMessagesPath(conversation));
  return {
    async connect(server) {
      const { socket, sendMessage } = await connectSocket(server.url, sender);
      return async (id) => {
        // A disconnected socket would buffer the event without a rejection.
        if (!socket.connected) throw new Error('The socket is disconnected');
        const { error } = await sendMessage(conversation, { clientId: id, text: id });
        if (error) throw new Error(error.code);
      };
    },
    listStored: async () => (await listMessages()).map(({ text }) => text).reverse(),
    getCounter: async () => (await listMessages())[0]?.sequence ?? 0,
  };
}

const createWriters = () => Promise.all([createReplyWriter(), createMessageWriter()]);

/** Sends one write after another until one fails or `signal` aborts. */
async function writeUntilFailure(write, { sentIds, acknowledgedIds }, signal) {
  while (!signal.aborted) {
    const id = randomUUID();
    sentIds.push(id);
    try {
      await write(id);
    } catch {
      return;
    }
    acknowledgedIds.push(id);
  }
}

/** The server can close a new socket once more, when its adapter reconnects to PostgreSQL. */
function retryWrite(writer, server, id) {
  return vi.waitFor(async () => (await writer.connect(server))(id), POLL_OPTIONS);
}

/** A reply and a message insert their notification last, so both block before their commit. */
async function lockNotifications() {
  const client = await database.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; LOCK TABLE notifications IN EXCLUSIVE MODE');
  return () => client.query('ROLLBACK');
}

async function countBlockedConnections() {
  return (await database.query(`SELECT ${CONNECTIONS_SQL} AND wait_event_type = 'Lock'`)).rowCount;
}

describe('during a stream of replies and messages', () => {
  test.each([KILL, TERMINATE, DROP])(
    'no acknowledged write is lost and no retry is duplicated when %s',
    async (_name, injectFault) => {
      const server = await spawnServer(context.config);
      const writers = (await Promise.all([createWriters(), createWriters()]))
        .flat()
        .map((writer) => ({ ...writer, sentIds: [], acknowledgedIds: [] }));
      const controller = new AbortController();
      const streams = writers.map(async (writer) =>
        writeUntilFailure(await writer.connect(server), writer, controller.signal),
      );
      await vi.waitUntil(
        () => writers.every((writer) => writer.acknowledgedIds.length >= WRITES_BEFORE_FAULT),
        POLL_OPTIONS,
      );

      const nextServer = await injectFault(server);
      controller.abort();
      await Promise.all(streams);

      for (const writer of writers) {
        expect(await writer.listStored()).toEqual(expect.arrayContaining(writer.acknowledgedIds));
        await retryWrite(writer, nextServer, writer.sentIds.at(-1));
        expect(await writer.listStored()).toEqual(writer.sentIds);
      }
    },
  );
});

describe('in the middle of a transaction', () => {
  test.each([KILL, DROP])(
    'the write is rolled back and its retry is stored once when %s',
    async (_name, injectFault) => {
      const server = await spawnServer(context.config);
      const writers = await createWriters();
      const id = randomUUID();
      const unlockNotifications = await lockNotifications();
      const attempts = Promise.allSettled(
        writers.map(async (writer) => (await writer.connect(server))(id)),
      );
      await expect.poll(countBlockedConnections, POLL_OPTIONS).toBe(writers.length);

      const nextServer = await injectFault(server);
      await unlockNotifications();

      expect(await attempts).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
      for (const writer of writers) {
        expect(await writer.listStored()).toEqual([]);
        await retryWrite(writer, nextServer, id);
        expect(await writer.listStored()).toEqual([id]);
        expect(await writer.getCounter()).toBe(1);
      }
    },
  );
});
