import { expect, test } from 'vitest';
import { cityEntries } from '../src/features/cities/cityList.js';
import { startTestServer } from './support/testServer.js';

const { guest } = await startTestServer();

const searchCities = async (query) =>
  (await guest.get('/cities').query(query).expect(200)).body.items;

test.each([
  ['da nang', 'vn-da-nang'],
  ['ĐÀ NẴNG', 'vn-da-nang'],
  ['hanoi', 'vn-ha-noi'],
  ['ハノイ', 'vn-ha-noi'],
  ['Thành phố Hà Nội', 'vn-ha-noi'],
  ['ho chi minh', 'vn-ho-chi-minh'],
  ['sai gon', 'vn-ho-chi-minh'],
  ['hcm', 'vn-ho-chi-minh'],
  ['vinh', 'vn-vinh'],
  ['Hà Nam', 'vn-phu-ly'],
  ['tỉnh Bình Định', 'vn-quy-nhon'],
  ['東京都', 'jp-tokyo'],
  ['とうきょう', 'jp-tokyo'],
  ['Tōkyō', 'jp-tokyo'],
  ['おおさか', 'jp-osaka'],
  ['京都', 'jp-kyoto'],
  ['ＮＡＧＯＹＡ', 'jp-nagoya'],
  ['Aichi-ken', 'jp-nagoya'],
])('%s finds %s first', async (q, expectedId) => {
  expect((await searchCities({ q }))[0]?.id).toBe(expectedId);
});

test("lists a country's largest cities without a query", async () => {
  const cities = await searchCities({ country: 'JP' });
  expect(cities[0]).toMatchObject({
    id: 'jp-tokyo',
    timeZone: 'Asia/Tokyo',
    region: { id: 'JP-13' },
  });
  expect(cities.filter(({ country }) => country !== 'JP')).toEqual([]);
});

test.each([
  ['JP', 47],
  ['VN', 34],
])('has a city in each region of %s', (country, regionCount) => {
  const cities = cityEntries.map(({ city }) => city).filter((city) => city.country === country);
  expect(new Set(cities.map((city) => city.region.id)).size).toBe(regionCount);
});

test('lists the 47 prefectures', async () => {
  expect((await guest.get('/prefectures')).body.items).toHaveLength(47);
});
