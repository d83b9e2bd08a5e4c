import { expect, test } from 'vitest';
import { createThread, listAllIds } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { guest, createMember } = await startTestServer();
const author = await createMember();

test.each([
  { frequency: 'rare', word: 'kotatsu', matchCount: 2 },
  { frequency: 'frequent', word: 'combini', matchCount: 5 },
])("pages a topic's matches of a $frequency term, newest first", async ({ word, matchCount }) => {
  const expectedIds: string[] = [];
  for (let index = 0; index < matchCount; index++) {
    const { id } = await createThread(author, { title: `Hỏi về ${word}`, topic: 'work' });
    expectedIds.unshift(id);
    await createThread(author, { title: `Hỏi về ${word}`, topic: 'study' });
    await createThread(author, { title: 'Hỏi về visa', topic: 'work' });
  }

  const query = { q: word, topic: 'work', limit: 1 };
  expect(await listAllIds(guest, '/threads', query)).toEqual(expectedIds);
});
