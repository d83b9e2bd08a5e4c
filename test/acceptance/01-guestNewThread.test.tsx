import { screen } from '@testing-library/react-native';
import { openTab, pressButton, signUpInSheet } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function tapNewThreadAsGuest() {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await openTab(app, 'Forum');
  await pressButton(app, app.t('forum.newThread'));
  await screen.findByText(app.t('account.signIn.title'));
  return app;
}

it('opens the new thread form after the guest signs in', async () => {
  const app = await tapNewThreadAsGuest();
  await signUpInSheet(app, server);
  expect(await screen.findByLabelText(app.t('forum.fields.title'))).toBeVisible();
});

it('stays on the forum when the guest dismisses the sign-in sheet', async () => {
  const app = await tapNewThreadAsGuest();
  await pressButton(app, app.t('common.close'));
  expect(await screen.findByText(app.t('forum.empty'))).toBeVisible();
  expect(screen.queryByLabelText(app.t('forum.fields.title'))).not.toBeOnTheScreen();
});
