import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../src/clock.js';
import { addDays, getLocalDate } from '../src/features/weather/localDate.js';
import { startTestServer } from './support/testServer.js';

const { clock, createMember } = await startTestServer();
const moderator = await createMember({ role: 'moderator' });

const getFreshness = async () =>
  (await moderator.api.get('/moderation/freshness').expect(200)).body;

test("reports Home's rates, the news and the videos as stale without any data", async () => {
  const missing = { updatedAt: null, isStale: true };
  expect(await getFreshness()).toEqual({
    rates: ['JPY', 'USD', 'GOLD_SJC'].map((code) => ({ code, ...missing })),
    forecasts: [],
    news: missing,
    video: missing,
  });
});

test('reports a quote as stale after 6 hours', async () => {
  await moderator.api.post('/rates').send({ code: 'JPY', buyVnd: 168, sellVnd: 176 });
  clock.advance(5.9 * HOUR_MS);
  expect((await getFreshness()).rates[0].isStale).toBe(false);
  clock.advance(0.2 * HOUR_MS);
  expect((await getFreshness()).rates[0].isStale).toBe(true);
});

test('reports a followed city as stale when it has fewer than five days left', async () => {
  const today = getLocalDate(clock.now(), 'Asia/Tokyo');
  const rows = [0, 1, 2, 3, 4].map((offset) => `Tokyo,${addDays(today, offset)},sunny,1,9`);
  const csv = ['city,date,condition,minC,maxC', ...rows].join('\n');
  await moderator.api.post('/weather/import').send({ csv }).expect(200);
  await moderator.api.post('/me/weather-cities').send({ cityIds: ['jp-tokyo'] });

  expect((await getFreshness()).forecasts).toMatchObject([{ followerCount: 1, isStale: false }]);
  clock.advance(DAY_MS);
  expect((await getFreshness()).forecasts).toMatchObject([{ dayCount: 4, isStale: true }]);
});
