import { screen } from '@testing-library/react-native';
import { createPlace, findStarButton, openPlace } from '../places/support';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

it('shows 4.0 with 1 review after a member gives 4 stars', async () => {
  await createPlace(server, await createModerator(server), 'Du học Ánh Dương');
  const app = await renderApp({ serverUrl: server.serverUrl, session: await createMember(server) });

  await openPlace(app, 'Du học Ánh Dương');
  await pressButton(app, app.t('places.writeReview'));
  await app.user.press(await findStarButton(app, 4));
  await pressButton(app, app.t('places.review.send'));

  expect(await screen.findByText('4,0 (1 đánh giá)')).toBeVisible();
});
