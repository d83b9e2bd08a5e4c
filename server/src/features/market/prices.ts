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
  const convertSql = `${currency === 'JPY' ? '*' : '/'} get_dong_per_yen()`;
  // A subquery is evaluated once, not for each row.
  const buildBoundSql = (amountSql: string, fallbackSql: string) =>
    `(SELECT least(coalesce(${amountSql}, ${fallbackSql}), ${MAX_PRICE_VND + 1})::bigint)`;
  const otherMinSql = buildBoundSql(`ceil(${minSql} ${convertSql})`, minSql);
  const otherMaxSql = buildBoundSql(`floor(${maxSql} ${convertSql})`, '0');
  const sql = `(
    l.${column} BETWEEN ${minSql} AND ${maxSql}
    OR l.${column} IS NULL AND l.${otherColumn} BETWEEN ${otherMinSql} AND ${otherMaxSql}
  )`;
  return { sql, indexSql: `${sql} AND ${filtersSql}` };
}
