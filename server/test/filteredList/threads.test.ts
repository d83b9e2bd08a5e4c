import fc from 'fast-check';
import { test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import {
  assertListMatchesModel,
  commonQueryFields,
  createOptionalArbitrary,
  generatePosts,
  isUnsetOrEqual,
} from './model.js';

const { guest, database, createMember } = await startTestServer();
const author = await createMember();

const posts = generatePosts({ topic: fc.constantFrom('life', 'life', 'work') });
await database.query(
  `INSERT INTO threads (id, author_id, topic, title, body, search_vector, last_activity_at)
   SELECT id, $2, topic, 'Hỏi', '', vector, time
   FROM jsonb_to_recordset($1) AS post (id uuid, topic text, vector tsvector, time timestamptz)`,
  [JSON.stringify(posts), author.id],
);
await database.query('ANALYZE threads');

test('any words and topic give their threads, by their last activity', async () => {
  await assertListMatchesModel({
    api: guest,
    path: '/threads',
    posts,
    queryFields: { ...commonQueryFields, topic: createOptionalArbitrary('life', 'work', 'study') },
    isMatch: (post, query) => isUnsetOrEqual(query.topic, post.topic),
  });
});
