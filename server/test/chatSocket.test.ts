import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSession } from '../src/http/sessions.js';
import {
  connectSocket,
  createPair,
  getMessagesPath,
  POLL_OPTIONS,
  postMessage,
} from './support/chat.js';
import { listAllIds, listAllItems } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { url, context, database, clock, createClient, createMember } = await startTestServer();

async function connectPair() {
  const pair = await createPair(createMember);
  return {
    ...pair,
    senderDevice: await connectSocket(url, pair.sender),
    recipientDevice: await connectSocket(url, pair.recipient),
    listMessages: () => listAllItems(pair.sender.api, getMessagesPath(pair.conversation)),
  };
}

/** Resolves after every event that the server has already written to the device's socket. */
const flushEvents = (device) => device.markRead({ id: randomUUID() }, 0);

test.each([undefined, 'unknown', 7, { token: 'nested' }])(
  'the handshake refuses the token %j',
  async (token) => {
    await expect(connectSocket(url, { token })).rejects.toMatchObject({
      data: { status: 401, code: 'unauthenticated' },
    });
  },
);

describe('message:send', () => {
  test('is acknowledged with the stored message', async () => {
    const { conversation, senderDevice, listMessages } = await connectPair();
    const { message } = await senderDevice.sendMessage(conversation, { text: ' こんにちは ' });
    expect(message.text).toBe('こんにちは');
    expect(await listMessages()).toEqual([message]);
  });

  test('reaches both members and nobody else', async () => {
    const { conversation, senderDevice, recipientDevice } = await connectPair();
    const otherDevice = await connectSocket(url, await createMember());
    const { message } = await senderDevice.sendMessage(conversation);

    await expect.poll(() => senderDevice.messages, POLL_OPTIONS).toEqual([message]);
    await expect.poll(() => recipientDevice.messages, POLL_OPTIONS).toEqual([message]);
    await expect
      .poll(() => recipientDevice.updates, POLL_OPTIONS)
      .toMatchObject([{ unreadCount: 1 }]);
    await flushEvents(otherDevice);
    expect([...otherDevice.messages, ...otherDevice.updates]).toEqual([]);
  });

  test('reaches no other socket when the recipient has no session', async () => {
    const { recipient, conversation, senderDevice } = await connectPair();
    const otherDevice = await connectSocket(url, await createMember());
    await recipient.api.post('/auth/signout').expect(204);
    await senderDevice.sendMessage(conversation);

    await expect.poll(() => senderDevice.updates, POLL_OPTIONS).toHaveLength(1);
    await flushEvents(otherDevice);
    expect(otherDevice.messages).toEqual([]);
  });

  test('stores a retry once, also from a second socket at the same moment', async () => {
    const { sender, conversation, senderDevice, listMessages } = await connectPair();
    const devices = [senderDevice, await connectSocket(url, sender), senderDevice];
    const clientId = randomUUID();
    const results = await Promise.all(
      devices.map((device) => device.sendMessage(conversation, { clientId })),
    );
    expect(new Set(results.map(({ message }) => message.id)).size).toBe(1);
    expect(await listMessages()).toHaveLength(1);
  });

  test('keeps the order of a burst', async () => {
    const { conversation, senderDevice, listMessages } = await connectPair();
    const texts = [...'abcdefgh'];
    await Promise.all(texts.map((text) => senderDevice.sendMessage(conversation, { text })));
    expect((await listMessages()).map(({ text }) => text).reverse()).toEqual(texts);
  });

  test.each([
    [' \n', 'required'],
    ['あ'.repeat(2001), 'too_long'],
    ['a\0', 'invalid'],
  ])('refuses invalid text (%#)', async (text, code) => {
    const { conversation, senderDevice } = await connectPair();
    const { error } = await senderDevice.sendMessage(conversation, { text });
    expect(error).toMatchObject({ status: 400, fieldErrors: { text: code } });
  });

  test("counts against the account's write limit", async () => {
    const { sender, conversation, senderDevice, listMessages } = await connectPair();
    await database.query('UPDATE rate_limits SET points = $2 WHERE key = $1', [
      `write:${sender.id}`,
      context.config.WRITES_PER_MINUTE,
    ]);
    const { error } = await senderDevice.sendMessage(conversation);
    expect(error).toMatchObject({ code: 'rate_limited', retryAfterSeconds: expect.any(Number) });
    expect(await listMessages()).toEqual([]);
  });
});

