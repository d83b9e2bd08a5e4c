import { z } from 'zod';
import { createPreviewSchema, csvInputSchema, rowOutcomeSchema } from '../../csv/importPlan.js';
import { timestampSchema } from '../../http/validation.js';

const GOLD_CODES = ['GOLD_SJC', 'GOLD_RING'] as const;
const CURRENCY_CODES = [
  ...['JPY', 'USD', 'EUR', 'KRW', 'CNY', 'TWD', 'AUD', 'GBP', 'CAD', 'SGD', 'THB'],
  ...['CHF', 'HKD', 'MYR', 'DKK', 'NOK', 'SEK', 'INR', 'RUB', 'SAR', 'KWD'],
] as const;

/** In display order. */
export const RATE_CODES = [...CURRENCY_CODES, ...GOLD_CODES] as const;

export const rateCodeSchema = z.enum(RATE_CODES).meta({ id: 'RateCode' });
export type RateCode = z.output<typeof rateCodeSchema>;

export function getRateUnit(code: RateCode) {
  return GOLD_CODES.some((goldCode) => goldCode === code) ? 'tael' : 'currency';
}

export const priceSchema = z
  .number()
  .min(0.01, { error: 'invalid_price', abort: true })
  .max(9_999_999_999, { error: 'invalid_price', abort: true })
  .meta({ description: 'In đồng; stored to 4 decimal places' });

const pricesSchema = z.object({ buyVnd: priceSchema, sellVnd: priceSchema });
type Prices = z.output<typeof pricesSchema>;

/** The spread catches a misread separator in a code's first quote, which has no earlier one. */
export function checkSpread({ buyVnd, sellVnd }: Prices, context: z.RefinementCtx): void {
  if (sellVnd >= buyVnd && sellVnd <= buyVnd * 2) return;
  const message = sellVnd < buyVnd ? 'sell_below_buy' : 'spread_too_wide';
  context.addIssue({ code: 'custom', path: ['sellVnd'], message });
}

const quoteSchema = pricesSchema.extend({ code: rateCodeSchema, at: timestampSchema });

export const rateSchema = quoteSchema
  .extend({
    unit: z.enum(['currency', 'tael']).meta({
      description: 'What the prices buy: one unit of the currency, or one lượng (37.5 g) of gold',
    }),
    change: z
      .object({ amountVnd: z.number(), percent: z.number(), since: timestampSchema })
      .nullable()
      .meta({ description: "Of buyVnd, from the last quote before this one's day in Vietnam" }),
  })
  .meta({ id: 'Rate' });

export const historyQuerySchema = z.object({
  days: z.coerce.number().int().min(1).max(366).default(30),
});

export const rateHistorySchema = z
  .object({
    firstDate: z.iso.date(),
    lastDate: z.iso.date(),
    items: z
      .array(quoteSchema.extend({ date: z.iso.date() }).meta({ id: 'DailyQuote' }))
      .meta({ description: 'The last quote of each day in Vietnam that has one, oldest first' }),
  })
  .meta({ id: 'RateHistory' });

const isJumpConfirmedSchema = z.boolean().default(false).meta({
  description: 'Without it, a change of more than 20% is refused with 409 unconfirmed_jump',
});

export const quoteInputSchema = pricesSchema
  .extend({ code: rateCodeSchema, isJumpConfirmed: isJumpConfirmedSchema })
  .superRefine(checkSpread);

export const rateImportSchema = csvInputSchema.extend({ isJumpConfirmed: isJumpConfirmedSchema });

const plannedQuoteSchema = quoteSchema
  .extend({
    outcome: rowOutcomeSchema,
    jumpFrom: pricesSchema
      .nullable()
      .meta({ description: 'The neighbouring quote, when this one differs by more than 20%' }),
  })
  .meta({ id: 'PlannedQuote' });

export const ratePreviewSchema = createPreviewSchema('RatePreview', plannedQuoteSchema);

export type Quote = z.output<typeof quoteSchema>;
export type Rate = z.output<typeof rateSchema>;
export type RateHistory = z.output<typeof rateHistorySchema>;
export type PlannedQuote = z.output<typeof plannedQuoteSchema>;
