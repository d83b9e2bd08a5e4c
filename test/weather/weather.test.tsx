import { screen, waitFor } from '@testing-library/react-native';
import { ageCachedResponses } from '../support/ageCachedResponses';
import { fillField, openTab, pressButton, signUpInSheet } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

beforeEach(() =>
  runSql(
    server,
    `TRUNCATE forecasts, weather_cities;
     INSERT INTO forecasts (city_id, date, condition, min_c, max_c, at)
     SELECT 'jp-nagoya', (now() AT TIME ZONE 'Asia/Tokyo')::date + day, 'sunny', 1, 10 + day, now()
     FROM generate_series(0, 1) day`,
  ),
);

async function renderGuestInNagoya() {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await pressButton(app, new RegExp(app.t('weather.chooseCity')));
  await pressButton(app, /Nagoya/);
  await screen.findByText('10°');
  return app;
}

async function openWeatherAsModerator(cityIds) {
  const session = await createModerator(server);
  await callApi(server, 'POST /me/weather-cities', { ...session, body: { cityIds } });
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await pressButton(app, app.t('home.tiles.Weather'));
  await screen.findByText(app.t('weather.savedCities'));
  return app;
}

async function chooseRowAction(app, rowIndex, label) {
  await app.user.press(screen.getAllByRole('button', { name: app.t('common.more') })[rowIndex]);
  await app.user.press(await screen.findByText(label));
}

it("keeps a guest's city and its forecast through an offline restart", async () => {
  const app = await renderGuestInNagoya();
  app.setOnline(false);
  await app.restartApp();
  expect(screen.getByText('10°')).toBeVisible();
});

it('never shows a cached day that has ended', async () => {
  const app = await renderGuestInNagoya();
  app.setOnline(false);
  ageCachedResponses(app, 24);
  await app.restartApp();

  expect(screen.getByText('11°')).toBeVisible();
  await pressButton(app, /Nagoya/);
  await screen.findByText(app.t('weather.today'));
  expect(screen.queryByText('10°')).not.toBeOnTheScreen();
});

it("moves a guest's cities into the account at sign-in", async () => {
  const app = await renderGuestInNagoya();
  await openTab(app, 'Me');
  await pressButton(app, app.t('common.signIn'));
  await signUpInSheet(app, server);

  await waitFor(() => expect(app.services.storage.getString('weatherCities')).toBeUndefined());
  expect(await runSql(server, 'SELECT city_id FROM weather_cities')).toEqual([
    { city_id: 'jp-nagoya' },
  ]);
});

it('shows the chosen Home city on Home', async () => {
  const app = await openWeatherAsModerator(['vn-ha-noi', 'jp-nagoya']);
  await chooseRowAction(app, 1, app.t('weather.setHome'));
  await screen.findByText(app.t('weather.today'));
  await pressButton(app, app.t('common.back'));

  expect(await screen.findByRole('button', { name: /Nagoya/ })).toBeVisible();
  expect(screen.queryByText('Hà Nội')).not.toBeOnTheScreen();
});

it('removes a saved city', async () => {
  const app = await openWeatherAsModerator(['jp-nagoya']);
  await chooseRowAction(app, 0, app.t('weather.remove'));
  expect(await screen.findByText(app.t('weather.noCities'))).toBeVisible();
});

it('says that a city has no forecast, until a moderator enters one', async () => {
  const app = await openWeatherAsModerator(['jp-sapporo']);
  await screen.findByText(app.t('weather.noForecast', { city: 'Sapporo' }));

  await pressButton(app, app.t('moderation.screens.ForecastEditor'));
  await fillField(app, app.t('weather.editor.maxC'), '2');
  await fillField(app, app.t('weather.editor.minC'), '-6,8');
  await pressButton(app, app.t('weather.editor.submit'));
  await screen.findByText(/Đã lưu dự báo/);
  await pressButton(app, app.t('common.back'));

  expect(await screen.findByRole('button', { name: /Sapporo/ })).toHaveTextContent(/2°\/ −7°/);
});
