import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { listAllIds, listAllItems, postDecision, reportContent } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';
import { createJob, JOB_INPUT } from './support/vacancies.js';

const { guest, clock, database, createMember } = await startTestServer();
const author = await createMember();

beforeEach(() => database.query('DELETE FROM jobs'));

const getJob = async ({ id }) => (await guest.get(`/jobs/${id}`).expect(200)).body;
const setStatus = (member, { id }, status) => member.api.put(`/jobs/${id}/status`).send({ status });

test('a guest reads a posted job with its contact link', async () => {
  expect(await getJob(await createJob(author))).toMatchObject({
    ...JOB_INPUT,
    status: 'open',
    postedBy: author.id,
    region: { nameJa: '東京都' },
    contactLink: { type: 'phone', url: 'tel:0300005124' },
  });
});

test.each([
  [{ hourlyWageJpy: null }, { hourlyWageJpy: 'wage_required' }],
  [{ description: ' ' }, { description: 'required' }],
  [{ workplace: '' }, { workplace: 'required' }],
  [{ contact: '' }, { contact: 'required' }],
  [{ contact: 'javascript:alert(1)' }, { contact: 'invalid_contact' }],
  [{ prefecture: 'JP-48' }, { prefecture: 'invalid' }],
  [{ expiresAt: '2090-02-30' }, { expiresAt: 'invalid' }],
])('refuses a job with %j', async (fields, expectedErrors) => {
  const { body } = await author.api
    .post('/jobs')
    .send({ ...JOB_INPUT, ...fields })
    .expect(400);
  expect(body.fieldErrors).toEqual(expectedErrors);
});

test.each([
  ['2020-03-31T23:59:00+09:00', 'open', 'closed'],
  ['2020-04-01T00:00:00+09:00', 'closed', 'open'],
])('at %s a job that ends on 31 March is %s', async (time, status, otherStatus) => {
  const job = await createJob(author, { expiresAt: '2020-03-31' });
  clock.set(time);
  expect((await getJob(job)).status).toBe(status);
  expect(await listAllIds(guest, '/jobs', { status })).toEqual([job.id]);
  expect(await listAllIds(guest, '/jobs', { status: otherStatus })).toEqual([]);
});

test.each([
  [{ kind: 'japanese' }, { kind: 'japanese' }],
  [{ prefecture: 'JP-27' }, { prefecture: 'JP-27' }],
  [{ employmentType: 'dispatch' }, { employmentType: 'dispatch' }],
  [{ minHourlyWageJpy: 1301 }, { hourlyWageJpy: 1301 }],
  [{ q: 'dong hop' }, { title: 'Đóng hộp cơm' }],
  [{ q: 'dong hop', kind: 'baito' }, { title: 'Đóng hộp cơm' }],
  [{ q: '大阪' }, { prefecture: 'JP-27' }],
])('filters by %j', async (query, fields) => {
  await createJob(author);
  await createJob(author, { hourlyWageJpy: null, monthlySalaryJpy: 300_000 });
  const job = await createJob(author, fields);
  expect(await listAllIds(guest, '/jobs', query)).toEqual([job.id]);
});

test('pages through jobs, newest first', async () => {
  const jobs = [await createJob(author), await createJob(author), await createJob(author)];
  expect(await listAllIds(guest, '/jobs', { limit: 2 })).toEqual(
    jobs.map(({ id }) => id).reverse(),
  );
});

test('concurrent retries of a create store one job', async () => {
  const key = randomUUID();
  const sendJob = () => author.api.post('/jobs').set('Idempotency-Key', key).send(JOB_INPUT);
  await Promise.all([sendJob().expect(201), sendJob().expect(201)]);
  expect(await listAllIds(guest, '/jobs')).toHaveLength(1);
});

test('a closed job stays closed through an edit, until its author reopens it', async () => {
  const job = await createJob(author);
  await setStatus(author, job, 'closed').expect(200);
  expect((await author.api.put(`/jobs/${job.id}`).send(JOB_INPUT)).body.status).toBe('closed');
  expect((await setStatus(author, job, 'open')).body.status).toBe('open');
});

test('a later last day reopens an expired job', async () => {
  const job = await createJob(author, { expiresAt: '2020-03-31' });
  expect((await author.api.put(`/jobs/${job.id}`).send(JOB_INPUT)).body.status).toBe('open');
});

test('only the author edits, closes or deletes a job', async () => {
  const job = await createJob(author);
  const member = await createMember();
  await member.api.put(`/jobs/${job.id}`).send(JOB_INPUT).expect(403);
  await setStatus(member, job, 'closed').expect(403);
  await member.api.delete(`/jobs/${job.id}`).expect(403);
  await author.api.delete(`/jobs/${job.id}`).expect(204);
  await guest.get(`/jobs/${job.id}`).expect(404);
});

test('three reports hide a job from everyone but its author', async () => {
  const job = await createJob(author);
  for (let count = 0; count < 3; count++) await reportContent(await createMember(), 'job', job.id);
  await guest.get(`/jobs/${job.id}`).expect(404);
  expect(await listAllIds(guest, '/jobs')).toEqual([]);
  expect(await listAllItems(author.api, '/jobs')).toMatchObject([{ status: 'hidden' }]);
});

test('a restored job that was closed stays closed', async () => {
  const job = await createJob(author);
  const moderator = await createMember({ role: 'moderator' });
  await setStatus(author, job, 'closed');
  await postDecision(moderator, 'hide', 'job', job.id).expect(204);
  await postDecision(moderator, 'restore', 'job', job.id).expect(204);
  expect((await getJob(job)).status).toBe('closed');
});

test("a blocked member's jobs leave the blocker's list", async () => {
  await createJob(author);
  const blocker = await createMember();
  await blocker.api.put(`/me/blocks/${author.id}`).expect(204);
  expect(await listAllIds(blocker.api, '/jobs')).toEqual([]);
});

test.each(['/me/posts', '/me/saved'])('%s lists an expired job as closed', async (path) => {
  const { id } = await createJob(author, { expiresAt: '2020-03-31' });
  await author.api.put(`/me/saved/job/${id}`).expect(204);
  expect(await listAllItems(author.api, path)).toMatchObject([{ targetId: id, status: 'closed' }]);
});

test('deleting an account closes its jobs and erases their contact', async () => {
  const member = await createMember();
  const job = await createJob(member);
  await member.api.delete('/me').expect(204);
  expect(await getJob(job)).toMatchObject({
    status: 'closed',
    description: '',
    contact: null,
    contactLink: null,
    author: { isDeleted: true },
  });
});

test("a job posted during the account's deletion keeps no contact", async () => {
  for (let attempt = 0; attempt < 5; attempt++) {
    const { api } = await createMember();
    await Promise.all([api.delete('/me').expect(204), api.post('/jobs').send(JOB_INPUT)]);
  }
  expect((await database.query('SELECT FROM jobs WHERE contact IS NOT NULL')).rowCount).toBe(0);
});
