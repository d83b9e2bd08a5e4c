import { beforeEach, expect, test } from 'vitest';
import { parsePlaceCsv } from '../../src/features/places/import/parsePlaceCsv.js';
import { storePlaces } from '../../src/features/places/import/storePlaces.js';
import { listAllItems } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createPlace } from './support.js';

const { guest, database, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });
const DEFAULTS = { category: 'station', country: 'JP' };
const STATION = { ...DEFAULTS, name: '蓮台', address: '蓮町１－２', lat: 35.5, lng: 139.5 };
const CSV = `code,name,name_kana,lat,lng,address,phone,closed
1,蓮台,はすだい,35.5,139.5,蓮町１－２,NULL,0
2,旧蓮台,きゅうはすだい,35.6,139.6,NULL,NULL,1`;

beforeEach(() => database.query('DELETE FROM places'));

const importCsv = (text, options?) =>
  storePlaces(database, parsePlaceCsv(text, DEFAULTS).places, options);
const listPlaces = (query?) => listAllItems(guest, '/places', query);

test('open stations are imported and found by romaji', async () => {
  await importCsv(CSV);
  expect(await listPlaces()).toMatchObject([{ ...STATION, phone: null }]);
  expect(await listPlaces({ q: 'hasudai' })).toHaveLength(1);
});

test('a preview counts the rows and stores nothing', async () => {
  expect(await importCsv(CSV, { isPreview: true })).toEqual({ addedCount: 1, updatedCount: 0 });
  expect(await listPlaces()).toEqual([]);
});

test('a repeated import changes nothing', async () => {
  await importCsv(CSV);
  expect(await importCsv(CSV)).toEqual({ addedCount: 0, updatedCount: 0 });
});

test('a corrected row updates its place', async () => {
  await importCsv(CSV);
  await importCsv(CSV.replace('NULL', '03-0000-0000'));
  expect(await listPlaces()).toMatchObject([{ phone: '03-0000-0000' }]);
});

test("a moderator's edit survives a repeated import", async () => {
  await importCsv(CSV);
  const [{ id }] = await listPlaces();
  await moderator.api
    .put(`/places/${id}`)
    .send({ ...STATION, name: '蓮台駅' })
    .expect(200);
  await importCsv(CSV);
  expect(await listPlaces()).toMatchObject([{ name: '蓮台駅' }]);
});

test('a place that a moderator added is not duplicated', async () => {
  await createPlace(moderator, { ...STATION, lat: 35.5004 });
  expect((await importCsv(CSV)).addedCount).toBe(0);
});

test('Vietnamese headers, names and decimal commas are read', () => {
  const { places } = parsePlaceCsv(
    'Tên;Loại;Quốc gia;Địa chỉ;Vĩ độ;Kinh độ\nMầm Tre;Siêu thị;Việt Nam;Hà Nội;21,03;105,81',
  );
  expect([...places.values()]).toEqual([
    {
      name: 'Mầm Tre',
      category: 'supermarket',
      country: 'VN',
      address: 'Hà Nội',
      lat: 21.03,
      lng: 105.81,
    },
  ]);
});

test.each([
  [CSV.replace('35.5', 'north'), { row: 2, column: 'lat', value: 'north', code: 'invalid' }],
  [CSV.replace('35.5', '3.55'), { row: 2, column: 'lat', code: 'outside_country' }],
  [CSV.replace(/1$/, 'soon'), { row: 3, column: 'closed', code: 'invalid' }],
  [`${CSV}\n3,蓮台,,35.5,139.5,別の町,,0`, { row: 4, code: 'conflicting_place' }],
])('faulty file %# gives an issue with its row', (text, issue) => {
  expect(parsePlaceCsv(text, DEFAULTS).issues).toMatchObject([issue]);
});
