import { expect, test } from 'vitest';
import { createReply, createThread, listAllIds, postDecision } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, createMember } = await startTestServer();
const author = await createMember();
const moderator = await createMember({ role: 'moderator' });

const getReplyCount = async (thread) => (await guest.get(`/threads/${thread.id}`)).body.replyCount;

test('pages replies oldest first', async () => {
  const thread = await createThread(author);
  const ids = [];
  while (ids.length < 3) ids.push((await createReply(author, thread)).id);

  expect(await listAllIds(guest, `/threads/${thread.id}/replies`, { limit: 2 })).toEqual(ids);
});

test('the reply count stays right under concurrent replies, hiding and deletion', async () => {
  const thread = await createThread(author);
  const createReplies = () => Array.from({ length: 6 }, () => createReply(author, thread));
  const [hidden, deleted, hiddenAndDeleted] = await Promise.all(createReplies());

  await Promise.all([
    ...createReplies(),
    postDecision(moderator, 'hide', 'reply', hidden.id).expect(204),
    postDecision(moderator, 'hide', 'reply', hidden.id).expect(204),
    author.api.delete(`/replies/${deleted.id}`).expect(204),
    postDecision(moderator, 'hide', 'reply', hiddenAndDeleted.id),
    author.api.delete(`/replies/${hiddenAndDeleted.id}`).expect(204),
  ]);

  expect(await getReplyCount(thread)).toBe(9);
  expect(await listAllIds(guest, `/threads/${thread.id}/replies`)).toHaveLength(9);
});

test('a restored reply counts again', async () => {
  const thread = await createThread(author);
  const reply = await createReply(author, thread);
  await postDecision(moderator, 'hide', 'reply', reply.id);
  await postDecision(moderator, 'restore', 'reply', reply.id);

  expect(await getReplyCount(thread)).toBe(1);
});

test('only the author can edit or delete a reply', async () => {
  const { id } = await createReply(author, await createThread(author));

  await moderator.api.put(`/replies/${id}`).send({ body: 'Sửa' }).expect(403);
  await moderator.api.delete(`/replies/${id}`).expect(403);
  expect((await author.api.put(`/replies/${id}`).send({ body: 'Sửa' })).body.body).toBe('Sửa');
});

test("a hidden thread's replies can be neither read nor added", async () => {
  const thread = await createThread(author);
  await postDecision(moderator, 'hide', 'thread', thread.id);
  const member = await createMember();

  await member.api.get(`/threads/${thread.id}/replies`).expect(404);
  await member.api.post(`/threads/${thread.id}/replies`).send({ body: 'Chào' }).expect(404);
});

test("a banned member's reply is refused and not stored", async () => {
  const thread = await createThread(author);
  const { api } = await createMember({ banned: true });
  const { body } = await api
    .post(`/threads/${thread.id}/replies`)
    .send({ body: 'Chào' })
    .expect(403);

  expect(body.message).toBe('Your account is restricted');
  expect(await getReplyCount(thread)).toBe(0);
});

test("a thread's reply count leaves out the members whom the viewer blocked", async () => {
  const [viewer, blocked] = [await createMember(), await createMember()];
  const thread = await createThread(author);
  await createReply(author, thread);
  await createReply(blocked, thread);

  await viewer.api.put(`/me/blocks/${blocked.id}`).expect(204);

  expect((await viewer.api.get(`/threads/${thread.id}`)).body.replyCount).toBe(1);
});

test('a thread and its reply can be deleted at the same time', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    const thread = await createThread(author);
    const reply = await createReply(author, thread);

    const [threadResponse, replyResponse] = await Promise.all([
      author.api.delete(`/threads/${thread.id}`),
      author.api.delete(`/replies/${reply.id}`),
    ]);

    expect(threadResponse.status).toBe(204);
    expect([204, 404]).toContain(replyResponse.status);
  }
});
