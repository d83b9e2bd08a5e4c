import { describe, expect, test } from 'vitest';
import {
  createReply,
  createThread,
  listAllIds,
  listAllItems,
  postDecision,
  reportContent,
  THREAD_INPUT,
} from './support/fixtures.js';
import { createListing, createShop } from './support/market.js';
import { startTestServer } from './support/testServer.js';

const { guest, createMember } = await startTestServer();
const author = await createMember();
const moderator = await createMember({ role: 'moderator' });
const reporters = [await createMember(), await createMember(), await createMember()];

const reportByAll = (targetType, targetId) =>
  Promise.all(reporters.map((member) => reportContent(member, targetType, targetId).expect(201)));

async function createHiddenThread() {
  const thread = await createThread(author);
  await reportByAll('thread', thread.id);
  return thread;
}

async function findInQueue(targetId) {
  const queue = await listAllItems(moderator.api, '/moderation/reports', { limit: 2 });
  return queue.find(({ target }) => target.targetId === targetId);
}

async function listActions(targetId) {
  const log = await listAllItems(moderator.api, '/moderation/actions');
  return log.filter(({ target }) => target?.targetId === targetId).map(({ action }) => action);
}

describe('reports', () => {
  test('three simultaneous reporters hide a thread from lists, search and its link', async () => {
    const { id } = await createHiddenThread();

    expect(await listAllIds(guest, '/threads')).not.toContain(id);
    expect(await listAllIds(reporters[0].api, '/threads', { q: 'thue nha' })).not.toContain(id);
    await guest.get(`/threads/${id}`).expect(404);
  });

  test('repeated reports by two members hide nothing', async () => {
    const { id } = await createThread(author);
    for (const index of [0, 0, 1, 1])
      await reportContent(reporters[index], 'thread', id).expect(201);
    await guest.get(`/threads/${id}`).expect(200);
  });

  test("deleted accounts' reports do not count towards hiding", async () => {
    const { id } = await createThread(author);
    for (let index = 0; index < 3; index++) {
      const member = await createMember();
      await reportContent(member, 'thread', id).expect(201);
      await member.api.delete('/me');
    }
    await guest.get(`/threads/${id}`).expect(200);
  });

  test('the author and moderators still see hidden content, labelled', async () => {
    const { id } = await createHiddenThread();
    expect((await author.api.get(`/threads/${id}`)).body.status).toBe('hidden');
    expect((await moderator.api.get(`/threads/${id}`)).body.status).toBe('hidden');
  });

  test('editing does not unhide', async () => {
    const { id } = await createHiddenThread();
    await author.api.put(`/threads/${id}`).send(THREAD_INPUT).expect(200);
    await guest.get(`/threads/${id}`).expect(404);
  });

  test('authors cannot report their own content', async () => {
    await reportContent(author, 'thread', (await createThread(author)).id).expect(403);
  });

  test('the target must exist as that type', async () => {
    await reportContent(reporters[0], 'reply', (await createThread(author)).id).expect(404);
  });

  test("three reports hide a member's bio", async () => {
    const member = await createMember();
    await member.api.put('/me').send({ bio: 'Mua bán tài khoản ngân hàng' });
    await reportByAll('member', member.id);
    expect((await guest.get(`/users/${member.id}`).expect(200)).body.bio).toBe('');
  });
});

describe('decisions', () => {
  test('the queue shows the content, its author and the reasons', async () => {
    const thread = await createThread(author);
    const reply = await createReply(author, thread, 'Chuyển tiền trước nhé');
    await reportContent(reporters[0], 'reply', reply.id);

    expect(await findInQueue(reply.id)).toMatchObject({
      target: { targetType: 'reply', parent: { type: 'thread', id: thread.id } },
      body: 'Chuyển tiền trước nhé',
      author: { id: author.id },
      reports: [{ reason: 'scam', reporter: { id: reporters[0].id } }],
    });
  });

  test('a restore shows the thread again and empties its queue entry', async () => {
    const { id } = await createHiddenThread();
    await postDecision(moderator, 'restore', 'thread', id).expect(204);

    expect(await listAllIds(guest, '/threads')).toContain(id);
    expect(await findInQueue(id)).toBeUndefined();
  });

  test('after a restore, the same reporters cannot hide it again', async () => {
    const { id } = await createHiddenThread();
    await postDecision(moderator, 'restore', 'thread', id);
    await reportByAll('thread', id);
    await guest.get(`/threads/${id}`).expect(200);
  });

  test('each action is logged once, newest first', async () => {
    const { id } = await createHiddenThread();
    for (const decision of ['hide', 'hide', 'restore']) {
      await postDecision(moderator, decision, 'thread', id).expect(204);
    }
    expect(await listActions(id)).toEqual(['restore', 'hide', 'auto_hide']);
  });

  test('the log keeps an action whose target was deleted', async () => {
    const { id } = await createHiddenThread();
    await author.api.delete(`/threads/${id}`).expect(204);

    const { body } = await moderator.api.get('/moderation/actions');
    expect(body.items[0]).toMatchObject({ action: 'auto_hide', moderator: null, target: null });
  });
});

