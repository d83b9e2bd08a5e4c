import type { Queryable } from '../../database/pool.js';
import { queryRows } from '../../database/query.js';
import { TIME_ZONES } from '../cities/cityList.js';
import { addDays, getLocalDate } from '../weather/localDate.js';
import {
  getRateUnit,
  RATE_CODES,
  type Quote,
  type Rate,
  type RateCode,
  type RateHistory,
} from './schemas.js';

type RateRow = Quote & { amountVnd: number; percent: number; since: string | null };

/** Prices become `float8` only here, after all arithmetic, to leave as JSON numbers. */
const QUOTE_COLUMNS =
  'q.code, q.buy_vnd::float8 AS "buyVnd", q.sell_vnd::float8 AS "sellVnd", q.at';

/** The newest quote of each code that has one. */
export async function listRates(database: Queryable): Promise<Rate[]> {
  const rows = await queryRows<RateRow>(
    database,
    `SELECT ${QUOTE_COLUMNS}, previous.at AS since,
       (q.buy_vnd - previous.buy_vnd)::float8 AS "amountVnd",
       round((q.buy_vnd - previous.buy_vnd) * 100 / previous.buy_vnd, 2)::float8 AS percent
     FROM unnest($1::text[]) WITH ORDINALITY codes (code, sort_order)
     JOIN LATERAL (
       SELECT * FROM rate_quotes WHERE code = codes.code ORDER BY at DESC LIMIT 1
     ) q ON true
     LEFT JOIN LATERAL (
       SELECT * FROM rate_quotes WHERE code = q.code AND at < date_trunc('day', q.at, $2)
       ORDER BY at DESC LIMIT 1
     ) previous ON true
     ORDER BY codes.sort_order`,
    [RATE_CODES, TIME_ZONES.VN],
  );
  return rows.map(({ amountVnd, percent, since, ...quote }) => ({
    ...quote,
    unit: getRateUnit(quote.code),
    change: since ? { amountVnd, percent, since } : null,
  }));
}

export async function getRateHistory(
  database: Queryable,
  { code, dayCount, now }: { code: RateCode; dayCount: number; now: Date },
): Promise<RateHistory> {
  const lastDate = getLocalDate(now, TIME_ZONES.VN);
  const firstDate = addDays(lastDate, 1 - dayCount);
  const items = await queryRows<RateHistory['items'][number]>(
    database,
    `SELECT ${QUOTE_COLUMNS}, day::date AS date
     FROM generate_series($2::timestamp, $3::timestamp, '1 day') day
     JOIN LATERAL (
       SELECT * FROM rate_quotes
       WHERE code = $1 AND at >= day AT TIME ZONE $4 AND at < (day + '1 day') AT TIME ZONE $4
       ORDER BY at DESC LIMIT 1
     ) q ON true
     ORDER BY day`,
    [code, firstDate, lastDate, TIME_ZONES.VN],
  );
  return { firstDate, lastDate, items };
}
