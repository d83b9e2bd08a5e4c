import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createReply,
  createThread,
  listAllIds,
  listAllItems,
  postDecision,
  uploadImage,
} from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, createMember } = await startTestServer();
const author = await createMember();
const moderator = await createMember({ role: 'moderator' });

describe('saved items', () => {
  async function createSavedThread(member, fields = {}) {
    const thread = await createThread(author, fields);
    await member.api.put(`/me/saved/thread/${thread.id}`).expect(204);
    return thread;
  }

  test('lists a thread saved twice once, as a summary', async () => {
    const member = await createMember();
    const image = await uploadImage(author);
    const thread = await createSavedThread(member, { imageUrls: [image.url], body: 'Một\n\nHai' });
    await member.api.put(`/me/saved/thread/${thread.id}`).expect(204);

    expect(await listAllItems(member.api, '/me/saved')).toEqual([
      {
        targetType: 'thread',
        targetId: thread.id,
        title: thread.title,
        excerpt: 'Một Hai',
        imageUrl: image.thumbnailUrl,
        status: 'visible',
        createdAt: thread.createdAt,
        parent: null,
        savedAt: expect.any(String),
      },
    ]);
  });

  test('a thread shows as saved to that member only, until removed', async () => {
    const member = await createMember();
    const { id } = await createSavedThread(member);
    const getIsSaved = async (api) => (await api.get(`/threads/${id}`)).body.isSaved;
    expect(await Promise.all([member.api, author.api, guest].map(getIsSaved))).toEqual([
      true,
      false,
      false,
    ]);

    await member.api.delete(`/me/saved/thread/${id}`).expect(204);
    expect(await getIsSaved(member.api)).toBe(false);
  });

  test('hidden and deleted threads leave the list', async () => {
    const member = await createMember();
    const [kept, hidden, deleted] = await Promise.all(
      [1, 2, 3].map(() => createSavedThread(member)),
    );
    await postDecision(moderator, 'hide', 'thread', hidden.id);
    await author.api.delete(`/threads/${deleted.id}`);

    expect(await listAllIds(member.api, '/me/saved', { limit: 1 })).toEqual([kept.id]);
  });

  test('an unknown item cannot be saved', async () => {
    await author.api.put(`/me/saved/thread/${randomUUID()}`).expect(404);
  });
});

describe('my posts', () => {
  test('pages every type together, newest first, and filters by type', async () => {
    const member = await createMember();
    const thread = await createThread(member);
    const reply = await createReply(member, await createThread(author));

    expect(await listAllIds(member.api, '/me/posts', { limit: 1 })).toEqual([reply.id, thread.id]);
    expect(await listAllIds(member.api, '/me/posts', { targetType: 'reply' })).toEqual([reply.id]);
  });

  test('labels a hidden post', async () => {
    const member = await createMember();
    await postDecision(moderator, 'hide', 'thread', (await createThread(member)).id);
    expect(await listAllItems(member.api, '/me/posts')).toMatchObject([{ status: 'hidden' }]);
  });
});
