import { describe, expect, test } from 'vitest';
import { DAY_MS, SECOND_MS } from '../../src/clock.js';
import { importDictionary } from '../../src/features/dictionary/importDictionary.js';
import { deleteExpiredRemovedWords } from '../../src/features/words/queries.js';
import { startTestServer } from '../support/testServer.js';
import { findEntryId, writeSources } from './support.js';

const { database, context, clock, createMember } = await startTestServer();
await importDictionary(database, { paths: writeSources() });
const catId = await findEntryId(database, '猫');
const studyId = await findEntryId(database, '勉強');

/** Returns a member who has saved `entryIds`, in that order. */
async function createLearner(...entryIds: string[]) {
  const member = await createMember();
  const { api } = member;
  const saveWord = (entryId: string) => api.post('/me/words').send({ entryId });
  for (const entryId of entryIds) {
    await saveWord(entryId).expect(201);
    clock.advance(SECOND_MS);
  }
  return {
    ...member,
    saveWord,
    listWords: async () => (await api.get('/me/words').expect(200)).body.items,
    getQueue: async () => (await api.get('/me/words/due').expect(200)).body,
    rateWord: async (id: string, rating: string, reviewCount = 0) =>
      (await api.post(`/me/words/${id}/reviews`).send({ rating, reviewCount }).expect(200)).body,
  };
}

describe('My words', () => {
  test('lists the last saved word first', async () => {
    const { listWords } = await createLearner(catId, studyId);

    expect(await listWords()).toMatchObject([
      { id: studyId, word: '勉強', reading: 'べんきょう', meaningVi: 'học tập; sự chăm chỉ' },
      { id: catId },
    ]);
  });

  test('saving a word again changes nothing', async () => {
    const { listWords, saveWord } = await createLearner(catId);
    const words = await listWords();

    await saveWord(catId).expect(201);

    expect(await listWords()).toEqual(words);
  });

  test('an unknown entry cannot be saved', async () => {
    await (await createLearner()).saveWord('unknown').expect(404);
  });

  test("removing a word leaves other members' copies", async () => {
    const [learner, otherLearner] = [await createLearner(catId), await createLearner(catId)];

    await learner.api.delete(`/me/words/${catId}`).expect(204);

    expect(await learner.listWords()).toEqual([]);
    expect(await otherLearner.listWords()).toHaveLength(1);
  });

  test('undoing a removal keeps the saved date and the review progress', async () => {
    const { api, listWords, rateWord } = await createLearner(catId);
    await rateWord(catId, 'easy');
    const words = await listWords();
    await api.delete(`/me/words/${catId}`);

    await api.post(`/me/words/${catId}/restore`).expect(200);

    expect(await listWords()).toEqual(words);
  });

  test('a removed word is erased after 7 days', async () => {
    const { api } = await createLearner(catId);
    await api.delete(`/me/words/${catId}`);
    clock.advance(8 * DAY_MS);

    await deleteExpiredRemovedWords(context);

    await api.post(`/me/words/${catId}/restore`).expect(404);
  });

  test('a re-import that drops the entry keeps the saved word', async () => {
    const { listWords } = await createLearner(catId);

    await importDictionary(database, { paths: writeSources({ edictLines: ['バス /(n) bus/'] }) });
    const words = await listWords();
    await importDictionary(database, { paths: writeSources() });

    expect(words).toMatchObject([{ word: '猫', meaningsVi: ['mèo'] }]);
  });

  test('deleting the account erases the words', async () => {
    const { id, api } = await createLearner(catId);

    await api.delete('/me').expect(204);

    expect(
      (await database.query('SELECT FROM saved_words WHERE user_id = $1', [id])).rowCount,
    ).toBe(0);
  });
});

describe('review', () => {
  test('a new word is due, with a longer interval for each better rating', async () => {
    const { dueCount, items } = await (await createLearner(catId)).getQueue();
    const { again, hard, good, easy } = items[0].intervalSeconds;

    expect(dueCount).toBe(1);
    expect(again < hard && hard < good && good < easy).toBe(true);
  });

  test('a rated word leaves the queue until it is due', async () => {
    const { getQueue, rateWord } = await createLearner(catId);

    const { dueAt } = await rateWord(catId, 'good');

    expect(await getQueue()).toEqual({ dueCount: 0, nextDueAt: dueAt, items: [] });
    clock.set(dueAt);
    expect((await getQueue()).dueCount).toBe(1);
  });

  test('the interval grows with each successful review', async () => {
    const { rateWord } = await createLearner(catId);
    const firstReview = await rateWord(catId, 'easy');
    const firstIntervalMs = Date.parse(firstReview.dueAt) - clock.now().getTime();
    clock.set(firstReview.dueAt);

    const { dueAt } = await rateWord(catId, 'good', 1);

    expect(Date.parse(dueAt) - clock.now().getTime()).toBeGreaterThan(firstIntervalMs);
  });

  test('a rating that is sent several times counts once', async () => {
    const { listWords, rateWord } = await createLearner(catId);

    await Promise.all([rateWord(catId, 'good'), rateWord(catId, 'good')]);
    await rateWord(catId, 'good');

    expect(await listWords()).toMatchObject([{ reviewCount: 1 }]);
  });

  test('a word that is not saved cannot be rated', async () => {
    const { api } = await createLearner();

    await api
      .post(`/me/words/${catId}/reviews`)
      .send({ rating: 'good', reviewCount: 0 })
      .expect(404);
  });
});
