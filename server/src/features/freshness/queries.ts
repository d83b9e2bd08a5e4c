import { DAY_MS, HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { queryRow, queryRows } from '../../database/query.js';
import { findCity } from '../cities/cityList.js';
import { listRates } from '../rates/queries.js';
import type { RateCode } from '../rates/schemas.js';
import { listForecasts } from '../weather/forecastQueries.js';
import { FORECAST_DAY_COUNT } from '../weather/schemas.js';
import type { Freshness } from './schemas.js';

const MAX_AGES_MS = {
  rate: 6 * HOUR_MS,
  forecast: 2 * DAY_MS,
  news: 7 * DAY_MS,
  video: 14 * DAY_MS,
};
/** Home shows these, so they are listed even without a quote. */
const HOME_RATE_CODES: RateCode[] = ['JPY', 'USD', 'GOLD_SJC'];

function assessAge(kind: keyof typeof MAX_AGES_MS, updatedAt: string | null, now: Date) {
  const isStale = !updatedAt || now.getTime() - Date.parse(updatedAt) > MAX_AGES_MS[kind];
  return { updatedAt, isStale };
}

async function assessRates({ database, clock }: Context): Promise<Freshness['rates']> {
  const times = new Map((await listRates(database)).map(({ code, at }) => [code, at]));
  return [...new Set([...HOME_RATE_CODES, ...times.keys()])].map((code) => ({
    code,
    ...assessAge('rate', times.get(code) ?? null, clock.now()),
  }));
}

async function assessForecasts(context: Context): Promise<Freshness['forecasts']> {
  const now = context.clock.now();
  const rows = await queryRows<{ cityId: string; count: number }>(
    context.database,
    `SELECT city_id AS "cityId", count(*)::int FROM weather_cities
     GROUP BY city_id ORDER BY count DESC, city_id`,
  );
  const followerCounts = new Map(rows.map(({ cityId, count }) => [cityId, count]));
  const cities = rows.flatMap(({ cityId }) => findCity(cityId) ?? []);
  return (await listForecasts(context.database, cities, now)).map(({ city, days, updatedAt }) => ({
    city,
    updatedAt,
    followerCount: followerCounts.get(city.id) ?? 0,
    dayCount: days.length,
    isStale: days.length < FORECAST_DAY_COUNT || assessAge('forecast', updatedAt, now).isStale,
  }));
}

async function assessContent({ database, clock }: Context, type: 'news' | 'video') {
  const { newestAt } = await queryRow<{ newestAt: string | null }>(
    database,
    `SELECT max(published_at) AS "newestAt" FROM ${type === 'news' ? 'articles' : 'videos'}`,
  );
  return assessAge(type, newestAt, clock.now());
}

export async function getFreshness(context: Context): Promise<Freshness> {
  return {
    rates: await assessRates(context),
    forecasts: await assessForecasts(context),
    news: await assessContent(context, 'news'),
    video: await assessContent(context, 'video'),
  };
}
