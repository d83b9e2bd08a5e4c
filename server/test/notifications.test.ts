import { expect, test } from 'vitest';
import { notifyUser } from '../src/features/notifications/notifyUser.js';
import { createReply, createThread, listAllItems, postDecision } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { database, createMember } = await startTestServer();
const replier = await createMember({ displayName: 'Minh' });
const moderator = await createMember({ role: 'moderator' });

const listInbox = (member) => listAllItems(member.api, '/me/notifications');
const countUnread = async (member) =>
  (await member.api.get('/me/notifications/unread-count')).body.count;

async function createAuthorWithThread() {
  const author = await createMember();
  return { author, thread: await createThread(author) };
}

test("a reply notifies the thread's author, with the thread to open", async () => {
  const { author, thread } = await createAuthorWithThread();
  await createReply(replier, thread, 'Mình biết chỗ này');

  expect(await listInbox(author)).toMatchObject([
    {
      kind: 'reply',
      isRead: false,
      actor: { displayName: 'Minh' },
      target: { title: thread.title, excerpt: 'Mình biết chỗ này', parent: { id: thread.id } },
    },
  ]);
});

test("the author's own reply notifies nobody", async () => {
  const { author, thread } = await createAuthorWithThread();
  await createReply(author, thread);
  expect(await listInbox(author)).toEqual([]);
});

test('a moderation decision notifies the author without naming the moderator', async () => {
  const { author, thread } = await createAuthorWithThread();
  await postDecision(moderator, 'hide', 'thread', thread.id);
  expect(await listInbox(author)).toMatchObject([
    { kind: 'moderation', event: 'hidden', actor: null },
  ]);
});

test('a hidden reply leaves the inbox and the unread count', async () => {
  const { author, thread } = await createAuthorWithThread();
  const reply = await createReply(replier, thread);
  await postDecision(moderator, 'hide', 'reply', reply.id);

  expect(await listInbox(author)).toEqual([]);
  expect(await countUnread(author)).toBe(0);
});

test('marks the given notifications as read, or all of them', async () => {
  const { author, thread } = await createAuthorWithThread();
  await Promise.all([1, 2, 3].map(() => createReply(replier, thread)));
  const [{ id }] = await listInbox(author);

  await author.api
    .post('/me/notifications/read')
    .send({ ids: [id] })
    .expect(200, { count: 2 });
  await author.api.post('/me/notifications/read').expect(200, { count: 0 });
});

test("a member cannot mark another's notification", async () => {
  const { author, thread } = await createAuthorWithThread();
  await createReply(replier, thread);
  const [{ id }] = await listInbox(author);

  await replier.api.post('/me/notifications/read').send({ ids: [id] });
  expect(await countUnread(author)).toBe(1);
});

test('a switch turns off only its own kind', async () => {
  const { author, thread } = await createAuthorWithThread();
  const settings = { reply: false, message: true, moderation: true };
  await author.api.put('/me/notification-settings').send(settings).expect(200);
  await createReply(replier, thread);
  await postDecision(moderator, 'hide', 'thread', thread.id);

  await author.api.get('/me/notification-settings').expect(200, settings);
  expect(await listInbox(author)).toMatchObject([{ kind: 'moderation' }]);
});

test('a notification replaces the earlier one of its group', async () => {
  const { author, thread } = await createAuthorWithThread();
  for (const body of ['Một', 'Hai']) {
    const { id } = await createReply(author, thread, body);
    await notifyUser(database, {
      userId: author.id,
      event: 'reply',
      targetType: 'reply',
      targetId: id,
      groupId: thread.id,
    });
  }
  expect(await listInbox(author)).toMatchObject([{ target: { excerpt: 'Hai' } }]);
});
