import { screen } from '@testing-library/react-native';
import { createPlace } from '../places/support';
import { openTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createModerator } from '../support/server/accounts';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

it('sorts places by name under the permission banner when location is denied', async () => {
  const moderator = await createModerator(server);
  for (const name of ['Đông Á', 'Én Bạc', 'Ánh Dương']) await createPlace(server, moderator, name);
  const app = await renderApp({ serverUrl: server.serverUrl });

  await openTab(app, 'Places');

  const names = await screen.findAllByText(/Đông Á|Én Bạc|Ánh Dương/);
  expect(names.map(({ children }) => children[0])).toEqual(['Ánh Dương', 'Đông Á', 'Én Bạc']);
  expect(screen.getByText(app.t('places.locationOffer'))).toBeVisible();
  expect(screen.getByRole('button', { name: app.t('places.location.enable') })).toBeVisible();
  expect(app.services.geolocation.requestPosition).not.toHaveBeenCalled();
});
