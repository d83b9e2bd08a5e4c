import { addParameter } from '../../database/parameters.js';
import type { SelectiveFilter } from '../../http/filteredList.js';
import { MAX_PRICE_VND, type ListingInput, type ListingQuery } from './schemas.js';

type PriceQuery = Pick<ListingQuery, 'currency' | 'minPrice' | 'maxPrice'>;
type Prices = Pick<ListingInput, 'priceJpy' | 'priceVnd'>;

const PRICE_COLUMNS = { JPY: ['price_jpy', 'price_vnd'], VND: ['price_vnd', 'price_jpy'] } as const;

/** Sellers type 0 into the price that they do not use, which must not make the listing free. */
export function normalizePrices({ priceJpy, priceVnd }: Prices): Prices {
  if (!priceJpy && !priceVnd) return { priceJpy, priceVnd };
  return { priceJpy: priceJpy || null, priceVnd: priceVnd || null };
}

/** An SQL expression for `amountSql` in the other currency, at the newest rate; null without one. */
function buildConversionSql(amountSql: string, currency: PriceQuery['currency']): string {
  return `(
    SELECT least(${amountSql} ${currency === 'JPY' ? '*' : '/'} buy_vnd, ${MAX_PRICE_VND + 1})
    FROM rate_quotes WHERE code = 'JPY' ORDER BY at DESC LIMIT 1
  )`;
}

/**
 * The price filter on the alias `l`; it appends its bounds to `values`. The price stated in
 * `currency` decides; without one, the converted price does. Without a rate, only 0 has a known
 * equivalent. The price indexes also serve the conditions in `filtersSql`.
 */
export function buildPriceFilter(
  values: unknown[],
  { currency, minPrice = 0, maxPrice }: PriceQuery,
  filtersSql: string,
): SelectiveFilter | undefined {
  if (minPrice === 0 && maxPrice === undefined) return undefined;

  const [column, otherColumn] = PRICE_COLUMNS[currency];
  const minSql = `${addParameter(values, minPrice)}::bigint`;
  const maxSql = `${addParameter(values, maxPrice ?? MAX_PRICE_VND)}::bigint`;
  // A subquery is evaluated once, not for each row.
  const otherMinSql = `(SELECT coalesce(ceil(${buildConversionSql(minSql, currency)})::bigint, ${minSql}))`;
  const otherMaxSql = `(SELECT coalesce(floor(${buildConversionSql(maxSql, currency)})::bigint, 0))`;
  const sql = `(
    l.${column} BETWEEN ${minSql} AND ${maxSql}
    OR l.${column} IS NULL AND l.${otherColumn} BETWEEN ${otherMinSql} AND ${otherMaxSql}
  )`;
  return { sql, indexSql: `${sql} AND ${filtersSql}` };
}
