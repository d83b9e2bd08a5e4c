import type { Queryable } from '../../database/pool.js';
import { queryRows, runStatement } from '../../database/query.js';
import { findCity } from '../cities/cityList.js';
import type { City } from '../cities/schemas.js';

export async function listWeatherCities(database: Queryable, userId: string): Promise<City[]> {
  const rows = await queryRows<{ cityId: string }>(
    database,
    'SELECT city_id AS "cityId" FROM weather_cities WHERE user_id = $1 ORDER BY sort_order, city_id',
    [userId],
  );
  return rows.flatMap(({ cityId }) => findCity(cityId) ?? []);
}

export async function addWeatherCities(database: Queryable, userId: string, cityIds: string[]) {
  await runStatement(
    database,
    `INSERT INTO weather_cities (user_id, city_id) SELECT $1, unnest($2::text[])
     ON CONFLICT DO NOTHING`,
    [userId, cityIds],
  );
}

export async function setHomeCity(database: Queryable, userId: string, cityId: string) {
  await runStatement(
    database,
    `INSERT INTO weather_cities (user_id, city_id, sort_order)
     SELECT $1, $2, coalesce(min(sort_order), 0) - 1 FROM weather_cities WHERE user_id = $1
     ON CONFLICT (user_id, city_id) DO UPDATE SET sort_order = excluded.sort_order`,
    [userId, cityId],
  );
}

export async function removeWeatherCity(database: Queryable, userId: string, cityId: string) {
  await runStatement(database, 'DELETE FROM weather_cities WHERE user_id = $1 AND city_id = $2', [
    userId,
    cityId,
  ]);
}

export async function deleteWeatherCities(transaction: Queryable, userId: string) {
  await runStatement(transaction, 'DELETE FROM weather_cities WHERE user_id = $1', [userId]);
}
