import { parseAmount } from './fieldValidation';

const MAX_QUOTE_AGE_MS = 6 * 60 * 60 * 1000;
/** The server stores prices to this many decimal places. */
const PRICE_DECIMAL_PLACES = 4;
const PRICE_SCALE = 10_000n;

export function isQuoteOutdated({ at }: { at: string }, now: Date): boolean {
  return now.getTime() - Date.parse(at) > MAX_QUOTE_AGE_MS;
}

/** Integers keep the arithmetic exact: in floating point, 50 × 160.17 is below 8008.5. */
function scalePrice(priceVnd: number): bigint {
  return BigInt(priceVnd.toFixed(PRICE_DECIMAL_PLACES).replace('.', ''));
}

function divideRoundingHalfUp(dividend: bigint, divisor: bigint): number {
  return Number((dividend * 2n + divisor) / (divisor * 2n));
}

/** Whole yen to the nearest whole đồng. */
export function convertYenToDong(yenAmount: number, priceVnd: number): number {
  return divideRoundingHalfUp(BigInt(yenAmount) * scalePrice(priceVnd), PRICE_SCALE);
}

/** Whole đồng to the nearest whole yen. */
export function convertDongToYen(dongAmount: number, priceVnd: number): number {
  return divideRoundingHalfUp(BigInt(dongAmount) * PRICE_SCALE, scalePrice(priceVnd));
}

/**
 * Reads a typed price: 168,42, 168.42, 25.520,00, or a whole amount such as 25.520. Returns null
 * for blank text and NaN for anything else.
 */
export function parsePrice(text: string): number | null {
  const wholeAmount = parseAmount(text);
  if (!Number.isNaN(wholeAmount)) return wholeAmount;
  const [, integerPart = '', separator = '', fractionPart] =
    /^(.+)([.,])(\d{1,4})$/.exec(text.normalize('NFKC').trim()) ?? [];
  if (integerPart.includes(separator)) return NaN;
  return Number(`${parseAmount(integerPart)}.${fractionPart}`);
}
