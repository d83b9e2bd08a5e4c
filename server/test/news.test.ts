import { expect, test } from 'vitest';
import { listAllIds, listAllItems, uploadImage } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });
const ARTICLE_INPUT = { title: 'Mùa đông ở Nhật', category: 'life', body: 'Trời lạnh.' };

async function createArticle(fields = {}, author = moderator) {
  const request = author.api.post('/news').send({ ...ARTICLE_INPUT, ...fields });
  return (await request.expect(201)).body;
}

test('a category lists its articles newest first', async () => {
  const older = await createArticle({ category: 'food' });
  await createArticle({ category: 'life' });
  const newer = await createArticle({ category: 'food' });
  expect(await listAllIds(guest, '/news', { category: 'food', limit: 1 })).toEqual([
    newer.id,
    older.id,
  ]);
});

test('the body is split into headings and paragraphs', async () => {
  const { blocks } = await createArticle({ body: 'Mở đầu\r\n\r\n## Phần một\n＃　二\n#hashtag' });
  expect(blocks).toEqual([
    { type: 'paragraph', text: 'Mở đầu' },
    { type: 'heading', text: 'Phần một' },
    { type: 'heading', text: '二' },
    { type: 'paragraph', text: '#hashtag' },
  ]);
});

test('the share page shows markup in an article as text', async () => {
  const article = await createArticle({ title: '"><b>Tiêu đề', body: '<script>alert(1)</script>' });
  const { text } = await guest.get(new URL(article.shareUrl).pathname).expect(200);
  expect(text).toContain('<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>');
  expect(text).not.toContain('<b>');
});

test("an edit by another moderator keeps the first one's cover", async () => {
  const { id, coverUrl } = await createArticle({ coverUrl: (await uploadImage(moderator)).url });
  const { api } = await createMember({ role: 'moderator' });
  const { body } = await api
    .put(`/news/${id}`)
    .send({ ...ARTICLE_INPUT, title: 'Tiêu đề mới', coverUrl })
    .expect(200);
  expect(body).toMatchObject({ title: 'Tiêu đề mới', coverUrl });
});

test("a cover outlives its uploader's account", async () => {
  const author = await createMember({ role: 'moderator' });
  const { coverUrl } = await createArticle({ coverUrl: (await uploadImage(author)).url }, author);
  await author.api.delete('/me').expect(204);
  await guest.get(new URL(coverUrl).pathname).expect(200);
});

test('a deleted article leaves Saved', async () => {
  const { id } = await createArticle();
  const { api } = await createMember();
  await api.put(`/me/saved/news/${id}`).expect(204);
  await moderator.api.delete(`/news/${id}`).expect(204);
  expect(await listAllIds(api, '/me/saved')).toEqual([]);
});

test('the action log names a deleted article', async () => {
  const { id } = await createArticle({ title: 'Bài sắp bị xóa' });
  await moderator.api.delete(`/news/${id}`).expect(204);
  const [action] = await listAllItems(moderator.api, '/moderation/actions');
  expect(action).toMatchObject({ action: 'delete', targetType: 'news', detail: 'Bài sắp bị xóa' });
});
