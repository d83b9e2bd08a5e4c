import { z } from 'zod';
import { CellError, createCellSchema } from '../../csv/cellSchema.js';
import type { CsvColumns } from '../../csv/findTable.js';
import {
  createPastTimeSchema,
  removeDuplicateRecords,
  type CsvInput,
} from '../../csv/importPlan.js';
import { parseCsv, type CsvResult } from '../../csv/parseCsv.js';
import { parseTimestamp } from '../../csv/parseDate.js';
import { parseDecimal } from '../../csv/parseDecimal.js';
import { checkSpread, priceSchema, rateCodeSchema, type Quote, type RateCode } from './schemas.js';

const COLUMNS: CsvColumns = {
  code: { isRequired: true, aliases: ['currency', 'mã', 'mã ngoại tệ'] },
  buyVnd: { isRequired: true, aliases: ['buy', 'mua', 'giá mua'] },
  sellVnd: { isRequired: true, aliases: ['sell', 'bán', 'giá bán'] },
  at: { isRequired: true, aliases: ['time', 'thời gian', 'thời điểm'] },
};
const DONG_SIGN = /^(₫|VN[DĐ])\s*|\s*(₫|đ|VN[DĐ])$/gi;

function parseRateCode(text: string): RateCode {
  const code = rateCodeSchema.safeParse(text.toUpperCase().replace(/[\s-]+/g, '_')).data;
  if (!code) throw new CellError('unknown_rate_code');
  return code;
}

export function parseRatesCsv(input: CsvInput, now: Date): CsvResult<Quote> {
  const priceCell = createCellSchema((text) =>
    parseDecimal(text.replace(DONG_SIGN, ''), input.decimalSeparator),
  ).pipe(priceSchema);
  const timeCell = createCellSchema((text) => parseTimestamp(text, input.dateOrder));
  const rowSchema = z
    .object({
      code: createCellSchema(parseRateCode),
      buyVnd: priceCell,
      sellVnd: priceCell,
      at: timeCell.pipe(createPastTimeSchema(now)),
    })
    .superRefine(checkSpread);
  const result = parseCsv(input.csv, { columns: COLUMNS, rowSchema });
  return removeDuplicateRecords(result, ({ code, at }) => `${code} ${at}`);
}
