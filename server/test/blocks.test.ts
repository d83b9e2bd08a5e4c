import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { hasBlockBetween } from '../src/features/blocks/queries.js';
import { createReply, createThread, listAllIds } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, database, createMember } = await startTestServer();

async function createBlock() {
  const [blocker, blocked] = [await createMember(), await createMember()];
  await blocker.api.put(`/me/blocks/${blocked.id}`).expect(204);
  return { blocker, blocked };
}

test("a blocked member's threads and replies disappear for the blocker only", async () => {
  const { blocker, blocked } = await createBlock();
  const thread = await createThread(blocked);
  const ownThread = await createThread(blocker);
  await createReply(blocked, ownThread);

  expect(await listAllIds(blocker.api, '/threads')).not.toContain(thread.id);
  expect(await listAllIds(blocker.api, `/threads/${ownThread.id}/replies`)).toEqual([]);
  expect(await listAllIds(guest, '/threads')).toContain(thread.id);
});

test('a block shows once in the blocked list, and on the profile', async () => {
  const { blocker, blocked } = await createBlock();
  await blocker.api.put(`/me/blocks/${blocked.id}`).expect(204);

  expect(await listAllIds(blocker.api, '/me/blocks')).toEqual([blocked.id]);
  expect((await blocker.api.get(`/users/${blocked.id}`)).body.isBlocked).toBe(true);
});

test('a block holds between the two members in both directions', async () => {
  const { blocker, blocked } = await createBlock();
  expect(await hasBlockBetween(database, blocked.id, blocker.id)).toBe(true);
  expect(await hasBlockBetween(database, blocker.id, blocked.id)).toBe(true);
  expect(await hasBlockBetween(database, blocker.id, randomUUID())).toBe(false);
});

test('unblocking shows the content again', async () => {
  const { blocker, blocked } = await createBlock();
  const { id } = await createThread(blocked);
  await blocker.api.delete(`/me/blocks/${blocked.id}`).expect(204);
  await blocker.api.get(`/threads/${id}`).expect(200);
});

test('members cannot block themselves or an unknown id', async () => {
  const member = await createMember();
  await member.api.put(`/me/blocks/${member.id.toUpperCase()}`).expect(400);
  await member.api.put(`/me/blocks/${randomUUID()}`).expect(404);
});
