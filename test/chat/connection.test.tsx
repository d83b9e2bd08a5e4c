import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { AppState } from 'react-native';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { startFakeChatServer } from '../support/server/startFakeChatServer';
import {
  findSentStatus,
  openChatWith,
  openConversations,
  pressWhenEnabled,
  sendText,
} from './chatInteractions';

let server: Awaited<ReturnType<typeof startFakeChatServer>>;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  server = await startFakeChatServer();
  server.storeMessage('Tin 1', { createdAt: subDays(new Date(), 1).toISOString() });
});
afterEach(() => server.stop());

async function renderChat() {
  const app = await renderApp(server);
  await openChatWith(app, 'Minh');
  await waitFor(() => expect(server.state.readSequence).toBe(server.state.messages.length));
  return app;
}

/** The other member's messages on screen, newest first. */
const listShownTexts = () => screen.getAllByText(/^Tin \d+$/).map((text) => text.props.children);

function setAppState(appState) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(appState)));
}

describe('sending', () => {
  it('shows the message once, as sent, and clears the input', async () => {
    const app = await renderChat();
    await sendText(app, 'Chào anh');
    await findSentStatus(app);
    expect(screen.getAllByText('Chào anh')).toHaveLength(1);
    expect(screen.getByLabelText(app.t('chat.placeholder'))).toHaveDisplayValue('');
  });

  it('fails when the connection drops, and retries with the same clientId', async () => {
    const app = await renderChat();
    server.state.sendMode = 'ignore';
    await sendText(app, 'Chào anh');
    await screen.findByText(app.t('chat.sending'));
    await waitFor(() => expect(server.state.sendRequests).toHaveLength(1));
    server.state.sendMode = 'acknowledge';
    server.dropSockets();

    await screen.findByText(app.t('chat.failed'));
    await pressWhenEnabled(app, app.t('chat.resend'));
    await findSentStatus(app);
    const [firstRequest] = server.state.sendRequests;
    expect(server.state.sendRequests).toEqual([firstRequest, firstRequest]);
  });

  it('takes the history as proof of a message whose acknowledgement was lost', async () => {
    const app = await renderChat();
    server.state.sendMode = 'storeSilently';
    await sendText(app, 'Chào anh');
    await waitFor(() => expect(server.state.messages).toHaveLength(2));
    server.dropSockets();

    await findSentStatus(app);
    expect(screen.getAllByText('Chào anh')).toHaveLength(1);
    expect(screen.queryByText(app.t('chat.failed'))).not.toBeOnTheScreen();
  });

  it('gives the reason for a refusal, and keeps the message across a restart', async () => {
    const app = await renderChat();
    server.state.sendMode = { status: 403, code: 'account_restricted', fieldErrors: {} };
    await sendText(app, 'Chào anh');
    await screen.findByText(app.t('errorCodes.account_restricted'));

    await app.restartApp();
    await openChatWith(app, 'Minh');
    expect(await screen.findByText('Chào anh')).toBeVisible();
    await pressButton(app, app.t('chat.discard'));
    expect(screen.queryByText('Chào anh')).not.toBeOnTheScreen();
  });

  it('keeps text that is too long in the input', async () => {
    const app = await renderChat();
    await sendText(app, 'あ'.repeat(2001));
    expect(await screen.findByText(app.t('errorCodes.too_long', { max: '2.000' }))).toBeVisible();
    expect(screen.getByDisplayValue('あ'.repeat(2001))).toBeVisible();
  });
});

