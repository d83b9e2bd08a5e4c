import { beforeEach, expect, test } from 'vitest';
import { listAllIds, listAllItems } from './support/fixtures.js';
import { startTestServer } from './support/testServer.js';

const { database, createMember } = await startTestServer();
const SHINJUKU = { lat: 35.689612, lng: 139.700571 };
const YOKOHAMA = { lat: 35.465786, lng: 139.622313 };
const NO_POSITION = { lat: null, lng: null };

beforeEach(() =>
  database.query('UPDATE users SET discoverable = false, approx_lat = NULL, approx_lng = NULL'),
);

async function createDiscoverableMember(position?, cityId = 'jp-tokyo') {
  const member = await createMember();
  await member.api.put('/me').send({ discoverable: true, cityId }).expect(200);
  if (position) await member.api.put('/me/position').send(position).expect(204);
  return member;
}

async function getStoredPosition({ id }) {
  const sql = 'SELECT approx_lat AS lat, approx_lng AS lng FROM users WHERE id = $1';
  return (await database.query(sql, [id])).rows[0];
}

test('people sort by whole kilometres across pages, and those without a position come last', async () => {
  const members = [
    await createDiscoverableMember(SHINJUKU),
    await createDiscoverableMember(YOKOHAMA),
    await createDiscoverableMember(),
    await createDiscoverableMember(),
  ];
  const people = await listAllItems((await createMember()).api, '/people', {
    ...SHINJUKU,
    limit: 1,
  });
  expect(people.map(({ distanceKm }) => distanceKm)).toEqual([0, 25, null, null]);
  expect(people[1].id).toBe(members[1].id);
});

test('neither a response nor its cursor holds coordinates or an exact distance', async () => {
  await createDiscoverableMember(YOKOHAMA);
  await createDiscoverableMember(YOKOHAMA);
  const { body } = await (await createMember()).api.get('/people').query({ ...SHINJUKU, limit: 1 });
  expect(JSON.stringify(body)).not.toMatch(/35\.47|139\.62/);
  expect(Buffer.from(body.nextCursor, 'base64url').toString()).not.toMatch(/\d\.\d/);
});

test('a position is stored with 2 decimals', async () => {
  expect(await getStoredPosition(await createDiscoverableMember(SHINJUKU))).toEqual({
    lat: '35.69',
    lng: '139.70',
  });
});

test('opting out in the profile erases the position', async () => {
  const member = await createDiscoverableMember(SHINJUKU);
  await member.api.put('/me').send({ discoverable: false }).expect(200);
  expect(await getStoredPosition(member)).toEqual(NO_POSITION);
});

test('the position of a member who has not opted in is never stored', async () => {
  const member = await createMember();
  await member.api.get('/people').query(SHINJUKU).expect(200);
  await member.api.put('/me/position').send(SHINJUKU).expect(409);
  expect(await getStoredPosition(member)).toEqual(NO_POSITION);
});

test('a member without a position is found by city', async () => {
  const member = await createDiscoverableMember(undefined, 'jp-osaka');
  await createDiscoverableMember(SHINJUKU);
  expect(await listAllIds((await createMember()).api, '/people', { cityId: 'jp-osaka' })).toEqual([
    member.id,
  ]);
});

test.each([
  ['opted out', (member) => member.api.put('/me').send({ discoverable: false })],
  [
    'is banned',
    (member) => database.query('UPDATE users SET banned = true WHERE id = $1', [member.id]),
  ],
  ['deleted the account', (member) => member.api.delete('/me')],
  ['blocked the viewer', (member, viewer) => member.api.put(`/me/blocks/${viewer.id}`)],
  ['is blocked by the viewer', (member, viewer) => viewer.api.put(`/me/blocks/${member.id}`)],
])('a member who %s does not appear', async (_name, applyChange) => {
  const viewer = await createDiscoverableMember(SHINJUKU);
  const member = await createDiscoverableMember(SHINJUKU);
  expect(await listAllIds(viewer.api, '/people', SHINJUKU)).toEqual([member.id]);
  await applyChange(member, viewer);
  expect(await listAllIds(viewer.api, '/people', SHINJUKU)).toEqual([]);
});

test("a ban erases the member's position", async () => {
  const member = await createDiscoverableMember(SHINJUKU);
  const moderator = await createMember({ role: 'moderator' });
  await moderator.api.put(`/moderation/bans/${member.id}`).expect(204);
  expect(await getStoredPosition(member)).toEqual(NO_POSITION);
});
