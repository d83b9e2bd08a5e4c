import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../support/createTestServices';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function openMeTab() {
  const session = await createMember(server);
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await openTab(app, 'Me');
  return { app, session };
}

async function signOut(app) {
  await pressButton(app, app.t('account.title'));
  await pressButton(app, app.t('account.signOut.action'));
  await screen.findByText(app.t('account.signOut.title'));
  await pressButton(app, app.t('account.signOut.action'));
  await screen.findByText(app.t('me.guestTitle'));
}

it('revokes the token on sign-out', async () => {
  const { app, session } = await openMeTab();
  await signOut(app);
  await expect(callApi(server, 'GET /me', session)).rejects.toThrow(/401/);
});

it("removes the account's drafts from the phone on sign-out", async () => {
  const { app } = await openMeTab();
  await pressButton(app, app.t('me.editProfile'));
  await fillField(app, app.t('account.profile.bio'), 'Nháp riêng tư');
  await pressButton(app, app.t('common.back'));
  await signOut(app);
  const { storage } = app.services;
  expect(storage.getAllKeys().map(storage.getString).join()).not.toContain('Nháp riêng tư');
});

it('deletes the account after confirmation', async () => {
  const { app, session } = await openMeTab();
  await pressButton(app, app.t('account.title'));
  await pressButton(app, new RegExp(app.t('account.deletion.action')));
  await pressButton(app, app.t('account.deletion.confirm'));
  await screen.findByText(app.t('account.deletion.done'));
  await expect(callApi(server, `GET /users/${session.user.id}`)).rejects.toThrow(/404/);
});

it('keeps the chosen language after a restart', async () => {
  const { app } = await openMeTab();
  await pressButton(app, new RegExp(app.t('me.language')));
  await pressButton(app, '日本語');
  await app.restartApp();
  expect(await screen.findByRole('tab', { name: 'マイページ' })).toBeVisible();
});

it('starts as a guest when the stored session and settings are corrupt', async () => {
  const storage = createMemoryStorage({ session: '{"token":', settings: '[1]' });
  const app = await renderApp({ serverUrl: server.serverUrl, services: { storage } });
  await openTab(app, 'Me');
  expect(await screen.findByText(app.t('me.guestTitle'))).toBeVisible();
});
