import { cityEntries } from '../../src/features/cities/cityList.js';
import type { City } from '../../src/features/cities/schemas.js';
import { addWeatherCities } from '../../src/features/weather/cityQueries.js';
import { planForecasts, storeForecasts } from '../../src/features/weather/importForecasts.js';
import { addDays, getLocalDate } from '../../src/features/weather/localDate.js';
import { MAX_DAYS_AHEAD, type Condition } from '../../src/features/weather/schemas.js';
import type { SampleContext } from './sampleContext.js';

const CITY_COUNT = 40;
/** A followed city without data, for the empty state and the moderator's view. */
const CITY_ID_WITHOUT_FORECAST = 'vn-can-tho';

const DAY_PATTERNS: [condition: Condition, rainChance: number, offsetC: number][] = [
  ['partly_cloudy', 10, 0],
  ['sunny', 0, 2],
  ['cloudy', 30, -1],
  ['rain', 80, -3],
  ['showers', 50, -2],
];

function buildWinterForecast(city: City, cityIndex: number, now: Date) {
  const typicalMaxC = Math.round(Math.min(31, 43 - city.lat * 0.96));
  const patterns = Array.from({ length: 4 }, () => DAY_PATTERNS).flat();
  return patterns
    .slice(cityIndex % DAY_PATTERNS.length)
    .slice(0, MAX_DAYS_AHEAD)
    .map(([condition, rainChance, offsetC], dayIndex) => ({
      city,
      date: addDays(getLocalDate(now, city.timeZone), dayIndex),
      condition: rainChance >= 50 && typicalMaxC < 4 ? 'snow' : condition,
      maxC: typicalMaxC + offsetC,
      minC: typicalMaxC + offsetC - (rainChance >= 50 ? 4 : 8),
      rainChance,
    }));
}

export async function seedWeather({ database, clock, accountIds }: SampleContext): Promise<void> {
  const now = clock.now();
  const forecasts = cityEntries
    .slice(0, CITY_COUNT)
    .flatMap(({ city }, cityIndex) => buildWinterForecast(city, cityIndex, now))
    .filter(({ city }) => city.id !== CITY_ID_WITHOUT_FORECAST);
  await storeForecasts(database, await planForecasts(database, forecasts, now));

  const savedCityIds = {
    member: ['jp-nagoya', 'jp-tokyo', 'vn-ha-noi', CITY_ID_WITHOUT_FORECAST],
    secondMember: ['jp-nagoya', 'vn-hai-phong'],
    moderator: ['jp-osaka', 'vn-ho-chi-minh'],
  };
  for (const name of ['member', 'secondMember', 'moderator'] as const) {
    await addWeatherCities(database, accountIds[name], savedCityIds[name]);
  }
}
