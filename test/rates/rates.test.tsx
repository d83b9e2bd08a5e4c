import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { ageCachedResponses } from '../support/ageCachedResponses';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createModerator } from '../support/server/accounts';
import { replaceYenQuotes } from '../support/server/quotes';
import { runSql } from '../support/server/runSql';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

beforeEach(() =>
  replaceYenQuotes(server, [
    [48, 160],
    [0, 160.17],
  ]),
);

afterEach(() => jest.useRealTimers());

async function openRates(session?) {
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await pressButton(app, app.t('home.tiles.Rates'));
  return app;
}

async function openEditor() {
  const app = await openRates(await createModerator(server));
  await pressButton(app, app.t('moderation.screens.RateEditor'));
  return app;
}

const countQuotes = async () => (await runSql(server, 'SELECT code FROM rate_quotes')).length;

it('shows the cached quote on Home offline, and marks it once it has aged', async () => {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await screen.findByText('160,17 ₫');
  expect(screen.queryByText(app.t('rates.outdated'))).not.toBeOnTheScreen();

  app.setOnline(false);
  ageCachedResponses(app, 7);
  await app.restartApp();

  expect(screen.getByText('160,17 ₫')).toBeVisible();
  expect(screen.getByText(app.t('rates.outdated'))).toBeVisible();
});

it('marks a quote that passes 6 hours while its screen stays open', async () => {
  await replaceYenQuotes(server, [[5.9, 160.17]]);
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  const app = await openRates();
  await pressButton(app, /JPY/);
  await screen.findByRole('slider');
  expect(screen.queryByText(app.t('rates.outdated'))).not.toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 10 * 60_000);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText(app.t('rates.outdated'))).toBeVisible();
});

it('converts yen at the buying price and đồng at the selling price', async () => {
  const app = await openRates();
  await fillField(app, app.t('rates.converter.yen.field'), '５０');
  expect(screen.getByText('8.009 ₫')).toBeVisible();

  await pressButton(app, app.t('rates.converter.swap'));
  await fillField(app, app.t('rates.converter.dong.field'), '10.000.000');
  expect(screen.getByText('56.529 yên')).toBeVisible();
});

it('says that a day in a gap of the chart has no quote', async () => {
  const app = await openRates();
  await pressButton(app, /JPY/);
  const chart = await screen.findByRole('slider');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(screen.getByText(app.t('rates.chart.noQuote'))).toBeVisible();
});

describe('the chart', () => {
  const POINT_IN_GAP = { x: 100 };

  async function openChart() {
    const app = await openRates();
    await pressButton(app, /JPY/);
    fireEvent(await screen.findByRole('slider'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });
    const { gestures } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
    const [pan, tap] = gestures.map((gesture) => createGestureController(gesture));
    return { pan, tap, noQuoteText: app.t('rates.chart.noQuote') };
  }

  it('keeps its selection when a touch becomes a scroll', async () => {
    const { pan, tap, noQuoteText } = await openChart();
    for (const gesture of [pan, tap]) {
      act(() => gesture.begin(POINT_IN_GAP));
      act(() => gesture.fail(POINT_IN_GAP));
    }
    expect(screen.queryByText(noQuoteText)).not.toBeOnTheScreen();
  });

  it('selects the tapped day', async () => {
    const { tap, noQuoteText } = await openChart();
    act(() => tap.begin(POINT_IN_GAP));
    act(() => tap.activate(POINT_IN_GAP));
    expect(screen.getByText(noQuoteText)).toBeVisible();
  });
});

it('stores a jump only after the moderator confirms it', async () => {
  const app = await openEditor();
  await fillField(app, app.t('rates.editor.buyVnd'), '16.842');
  await fillField(app, app.t('rates.editor.sellVnd'), '17.690,5');
  await pressButton(app, app.t('rates.editor.submit'));
  await screen.findByText(app.t('rates.editor.jumpTitle'));
  expect(await countQuotes()).toBe(2);

  await pressButton(app, app.t('rates.editor.confirmJump'));

  expect(await screen.findByText('17.690,50')).toBeVisible();
});

it('names an ambiguous number in pasted CSV, and imports it once its format is chosen', async () => {
  const app = await openEditor();
  await app.user.press(screen.getByRole('tab', { name: app.t('csvImport.modes.csv') }));
  const csv = 'code\tbuyVnd\tsellVnd\tat\nUSD\t25.520\t25900\t2026-01-20 09:00+07:00';
  await fillField(app, app.t('csvImport.field'), csv);
  expect(await screen.findByText('Dòng 2 · buyVnd · “25.520”')).toBeVisible();
  expect(screen.getByText(app.t('errorCodes.ambiguous_number'))).toBeVisible();

  await app.user.press(screen.getByText(app.t('csvImport.formats.comma')));
  await screen.findByText('Mua 25.520 · Bán 25.900');
  await pressButton(app, app.t('csvImport.submit'));

  expect(await screen.findByRole('button', { name: /Đô la Mỹ/ })).toBeVisible();
});
