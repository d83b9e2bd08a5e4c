import { z } from 'zod';
import { createPreviewSchema, rowOutcomeSchema } from '../../csv/importPlan.js';
import { timestampSchema } from '../../http/validation.js';
import { cityEntries, cityIdSchema, TIME_ZONES } from '../cities/cityList.js';
import { citySchema } from '../cities/schemas.js';
import { addDays, getLocalDate } from './localDate.js';

export const FORECAST_DAY_COUNT = 5;
export const MAX_DAYS_AHEAD = 16;
export const MAX_DISTANCE_KM = 50;

export const conditionSchema = z
  .enum(['sunny', 'partly_cloudy', 'cloudy', 'fog', 'showers', 'rain', 'storm', 'snow'])
  .meta({ id: 'WeatherCondition' });

const temperatureError = { error: 'invalid_temperature', abort: true };
export const temperatureSchema = z.number().min(-50, temperatureError).max(50, temperatureError);

const percentageError = { error: 'invalid_percentage' };
export const percentageSchema = z
  .int(percentageError)
  .min(0, percentageError)
  .max(100, percentageError);

const dayValuesSchema = z.object({
  condition: conditionSchema,
  minC: temperatureSchema,
  maxC: temperatureSchema,
  rainChance: percentageSchema.nullable(),
});
type DayValues = z.output<typeof dayValuesSchema>;

export function checkTemperatureOrder({ minC, maxC }: DayValues, context: z.RefinementCtx): void {
  if (maxC < minC) context.addIssue({ code: 'custom', path: ['maxC'], message: 'max_below_min' });
}

/** A later date is a typing error or has its day and month swapped. */
export function isTooFarAhead(date: string, now: Date): boolean {
  return date > addDays(getLocalDate(now, TIME_ZONES.JP), MAX_DAYS_AHEAD);
}

export const dayInputSchema = dayValuesSchema.superRefine(checkTemperatureOrder);

const forecastDaySchema = dayValuesSchema
  .extend({
    date: z.iso.date(),
    endsAt: timestampSchema.meta({ description: 'The next midnight in the city' }),
  })
  .meta({ id: 'ForecastDay' });

export const forecastSchema = z
  .object({
    city: citySchema,
    today: z.iso.date().meta({ description: "In the city's time zone" }),
    days: z.array(forecastDaySchema).meta({
      description: `Those of the ${FORECAST_DAY_COUNT} days from today that have a forecast`,
    }),
    updatedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Forecast' });

export const nearestForecastSchema = z
  .object({
    ...forecastSchema.shape,
    distanceKm: z.number(),
    maxDistanceKm: z.number(),
    ageMinutes: z.int().meta({ description: 'Since updatedAt' }),
  })
  .meta({ id: 'NearestForecast' });

const plannedForecastSchema = dayValuesSchema
  .extend({ city: citySchema, date: z.iso.date(), at: timestampSchema, outcome: rowOutcomeSchema })
  .meta({ id: 'PlannedForecast' });

export const forecastPreviewSchema = createPreviewSchema('ForecastPreview', plannedForecastSchema);

export const cityParamsSchema = z.object({ cityId: cityIdSchema });
export const cityIdsSchema = z.object({ cityIds: z.array(cityIdSchema).max(cityEntries.length) });

export const weatherCitiesSchema = z
  .object({ items: z.array(citySchema).meta({ description: 'The first is the Home city' }) })
  .meta({ id: 'WeatherCities' });

export type Condition = z.output<typeof conditionSchema>;
export type ForecastDay = z.output<typeof forecastDaySchema>;
export type Forecast = z.output<typeof forecastSchema>;
export type NearestForecast = z.output<typeof nearestForecastSchema>;
export type PlannedForecast = z.output<typeof plannedForecastSchema>;

/** `at` is when the source issued it, if the source says. */
export type IncomingForecast = Omit<PlannedForecast, 'at' | 'outcome'> & { at?: string };
