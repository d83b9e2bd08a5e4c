import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { listAllIds, listAllItems } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';
import { createOrder, ORDER_INPUT } from './support/vacancies.js';

const { guest, clock, database, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });

beforeEach(() => database.query('DELETE FROM labour_orders'));

const getOrder = async ({ id }) => (await guest.get(`/orders/${id}`).expect(200)).body;

async function createPlace(category = 'labour_export') {
  const place = { name: 'Nhân lực Sen Vàng', category, country: 'VN', address: 'Hà Nội' };
  const request = moderator.api.post('/places').send({ ...place, lat: 21, lng: 105.8 });
  return (await request.expect(201)).body;
}

test("an order shows its company's current rating", async () => {
  const { id: placeId, name } = await createPlace();
  const order = await createOrder(moderator, { placeId, contractMonths: 36, totalFeeVnd: 0 });
  await (await createMember()).api.put(`/places/${placeId}/review`).send({ stars: 4 }).expect(200);
  expect(await getOrder(order)).toMatchObject({
    ...ORDER_INPUT,
    contractMonths: 36,
    totalFeeVnd: 0,
    company: { id: placeId, name, ratingAvg: 4, ratingCount: 1 },
  });
});

test('refuses a company that is not a labour export place', async () => {
  for (const placeId of [(await createPlace('station')).id, randomUUID()]) {
    const { body } = await moderator.api.post('/orders').send({ ...ORDER_INPUT, placeId });
    expect(body.fieldErrors).toEqual({ placeId: 'invalid_company' });
  }
});

test("an order outlives its company's deletion", async () => {
  const { id: placeId } = await createPlace();
  const order = await createOrder(moderator, { placeId });
  await database.query('DELETE FROM places WHERE id = $1', [placeId]);
  expect((await getOrder(order)).company).toBeNull();
});

test.each([
  ['2020-03-31T23:59:00+07:00', 'open'],
  ['2020-04-01T00:00:00+07:00', 'closed'],
])('at %s an order with the deadline 31 March is %s', async (time, status) => {
  await createOrder(moderator, { deadline: '2020-03-31' });
  clock.set(time);
  expect(await listAllItems(guest, '/orders', { status })).toMatchObject([{ status }]);
});

test("lists a company's open orders, the nearest deadline first", async () => {
  const { id: placeId } = await createPlace();
  const laterOrder = await createOrder(moderator, { placeId, deadline: '2090-05-01' });
  const earlierOrder = await createOrder(moderator, { placeId });
  await createOrder(moderator, { placeId, deadline: '2020-01-01' });
  await createOrder(moderator);
  const ids = await listAllIds(guest, '/orders', { placeId, status: 'open', limit: 1 });
  expect(ids).toEqual([earlierOrder.id, laterOrder.id]);
});

test.each([
  [{ field: 'điện tử' }, { field: 'Điện tử' }],
  [{ prefecture: 'JP-01' }, { prefecture: 'JP-01' }],
  [{ minSalaryJpy: 200_000 }, { salaryJpy: 200_000 }],
  [{ q: 'dien tu' }, { field: 'Điện tử' }],
])('filters by %j', async (query, fields) => {
  await createOrder(moderator);
  const order = await createOrder(moderator, fields);
  expect(await listAllIds(guest, '/orders', query)).toEqual([order.id]);
});

test('lists each field of open orders once, in Vietnamese order', async () => {
  for (const field of ['Hàn', 'Điện tử', 'điện tử', 'Dệt']) await createOrder(moderator, { field });
  await createOrder(moderator, { field: 'Giàn giáo', deadline: '2020-01-01' });
  expect((await guest.get('/order-fields')).body.items).toEqual(['Dệt', 'Điện tử', 'Hàn']);
});

test('Saved shows an order that a moderator closed as closed', async () => {
  const { id } = await createOrder(moderator);
  const { api } = await createMember();
  await api.put(`/me/saved/order/${id}`).expect(204);
  await moderator.api.put(`/orders/${id}/status`).send({ status: 'closed' }).expect(200);
  expect(await listAllItems(api, '/me/saved')).toMatchObject([{ targetId: id, status: 'closed' }]);
});

test('logs each write of an order', async () => {
  await database.query('DELETE FROM moderation_actions');
  const { id } = await createOrder(moderator, { field: 'Hàn' });
  await moderator.api
    .put(`/orders/${id}`)
    .send({ ...ORDER_INPUT, field: 'Dệt' })
    .expect(200);
  await moderator.api.put(`/orders/${id}/status`).send({ status: 'closed' }).expect(200);
  await moderator.api.delete(`/orders/${id}`).expect(204);
  await moderator.api.delete(`/orders/${id}`).expect(404);
  const actions = await listAllItems(moderator.api, '/moderation/actions');
  expect(actions.map(({ action }) => action)).toEqual(['delete', 'update', 'update', 'create']);
});

test("an order is listed in its moderator's posts", async () => {
  const order = await createOrder(moderator);
  expect(await listAllIds(moderator.api, '/me/posts')).toEqual([order.id]);
});
