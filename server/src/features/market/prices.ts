import type { Queryable } from '../../database/pool.js';
import { prepareStatement, queryOptionalRow } from '../../database/query.js';
import { MAX_PRICE_VND, type ListingInput, type ListingQuery } from './schemas.js';

type PriceQuery = Pick<ListingQuery, 'currency' | 'minPrice' | 'maxPrice'>;
type Prices = Pick<ListingInput, 'priceJpy' | 'priceVnd'>;

const PRICE_COLUMNS = { JPY: ['price_jpy', 'price_vnd'], VND: ['price_vnd', 'price_jpy'] } as const;

/** Sellers type 0 into the price that they do not use, which must not make the listing free. */
export function normalizePrices({ priceJpy, priceVnd }: Prices): Prices {
  if (!priceJpy && !priceVnd) return { priceJpy, priceVnd };
  return { priceJpy: priceJpy || null, priceVnd: priceVnd || null };
}

async function findDongPerYen(database: Queryable): Promise<number | undefined> {
  const quote = await queryOptionalRow<{ rate: number }>(
    database,
    prepareStatement(
      "SELECT buy_vnd::float8 AS rate FROM rate_quotes WHERE code = 'JPY' ORDER BY at DESC LIMIT 1",
    ),
  );
  return quote?.rate;
}

/** The range in the other currency. Without a rate, only 0 has a known equivalent. */
function convertRange({ currency, minPrice = 0, maxPrice }: PriceQuery, dongPerYen?: number) {
  const isUnbounded = maxPrice === undefined;
  if (!dongPerYen) return [minPrice, isUnbounded && minPrice === 0 ? MAX_PRICE_VND : 0];
  const convertAmount = (amount: number) =>
    Math.min(currency === 'JPY' ? amount * dongPerYen : amount / dongPerYen, MAX_PRICE_VND + 1);
  return [
    Math.ceil(convertAmount(minPrice)),
    isUnbounded ? MAX_PRICE_VND : Math.floor(convertAmount(maxPrice)),
  ];
}

/**
 * The price filter as an SQL condition on the alias `l`, with its values, which are numbered from
 * `firstIndex`. The price stated in `query.currency` decides; without one, the converted price does.
 */
export async function buildPriceFilter(database: Queryable, query: PriceQuery, firstIndex: number) {
  const { currency, minPrice, maxPrice } = query;
  if (minPrice === undefined && maxPrice === undefined) return { sql: 'true', values: [] };

  const [column, otherColumn] = PRICE_COLUMNS[currency];
  const buildRangeSql = (index: number) => `BETWEEN $${index}::bigint AND $${index + 1}::bigint`;
  const otherRange = convertRange(query, await findDongPerYen(database));
  return {
    sql: `(l.${column} ${buildRangeSql(firstIndex)}
           OR (l.${column} IS NULL AND l.${otherColumn} ${buildRangeSql(firstIndex + 2)}))`,
    values: [minPrice ?? 0, maxPrice ?? MAX_PRICE_VND, ...otherRange],
  };
}