describe('an open socket', () => {
  test("cannot use other members' conversation", async () => {
    const { conversation } = await createPair(createMember);
    const device = await connectSocket(url, await createMember());
    expect((await device.sendMessage(conversation)).error.code).toBe('not_found');
    expect((await device.markRead(conversation, 1)).error.code).toBe('not_found');
  });

  test('can read but not send after a ban', async () => {
    const { sender, recipient, conversation, senderDevice } = await connectPair();
    await database.query('UPDATE users SET banned = true WHERE id = $1', [sender.id]);
    expect((await senderDevice.sendMessage(conversation)).error.code).toBe('account_restricted');

    const message = await postMessage(recipient, conversation);
    await expect.poll(() => senderDevice.messages, POLL_OPTIONS).toEqual([message]);
    expect(await senderDevice.markRead(conversation, message.sequence)).toEqual({});
  });

  test('cannot send in either direction after a block', async () => {
    const { sender, recipient, conversation, senderDevice, recipientDevice } = await connectPair();
    await recipient.api.put(`/me/blocks/${sender.id}`).expect(204);
    for (const device of [senderDevice, recipientDevice]) {
      expect((await device.sendMessage(conversation)).error.code).toBe('recipient_unavailable');
    }
  });

  test('is refused and disconnected when it sends with a revoked token', async () => {
    const { sender, conversation, senderDevice } = await connectPair();
    await sender.api.post('/auth/signout').expect(204);
    expect((await senderDevice.sendMessage(conversation)).error.code).toBe('unauthenticated');
    await expect.poll(() => senderDevice.socket.connected, POLL_OPTIONS).toBe(false);
  });

  test("receives nothing with a revoked token, unlike the account's other device", async () => {
    const { recipient, conversation, senderDevice, recipientDevice } = await connectPair();
    const token = await createSession(database, recipient.id, clock.now());
    const signedOutDevice = await connectSocket(url, { token });
    await createClient(token).post('/auth/signout').expect(204);
    await senderDevice.sendMessage(conversation);

    await expect.poll(() => recipientDevice.updates, POLL_OPTIONS).toHaveLength(1);
    await flushEvents(signedOutDevice);
    expect([...signedOutDevice.messages, ...signedOutDevice.updates]).toEqual([]);
  });
});

describe('conversation:read', () => {
  async function getUnreadCounts({ api }) {
    const notifications = await listAllItems(api, '/me/notifications');
    return {
      messages: (await api.get('/conversations/unread-count')).body.count,
      notifications: notifications.filter(({ isRead }) => !isRead).length,
    };
  }

  test('clears the notification only with the last message', async () => {
    const { recipient, conversation, senderDevice, recipientDevice } = await connectPair();
    for (const text of ['a', 'b', 'c']) await senderDevice.sendMessage(conversation, { text });

    await recipientDevice.markRead(conversation, 2);
    expect(await getUnreadCounts(recipient)).toEqual({ messages: 1, notifications: 1 });
    await recipientDevice.markRead(conversation, 3);
    expect(await getUnreadCounts(recipient)).toEqual({ messages: 0, notifications: 0 });
  });

  test('neither moves back nor covers future messages', async () => {
    const { recipient, conversation, senderDevice, recipientDevice } = await connectPair();
    await senderDevice.sendMessage(conversation);
    await recipientDevice.markRead(conversation, 1000);
    await recipientDevice.markRead(conversation, 0);
    await senderDevice.sendMessage(conversation);
    expect(await getUnreadCounts(recipient)).toEqual({ messages: 1, notifications: 1 });
  });
});

test.each(['message:send', 'conversation:read'])(
  '%s answers generated input without a server error',
  async (event) => {
    const { sender, conversation, senderDevice } = await connectPair();
    const value = fc.oneof(
      fc.jsonValue(),
      fc.string({ unit: 'binary' }),
      fc.uuid(),
      fc.uint8Array(),
    );
    const fields = fc.dictionary(
      fc.constantFrom('conversationId', 'clientId', 'text', 'imageUrl', 'listingId', 'sequence'),
      value,
      { maxKeys: 2 },
    );
    const validPayload = { conversationId: conversation.id, text: 'Chào', sequence: 0 };
    const payload = fc.oneof(
      { weight: 1, arbitrary: value },
      { weight: 4, arbitrary: fields.map((changes) => ({ ...validPayload, ...changes })) },
    );
    const storedIds = [];

    senderDevice.socket.emit(event);
    senderDevice.socket.emit(event, null, 'not a callback');
    await fc.assert(
      fc.asyncProperty(payload, async (input) => {
        const { message, error } = await senderDevice.socket.emitWithAck(event, input);
        if (message) storedIds.unshift(message.id);
        expect([undefined, 400, 404]).toContain(error?.status);
      }),
      { seed: 20_270_110, numRuns: 250 },
    );
    expect(await listAllIds(sender.api, getMessagesPath(conversation))).toEqual(storedIds);
  },
);
