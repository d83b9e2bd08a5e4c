import { clickButton, clickTab, fillInput, waitForText } from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import { callApi } from '../support/server/callApi';

const HOME_PATHS = /^\/(rates|weather|me\/weather-cities)/;
const SEVEN_HOURS_MS = 7 * 60 * 60 * 1000;
const RATES_HEADER = 'code;buyVnd;sellVnd;at';

const stayOnHome = (context: ScenarioContext) => waitForText(context, 'Hasu');
const openTile = (tile: string) => async (context: ScenarioContext) => {
  const name = context.t(`home.tiles.${tile}`);
  await context.page.getByRole('button', { name, exact: true }).click();
};
const openRates = openTile('Rates');
const openWeather = openTile('Weather');

const openRate = (code: string) => async (context: ScenarioContext) => {
  await openRates(context);
  await clickButton(context, context.t(`rates.names.${code}`));
};

const openTool = (screen: string) => async (context: ScenarioContext) => {
  await clickTab(context, 'Me');
  await clickButton(context, context.t('me.rows.Moderation'));
  await clickButton(context, context.t(`moderation.screens.${screen}`));
};

const pasteCsv = (screen: string, rows: string[], expectedKey: string) =>
  async function run(context: ScenarioContext) {
    await openTool(screen)(context);
    await context.page.getByRole('tab', { name: context.t('csvImport.modes.csv') }).click();
    await fillInput(context, context.t('csvImport.field'), rows.join('\n'));
    await waitForText(context, context.t(expectedKey));
  };

const reopenOffline =
  (open: Scenario['run'], loadedKey: string) => async (context: ScenarioContext) => {
    await open(context);
    await waitForText(context, context.t(loadedKey));
    await context.network.dropRequests(HOME_PATHS);
    await context.page.reload();
    await open(context);
  };

async function stubOutdatedRates({ server, network }: ScenarioContext) {
  const { items } = await callApi<{ items: { buyVnd: number; unit: string }[] }>(
    server,
    'GET /rates',
  );
  const at = new Date(Date.now() - SEVEN_HOURS_MS).toISOString();
  const goldPrices = { buyVnd: 170_500_000, sellVnd: 173_500_000 };
  await network.stubResponse(/^\/rates$/, {
    items: items.map((rate) => ({ ...rate, at, ...(rate.unit === 'tael' && goldPrices) })),
  });
}

const stubNoRates = ({ network }: ScenarioContext) => network.stubResponse('/rates', { items: [] });
const stallRequests = ({ network }: ScenarioContext) => network.stallRequests(HOME_PATHS);
const failRequests = ({ network }: ScenarioContext) => network.failRequests(HOME_PATHS);
const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);

const homeScenarios: Scenario[] = [
  { name: 'home', account: 'member', run: stayOnHome },
  { name: 'home-empty', prepare: stubNoRates, run: stayOnHome },
  { name: 'home-loading', account: 'member', prepare: stallRequests, run: stayOnHome },
  { name: 'home-error', account: 'member', prepare: failRequests, run: stayOnHome },
  { name: 'home-outdated', account: 'member', prepare: stubOutdatedRates, run: stayOnHome },
];

const rateScenarios: Scenario[] = [
  { name: 'rates', run: openRates },
  {
    name: 'rates-gold',
    async run(context) {
      await openRates(context);
      await context.page.getByText(context.t('rates.disclaimer')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'rates-outdated', prepare: stubOutdatedRates, run: openRates },
  { name: 'rates-empty', prepare: stubNoRates, run: openRates },
  { name: 'rates-loading', prepare: stallRequests, run: openRates },
  { name: 'rates-error', prepare: failRequests, run: openRates },
  { name: 'rates-offline', run: reopenOffline(openRates, 'rates.buy') },
  { name: 'rate', run: openRate('JPY') },
  { name: 'rate-gold', account: 'moderator', run: openRate('GOLD_SJC') },
];

const weatherScenarios: Scenario[] = [
  { name: 'weather', account: 'member', run: openWeather },
  { name: 'weather-no-cities', run: openWeather },
  { name: 'weather-loading', account: 'member', prepare: stallRequests, run: openWeather },
  { name: 'weather-error', account: 'member', prepare: failRequests, run: openWeather },
  {
    name: 'weather-offline',
    account: 'member',
    run: reopenOffline(openWeather, 'weather.absence.noData'),
  },
  {
    name: 'weather-no-forecast',
    account: 'member',
    async run(context) {
      await openWeather(context);
      await clickButton(context, context.t('weather.absence.noData'));
    },
  },
];

const moderatorScenarios: Scenario[] = [
  { name: 'freshness', run: openTool('Freshness') },
  {
    name: 'rate-editor-errors',
    async run(context) {
      await openTool('RateEditor')(context);
      await fillInput(context, context.t('rates.editor.buyVnd'), '168,42');
      await clickButton(context, context.t('rates.editor.submit'));
    },
  },
  {
    name: 'rate-import-preview',
    run: pasteCsv(
      'RateEditor',
      [
        RATES_HEADER,
        'JPY;16842;17690;2026-01-20 09:00+07',
        'USD;25.520,00;25900;2026-01-20 09:00+07',
      ],
      'csvImport.preview',
    ),
  },
  {
    name: 'rate-import-issues',
    run: pasteCsv(
      'RateEditor',
      [RATES_HEADER, 'USD;25.520;25900;2026-01-20 09:00'],
      'csvImport.issueHint',
    ),
  },
  { name: 'forecast-editor-no-city', run: openTool('ForecastEditor') },
  {
    name: 'forecast-editor',
    async run(context) {
      await openWeather(context);
      await waitForText(context, context.t('weather.savedCities'));
      await clickButton(context, context.t('moderation.screens.ForecastEditor'));
    },
  },
  {
    name: 'forecast-import-preview',
    run: pasteCsv(
      'ForecastEditor',
      [
        'city,date,condition,minC,maxC',
        `Sapporo,${tomorrow},snow,-7,-1`,
        'Huế,2026-01-20,mưa,17,21',
      ],
      'csvImport.preview',
    ),
  },
];

export const scenarios: Scenario[] = [
  ...homeScenarios,
  ...rateScenarios,
  ...weatherScenarios,
  ...moderatorScenarios.map((scenario): Scenario => ({ ...scenario, account: 'moderator' })),
];
