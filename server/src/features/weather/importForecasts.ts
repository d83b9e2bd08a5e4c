import {
  isChangedRow,
  type CsvInput,
  type ImportPlan,
  type RowOutcome,
} from '../../csv/importPlan.js';
import type { Queryable } from '../../database/pool.js';
import { queryRows, runStatement } from '../../database/query.js';
import { parseForecastsCsv } from './parseForecastsCsv.js';
import type { IncomingForecast, PlannedForecast } from './schemas.js';

const INCOMING_FORECASTS_SQL = `json_to_recordset($1) AS incoming (
  index int, "cityId" text, "timeZone" text, date date, condition text,
  "minC" numeric(3, 1), "maxC" numeric(3, 1), "rainChance" smallint, at timestamptz)`;

function serializeForecasts(forecasts: IncomingForecast[]): string {
  return JSON.stringify(
    forecasts.map(({ city, ...values }, index) => {
      return { ...values, index, cityId: city.id, timeZone: city.timeZone };
    }),
  );
}

/** A day that has ended in its city is skipped, as is a forecast older than the stored one. */
export async function planForecasts(
  database: Queryable,
  forecasts: IncomingForecast[],
  now: Date,
): Promise<PlannedForecast[]> {
  const rows = await queryRows<{ outcome: RowOutcome; at: string }>(
    database,
    `SELECT CASE
         WHEN incoming.date < ($2::timestamptz AT TIME ZONE "timeZone")::date THEN 'skipped'
         WHEN stored.at IS NULL THEN 'created'
         WHEN stored.at > incoming.at THEN 'skipped'
         WHEN (stored.condition, min_c, max_c, rain_chance, stored.at) IS NOT DISTINCT FROM
           (incoming.condition, "minC", "maxC", "rainChance", coalesce(incoming.at, stored.at))
           THEN 'unchanged'
         ELSE 'updated' END AS outcome,
       coalesce(incoming.at, greatest(stored.at, $2)) AS at
     FROM ${INCOMING_FORECASTS_SQL}
     LEFT JOIN forecasts stored ON stored.city_id = "cityId" AND stored.date = incoming.date
     ORDER BY index`,
    [serializeForecasts(forecasts), now],
  );
  return forecasts.flatMap((forecast, index) => {
    const row = rows[index];
    return row ? { ...forecast, ...row } : [];
  });
}

export async function planForecastImport(
  database: Queryable,
  input: CsvInput,
  now: Date,
): Promise<ImportPlan<PlannedForecast>> {
  const { records, issues } = parseForecastsCsv(input, now);
  const forecasts = records.map(({ values }) => values);
  return { rows: await planForecasts(database, forecasts, now), issues };
}

/** One statement, in key order so that concurrent imports cannot deadlock. The newer row wins. */
export async function storeForecasts(database: Queryable, rows: PlannedForecast[]): Promise<void> {
  await runStatement(
    database,
    `INSERT INTO forecasts (city_id, date, condition, min_c, max_c, rain_chance, at)
     SELECT "cityId", date, condition, "minC", "maxC", "rainChance", at
     FROM ${INCOMING_FORECASTS_SQL} ORDER BY "cityId", date
     ON CONFLICT (city_id, date) DO UPDATE SET
       condition = excluded.condition, min_c = excluded.min_c, max_c = excluded.max_c,
       rain_chance = excluded.rain_chance, at = excluded.at
     WHERE forecasts.at <= excluded.at`,
    [serializeForecasts(rows.filter(isChangedRow))],
  );
}
