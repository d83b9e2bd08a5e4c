import { beforeEach, expect, test } from 'vitest';
import { listAllIds, postDecision, uploadImage } from './support/fixtures.js';
import { createListing, createShop, LISTING_INPUT, SHOP_INPUT } from './support/market.js';
import { startTestServer } from './support/testServer.js';

const { guest, database, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });

let owner, buyer, shop, item;

beforeEach(async () => {
  await database.query('DELETE FROM shops; DELETE FROM listings');
  [owner, buyer] = [await createMember(), await createMember()];
  shop = await createShop(owner, { coverUrl: (await uploadImage(owner)).url });
  item = await createListing(owner, { shopId: shop.id });
  await buyer.api.put(`/me/saved/listing/${item.id}`).expect(204);
});

const getShop = async () => (await guest.get(`/shops/${shop.id}`).expect(200)).body;

async function expectItemToBeUnavailable() {
  await buyer.api.get(`/listings/${item.id}`).expect(404);
  expect(await listAllIds(guest, '/shops')).toEqual([]);
  expect(await listAllIds(guest, '/listings')).toEqual([]);
  expect(await listAllIds(buyer.api, '/listings', { shopId: shop.id })).toEqual([]);
  expect(await listAllIds(buyer.api, '/me/saved')).toEqual([]);
}

test("a shop lists and counts its items, not its owner's classifieds", async () => {
  const classified = await createListing(owner);
  expect(await listAllIds(guest, '/listings', { shopId: shop.id })).toEqual([item.id]);
  expect(await listAllIds(guest, '/listings', { kind: 'classified' })).toEqual([classified.id]);
  expect((await getShop()).itemCount).toBe(1);
});

test('a shop and its item appear in My posts, and the saved item in Saved', async () => {
  expect(await listAllIds(owner.api, '/me/posts')).toEqual([item.id, shop.id]);
  expect(await listAllIds(buyer.api, '/me/saved')).toEqual([item.id]);
});

test('an edited shop is found by its new name and city', async () => {
  await createShop(buyer);
  const input = { name: 'Đồ cũ Osaka', cityId: 'jp-osaka' };
  await owner.api.put(`/shops/${shop.id}`).send(input).expect(200);
  for (const query of [{ q: 'do cu' }, { cityId: 'jp-osaka' }, { ownerId: owner.id }]) {
    expect(await listAllIds(guest, '/shops', query)).toEqual([shop.id]);
  }
});

test('of two simultaneous shops of one member, one is refused', async () => {
  const postShop = () => buyer.api.post('/shops').send(SHOP_INPUT);
  const responses = await Promise.all([postShop(), postShop()]);
  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('only the owner can change a shop or add an item', async () => {
  await buyer.api.put(`/shops/${shop.id}`).send(SHOP_INPUT).expect(403);
  await buyer.api.delete(`/shops/${shop.id}`).expect(403);
  const input = { ...LISTING_INPUT, shopId: shop.id };
  await buyer.api.post('/listings').send(input).expect(403);
});

test('a hidden shop hides its items, including those added later', async () => {
  await postDecision(moderator, 'hide', 'shop', shop.id);
  expect((await createListing(owner, { shopId: shop.id })).status).toBe('hidden');
  await expectItemToBeUnavailable();
});

test('an item added while its shop is being hidden is hidden too', async () => {
  await Promise.all([
    createListing(owner, { shopId: shop.id }),
    postDecision(moderator, 'hide', 'shop', shop.id),
    createListing(owner, { shopId: shop.id }),
  ]);
  await expectItemToBeUnavailable();
});

test('restoring a shop restores only the items that were not hidden themselves', async () => {
  const hiddenItem = await createListing(owner, { shopId: shop.id });
  await postDecision(moderator, 'hide', 'listing', hiddenItem.id);
  await postDecision(moderator, 'hide', 'shop', shop.id);
  await postDecision(moderator, 'restore', 'shop', shop.id);
  expect(await listAllIds(guest, '/listings')).toEqual([item.id]);
  expect((await getShop()).itemCount).toBe(1);
});

test('deleting a shop deletes its items', async () => {
  await owner.api.delete(`/shops/${shop.id}`).expect(204);
  await expectItemToBeUnavailable();
  expect(await listAllIds(owner.api, '/me/posts')).toEqual([]);
});

test("a deleted account's shop closes and loses its description and cover", async () => {
  await owner.api.delete('/me').expect(204);
  expect(await getShop()).toMatchObject({ status: 'closed', description: '', coverUrl: null });
  expect(await listAllIds(guest, '/shops')).toEqual([]);
  expect(await listAllIds(guest, '/listings')).toEqual([]);
});