describe('while disconnected', () => {
  it('queues nothing and keeps the typed text', async () => {
    const app = await renderChat();
    app.setServerReachable(false);
    await screen.findByText(app.t('chat.notConnected'));
    await fillField(app, app.t('chat.placeholder'), 'Em tới rồi');
    await pressButton(app, app.t('chat.send'));

    app.setServerReachable(true);
    server.storeMessage('Tin 2');
    await screen.findByText('Tin 2');
    expect(server.state.sendRequests).toEqual([]);
    expect(screen.getByDisplayValue('Em tới rồi')).toBeVisible();
  });

  it('shows the stored history and the draft after a restart', async () => {
    const app = await renderChat();
    server.emitMessage(server.storeMessage('Tin 2'));
    await screen.findByText('Tin 2');
    await fillField(app, app.t('chat.placeholder'), 'Em tới rồi');
    app.setOnline(false);
    await app.restartApp();
    await openChatWith(app, 'Minh');

    expect(await screen.findByText(app.t('chat.notConnected'))).toBeVisible();
    expect(listShownTexts()).toEqual(['Tin 2', 'Tin 1']);
    expect(screen.getByDisplayValue('Em tới rồi')).toBeVisible();
  });

  it('misses more than a page, and then shows it without a gap or duplicate', async () => {
    const app = await renderChat();
    app.setOnline(false);
    for (const sequence of [2, 3, 4, 5, 6, 7]) server.storeMessage(`Tin ${sequence}`);
    app.setOnline(true);
    await waitFor(() => expect(server.state.readSequence).toBe(7));

    await waitFor(() => {
      fireEvent(screen.getByTestId('message-list'), 'endReached');
      expect(listShownTexts()).toEqual([7, 6, 5, 4, 3, 2, 1].map((number) => `Tin ${number}`));
    });
  });
});

describe('receiving', () => {
  it('separates the days', async () => {
    const app = await renderChat();
    server.emitMessage(server.storeMessage('Tin 2'));
    server.emitMessage(server.storeMessage('Tin 3'));
    await screen.findByText('Tin 3');
    expect(screen.getAllByText(app.t('chat.today'))).toHaveLength(1);
    expect(screen.getAllByText(app.t('chat.yesterday'))).toHaveLength(1);
  });

  it('fetches a message whose event was lost, and ignores a repeated event', async () => {
    await renderChat();
    server.storeMessage('Tin 2');
    const message = server.storeMessage('Tin 3');
    server.emitMessage(message);
    server.emitMessage(message);
    await waitFor(() => expect(listShownTexts()).toEqual(['Tin 3', 'Tin 2', 'Tin 1']));
  });

  it('keeps a message that arrives during a refetch', async () => {
    await renderChat();
    let sendResponse;
    server.state.beforeHistoryResponse = () => new Promise((resolve) => (sendResponse = resolve));
    server.state.messages[0].text = 'Tin 10';
    setAppState('active');
    await waitFor(() => expect(sendResponse).toBeDefined());
    server.emitMessage(server.storeMessage('Tin 2'));
    await screen.findByText('Tin 2');

    sendResponse();
    await waitFor(() => expect(listShownTexts()).toEqual(['Tin 2', 'Tin 10']));
  });

  it('updates the badge and the list', async () => {
    const app = await renderApp(server);
    await waitFor(() => expect(server.countSockets()).toBe(1));
    server.emitMessage(server.storeMessage('Tin 2'));
    await screen.findByRole('button', { name: `${app.t('chat.title')}, 2` });

    await openConversations(app);
    server.emitMessage(server.storeMessage('Tin 3'));
    const name = new RegExp(`^Minh, ${app.t('chat.unreadCount', { count: 3 })}, Tin 3`);
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('leaves a message unread until the app returns from the background', async () => {
    const app = await renderChat();
    setAppState('background');
    server.emitMessage(server.storeMessage('Tin 2'));
    await screen.findByText('Tin 2');
    // The server handles a socket's events in order.
    server.state.sendMode = 'ignore';
    await sendText(app, 'Chào anh');
    await waitFor(() => expect(server.state.sendRequests).toHaveLength(1));
    expect(server.state.readSequence).toBe(1);

    setAppState('active');
    await waitFor(() => expect(server.state.readSequence).toBe(2));
  });
});

describe('a refused handshake', () => {
  it('is retried after a server error', async () => {
    server.state.handshakeErrors.push('internal_error');
    await renderApp(server);
    await waitFor(() => expect(server.countSockets()).toBe(1));
  });

  it('ends the session if the token is revoked', async () => {
    server.state.handshakeErrors.push('unauthenticated');
    const { services } = await renderApp(server);
    await waitFor(() => expect(JSON.parse(services.storage.getString('session'))).toBeNull());
  });
});
