import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, type RenderedApp } from '../support/interactions';

export function openConversations(app: RenderedApp) {
  return pressButton(app, new RegExp(`^${app.t('chat.title')}`));
}

/** From Home, opens the conversation with the member of this name. */
export async function openChatWith(app: RenderedApp, name: string) {
  await openConversations(app);
  await pressButton(app, new RegExp(`^${name},`));
  await screen.findByTestId('message-list');
}

export async function pressWhenEnabled(app: RenderedApp, name: string) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await pressButton(app, name);
}

export async function sendText(app: RenderedApp, text: string) {
  await fillField(app, app.t('chat.placeholder'), text);
  await pressWhenEnabled(app, app.t('chat.send'));
}

export const findSentStatus = (app: RenderedApp) =>
  screen.findByText(new RegExp(`· ${app.t('chat.sent')}$`));
