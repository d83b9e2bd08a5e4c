import { beforeEach, describe, expect, test } from 'vitest';
import { deletePastForecasts } from '../src/features/weather/forecastQueries.js';
import { startTestServer } from './support/testServer.js';

const { guest, clock, context, database, createMember } = await startTestServer();
let moderator;

beforeEach(async () => {
  clock.set('2027-01-20T05:00:00Z');
  moderator = await createMember({ role: 'moderator' });
  await database.query('TRUNCATE forecasts, weather_cities, moderation_actions');
});

const buildCsv = (rows) => ['city,date,condition,minC,maxC,rainChance,at', ...rows].join('\n');
const importRows = (rows) => moderator.api.post('/weather/import').send({ csv: buildCsv(rows) });
const buildRows = (city, days) => days.map((day) => `${city},2027-01-${day},sunny,1,9`);
const listDays = async (cityId) => (await guest.get(`/weather/cities/${cityId}`)).body.days;
const listDates = async (cityId) => (await listDays(cityId)).map(({ date }) => date.slice(8));

describe('forecasts', () => {
  test("start at the city's own today and hold five days", async () => {
    const days = [20, 21, 22, 23, 24, 25, 26];
    await importRows([...buildRows('Tokyo', days), ...buildRows('Hà Nội', days)]).expect(200);
    clock.set('2027-01-20T15:30:00Z');
    await deletePastForecasts(context);

    expect(await listDates('jp-tokyo')).toEqual(['21', '22', '23', '24', '25']);
    expect(await listDates('vn-ha-noi')).toEqual(['20', '21', '22', '23', '24']);
  });

  test('give the midnight at which each day ends', async () => {
    await importRows(buildRows('jp-tokyo', [20]));
    expect(await listDays('jp-tokyo')).toMatchObject([{ endsAt: '2027-01-20T15:00:00.000Z' }]);
  });

  test('come from the nearest city that has one, with its distance and age', async () => {
    await importRows([
      'Tokyo,2027-01-20,rain,1,9,80,2027-01-20T03:00Z',
      'Saitama,2027-01-20,sunny,1,9',
    ]);

    const { body } = await guest.get('/weather?lat=35.45&lng=139.64').expect(200);

    expect(body).toMatchObject({ city: { id: 'jp-tokyo' }, maxDistanceKm: 50, ageMinutes: 120 });
    expect(body.distanceKm).toBeCloseTo(27, 0);
  });

  test('are not found more than 50 km away', async () => {
    await importRows(buildRows('Tokyo', [20]));
    await guest.get('/weather?lat=35.18&lng=136.9').expect(404);
  });

  test('need both coordinates', async () => {
    await guest.get('/weather?lat=35.18&lng=').expect(400);
  });
});

describe('editing', () => {
  test('reads names, units and decimal commas', async () => {
    const csv =
      'Thành phố;Ngày;Thời tiết;Min (°C);Max (°C);Khả năng mưa\n札幌;20/01/2027;Tuyết;-7,5;−1°C;90%';
    await moderator.api.post('/weather/import').send({ csv }).expect(200);
    expect(await listDays('jp-sapporo')).toMatchObject([
      { condition: 'snow', minC: -7.5, maxC: -1, rainChance: 90 },
    ]);
  });

  test('changes nothing when a file is imported again', async () => {
    await importRows(buildRows('Tokyo', [20, 21]));
    const { body: before } = await guest.get('/weather/cities/jp-tokyo');
    clock.advance(60_000);

    expect((await importRows(buildRows('Tokyo', [20, 21]))).body.unchanged).toBe(2);
    expect((await guest.get('/weather/cities/jp-tokyo')).body).toEqual(before);
  });

  test('skips a past day and a forecast older than the stored one', async () => {
    await importRows(['Tokyo,2027-01-20,sunny,1,9,,2027-01-20T03:00Z']);
    const { body } = await importRows([
      'Tokyo,2027-01-19,rain,1,9',
      'Tokyo,2027-01-20,rain,1,9,,2027-01-20T02:00Z',
    ]);

    expect(body.skipped).toBe(2);
    expect(await listDays('jp-tokyo')).toMatchObject([{ condition: 'sunny' }]);
  });

  test.each([
    ['Atlantis,2027-01-21,sunny,1,9', 'unknown_city'],
    ['Tokyo,2027-01-21,windy,1,9', 'unknown_condition'],
    ['Tokyo,2027-01-21,sunny,9,1', 'max_below_min'],
    ['Tokyo,2027-01-21,sunny,40,75', 'invalid_temperature'],
    ['Tokyo,2027-01-21,sunny,1,9,0.3', 'invalid_percentage'],
    ['Tokyo,2027-10-01,sunny,1,9', 'too_far_ahead'],
    ['Tokyo,01/02/2027,sunny,1,9', 'ambiguous_date'],
  ])('stores nothing from a file with %s', async (row, code) => {
    const { body } = await importRows([...buildRows('Tokyo', [20]), row]).expect(400);
    expect(body.message).toContain(code);
    expect(await listDays('jp-tokyo')).toEqual([]);
  });

  test("stores and logs a moderator's single day", async () => {
    const day = { condition: 'fog', minC: 12, maxC: 18, rainChance: null };
    await moderator.api.put('/weather/cities/vn-ha-noi/days/2027-01-21').send(day).expect(204);

    expect(await listDays('vn-ha-noi')).toMatchObject([day]);
    expect((await moderator.api.get('/moderation/actions')).body.items).toMatchObject([
      { targetType: 'forecast', detail: 'Hà Nội' },
    ]);
  });
});

describe('saved cities', () => {
  const addCities = ({ api }, cityIds) => api.post('/me/weather-cities').send({ cityIds });
  const listCityIds = async ({ api }) =>
    (await api.get('/me/weather-cities')).body.items.map(({ id }) => id);

  test('are merged without duplicates, and the Home city stays', async () => {
    await addCities(moderator, ['jp-tokyo']);
    await addCities(moderator, ['vn-ha-noi', 'jp-tokyo', 'jp-kobe']).expect(204);
    expect(await listCityIds(moderator)).toEqual(['jp-tokyo', 'vn-ha-noi', 'jp-kobe']);
  });

  test('start with the chosen Home city', async () => {
    await addCities(moderator, ['jp-tokyo', 'jp-kobe']);
    await moderator.api.put('/me/home-city').send({ cityId: 'jp-kobe' }).expect(204);
    expect(await listCityIds(moderator)).toEqual(['jp-kobe', 'jp-tokyo']);
  });

  test('are removed only for the member who asks', async () => {
    const member = await createMember();
    await Promise.all([addCities(member, ['jp-tokyo']), addCities(moderator, ['jp-tokyo'])]);
    await member.api.delete('/me/weather-cities/jp-tokyo').expect(204);
    expect([await listCityIds(member), await listCityIds(moderator)]).toEqual([[], ['jp-tokyo']]);
  });

  test('are erased with the account', async () => {
    await addCities(moderator, ['jp-tokyo']);
    await moderator.api.delete('/me').expect(204);
    expect((await database.query('SELECT * FROM weather_cities')).rows).toEqual([]);
  });
});
