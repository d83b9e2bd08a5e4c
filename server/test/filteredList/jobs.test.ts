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

const posts = generatePosts({
  kind: fc.constantFrom('japanese', 'baito'),
  prefecture: fc.constantFrom('JP-13', 'JP-13', 'JP-13', 'JP-27'),
  employmentType: fc.constantFrom('part_time', 'part_time', 'internship'),
  wage: fc.oneof(
    { arbitrary: fc.integer({ min: 900, max: 1310 }), weight: 20 },
    { arbitrary: fc.constantFrom(null, 1499, 1500, 2999, 3000, 100_000), weight: 1 },
  ),
  status: fc.constantFrom('open', 'closed'),
});
await database.query(
  `INSERT INTO jobs (id, author_id, kind, title, employer, prefecture, workplace, description,
     employment_type, hourly_wage_jpy, monthly_salary_jpy, contact, expires_at, closed, search_vector, created_at)
   SELECT id, $2, kind, 'Phụ bếp', 'Quán', prefecture, 'Ueno', '', "employmentType", wage, 200000,
     'lan@hasu.example', '2099-01-01', status = 'closed', vector, time
   FROM jsonb_to_recordset($1) AS post (id uuid, kind text, prefecture text, "employmentType" text,
     wage integer, status text, vector tsvector, time timestamptz)`,
  [JSON.stringify(posts), author.id],
);
await database.query('ANALYZE jobs');

test('any filters give their jobs, newest first', async () => {
  await assertListMatchesModel({
    api: guest,
    path: '/jobs',
    posts,
    queryFields: {
      ...commonQueryFields,
      kind: createOptionalArbitrary('japanese', 'baito'),
      prefecture: createOptionalArbitrary('JP-13', 'JP-27'),
      employmentType: createOptionalArbitrary('part_time', 'internship'),
      status: createOptionalArbitrary('open', 'closed'),
      minHourlyWageJpy: createOptionalArbitrary(undefined, 0, 1299, 1300, 1500, 3000, 200_000),
    },
    isMatch: (post, { minHourlyWageJpy, ...query }) =>
      ['kind', 'prefecture', 'employmentType', 'status'].every((field) =>
        isUnsetOrEqual(query[field], post[field]),
      ) &&
      (minHourlyWageJpy === undefined || (post.wage !== null && post.wage >= minHourlyWageJpy)),
  });
});
