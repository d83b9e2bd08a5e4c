import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createReply,
  createThread,
  listAllIds,
  THREAD_INPUT,
  uploadImage,
} from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, database, createMember } = await startTestServer();
const author = await createMember();
const otherMember = await createMember();

beforeEach(() => database.query('DELETE FROM threads'));

describe('creating', () => {
  test('shows a new thread to guests, with its author and images in order', async () => {
    const images = [await uploadImage(author), await uploadImage(author)];
    const imageUrls = images.map(({ url }) => url);
    const thread = await createThread(author, { imageUrls });

    expect(thread).toMatchObject({ ...THREAD_INPUT, imageUrls, author: { displayName: 'Lan' } });
    await guest.get('/threads').expect(200, { items: [thread], nextCursor: null });
  });

  test.each([
    [{ title: '   ' }, { title: 'required' }],
    [{ title: 'Hỏi' }, { title: 'too_short' }],
    [{ body: 'あ'.repeat(5001) }, { body: 'too_long' }],
    [{ body: 'a\0b' }, { body: 'invalid' }],
    [{ topic: 'sports' }, { topic: 'invalid' }],
    [{ topic: undefined }, { topic: 'required' }],
    [{ imageUrls: ['a', 'b', 'c', 'd', 'e'] }, { imageUrls: 'too_many' }],
    [{ imageUrls: ['https://example.com/photo.jpg'] }, { imageUrls: 'invalid' }],
  ])('names the invalid field and stores nothing (%#)', async (fields, fieldErrors) => {
    const { body } = await author.api
      .post('/threads')
      .send({ ...THREAD_INPUT, ...fields })
      .expect(400);

    expect(body.fieldErrors).toEqual(fieldErrors);
    expect(await listAllIds(guest, '/threads')).toEqual([]);
  });

  test("rejects another member's upload", async () => {
    const { url } = await uploadImage(otherMember);
    await author.api
      .post('/threads')
      .send({ ...THREAD_INPUT, imageUrls: [url] })
      .expect(400);
  });

  test('rejects a private chat image', async () => {
    const { url } = await uploadImage(author, 'chat');
    await author.api
      .post('/threads')
      .send({ ...THREAD_INPUT, imageUrls: [url] })
      .expect(400);
  });
});

describe('retrying a create', () => {
  const postThread = (member, key, fields = {}) =>
    member.api
      .post('/threads')
      .set('Idempotency-Key', key)
      .send({ ...THREAD_INPUT, ...fields });

  test('stores one thread for simultaneous requests with one key', async () => {
    const key = randomUUID();
    const responses = await Promise.all([1, 2, 3].map(() => postThread(author, key).expect(201)));

    const [id, ...otherIds] = await listAllIds(guest, '/threads');
    expect(otherIds).toEqual([]);
    expect(responses.map(({ body }) => body.id)).toEqual([id, id, id]);
  });

  test('keeps text that was edited before the retry', async () => {
    const key = randomUUID();
    await postThread(author, key);
    const { body } = await postThread(author, key, { body: 'Đã sửa' });
    expect(body.body).toBe('Đã sửa');
  });

  test("does not return another member's thread for the same key", async () => {
    const key = randomUUID();
    await postThread(author, key);
    expect((await postThread(otherMember, key)).body.authorId).toBe(otherMember.id);
  });
});

describe('editing and deleting', () => {
  test('an edit replaces the text, also for search', async () => {
    const { id } = await createThread(author);
    const edit = { ...THREAD_INPUT, title: 'Đổi bằng lái xe' };
    const { body } = await author.api.put(`/threads/${id}`).send(edit).expect(200);

    expect(body).toMatchObject({ ...edit, editedAt: expect.any(String) });
    expect(await listAllIds(guest, '/threads', { q: 'bang lai' })).toEqual([id]);
    expect(await listAllIds(guest, '/threads', { q: 'thue nha' })).toEqual([]);
  });

  test('deleting removes the thread and its replies', async () => {
    const thread = await createThread(author);
    await createReply(otherMember, thread);
    await author.api.delete(`/threads/${thread.id}`).expect(204);

    await guest.get(`/threads/${thread.id}`).expect(404);
    expect(await listAllIds(otherMember.api, '/me/posts')).toEqual([]);
  });

  test('only the author can edit or delete', async () => {
    const thread = await createThread(author);
    await otherMember.api.put(`/threads/${thread.id}`).send(THREAD_INPUT).expect(403);
    await otherMember.api.delete(`/threads/${thread.id}`).expect(403);
    await guest.get(`/threads/${thread.id}`).expect(200, thread);
  });
});

describe('listing', () => {
  async function createThreads(count) {
    const threads = [];
    while (threads.length < count) threads.unshift(await createThread(author));
    return threads;
  }

  test('filters by topic', async () => {
    await createThread(author, { topic: 'life' });
    const { id } = await createThread(author, { topic: 'work' });
    expect(await listAllIds(guest, '/threads', { topic: 'work' })).toEqual([id]);
  });

  test('a reply moves its thread to the top', async () => {
    const [newer, older] = await createThreads(2);
    await createReply(otherMember, older);
    expect(await listAllIds(guest, '/threads')).toEqual([older.id, newer.id]);
  });

  test('paging neither repeats nor loses unchanged threads while another gets a reply', async () => {
    const threads = await createThreads(5);
    const { body: firstPage } = await guest.get('/threads').query({ limit: 2 });
    await createReply(otherMember, threads[3]);
    const { body: secondPage } = await guest
      .get('/threads')
      .query({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items]).toEqual(threads.toSpliced(3, 1));
  });

  test('pages through times that are equal or a microsecond apart', async () => {
    const ids = (await createThreads(6)).map(({ id }) => id);
    await database.query(
      `UPDATE threads SET last_activity_at =
         timestamptz '2026-01-01' + array_position($1, id) / 2 * interval '1 microsecond'`,
      [ids],
    );
    expect((await listAllIds(guest, '/threads', { limit: 1 })).sort()).toEqual(ids.sort());
  });

  test.each(['not json', '{}', '["2026-01-01"]', '["2026-13-45","x"]', '["\\u0000",""]'])(
    'answers the cursor %s with 400',
    async (content) => {
      const cursor = Buffer.from(content).toString('base64url');
      const { body } = await guest.get('/threads').query({ cursor }).expect(400);
      expect(body.fieldErrors).toEqual({ cursor: 'invalid' });
    },
  );
});
