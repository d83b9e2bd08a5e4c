import { screen } from '@testing-library/react-native';
import { createPlace, findStarButton, openPlace } from '../places/support';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

it('shows 2.0 with 1 review after the same member reviews again with 2 stars', async () => {
  const { id } = await createPlace(server, await createModerator(server), 'Nhân lực Hoa Sen');
  const session = await createMember(server);
  await callApi(server, `PUT /places/${id}/review`, { ...session, body: { stars: 4 } });
  const app = await renderApp({ serverUrl: server.serverUrl, session });

  await openPlace(app, 'Nhân lực Hoa Sen');
  await pressButton(app, app.t('places.editReview'));
  expect(await findStarButton(app, 4)).toBeChecked();
  await app.user.press(await findStarButton(app, 2));
  await pressButton(app, app.t('common.saveChanges'));

  expect(await screen.findByText('2,0 (1 đánh giá)')).toBeVisible();
});
