import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { loadDevConfig } from '../dev/environment.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { listAllIds } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const RELEASE_1_0_MIGRATION_COUNT = 19;
const [userId, mediaId, threadId, orderId, jobId, listingId] = [...Array(6)].map(() =>
  randomUUID(),
);

/** Each old thread, job and listing follows enough others for a search to find it through the index. */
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
    VALUES ('${orderId}', 'ĐIỀU DƯỠNG', 'JP-13', 5, 180000, '', '2099-01-01', '');
  INSERT INTO jobs (id, author_id, kind, title, employer, prefecture, workplace, description,
      employment_type, hourly_wage_jpy, contact, expires_at, search_vector, created_at)
    SELECT CASE number WHEN 200 THEN '${jobId}' ELSE gen_random_uuid() END, '${userId}', 'baito', 'Phụ bếp',
      'Quán', 'JP-13', 'Ueno', '', 'part_time', 1100 + number, 'lan@hasu.example', '2099-01-01',
      'phu:1 bep:2', now() - number * interval '1 hour'
    FROM generate_series(1, 200) number;
  INSERT INTO listings (id, author_id, title, description, city_id, price_vnd, search_vector, created_at)
    SELECT CASE number WHEN 200 THEN '${listingId}' ELSE gen_random_uuid() END, '${userId}', 'Xe đạp', '',
      'jp-tokyo', number * 1000, 'xe:1 dap:2', now() - number * interval '1 hour'
    FROM generate_series(1, 200) number;`;

const templateUrl = await createTemporaryDatabase(loadDevConfig().DATABASE_URL);
afterAll(() => dropDatabase(templateUrl));
const releasedMigrations = await migrateDatabase(templateUrl, RELEASE_1_0_MIGRATION_COUNT);
const client = new pg.Client(templateUrl);
await client.connect();
await client.query(RELEASE_1_0_ROWS_SQL);
await client.end();
await migrateDatabase(templateUrl);

const { guest, database, createMember } = await startTestServer({ templateUrl });

test('the rows were stored in the schema of release 1.0.0', () => {
  expect(releasedMigrations.at(-1)).toBe('0080_market');
});

test('an old thread is found by the start of a word', async () => {
  expect(await listAllIds(guest, '/threads', { q: 'kota' })).toEqual([threadId]);
});

test('an old job is found by a word and a wage', async () => {
  expect(await listAllIds(guest, '/jobs', { q: 'bep', minHourlyWageJpy: 1300 })).toEqual([jobId]);
});

test('an old listing is found by a word and a price', async () => {
  const query = { q: 'xe', currency: 'VND', minPrice: 200_000 };
  expect(await listAllIds(guest, '/listings', query)).toEqual([listingId]);
});

test.each(['threads', 'jobs', 'listings'])(
  'the indexes of %s can be built without a search_path, as a restore does',
  async (table) => {
    const reindexing = database.query(`SET LOCAL search_path = ''; REINDEX TABLE public.${table}`);
    await expect(reindexing).resolves.toMatchObject([{ command: 'SET' }, { command: 'REINDEX' }]);
  },
);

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
