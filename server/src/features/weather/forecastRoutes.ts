import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import {
  assertImportable,
  countOutcomes,
  csvInputSchema,
  importCountsSchema,
  isChangedRow,
  toPreview,
} from '../../csv/importPlan.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError, NotFoundError, requireFound, ValidationError } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import { findCity } from '../cities/cityList.js';
import { logModerationAction } from '../moderation/actionLog.js';
import { positionQueryFields } from '../places/position.js';
import { findNearestForecast, listForecasts } from './forecastQueries.js';
import { planForecastImport, planForecasts, storeForecasts } from './importForecasts.js';
import * as schemas from './schemas.js';

const MAX_LOGGED_CITY_COUNT = 10;

const getCity = (cityId: string) => requireFound(findCity(cityId) ?? undefined, 'city');

async function storeModeratorForecasts(
  { database, viewer }: MemberContext,
  action: 'update' | 'import',
  rows: schemas.PlannedForecast[],
): Promise<void> {
  const names = [...new Set(rows.filter(isChangedRow).map(({ city }) => city.nameVi))];
  if (names.length === 0) return;
  const omittedCount = names.splice(MAX_LOGGED_CITY_COUNT).length;
  const detail = [...names, ...(omittedCount > 0 ? [`+${omittedCount}`] : [])].join(', ');
  await runTransaction(database, async (transaction) => {
    await storeForecasts(transaction, rows);
    const entry = { moderatorId: viewer.id, action, detail };
    await logModerationAction(transaction, { ...entry, targetType: 'forecast' });
  });
}

const getNearestForecast = defineRoute({
  method: 'get',
  path: '/weather',
  operationId: 'getNearestForecast',
  summary: `The nearest city's forecast, or 404 without one within ${schemas.MAX_DISTANCE_KM} km`,
  access: 'public',
  query: z.object({ lat: positionQueryFields.lat.unwrap(), lng: positionQueryFields.lng.unwrap() }),
  response: schemas.nearestForecastSchema,
  async handler({ database, clock, query }) {
    const forecast = await findNearestForecast(database, query, clock.now());
    if (!forecast) throw new NotFoundError(`forecast within ${schemas.MAX_DISTANCE_KM} km`);
    return forecast;
  },
});

const getForecast = defineRoute({
  method: 'get',
  path: '/weather/cities/:cityId',
  operationId: 'getForecast',
  summary: "A city's forecast, from its own today",
  access: 'public',
  params: schemas.cityParamsSchema,
  response: schemas.forecastSchema,
  async handler({ database, clock, params }) {
    const [forecast] = await listForecasts(database, [getCity(params.cityId)], clock.now());
    return requireFound(forecast, 'city');
  },
});

const putForecastDay = defineRoute({
  method: 'put',
  path: '/weather/cities/:cityId/days/:date',
  operationId: 'putForecastDay',
  summary: "Store one day of a city's forecast",
  access: 'moderator',
  params: schemas.cityParamsSchema.extend({ date: z.iso.date().startsWith('2') }),
  body: schemas.dayInputSchema,
  async handler(context) {
    const { database, clock, params, body } = context;
    if (schemas.isTooFarAhead(params.date, clock.now())) {
      throw new ValidationError({ date: 'too_far_ahead' });
    }
    const forecast = { ...body, city: getCity(params.cityId), date: params.date };
    const rows = await planForecasts(database, [forecast], clock.now());
    if (countOutcomes(rows).skipped > 0) {
      throw new ApiError(400, 'past_day', `${params.date} has ended in ${params.cityId}`);
    }
    // Saving the same values confirms them, which renews their age.
    const confirmedRows = rows.map((row) => ({ ...row, outcome: 'updated' as const }));
    await storeModeratorForecasts(context, 'update', confirmedRows);
  },
});

const previewForecastImport = defineRoute({
  method: 'post',
  path: '/weather/import/preview',
  operationId: 'previewForecastImport',
  summary: 'What an import of this CSV would store, and its faults',
  access: 'moderator',
  body: csvInputSchema,
  response: schemas.forecastPreviewSchema,
  handler: async ({ database, clock, body }) =>
    toPreview(await planForecastImport(database, body, clock.now())),
});

const importForecasts = defineRoute({
  method: 'post',
  path: '/weather/import',
  operationId: 'importForecasts',
  summary: 'Store every day of a CSV (city,date,condition,minC,maxC,rainChance,at), or none',
  access: 'moderator',
  body: csvInputSchema,
  response: importCountsSchema,
  async handler(context) {
    const plan = await planForecastImport(context.database, context.body, context.clock.now());
    assertImportable(plan.issues);
    await storeModeratorForecasts(context, 'import', plan.rows);
    return countOutcomes(plan.rows);
  },
});

export const forecastRoutes = [
  getNearestForecast,
  getForecast,
  putForecastDay,
  previewForecastImport,
  importForecasts,
];
