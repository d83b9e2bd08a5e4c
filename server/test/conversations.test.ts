import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import { deleteOrphanedConversations } from '../src/features/chat/conversationQueries.js';
import { createPair, getMessagesPath, openConversation, postMessage } from './support/chat.js';
import {
  listAllIds,
  listAllItems,
  postDecision,
  reportContent,
  uploadImage,
} from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { url, guest, clock, context, database, createMember } = await startTestServer();

describe('conversations', () => {
  test('a pair gets one conversation when both start it at once', async () => {
    const members = [await createMember(), await createMember()];
    const conversations = await Promise.all(
      [0, 1, 0, 1, 0, 1].map((index) => openConversation(members[index], members[1 - index])),
    );
    expect(new Set(conversations.map(({ id }) => id)).size).toBe(1);
  });

  test('the other member must exist and differ from the viewer', async () => {
    const { id, api } = await createMember();
    await api.post('/conversations').send({ memberId: id }).expect(400);
    await api.post('/conversations').send({ memberId: randomUUID() }).expect(404);
  });

  test('both lists show a conversation from its first message on', async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    expect(await listAllIds(recipient.api, '/conversations')).toEqual([]);

    await postMessage(sender, conversation, { text: 'Còn hàng không?' });

    const lastMessage = { senderId: sender.id, text: 'Còn hàng không?' };
    expect(await listAllItems(sender.api, '/conversations')).toMatchObject([
      { id: conversation.id, otherMember: { displayName: 'Minh' }, lastMessage, unreadCount: 0 },
    ]);
    expect(await listAllItems(recipient.api, '/conversations')).toMatchObject([
      { id: conversation.id, otherMember: { displayName: 'Lan' }, lastMessage, unreadCount: 1 },
    ]);
  });

  test('the list is ordered by the last message', async () => {
    const { sender, conversation } = await createPair(createMember);
    const otherConversation = await openConversation(sender, await createMember());
    for (const target of [conversation, otherConversation, conversation]) {
      await postMessage(sender, target);
    }
    expect(await listAllIds(sender.api, '/conversations', { limit: 1 })).toEqual([
      conversation.id,
      otherConversation.id,
    ]);
  });

  test('concurrent messages get consecutive sequence numbers across pages', async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    const authors = [sender, recipient, sender, recipient, sender];
    await Promise.all(authors.map((author) => postMessage(author, conversation)));
    const messages = await listAllItems(sender.api, getMessagesPath(conversation), { limit: 2 });
    expect(messages.map(({ sequence }) => sequence)).toEqual([5, 4, 3, 2, 1]);
  });

  test.each(['member', 'moderator'])('another %s can neither read nor write', async (role) => {
    const { conversation } = await createPair(createMember);
    const { api } = await createMember({ role });
    await api.get(`/conversations/${conversation.id}`).expect(404);
    await api.get(getMessagesPath(conversation)).expect(404);
    await api.post(getMessagesPath(conversation)).send({ text: 'Chào' }).expect(404);
  });
});

describe('images', () => {
  test('load through a privately cached URL that expires', async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    const image = await uploadImage(sender, 'chat');
    await postMessage(sender, conversation, { text: '', imageUrl: image.url });
    const [message] = await listAllItems(recipient.api, getMessagesPath(conversation));
    const path = message.imageUrl.replace(url, '');

    await guest
      .get(path)
      .expect(200)
      .expect('Cache-Control', /^private/);
    clock.advance(2 * HOUR_MS);
    await guest.get(path).expect(403);
  });

  test("must be the sender's own chat upload", async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    const path = getMessagesPath(conversation);
    for (const image of [await uploadImage(recipient, 'chat'), await uploadImage(sender, 'post')]) {
      await sender.api.post(path).send({ imageUrl: image.url }).expect(400);
    }
    expect(await listAllIds(sender.api, path)).toEqual([]);
  });
});

describe('a block', () => {
  test("removes the blocked member's conversation, messages and unread count", async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    await postMessage(sender, conversation);
    await recipient.api.put(`/me/blocks/${sender.id}`).expect(204);

    expect(await listAllIds(recipient.api, '/conversations')).toEqual([]);
    expect(await listAllIds(recipient.api, getMessagesPath(conversation))).toEqual([]);
    await recipient.api.get('/conversations/unread-count').expect({ count: 0 });
  });

  test('prevents a new conversation in both directions', async () => {
    const [blocker, blocked] = [await createMember(), await createMember()];
    await blocker.api.put(`/me/blocks/${blocked.id}`).expect(204);
    await blocker.api.post('/conversations').send({ memberId: blocked.id }).expect(403);
    await blocked.api.post('/conversations').send({ memberId: blocker.id }).expect(403);
  });
});

describe('account deletion', () => {
  test('leaves the other member a history without replies', async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    const path = getMessagesPath(conversation);
    const image = await uploadImage(sender, 'chat');
    await postMessage(sender, conversation, { imageUrl: image.url });
    await sender.api.delete('/me').expect(204);

    await sender.api.get(path).expect(401);
    expect(await listAllItems(recipient.api, '/conversations')).toMatchObject([
      { otherMember: { displayName: 'Deleted user', isDeleted: true }, canSend: false },
    ]);
    const [message] = await listAllItems(recipient.api, path);
    await guest.get(message.imageUrl.replace(url, '')).expect(200);
    await recipient.api.post(path).send({ text: 'Alo?' }).expect(403);
  });

  test('erases the messages once both accounts are deleted', async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    const { id } = await postMessage(sender, conversation);
    const remainingCounts = [];
    for (const member of [sender, recipient]) {
      await member.api.delete('/me').expect(204);
      await deleteOrphanedConversations(context);
      const { rowCount } = await database.query('SELECT FROM messages WHERE id = $1', [id]);
      remainingCounts.push(rowCount);
    }
    expect(remainingCounts).toEqual([1, 0]);
  });
});

describe('moderation', () => {
  test('a moderator sees only the reported message', async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    const moderator = await createMember({ role: 'moderator' });
    const unreported = await postMessage(sender, conversation);
    const reported = await postMessage(sender, conversation, { text: 'Chuyển tiền trước nhé' });
    await reportContent(recipient, 'message', reported.id).expect(201);

    expect(await listAllItems(moderator.api, '/moderation/reports')).toMatchObject([
      { body: 'Chuyển tiền trước nhé' },
    ]);
    await reportContent(moderator, 'message', unreported.id).expect(404);
    await postDecision(moderator, 'hide', 'message', unreported.id).expect(404);
  });

  test('a hidden message shows only to its sender, labelled', async () => {
    const { sender, recipient, conversation } = await createPair(createMember);
    const moderator = await createMember({ role: 'moderator' });
    const { id } = await postMessage(sender, conversation);
    await reportContent(recipient, 'message', id).expect(201);
    await postDecision(moderator, 'hide', 'message', id).expect(204);

    const path = getMessagesPath(conversation);
    expect(await listAllItems(sender.api, path)).toMatchObject([{ id, status: 'hidden' }]);
    expect(await listAllIds(recipient.api, path)).toEqual([]);
    expect(await listAllItems(recipient.api, '/conversations')).toMatchObject([
      { lastMessage: null },
    ]);
  });
});
