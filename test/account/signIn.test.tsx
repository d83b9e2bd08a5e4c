import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  requestSignInCode,
  signUpInSheet,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function openSignInSheet() {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await openTab(app, 'Me');
  await pressButton(app, app.t('common.signIn'));
  return app;
}

it('signs up a new member with the emailed code and a display name', async () => {
  const app = await openSignInSheet();
  await signUpInSheet(app, server, 'Lan Chi');
  expect(await screen.findByText('Lan Chi')).toBeVisible();
});

it('stays signed in after a restart', async () => {
  const app = await openSignInSheet();
  await signUpInSheet(app, server, 'Lan Chi');
  await screen.findByText('Lan Chi');
  await app.restartApp();
  await openTab(app, 'Me');
  expect(await screen.findByText('Lan Chi')).toBeVisible();
});

it('shows an inline error for a wrong code', async () => {
  const app = await openSignInSheet();
  const code = await requestSignInCode(app, server, 'wrong-code@example.com');
  await fillField(app, app.t('account.signIn.code'), code === '000000' ? '000001' : '000000');
  expect(await screen.findByText(app.t('errorCodes.invalid_code'))).toBeVisible();
});

it('accepts a code pasted with the text around it', async () => {
  const app = await openSignInSheet();
  const code = await requestSignInCode(app, server, 'paste@example.com');
  await fillField(app, app.t('account.signIn.code'), `Mã: ${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await screen.findByText(app.t('account.signIn.welcome'))).toBeVisible();
});

it('asks for the code already sent when the address is submitted again at once', async () => {
  const app = await openSignInSheet();
  await requestSignInCode(app, server, 'twice@example.com');
  await pressButton(app, app.t('account.signIn.changeEmail'));
  await pressButton(app, app.t('account.signIn.sendCode'));
  expect(await screen.findByLabelText(app.t('account.signIn.code'))).toBeVisible();
});

it('shows an inline error for a malformed address', async () => {
  const app = await openSignInSheet();
  await fillField(app, app.t('account.signIn.email'), 'lan.example.com');
  await pressButton(app, app.t('account.signIn.sendCode'));
  expect(await screen.findByText(app.t('account.signIn.invalidEmail'))).toBeVisible();
});
