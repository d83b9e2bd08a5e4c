import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { listAllIds, listAllItems, postDecision, uploadImage } from './support/fixtures.js';
import { createListing, LISTING_INPUT } from './support/market.js';
import { startTestServer } from './support/testServer.js';

const { guest, database, createMember } = await startTestServer();
const seller = await createMember();

beforeEach(() => database.query('DELETE FROM listings; DELETE FROM rate_quotes'));

const getListing = async ({ id }) => (await guest.get(`/listings/${id}`).expect(200)).body;
const setStatus = (member, { id }, status) =>
  member.api.put(`/listings/${id}/status`).send({ status });

test('a guest reads a classified with its photos in order', async () => {
  const photoUrls = [(await uploadImage(seller)).url, (await uploadImage(seller)).url];
  expect(await getListing(await createListing(seller, { photoUrls }))).toMatchObject({
    kind: 'classified',
    status: 'active',
    sellerId: seller.id,
    city: { id: 'jp-tokyo' },
    shop: null,
    photoUrls,
  });
});

test.each([
  [{ priceJpy: undefined }, { priceJpy: 'price_required' }],
  [{ priceJpy: null, priceVnd: null }, { priceJpy: 'price_required' }],
  [{ priceJpy: -1 }, { priceJpy: 'too_small' }],
  [{ priceVnd: 1e12 }, { priceVnd: 'too_large' }],
  [{ cityId: 'atlantis' }, { cityId: 'invalid' }],
  [{ photoUrls: Array(7).fill('photo') }, { photoUrls: 'too_many' }],
])('refuses a listing with %j', async (fields, expectedErrors) => {
  const request = seller.api.post('/listings').send({ ...LISTING_INPUT, ...fields });
  expect((await request.expect(400)).body.fieldErrors).toEqual(expectedErrors);
});

test.each([
  [0, null, { priceJpy: 0, priceVnd: null }],
  [null, 999_999_999_999, { priceJpy: null, priceVnd: 999_999_999_999 }],
  [0, 500_000, { priceJpy: null, priceVnd: 500_000 }],
])('stores %s yen and %s đồng as %j', async (priceJpy, priceVnd, expected) => {
  expect(await createListing(seller, { priceJpy, priceVnd })).toMatchObject(expected);
});

describe('the price filter', () => {
  beforeEach(async () => {
    await createListing(seller, { title: 'yen', priceJpy: 1000 });
    await createListing(seller, { title: 'dong', priceJpy: null, priceVnd: 340_000 });
    await createListing(seller, { title: 'both', priceJpy: 3000, priceVnd: 100_000 });
    await createListing(seller, { title: 'free', priceJpy: null, priceVnd: 0 });
  });

  const listTitles = async (query) =>
    (await listAllItems(guest, '/listings', query)).map(({ title }) => title).sort();

  test.each([
    [{ minPrice: 1000, maxPrice: 2000 }, ['dong', 'yen']],
    [{ minPrice: 2001 }, ['both']],
    [{ maxPrice: 0 }, ['free']],
    [{ currency: 'VND', minPrice: 1, maxPrice: 170_000 }, ['both', 'yen']],
    [{ currency: 'VND', minPrice: 170_001 }, ['dong']],
  ])('converts at the newest rate for %j', async (query, expected) => {
    await database.query(
      `INSERT INTO rate_quotes (code, at, buy_vnd, sell_vnd)
       VALUES ('JPY', now(), 170, 175), ('JPY', now() - interval '1 day', 100, 105)`,
    );
    expect(await listTitles(query)).toEqual(expected);
  });

  test.each([
    [{ maxPrice: 2000 }, ['free', 'yen']],
    [{ minPrice: 1 }, ['both', 'yen']],
    [{ minPrice: 0 }, ['both', 'dong', 'free', 'yen']],
  ])('converts only 0 without a rate for %j', async (query, expected) => {
    expect(await listTitles(query)).toEqual(expected);
  });
});

test.each([
  [{ cityId: 'jp-osaka' }, { cityId: 'jp-osaka' }],
  [{ q: 'noi com dien' }, { title: 'Nồi cơm điện' }],
  [{ q: '大阪' }, { cityId: 'jp-osaka' }],
])('filters by %j', async (query, fields) => {
  await createListing(seller);
  const listing = await createListing(seller, fields);
  expect(await listAllIds(guest, '/listings', query)).toEqual([listing.id]);
});

test('pages through a price range, newest first', async () => {
  const listings = [await createListing(seller), await createListing(seller)];
  expect(await listAllIds(guest, '/listings', { limit: 1, minPrice: 1 })).toEqual(
    listings.map(({ id }) => id).reverse(),
  );
});

test('a repeated create stores one listing', async () => {
  const key = randomUUID();
  const postListing = () =>
    seller.api.post('/listings').set('Idempotency-Key', key).send(LISTING_INPUT).expect(201);
  await Promise.all([postListing(), postListing()]);
  expect(await listAllIds(guest, '/listings')).toHaveLength(1);
});

test('only the seller can change a listing', async () => {
  const listing = await createListing(seller);
  const member = await createMember();
  await member.api.put(`/listings/${listing.id}`).send(LISTING_INPUT).expect(403);
  await setStatus(member, listing, 'sold').expect(403);
  await member.api.delete(`/listings/${listing.id}`).expect(403);
});

test('a sold listing stays readable and leaves the active filter', async () => {
  const listing = await createListing(seller);
  await setStatus(seller, listing, 'sold').expect(200);
  expect((await getListing(listing)).status).toBe('sold');
  expect(await listAllIds(guest, '/listings', { status: 'active' })).toEqual([]);
});

test('neither an edit nor a status change unhides a listing', async () => {
  const listing = await createListing(seller);
  await postDecision(await createMember({ role: 'moderator' }), 'hide', 'listing', listing.id);
  await seller.api.put(`/listings/${listing.id}`).send(LISTING_INPUT).expect(200);
  expect((await setStatus(seller, listing, 'active')).body.status).toBe('hidden');
  await guest.get(`/listings/${listing.id}`).expect(404);
});

test("a blocked seller's listings disappear for the blocker", async () => {
  await createListing(seller);
  const member = await createMember();
  await member.api.put(`/me/blocks/${seller.id}`).expect(204);
  expect(await listAllIds(member.api, '/listings')).toEqual([]);
});

test("a deleted account's listing closes, stays readable and leaves the list", async () => {
  const member = await createMember();
  const listing = await createListing(member);
  await member.api.delete('/me').expect(204);
  expect(await getListing(listing)).toMatchObject({
    status: 'closed',
    seller: { isDeleted: true },
  });
  expect(await listAllIds(guest, '/listings')).toEqual([]);
});

test('a missing price is reported beside the errors of other fields', async () => {
  const { body } = await seller.api.post('/listings').send({ title: 'Xe đạp' }).expect(400);
  expect(body.fieldErrors).toEqual({ cityId: 'required', priceJpy: 'price_required' });
});

test("deleting an account erases its listings' descriptions", async () => {
  const member = await createMember();
  const listing = await createListing(member, { description: 'Zalo 0912345678' });
  await member.api.delete('/me').expect(204);
  expect(await getListing(listing)).toMatchObject({ description: '' });
});
