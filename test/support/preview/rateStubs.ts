import type { Step } from './pageActions';
import { patchResponse } from './patchResponses';

const SEVEN_HOURS_MS = 7 * 60 * 60 * 1000;
const WIDEST_GOLD_PRICES = { buyVnd: 170_500_000, sellVnd: 173_500_000 };

export const RATES_PATH = /^\/rates$/;

export const stubNoRates: Step = ({ network }) => network.stubResponse(RATES_PATH, { items: [] });

export const stubOutdatedRates = patchResponse(RATES_PATH, ({ items }) => ({
  items: (items as { unit: string }[]).map((rate) => ({
    ...rate,
    at: new Date(Date.now() - SEVEN_HOURS_MS).toISOString(),
    ...(rate.unit === 'tael' && WIDEST_GOLD_PRICES),
  })),
}));
