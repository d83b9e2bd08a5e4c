import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import type { renderApp } from './renderApp';
import { readSignInCode } from './server/accounts';
import type { TestServer } from './server/startServer';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export async function pressButton({ user }: RenderedApp, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab({ user, t }: RenderedApp, tab: string) {
  await user.press(await screen.findByRole('tab', { name: t(`common.tabs.${tab}`) }));
}

export async function chooseMenuAction(app: RenderedApp, label: string) {
  await pressButton(app, app.t('common.more'));
  await pressButton(app, label);
}

/** Replaces the text of the input with this label. */
export async function fillField({ user }: RenderedApp, label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Enters an address in the open sign-in sheet, and returns the code that SMTP delivers. */
export async function requestSignInCode(app: RenderedApp, server: TestServer, email: string) {
  await fillField(app, app.t('account.signIn.email'), email);
  await pressButton(app, app.t('account.signIn.sendCode'));
  await screen.findByLabelText(app.t('account.signIn.code'));
  return readSignInCode(server, email);
}

/** Completes the open sign-in sheet as a new member. */
export async function signUpInSheet(app: RenderedApp, server: TestServer, displayName = 'Lan Chi') {
  const code = await requestSignInCode(app, server, `${randomUUID()}@example.com`);
  await fillField(app, app.t('account.signIn.code'), code);
  await fillField(app, app.t('account.profile.displayName'), displayName);
  await pressButton(app, app.t('account.signIn.finish'));
}