describe('bans', () => {
  test("a ban stops the member's writes until it is lifted", async () => {
    const member = await createMember();
    await moderator.api.put(`/moderation/bans/${member.id}`).expect(204);
    await member.api.post('/threads').send(THREAD_INPUT).expect(403);
    expect(await listAllIds(moderator.api, '/moderation/bans')).toContain(member.id);

    await moderator.api.delete(`/moderation/bans/${member.id}`).expect(204);
    await member.api.post('/threads').send(THREAD_INPUT).expect(201);
    expect(await listActions(member.id)).toEqual(['unban', 'ban']);
  });

  test('a ban resolves the reports on the member', async () => {
    const member = await createMember();
    await reportContent(reporters[0], 'member', member.id).expect(201);
    await moderator.api.put(`/moderation/bans/${member.id}`);
    expect(await findInQueue(member.id)).toBeUndefined();
  });

  test('a moderator cannot be banned', async () => {
    await moderator.api.put(`/moderation/bans/${moderator.id}`).expect(403);
  });
});

test('deleting a reported post puts its author in the queue, with the text', async () => {
  const scammer = await createMember();
  const thread = await createThread(scammer, { body: 'Đặt cọc 5 man' });
  await reportByAll('thread', thread.id);
  await scammer.api.delete(`/threads/${thread.id}`).expect(204);

  const queue = await listAllItems(moderator.api, '/moderation/reports');
  const { reports } = queue.find(({ target }) => target.targetId === scammer.id);
  expect(reports[0].note).toContain('Đặt cọc 5 man');
});

test('a moderator, but no guest, learns that a profile is hidden', async () => {
  const { id } = await createMember();
  await postDecision(moderator, 'hide', 'member', id).expect(204);
  expect((await moderator.api.get(`/users/${id}`)).body.isHidden).toBe(true);
  expect((await guest.get(`/users/${id}`)).body.isHidden).toBe(false);
});

describe('a deletion keeps open reports in the queue', () => {
  test("when the reported item's shop is deleted", async () => {
    const seller = await createMember();
    const shop = await createShop(seller);
    const item = await createListing(seller, {
      shopId: shop.id,
      description: 'Chuyển khoản trước',
    });
    await reportContent(reporters[0], 'listing', item.id).expect(201);

    await seller.api.delete(`/shops/${shop.id}`).expect(204);

    expect((await findInQueue(seller.id)).reports[0].note).toContain('Chuyển khoản trước');
  });

  test("under the reply's author, when the reported reply's thread is deleted", async () => {
    const replier = await createMember();
    const thread = await createThread(author);
    const reply = await createReply(replier, thread, 'Inbox để mua bằng N2');
    await reportContent(reporters[0], 'reply', reply.id).expect(201);

    await author.api.delete(`/threads/${thread.id}`).expect(204);

    expect((await findInQueue(replier.id)).reports[0].note).toContain('Inbox để mua bằng N2');
  });

  async function deleteReportedThreadAfterRestore() {
    const member = await createMember();
    await reportByAll('member', member.id);
    await postDecision(moderator, 'restore', 'member', member.id).expect(204);
    const thread = await createThread(member);
    await reportByAll('thread', thread.id);
    await member.api.delete(`/threads/${thread.id}`).expect(204);
    return member;
  }

  test("when the reporters' earlier reports on the author were resolved", async () => {
    const member = await deleteReportedThreadAfterRestore();
    expect((await findInQueue(member.id)).reports).toHaveLength(3);
  });

  test('without letting those reporters hide the restored profile again', async () => {
    const member = await deleteReportedThreadAfterRestore();
    await reportContent(await createMember(), 'member', member.id).expect(201);
    expect((await moderator.api.get(`/users/${member.id}`)).body.isHidden).toBe(false);
  });
});
