import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { loadDevConfig } from '../dev/environment.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { listAllIds } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const RELEASE_1_0_MIGRATION_COUNT = 19;
const [userId, mediaId, threadId, orderId] = [...Array(4)].map(() => randomUUID());

/** The old thread follows enough others for a search to find it through the index. */
const RELEASE_1_0_ROWS_SQL = `
  INSERT INTO users (id, email, display_name) VALUES ('${userId}', 'lan@hasu.example', 'Lan');
  INSERT INTO threads (author_id, topic, title, body, search_vector)
    SELECT '${userId}', 'life', 'Hỏi về visa', '', 'hoi:1 ve:2 visa:3' FROM generate_series(1, 200);
  INSERT INTO threads (id, author_id, topic, title, body, search_vector, last_activity_at)
    VALUES ('${threadId}', '${userId}', 'life', 'Mua kotatsu', '', 'mua:1 kotatsu:2', '2026-01-01');
  INSERT INTO media (id, owner_id, purpose) VALUES ('${mediaId}', '${userId}', 'post');
  INSERT INTO media_attachments VALUES ('${threadId}', 1, '${mediaId}');
  INSERT INTO reports (target_type, target_id, reporter_id, reason, note)
    VALUES ('thread', '${threadId}', '${userId}', 'scam', '');
  INSERT INTO labour_orders (id, field, prefecture, openings, salary_jpy, requirements, deadline, search_vector)
    VALUES ('${orderId}', 'ĐIỀU DƯỠNG', 'JP-13', 5, 180000, '', '2099-01-01', '');`;

const templateUrl = await createTemporaryDatabase(loadDevConfig().DATABASE_URL);
afterAll(() => dropDatabase(templateUrl));
const releasedMigrations = await migrateDatabase(templateUrl, RELEASE_1_0_MIGRATION_COUNT);
const client = new pg.Client(templateUrl);
await client.connect();
await client.query(RELEASE_1_0_ROWS_SQL);
await client.end();
await migrateDatabase(templateUrl);

const { guest, createMember } = await startTestServer({ templateUrl });

test('the rows were stored in the schema of release 1.0.0', () => {
  expect(releasedMigrations.at(-1)).toBe('0080_market');
});

test('an old thread is found by the start of a word', async () => {
  expect(await listAllIds(guest, '/threads', { q: 'kota' })).toEqual([threadId]);
});

test('an old thread keeps its image', async () => {
  const { body } = await guest.get(`/threads/${threadId}`).expect(200);
  expect(body.imageUrls).toEqual([expect.stringContaining(mediaId)]);
});

test('an old report stays in the queue', async () => {
  const moderator = await createMember({ role: 'moderator' });
  const { body } = await moderator.api.get('/moderation/reports').expect(200);
  expect(body.items.map(({ target }) => target.targetId)).toEqual([threadId]);
});

test('an old order is found by its field in any case', async () => {
  expect(await listAllIds(guest, '/orders', { field: 'Điều dưỡng' })).toEqual([orderId]);
});
