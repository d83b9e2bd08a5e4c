import { openHomeTile, openModerationScreen, pasteCsv } from '../support/preview/menuSteps';
import { chainSteps, createClick, waitForText, type Step } from '../support/preview/pageActions';
import type { Scenario } from '../support/preview/Scenario';

const WEATHER_PATHS = /^\/(weather|me\/weather-cities)/;
const TOMORROW = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);

const openWeather = openHomeTile('Weather');
const waitForForecasts: Step = (context) =>
  waitForText(context, context.t('weather.absence.noData'));

export const scenarios: Scenario[] = [
  { name: 'weather', account: 'member', run: openWeather },
  { name: 'no-cities', run: openWeather },
  {
    name: 'loading',
    account: 'member',
    prepare: ({ network }) => network.stallRequests(WEATHER_PATHS),
    run: openWeather,
  },
  {
    name: 'error',
    account: 'member',
    prepare: ({ network }) => network.failRequests(WEATHER_PATHS),
    run: openWeather,
  },
  {
    name: 'offline',
    account: 'member',
    run: chainSteps(
      openWeather,
      waitForForecasts,
      ({ network }) => network.dropRequests('/'),
      ({ page }) => page.reload(),
      openWeather,
    ),
  },
  {
    name: 'no-forecast',
    account: 'member',
    run: chainSteps(openWeather, createClick('weather.absence.noData')),
  },
  { name: 'editor-no-city', account: 'moderator', run: openModerationScreen('ForecastEditor') },
  {
    name: 'editor',
    account: 'moderator',
    run: chainSteps(
      openWeather,
      (context) => waitForText(context, context.t('weather.savedCities')),
      createClick('moderation.screens.ForecastEditor'),
    ),
  },
  {
    name: 'import-preview',
    account: 'moderator',
    run: pasteCsv(
      'ForecastEditor',
      [
        'city,date,condition,minC,maxC',
        `Sapporo,${TOMORROW},snow,-7,-1`,
        'Huế,2026-01-20,mưa,17,21',
      ],
      'csvImport.preview',
    ),
  },
];
