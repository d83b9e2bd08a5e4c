import { MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { queryRows, runStatement } from '../../database/query.js';
import { TIME_ZONES } from '../cities/cityList.js';
import type { City } from '../cities/schemas.js';
import { listCitiesWithin } from '../places/nearbyCities.js';
import { calculateDistanceKm, type Position } from '../places/position.js';
import { getLocalDate } from './localDate.js';
import {
  FORECAST_DAY_COUNT,
  MAX_DISTANCE_KM,
  type Forecast,
  type ForecastDay,
  type NearestForecast,
} from './schemas.js';

/** One forecast for each of `cities`, in their order. A city without data has no `days`. */
export async function listForecasts(
  database: Queryable,
  cities: City[],
  now: Date,
): Promise<Forecast[]> {
  const forecasts = cities.map((city): Forecast => {
    return { city, today: getLocalDate(now, city.timeZone), days: [], updatedAt: null };
  });
  const rows = await queryRows<ForecastDay & { index: number; at: string }>(
    database,
    `SELECT c.number::int - 1 AS index, f.date, f.condition, f.min_c::float8 AS "minC",
       f.max_c::float8 AS "maxC", f.rain_chance AS "rainChance", f.at,
       (f.date + 1)::timestamp AT TIME ZONE c.time_zone AS "endsAt"
     FROM unnest($1::text[], $2::text[], $3::date[]) WITH ORDINALITY c (id, time_zone, today, number)
     JOIN forecasts f ON f.city_id = c.id AND f.date >= c.today AND f.date < c.today + $4::int
     ORDER BY f.date`,
    [
      cities.map(({ id }) => id),
      cities.map(({ timeZone }) => timeZone),
      forecasts.map(({ today }) => today),
      FORECAST_DAY_COUNT,
    ],
  );
  for (const { index, at, ...day } of rows) {
    const forecast = forecasts[index];
    forecast?.days.push(day);
    if (forecast && at > (forecast.updatedAt ?? '')) forecast.updatedAt = at;
  }
  return forecasts;
}

export async function findNearestForecast(
  database: Queryable,
  position: Position,
  now: Date,
): Promise<NearestForecast | undefined> {
  const getDistanceKm = (city: City) => calculateDistanceKm(position, city);
  const cities = listCitiesWithin(position, MAX_DISTANCE_KM).toSorted(
    (left, right) => getDistanceKm(left) - getDistanceKm(right),
  );
  const forecast = (await listForecasts(database, cities, now)).find(({ days }) => days.length > 0);
  if (!forecast?.updatedAt) return undefined;
  const ageMs = Math.max(0, now.getTime() - Date.parse(forecast.updatedAt));
  return {
    ...forecast,
    distanceKm: Math.round(getDistanceKm(forecast.city) * 10) / 10,
    maxDistanceKm: MAX_DISTANCE_KM,
    ageMinutes: Math.floor(ageMs / MINUTE_MS),
  };
}

/** A day ends in Vietnam two hours after it does in Japan. */
export async function deletePastForecasts({ database, clock }: Context): Promise<void> {
  const today = getLocalDate(clock.now(), TIME_ZONES.VN);
  await runStatement(database, 'DELETE FROM forecasts WHERE date < $1', [today]);
}
