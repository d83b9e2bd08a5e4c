import { openHomeTile, openModerationScreen, pasteCsv } from '../support/preview/menuSteps';
import {
  chainSteps,
  createClick,
  fillInput,
  waitForText,
  type Step,
} from '../support/preview/pageActions';
import { patchResponse } from '../support/preview/patchResponses';
import { RATES_PATH, stubNoRates, stubOutdatedRates } from '../support/preview/rateStubs';
import type { Scenario } from '../support/preview/Scenario';

const HISTORY_PATH = /^\/rates\/\w+\/history$/;
const CSV_HEADER = 'code;buyVnd;sellVnd;at';

const openRates = openHomeTile('Rates');
const openRate = (code: string) => chainSteps(openRates, createClick(`rates.names.${code}`));

const reopenRatesOffline = chainSteps(
  openRates,
  (context) => waitForText(context, context.t('rates.buy')),
  ({ network }) => network.dropRequests('/'),
  ({ page }) => page.reload(),
  openRates,
);

function submitQuote(buyVnd: string, sellVnd: string): Step {
  return chainSteps(
    openModerationScreen('RateEditor'),
    (context) => fillInput(context, context.t('rates.editor.buyVnd'), buyVnd),
    (context) => fillInput(context, context.t('rates.editor.sellVnd'), sellVnd),
    createClick('rates.editor.submit'),
  );
}

export const scenarios: Scenario[] = [
  { name: 'rates', run: openRates },
  {
    name: 'rates-gold',
    run: chainSteps(openRates, ({ page, t }) =>
      page.getByText(t('rates.disclaimer')).scrollIntoViewIfNeeded(),
    ),
  },
  {
    name: 'rates-largest-amount',
    prepare: stubOutdatedRates,
    run: chainSteps(openRates, (context) =>
      fillInput(context, context.t('rates.converter.yen.field'), '100000000000'),
    ),
  },
  { name: 'rates-empty', prepare: stubNoRates, run: openRates },
  {
    name: 'rates-loading',
    prepare: ({ network }) => network.stallRequests(RATES_PATH),
    run: openRates,
  },
  {
    name: 'rates-error',
    prepare: ({ network }) => network.failRequests(RATES_PATH),
    run: openRates,
  },
  { name: 'rates-offline', run: reopenRatesOffline },
  { name: 'rate', run: openRate('JPY') },
  {
    name: 'rate-gold-outdated',
    account: 'moderator',
    prepare: stubOutdatedRates,
    run: openRate('GOLD_SJC'),
  },
  { name: 'rate-empty', prepare: patchResponse(HISTORY_PATH, { items: [] }), run: openRate('JPY') },
  {
    name: 'rate-loading',
    prepare: ({ network }) => network.stallRequests(HISTORY_PATH),
    run: openRate('JPY'),
  },
  {
    name: 'rate-error',
    prepare: ({ network }) => network.failRequests(HISTORY_PATH),
    run: openRate('JPY'),
  },
  { name: 'editor-errors', account: 'moderator', run: submitQuote('168,42', '') },
  { name: 'editor-jump', account: 'moderator', run: submitQuote('16842', '17690') },
  {
    name: 'import-preview',
    account: 'moderator',
    run: pasteCsv(
      'RateEditor',
      [
        CSV_HEADER,
        'JPY;16842;17690;2026-01-20 09:00+07',
        'USD;25.520,00;25900;2026-01-20 09:00+07',
      ],
      'csvImport.preview',
    ),
  },
  {
    name: 'import-issues',
    account: 'moderator',
    run: pasteCsv(
      'RateEditor',
      [CSV_HEADER, 'USD;25.520;25900;2026-01-20 09:00'],
      'csvImport.issueHint',
    ),
  },
];
