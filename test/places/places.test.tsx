import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { PositionResult } from '../../src/device/DeviceServices';
import {
  chooseMenuAction,
  fillField,
  openTab,
  pressButton,
  signUpInSheet,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import type { Session } from '../support/server/startServer';
import { setUpServer } from '../support/setUpServer';
import { createGeolocation, createPlace, DA_NANG, findStarButton, openPlace } from './support';

const server = setUpServer();
let moderator: Session;

beforeAll(async () => {
  moderator = await createModerator(server);
  await createPlace(server, moderator, 'Ánh Dương', { phone: '024 0000 1818' });
  await createPlace(server, moderator, 'Mai Vàng', { ...DA_NANG, address: 'Hải Châu, Đà Nẵng' });
});

async function enableLocation(requestResult: PositionResult) {
  const geolocation = createGeolocation(requestResult);
  const app = await renderApp({ serverUrl: server.serverUrl, services: { geolocation } });
  await openTab(app, 'Places');
  await pressButton(app, app.t('places.location.enable'));
  return app;
}

async function submitNewPlace(coordinates: string) {
  const app = await renderApp({ serverUrl: server.serverUrl, session: moderator });
  await openTab(app, 'Places');
  await pressButton(app, app.t('places.add'));
  await fillField(app, app.t('places.fields.name'), 'Cánh Hạc');
  await fillField(app, app.t('places.fields.address'), '230 Võ Văn Tần');
  await fillField(app, app.t('places.fields.coordinates'), coordinates);
  await pressButton(app, app.t('places.add'));
  return app;
}

it('lists the nearest place first, with its distance, once the user allows location', async () => {
  await enableLocation({ status: 'located', lat: 16.0745, lng: 108.22 });
  await screen.findByText('500 m');
  expect(screen.getAllByText(/Ánh Dương|Mai Vàng/)[0]).toHaveTextContent('Mai Vàng');
});

it('offers the system settings after a permanent refusal', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const app = await enableLocation({ status: 'blocked' });
  await pressButton(app, app.t('common.openSettings'));
  expect(openSettings).toHaveBeenCalled();
});

it.each(['disabled', 'timeout'] as const)('explains the status %s and retries', async (status) => {
  const app = await enableLocation({ status });
  await screen.findByText(app.t(`places.location.${status}`));
  await pressButton(app, app.t('common.retry'));
  expect(app.services.geolocation.requestPosition).toHaveBeenCalledTimes(2);
});

it('searches addresses without accents', async () => {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await openTab(app, 'Places');
  await screen.findByText('Ánh Dương');
  await fillField(app, app.t('places.search'), 'da nang');
  await waitFor(() => expect(screen.queryByText('Ánh Dương')).toBeNull());
  expect(await screen.findByText('Mai Vàng')).toBeVisible();
});

it("opens the dialler and the map app from a place's page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const app = await renderApp({ serverUrl: server.serverUrl });
  await openPlace(app, 'Ánh Dương');
  await app.user.press(await screen.findByRole('link', { name: /024 0000 1818/ }));
  await pressButton(app, app.t('places.openInMaps'));
  expect(openUrl.mock.calls).toEqual([
    ['tel:02400001818'],
    [expect.stringContaining('21.03,105.85')],
  ]);
});

it('opens the review sheet after a guest signs in, and requires stars', async () => {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await openPlace(app, 'Ánh Dương');
  await pressButton(app, app.t('places.writeReview'));
  await signUpInSheet(app, server);
  await pressButton(app, app.t('places.review.send'));
  expect(await screen.findByText(app.t('errorCodes.stars_required'))).toBeVisible();
});

it('keeps a review as a draft when the server is unreachable', async () => {
  const app = await renderApp({ serverUrl: server.serverUrl, session: await createMember(server) });
  await openPlace(app, 'Ánh Dương');
  await pressButton(app, app.t('places.writeReview'));
  await app.user.press(await findStarButton(app, 3));
  app.setServerReachable(false);
  await pressButton(app, app.t('places.review.send'));
  await screen.findByText(app.t('errorCodes.no_connection'));

  app.setServerReachable(true);
  await app.restartApp();
  await openPlace(app, 'Ánh Dương');
  await pressButton(app, app.t('places.writeReview'));
  expect(await findStarButton(app, 3)).toBeChecked();
});

it("stores the position in a moderator's pasted map link", async () => {
  await submitNewPlace('https://www.google.com/maps/@10.7735,106.6868,17z');
  await screen.findByRole('heading', { name: 'Cánh Hạc' });
  expect(await runSql(server, "SELECT lat, lng FROM places WHERE name = 'Cánh Hạc'")).toEqual([
    { lat: 10.7735, lng: 106.6868 },
  ]);
});

it.each([
  ['35.69, 139.70', 'outside_country'],
  ['https://maps.app.goo.gl/abc', 'link_without_coordinates'],
])('rejects the coordinates %s with %s', async (coordinates, code) => {
  const app = await submitNewPlace(coordinates);
  expect(await screen.findByText(app.t(`errorCodes.${code}`))).toBeVisible();
});

it('confirms typed coordinates in Japanese when that is the language', async () => {
  const session = await createModerator(server);
  const app = await renderApp({ serverUrl: server.serverUrl, session, language: 'ja' });
  await openTab(app, 'Places');
  await pressButton(app, app.t('places.add'));
  await fillField(app, app.t('places.fields.coordinates'), '21.0285, 105.8542');
  expect(await screen.findByText('緯度 21.02850、経度 105.85420')).toBeVisible();
});

it("reports another member's review", async () => {
  const place = await createPlace(server, moderator, 'Sen Hồng');
  const review = await callApi(server, `PUT /places/${place.id}/review`, {
    token: moderator.token,
    body: { stars: 1, text: 'Thu phí cao' },
  });
  const app = await renderApp({ serverUrl: server.serverUrl, session: await createMember(server) });
  await openPlace(app, 'Sen Hồng');
  await chooseMenuAction(app, app.t('content.report.title'));
  await app.user.press(await screen.findByText(app.t('content.report.reasons.spam')));
  await pressButton(app, app.t('content.report.send'));
  await screen.findByText(app.t('content.report.sent'));
  expect(await runSql(server, 'SELECT target_id FROM reports')).toEqual([{ target_id: review.id }]);
});
