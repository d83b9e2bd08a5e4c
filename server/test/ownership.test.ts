import { describe, expect, test } from 'vitest';
import { importDictionary } from '../src/features/dictionary/importDictionary.js';
import { findEntryId, writeSources } from './dictionary/support.js';
import { createPlace } from './places/support.js';
import { openConversation } from './support/chat.js';
import { createReply, createThread, THREAD_INPUT } from './support/fixtures.js';
import { createListing, createShop, LISTING_INPUT, SHOP_INPUT } from './support/market.js';
import { operations } from './support/openApi.js';
import { startTestServer } from './support/testServer.js';
import { createJob, JOB_INPUT } from './support/vacancies.js';

const { database, createMember } = await startTestServer();
await importDictionary(database, { paths: writeSources() });
const entryId = await findEntryId(database, '猫');
const moderator = await createMember({ role: 'moderator' });

const createOwnReply = async (owner) => createReply(owner, await createThread(moderator));
const createConversation = async (owner) => openConversation(owner, await createMember());

async function createReview(owner) {
  const place = await createPlace(moderator);
  const request = owner.api.put(`/places/${place.id}/review`).send({ stars: 4, text: 'Tốt' });
  return { ...(await request.expect(200)).body, placeId: place.id };
}

async function saveWord(owner) {
  await owner.api.post('/me/words').send({ entryId }).expect(201);
  return { id: entryId };
}

async function removeWord(owner) {
  await owner.api.delete(`/me/words/${(await saveWord(owner)).id}`).expect(204);
  return { id: entryId };
}

async function saveThread(owner) {
  const { id } = await createThread(moderator);
  await owner.api.put(`/me/saved/thread/${id}`).expect(204);
  return { targetType: 'thread', targetId: id };
}

async function blockMember(owner) {
  const { id } = await createMember();
  await owner.api.put(`/me/blocks/${id}`).expect(204);
  return { userId: id };
}

async function addWeatherCity(owner) {
  await owner.api.post('/me/weather-cities').send({ cityIds: ['jp-tokyo'] });
  return { cityId: 'jp-tokyo' };
}

// In both tables, `create` makes the owner's resource and returns the route's path parameters.

/** The path names one member's resource. */
const OWNED_RESOURCE_WRITES = {
  updateThread: { create: createThread, body: THREAD_INPUT },
  deleteThread: { create: createThread },
  updateReply: { create: createOwnReply, body: { body: 'Đã sửa' } },
  deleteReply: { create: createOwnReply },
  deleteReview: { create: createReview },
  updateJob: { create: createJob, body: JOB_INPUT },
  setJobStatus: { create: createJob, body: { status: 'closed' } },
  deleteJob: { create: createJob },
  updateShop: { create: createShop, body: SHOP_INPUT },
  deleteShop: { create: createShop },
  updateListing: { create: createListing, body: LISTING_INPUT },
  setListingStatus: { create: createListing, body: { status: 'sold' } },
  deleteListing: { create: createListing },
  sendMessage: { create: createConversation, body: { text: 'Chào bạn' } },
};

/** The same path names a different row for each viewer. `listPath` shows the owner's. */
const VIEWER_SCOPED_WRITES = {
  removeSavedWord: { create: saveWord, listPath: '/me/words' },
  restoreSavedWord: { create: removeWord, listPath: '/me/words' },
  reviewSavedWord: {
    create: saveWord,
    body: { rating: 'good', reviewCount: 0 },
    listPath: '/me/words',
  },
  unsaveItem: { create: saveThread, listPath: '/me/saved' },
  unblockMember: { create: blockMember, listPath: '/me/blocks' },
  removeWeatherCity: { create: addWeatherCity, listPath: '/me/weather-cities' },
  putReview: {
    create: async (owner) => ({ id: (await createReview(owner)).placeId }),
    body: { stars: 1, text: 'Đã sửa' },
    listPath: '/me/posts?type=review',
  },
};

/** These only add a row of the viewer's own, on something that is open to every member. */
const INSERT_ONLY_WRITES = [
  'createReply',
  'suggestDictionaryCorrection',
  'saveItem',
  'blockMember',
];

function sendWrite({ api }, operationId, parameters, body) {
  const { method, path } = operations.find(({ id }) => id === operationId);
  return api[method](path.replace(/\{(\w+)\}/g, (_match, name) => parameters[name])).send(body);
}

test("every member's write with a path parameter is listed in this file", () => {
  const operationIds = operations
    .filter(
      ({ method, path, access }) =>
        method !== 'get' && access !== 'moderator' && path.includes('{'),
    )
    .map(({ id }) => id);
  const listedIds = Object.keys({ ...OWNED_RESOURCE_WRITES, ...VIEWER_SCOPED_WRITES });

  expect([...listedIds, ...INSERT_ONLY_WRITES].sort()).toEqual(operationIds.sort());
});

describe.each(['member', 'moderator'])('another %s', (role) => {
  test.each(Object.entries(OWNED_RESOURCE_WRITES))(
    'is refused the %s that the owner may send',
    async (operationId, { create, body }) => {
      const [owner, otherMember] = await Promise.all([createMember(), createMember({ role })]);
      const parameters = await create(owner);

      const refusal = await sendWrite(otherMember, operationId, parameters, body);

      expect(refusal.status).toBeOneOf([403, 404]);
      expect((await sendWrite(owner, operationId, parameters, body)).ok).toBe(true);
    },
  );

  test.each(Object.entries(VIEWER_SCOPED_WRITES))(
    "leaves the owner's row unchanged with %s",
    async (operationId, { create, body, listPath }) => {
      const [owner, otherMember] = await Promise.all([createMember(), createMember({ role })]);
      const parameters = await create(owner);
      const listRows = async () => (await owner.api.get(listPath).expect(200)).body;
      const originalRows = await listRows();

      await sendWrite(otherMember, operationId, parameters, body);
      expect(await listRows()).toEqual(originalRows);

      await sendWrite(owner, operationId, parameters, body);
      expect(await listRows()).not.toEqual(originalRows);
    },
  );
});
