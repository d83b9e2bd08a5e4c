import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

it('shows a filter picker without a value as "All"', async () => {
  const app = await renderApp(server);
  await pressButton(app, app.t('jobs.title'));
  await pressButton(app, app.t('common.filters'));

  const picker = await screen.findByRole('button', { name: app.t('jobs.vacancy.prefecture') });
  expect(picker).toHaveTextContent(app.t('common.all'));
});

it('shows the cause of a failed upload until its image is removed', async () => {
  const app = await renderApp({ ...server, session: await createMember(server) });
  await openTab(app, 'Forum');
  await pressButton(app, app.t('forum.newThread'));
  app.setServerReachable(false);
  await pressButton(app, app.t('images.add'));
  await pressButton(app, app.t('images.library'));

  expect(await screen.findByRole('alert')).toHaveTextContent(app.t('errorCodes.no_connection'));
  await pressButton(app, app.t('images.remove'));
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
