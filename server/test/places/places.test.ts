import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { storePlaces } from '../../src/features/places/import/storePlaces.js';
import { calculateDistanceKm } from '../../src/features/places/position.js';
import { listAllIds, listAllItems } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createPlace, PLACE_INPUT } from './support.js';

const { guest, database, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });

beforeEach(() => database.query('DELETE FROM places'));

async function listNames(query) {
  return (await listAllItems(guest, '/places', query)).map(({ name }) => name);
}

test('without a position, places sort in Vietnamese order across pages', async () => {
  for (const name of ['Én', 'Đông Á', 'an Bình', 'Dương', 'Ăn Ngon'])
    await createPlace(moderator, { name });
  expect(await listNames({ limit: 2 })).toEqual(['an Bình', 'Ăn Ngon', 'Dương', 'Đông Á', 'Én']);
});

test('with a position, every page follows the haversine order, including ties', async () => {
  const positionArbitrary = fc.record({
    lat: fc.integer({ min: 20_000, max: 46_000 }).map((value) => value / 1000),
    lng: fc.integer({ min: 122_000, max: 154_000 }).map((value) => value / 1000),
  });
  const origin = { lat: 43.06, lng: 141.35 };
  const positions = [
    ...fc.sample(positionArbitrary, { seed: 1, numRuns: 1500 }),
    ...Array(90).fill({ lat: 43, lng: 141 }),
  ];
  await storePlaces(
    database,
    new Map(
      positions.map((position, index) => [
        `${index}`,
        { ...PLACE_INPUT, country: 'JP', ...position },
      ]),
    ),
  );

  const places = await listAllItems(guest, '/places', { ...origin, country: 'JP', limit: 40 });

  const expectedDistances = positions
    .map((position) => calculateDistanceKm(origin, position))
    .sort((left, right) => left - right);
  expect(new Set(places.map(({ id }) => id)).size).toBe(positions.length);
  expect(places.map(({ distanceKm }) => distanceKm)).toEqual(
    expectedDistances.map((km) => expect.closeTo(km, 6)),
  );
});

test('the distance from Tokyo to Hanoi is 3,670 km', async () => {
  await createPlace(moderator, { lat: 21.0285, lng: 105.8542 });
  const [place] = await listAllItems(guest, '/places', { lat: 35.6895, lng: 139.6917 });
  expect(place.distanceKm).toBeCloseTo(3670, -1);
});

test.each([{ lat: 21 }, { lat: '', lng: 105 }, { lat: 91, lng: 105 }])(
  'the position %j is rejected',
  async (query) => {
    await guest.get('/places').query(query).expect(400);
  },
);

test('the category and country filter the list', async () => {
  await createPlace(moderator, { name: 'A', category: 'school' });
  await createPlace(moderator, { name: 'B' });
  await createPlace(moderator, { name: 'C', category: 'school', country: 'JP', lat: 35, lng: 139 });
  expect(await listNames({ category: 'school', country: 'VN' })).toEqual(['A']);
});

test.each([
  ['da nang', 'Mai Vàng'],
  ['danang', 'Mai Vàng'],
  ['ダナン', 'Mai Vàng'],
  ['MAI VA', 'Mai Vàng'],
  ['大阪', '新大阪'],
  ['新大阪駅', '新大阪'],
  ['シンオオサカ', '新大阪'],
  ['shin-osaka', '新大阪'],
  ['ga shinosaka', '新大阪'],
  ['shimbashi', '新橋'],
])('the query "%s" finds %s', async (q, expectedName) => {
  const station = { category: 'station', country: 'JP', lat: 35, lng: 137 };
  await createPlace(moderator, {
    name: 'Mai Vàng',
    address: '97 Lê Lợi, Đà Nẵng',
    lat: 16.07,
    lng: 108.22,
  });
  await createPlace(moderator, {
    ...station,
    name: '新大阪',
    reading: 'しんおおさか',
    address: '淀川区',
  });
  await createPlace(moderator, { ...station, name: '新橋', reading: 'しんばし', address: '港区' });
  expect(await listNames({ q })).toEqual([expectedName]);
});

test('an edit changes what the search finds, and is logged', async () => {
  const { id } = await createPlace(moderator);
  await moderator.api
    .put(`/places/${id}`)
    .send({ ...PLACE_INPUT, name: 'Bình Minh' })
    .expect(200);

  expect(await listNames({ q: 'binh minh' })).toEqual(['Bình Minh']);
  const { rows } = await database.query(
    'SELECT action FROM moderation_actions WHERE target_id = $1 ORDER BY created_at',
    [id],
  );
  expect(rows).toEqual([{ action: 'create' }, { action: 'update' }]);
});

test('a retried create stores one place', async () => {
  const key = randomUUID();
  const sendRequest = () =>
    moderator.api.post('/places').set('Idempotency-Key', key).send(PLACE_INPUT).expect(201);
  await Promise.all([sendRequest(), sendRequest()]);
  expect(await listNames({})).toHaveLength(1);
});

test('a phone number and website are accepted as people type them', async () => {
  const place = await createPlace(moderator, {
    phone: '０３ー１２３４ー５６７８',
    website: 'anhduong.example/vi',
  });
  expect(place).toMatchObject({ phone: '03-1234-5678', website: 'https://anhduong.example/vi' });
});

test.each([
  [{ website: 'javascript:alert(1)' }, { website: 'invalid' }],
  [{ phone: 'gọi sau' }, { phone: 'invalid' }],
  [{ country: 'JP' }, { lng: 'outside_country' }],
])('%j gives the field error %j', async (fields, fieldErrors) => {
  const { body } = await moderator.api
    .post('/places')
    .send({ ...PLACE_INPUT, ...fields })
    .expect(400);
  expect(body.fieldErrors).toEqual(fieldErrors);
});

test('a saved place appears in Saved', async () => {
  const { id } = await createPlace(moderator);
  const { api } = await createMember();
  await api.put(`/me/saved/place/${id}`).expect(204);
  expect(await listAllIds(api, '/me/saved')).toEqual([id]);
  expect((await api.get(`/places/${id}`)).body.isSaved).toBe(true);
});

test('the station with the exact name comes first, and only once', async () => {
  const station = {
    category: 'station',
    country: 'JP',
    address: '東京都',
    lat: 35.68,
    lng: 139.76,
  };
  for (const name of ['お台場', '東京', '上野']) await createPlace(moderator, { ...station, name });
  expect(await listNames({ q: '東京', limit: 1 })).toEqual(['東京', 'お台場', '上野']);
});

test.each(['ho chi minh', 'sai gon', 'tphcm'])('"%s" finds an address in TP.HCM', async (q) => {
  await createPlace(moderator, { name: 'Sen', address: 'Quận 1, TP.HCM', lat: 10.78, lng: 106.7 });
  expect(await listNames({ q })).toEqual(['Sen']);
});
