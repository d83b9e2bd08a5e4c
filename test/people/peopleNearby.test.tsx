import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGeolocation, HANOI } from '../places/support';
import { openTab, pressButton, type RenderedApp } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const NO_POSITION = [{ approx_lat: null }];

beforeAll(async () => {
  const neighbour = await createMember(server, 'Quốc Bảo');
  await callApi(server, 'PUT /me', { ...neighbour, body: { discoverable: true } });
  await callApi(server, 'PUT /me/position', { ...neighbour, body: HANOI });
  const body = { discoverable: true, cityId: 'jp-osaka' };
  await callApi(server, 'PUT /me', { ...(await createMember(server, 'Thùy Linh')), body });
});

async function openPeopleNearby() {
  const session = await createMember(server);
  const geolocation = createGeolocation({ status: 'located', lat: 21.0567, lng: 105.85 });
  const app = await renderApp({ serverUrl: server.serverUrl, session, services: { geolocation } });
  await openTab(app, 'Places');
  await pressButton(app, app.t('people.title'));
  await screen.findByText('Quốc Bảo');
  const queryPosition = () =>
    runSql(server, 'SELECT approx_lat FROM users WHERE id = $1', [session.user.id]);
  return { ...app, queryPosition };
}

function setVisibility({ t }: RenderedApp, isOn: boolean) {
  fireEvent(screen.getByLabelText(t('people.visibility.title')), 'valueChange', isOn);
}

it("shows distances without storing the viewer's position", async () => {
  const app = await openPeopleNearby();
  await pressButton(app, app.t('places.location.enable'));
  expect(await screen.findByText('3 km')).toBeVisible();
  expect(await app.queryPosition()).toEqual(NO_POSITION);
});

it('stores a rounded position after consent, and erases it on opting out', async () => {
  const app = await openPeopleNearby();
  setVisibility(app, true);
  await pressButton(app, app.t('people.consent.confirm'));
  await pressButton(app, /^Hà Nội/);
  await waitFor(async () => expect(await app.queryPosition()).toEqual([{ approx_lat: '21.06' }]));

  setVisibility(app, false);
  await screen.findByText(app.t('people.visibility.optedOut'));
  expect(await app.queryPosition()).toEqual(NO_POSITION);
});

it('finds a member by city without location, and opens the profile', async () => {
  const app = await openPeopleNearby();
  await pressButton(app, app.t('people.chooseCity'));
  await pressButton(app, 'Osaka');
  await waitFor(() => expect(screen.queryByText('Quốc Bảo')).toBeNull());
  await pressButton(app, /Thùy Linh/);
  expect(await screen.findByRole('button', { name: app.t('members.message') })).toBeVisible();
});
