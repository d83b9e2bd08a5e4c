/** A read starts as its token's previous viewer, so each test changes the account between two reads. */
import { expect, test } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { createThread } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { database, clock, createMember } = await startTestServer();

async function createHiddenThread(author) {
  const thread = await createThread(author);
  await database.query('UPDATE threads SET hidden = true WHERE id = $1', [thread.id]);
  return thread;
}

test('the read after a sign-out is refused', async () => {
  const { api } = await createMember();
  await api.get('/me').expect(200);
  await api.post('/auth/signout').expect(204);
  await api.get('/me').expect(401);
});

test("the read after the session's expiry is refused", async () => {
  const { api } = await createMember();
  await api.get('/me').expect(200);
  clock.advance(91 * DAY_MS);
  await api.get('/me').expect(401);
});

test("a public read after the session is revoked elsewhere is a guest's", async () => {
  const author = await createMember();
  const { id } = await createHiddenThread(author);
  await author.api.get(`/threads/${id}`).expect(200);
  await database.query('DELETE FROM sessions WHERE user_id = $1', [author.id]);
  await author.api.get(`/threads/${id}`).expect(404);
});

test.each([
  { change: 'a demotion', assignmentSql: "role = 'member'" },
  { change: 'a ban', assignmentSql: 'banned = true' },
])("a moderator's read after $change is refused", async ({ assignmentSql }) => {
  const { id, api } = await createMember({ role: 'moderator' });
  await api.get('/moderation/reports').expect(200);
  await database.query(`UPDATE users SET ${assignmentSql} WHERE id = $1`, [id]);
  await api.get('/moderation/reports').expect(403);
});

test("a new moderator's first read is allowed", async () => {
  const { id, api } = await createMember();
  await api.get('/moderation/reports').expect(403);
  await database.query("UPDATE users SET role = 'moderator' WHERE id = $1", [id]);
  await api.get('/moderation/reports').expect(200);
});

test('a write after a ban stores nothing', async () => {
  const member = await createMember();
  const thread = await createThread(member);
  await member.api.get('/me').expect(200);
  await database.query('UPDATE users SET banned = true WHERE id = $1', [member.id]);
  await member.api.post(`/threads/${thread.id}/replies`).send({ body: 'Xin chào' }).expect(403);
  const { body } = await member.api.get(`/threads/${thread.id}/replies`).expect(200);
  expect(body.items).toEqual([]);
});
