import { z } from 'zod';
import { createCellSchema } from '../../csv/cellSchema.js';
import type { CsvColumns } from '../../csv/findTable.js';
import {
  createPastTimeSchema,
  removeDuplicateRecords,
  type CsvInput,
} from '../../csv/importPlan.js';
import { parseCsv, type CsvResult } from '../../csv/parseCsv.js';
import { parseDate, parseTimestamp } from '../../csv/parseDate.js';
import { parseDecimal } from '../../csv/parseDecimal.js';
import { parseCity, parseCondition } from './parseNames.js';
import {
  checkTemperatureOrder,
  isTooFarAhead,
  percentageSchema,
  temperatureSchema,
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
