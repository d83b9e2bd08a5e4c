import { z } from 'zod';
import { CellError, createCellSchema } from '../../csv/cellSchema.js';
import type { CsvColumns } from '../../csv/findTable.js';
import {
  createPastTimeSchema,
  removeDuplicateRecords,
  type CsvInput,
} from '../../csv/importPlan.js';
import { parseCsv, type CsvResult } from '../../csv/parseCsv.js';
import { parseDate, parseTimestamp } from '../../csv/parseDate.js';
import { parseDecimal } from '../../csv/parseDecimal.js';
import { normalizeSearchText } from '../../text/normalizeSearchText.js';
import { cityEntries, TIME_ZONES } from '../cities/cityList.js';
import type { City } from '../cities/schemas.js';
import { addDays, getLocalDate } from './localDate.js';
import {
  checkTemperatureOrder,
  conditionSchema,
  MAX_DAYS_AHEAD,
  percentageSchema,
  temperatureSchema,
  type Condition,
  type IncomingForecast,
} from './schemas.js';

const COLUMNS: CsvColumns = {
  city: { isRequired: true, aliases: ['cityId', 'thành phố'] },
  date: { isRequired: true, aliases: ['ngày'] },
  condition: { isRequired: true, aliases: ['weather', 'thời tiết'] },
  minC: { isRequired: true, aliases: ['min', 'thấp nhất'] },
  maxC: { isRequired: true, aliases: ['max', 'cao nhất'] },
  rainChance: { aliases: ['khả năng mưa'] },
  at: { aliases: ['issuedAt'] },
};

/** Includes the names that the app shows. */
const CONDITION_ALIASES: Record<Condition, string[]> = {
  sunny: ['clear', 'nắng', '晴れ'],
  partly_cloudy: ['nắng nhẹ', '晴れ時々曇り'],
  cloudy: ['nhiều mây', '曇り', 'くもり'],
  fog: ['sương mù', '霧'],
  showers: ['mưa rào', 'にわか雨'],
  rain: ['mưa', '雨'],
  storm: ['thunderstorm', 'mưa dông', '雷雨'],
  snow: ['tuyết', '雪'],
};

const buildNameKey = (name: string) => normalizeSearchText(name).replace(/[^\p{L}\p{N}]/gu, '');

const cityIndex = cityEntries.map(({ city, aliases }) => ({
  city,
  nameKeys: [city.id, city.nameVi, city.nameJa, city.nameJa.replace(/市$/, '')].map(buildNameKey),
  aliasKeys: aliases.map(buildNameKey),
}));

function parseCity(text: string): City {
  const key = buildNameKey(text);
  const nameMatches = cityIndex.filter(({ nameKeys }) => nameKeys.includes(key));
  const [match, otherMatch] =
    nameMatches.length > 0
      ? nameMatches
      : cityIndex.filter(({ aliasKeys }) => aliasKeys.includes(key));
  if (!match) throw new CellError('unknown_city');
  if (otherMatch) throw new CellError('ambiguous_city');
  return match.city;
}

function parseCondition(text: string): Condition {
  const key = buildNameKey(text);
  const condition = conditionSchema.options.find((name) =>
    [name, ...CONDITION_ALIASES[name]].some((alias) => buildNameKey(alias) === key),
  );
  if (!condition) throw new CellError('unknown_condition');
  return condition;
}

/** A later date is a typing error or has its day and month swapped. */
export function isTooFarAhead(date: string, now: Date): boolean {
  return date > addDays(getLocalDate(now, TIME_ZONES.JP), MAX_DAYS_AHEAD);
}

export function parseForecastsCsv(input: CsvInput, now: Date): CsvResult<IncomingForecast> {
  const createNumberCell = (unitSuffix: RegExp) =>
    createCellSchema((text) => parseDecimal(text.replace(unitSuffix, ''), input.decimalSeparator));
  const temperatureCell = createNumberCell(/\s*°?C?$/i).pipe(temperatureSchema);
  const rowSchema = z
    .object({
      city: createCellSchema(parseCity),
      date: createCellSchema((text) => parseDate(text, input.dateOrder)).pipe(
        z.string().refine((date) => !isTooFarAhead(date, now), { error: 'too_far_ahead' }),
      ),
      condition: createCellSchema(parseCondition),
      minC: temperatureCell,
      maxC: temperatureCell,
      rainChance: createNumberCell(/\s*%$/).pipe(percentageSchema).nullable().default(null),
      at: createCellSchema((text) => parseTimestamp(text, input.dateOrder))
        .pipe(createPastTimeSchema(now))
        .optional(),
    })
    .superRefine(checkTemperatureOrder);
  const result = parseCsv(input.csv, { columns: COLUMNS, rowSchema });
  return removeDuplicateRecords(result, ({ city, date }) => `${city.id} ${date}`);
}
