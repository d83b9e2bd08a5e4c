import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/clock.js';
import { planQuotes, storeQuotes } from '../../src/features/rates/importRates.js';
import type { Quote, RateCode } from '../../src/features/rates/schemas.js';
import type { SampleContext } from './sampleContext.js';

const DAY_COUNT = 35;
/** The chart shows these as a gap. */
const DAYS_AGO_WITHOUT_QUOTES = [11, 12, 13];

const NEWEST_QUOTES: [code: RateCode, buyVnd: number, sellVnd: number, stepVnd: number][] = [
  ['JPY', 168.42, 176.9, 0.01],
  ['USD', 26_120, 26_410, 5],
  ['EUR', 30_215, 31_490, 1],
  ['KRW', 17.35, 18.82, 0.01],
  ['CNY', 3_668, 3_786, 1],
  ['TWD', 802.5, 868.4, 0.1],
  ['AUD', 17_140, 17_690, 1],
  ['GOLD_SJC', 170_000_000, 173_000_000, 100_000],
  ['GOLD_RING', 166_500_000, 169_500_000, 100_000],
];

/** A repeatable curve within 2% of the newest price, which it equals at `daysAgo` 0. */
function calculateFactor(daysAgo: number, seriesIndex: number): number {
  const direction = seriesIndex % 2 === 0 ? -1 : 1;
  const trend = Math.sin(daysAgo / (5 + seriesIndex)) * 0.009 + daysAgo * 0.0002;
  return 1 + direction * (trend + Math.sin(daysAgo * (1.7 + seriesIndex)) * 0.0012);
}

export async function seedRates({ database, clock }: SampleContext): Promise<void> {
  const quotes: Quote[] = [];
  for (const [seriesIndex, [code, buyVnd, sellVnd, stepVnd]] of NEWEST_QUOTES.entries()) {
    for (let daysAgo = 0; daysAgo < DAY_COUNT; daysAgo += 1) {
      if (DAYS_AGO_WITHOUT_QUOTES.includes(daysAgo)) continue;
      const factor = calculateFactor(daysAgo, seriesIndex);
      const scalePrice = (price: number) => Math.round((price * factor) / stepVnd) * stepVnd;
      const at = addMilliseconds(clock.now(), -daysAgo * DAY_MS - 20 * MINUTE_MS).toISOString();
      quotes.push({ code, at, buyVnd: scalePrice(buyVnd), sellVnd: scalePrice(sellVnd) });
    }
  }
  await storeQuotes(database, await planQuotes(database, quotes), true);
}
