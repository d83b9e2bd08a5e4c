import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, requestSignInCode } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function openProfileForm() {
  const session = await createMember(server);
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await openTab(app, 'Me');
  await pressButton(app, app.t('me.editProfile'));
  return { app, session };
}

async function saveProfile(app) {
  await pressButton(app, app.t('common.saveChanges'));
  await screen.findByText(app.t('account.profile.saved'));
}

async function addPhoto(app) {
  await pressButton(app, app.t('images.add'));
  await pressButton(app, app.t('images.library'));
  await screen.findByRole('button', { name: app.t('images.remove') });
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
}

it('saves the chosen city with its country', async () => {
  const { app, session } = await openProfileForm();
  await pressButton(app, app.t('account.profile.city'));
  await fillField(app, app.t('cities.search'), 'toyohashi');
  await pressButton(app, /^Toyohashi/);
  await saveProfile(app);
  expect(await callApi(server, 'GET /me', session)).toMatchObject({
    city: { nameVi: 'Toyohashi' },
    country: 'JP',
  });
});

it('uploads and saves an avatar', async () => {
  const { app, session } = await openProfileForm();
  await addPhoto(app);
  await saveProfile(app);
  const { avatarUrl } = await callApi(server, 'GET /me', session);
  expect((await fetch(avatarUrl)).status).toBe(200);
});

it('refuses to submit while an upload has failed', async () => {
  const { app } = await openProfileForm();
  app.setServerReachable(false);
  await addPhoto(app);
  await pressButton(app, app.t('common.saveChanges'));
  expect(await screen.findByText(app.t('errorCodes.image_not_uploaded'))).toBeVisible();
});

it("states the server's limit for a display name that is too short", async () => {
  const { app } = await openProfileForm();
  await fillField(app, app.t('account.profile.displayName'), 'A');
  await pressButton(app, app.t('common.saveChanges'));
  expect(await screen.findByText(app.t('errorCodes.too_short', { min: 2 }))).toBeVisible();
});

it('restores the draft after a restart', async () => {
  const { app } = await openProfileForm();
  await fillField(app, app.t('account.profile.bio'), 'Thực tập sinh ở Aichi');
  await app.restartApp();
  await openTab(app, 'Me');
  await pressButton(app, app.t('me.editProfile'));
  expect(await screen.findByDisplayValue('Thực tập sinh ở Aichi')).toBeVisible();
});

it('disables the submit button offline', async () => {
  const { app } = await openProfileForm();
  app.setOnline(false);
  expect(await screen.findByText(app.t('common.postingDisabled'))).toBeVisible();
  expect(screen.getByRole('button', { name: app.t('common.saveChanges') })).toBeDisabled();
});

it('submits the open form after an expired session is renewed', async () => {
  const { app, session } = await openProfileForm();
  await fillField(app, app.t('account.profile.displayName'), 'Tên mới');
  await runSql(server, 'DELETE FROM sessions WHERE user_id = $1', [session.user.id]);
  await runSql(server, 'DELETE FROM sign_in_codes');
  await pressButton(app, app.t('common.saveChanges'));
  await screen.findByText(app.t('errorCodes.unauthenticated'));

  await pressButton(app, app.t('common.saveChanges'));
  const code = await requestSignInCode(app, server, session.user.email);
  await fillField(app, app.t('account.signIn.code'), code);

  await screen.findByText(app.t('account.profile.saved'));
  expect(await screen.findByText('Tên mới')).toBeVisible();
});
