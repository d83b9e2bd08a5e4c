import { addParameter } from '../../database/parameters.js';
import { MAX_PRICE_VND, type ListingInput, type ListingQuery } from './schemas.js';

type PriceQuery = Pick<ListingQuery, 'currency' | 'minPrice' | 'maxPrice'>;
type Prices = Pick<ListingInput, 'priceJpy' | 'priceVnd'>;

const CURRENCIES = {
  JPY: { column: 'price_jpy', bucketFunction: 'to_yen_bucket' },
  VND: { column: 'price_vnd', bucketFunction: 'to_dong_bucket' },
};
const NARROW_RANGE_RATIO = 1.05;

/** Sellers type 0 into the price that they do not use, which must not make the listing free. */
export function normalizePrices({ priceJpy, priceVnd }: Prices): Prices {
  if (!priceJpy && !priceVnd) return { priceJpy, priceVnd };
  return { priceJpy: priceJpy || null, priceVnd: priceVnd || null };
}

/** A range so much narrower than a price bucket that the indexes on the prices serve it better. */
export function isNarrowRange({ minPrice = 0, maxPrice = MAX_PRICE_VND }: PriceQuery): boolean {
  return maxPrice < minPrice * NARROW_RANGE_RATIO;
}

/**
 * The price filter on the alias `l`; it appends its bounds to `values`. The price stated in
 * `currency` decides; without one, the converted price does. Without a rate, only 0 has a known
 * equivalent.
 */
export function buildPriceFilter(
  values: unknown[],
  { currency, minPrice = 0, maxPrice }: PriceQuery,
) {
  if (minPrice === 0 && maxPrice === undefined) return undefined;

  const stated = CURRENCIES[currency];
  const other = CURRENCIES[currency === 'JPY' ? 'VND' : 'JPY'];
  const minSql = `${addParameter(values, minPrice)}::bigint`;
  const maxSql = `${addParameter(values, maxPrice ?? MAX_PRICE_VND)}::bigint`;
  const convertSql = `${currency === 'JPY' ? '*' : '/'} rate`;
  const buildBoundSql = (amountSql: string, fallbackSql: string) =>
    `least(coalesce(${amountSql}, ${fallbackSql}), ${MAX_PRICE_VND + 1})::bigint`;

  return {
    // OFFSET 0 computes the bounds once, not for each row.
    parametersSql: `(
      SELECT ${buildBoundSql(`ceil(${minSql} ${convertSql})`, minSql)} AS min,
        ${buildBoundSql(`floor(${maxSql} ${convertSql})`, '0')} AS max
      FROM get_dong_per_yen() rate OFFSET 0
    ) converted`,
    sql: `(
      l.${stated.column} BETWEEN ${minSql} AND ${maxSql}
      OR l.${stated.column} IS NULL AND l.${other.column} BETWEEN converted.min AND converted.max
    )`,
    buckets: {
      firstSql: `least(
        ${stated.bucketFunction}(${minSql}),
        CASE WHEN converted.min <= converted.max THEN ${other.bucketFunction}(converted.min) END
      )`,
      lastSql: `greatest(${stated.bucketFunction}(${maxSql}), ${other.bucketFunction}(converted.max))`,
    },
  };
}
