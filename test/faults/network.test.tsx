import { screen, waitFor } from '@testing-library/react-native';
import { findSentStatus, openChatWith, sendText } from '../chat/chatInteractions';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { startNetworkProxy } from '../support/server/startNetworkProxy';
import { createThread } from '../support/server/threads';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const TITLE = 'Đổi bằng lái xe ở Nhật';
/** Longer than the app's request timeout and its socket's reconnection delay. */
const LONG_WAIT = { timeout: 60_000 };
let proxy;

beforeEach(async () => {
  await runSql(server, 'DELETE FROM threads');
  proxy = await startNetworkProxy(server.serverUrl);
});
afterEach(() => proxy.stop());

const listTitles = () => runSql(server, 'SELECT title FROM threads');

/** Runs `submit`, and holds the responses from before it until the server has stored the row. */
async function submitWithoutResponse(submit, listRows) {
  const releaseResponses = proxy.holdResponses();
  await submit();
  await waitFor(async () => expect(await listRows()).toHaveLength(1));
  return releaseResponses;
}

async function submitAndDropResponse(submit, listRows) {
  const releaseResponses = await submitWithoutResponse(submit, listRows);
  proxy.setReachable(false);
  releaseResponses();
  proxy.setReachable(true);
}

async function openThreadForm(app) {
  await openTab(app, 'Forum');
  await pressButton(app, app.t('forum.newThread'));
}

async function renderFilledForm() {
  const app = await renderApp({ serverUrl: proxy.url, session: await createMember(server) });
  await openThreadForm(app);
  await fillField(app, app.t('forum.fields.title'), TITLE);
  return { app, publishThread: () => pressButton(app, app.t('forum.publish')) };
}

async function expectOneThread(app) {
  expect(await screen.findByText(app.t('forum.noReplies'))).toBeVisible();
  expect(await listTitles()).toEqual([{ title: TITLE }]);
}

describe('on a slow network', () => {
  it('keeps the previous threads, marked as busy, until a search has answered', async () => {
    await createThread(server, await createMember(server), TITLE);
    const app = await renderApp({ serverUrl: proxy.url });
    await openTab(app, 'Forum');
    await screen.findByText(TITLE);
    const releaseResponses = proxy.holdResponses();
    await pressButton(app, app.t('common.search'));
    await fillField(app, app.t('forum.search'), 'xyzxyz');

    await waitFor(() => screen.UNSAFE_getByProps({ 'aria-busy': true }));
    expect(screen.getByText(TITLE)).toBeVisible();
    releaseResponses();
    expect(await screen.findByText(app.t('common.noMatch'))).toBeVisible();
  });

  it('stores one thread for two presses', async () => {
    const { app, publishThread } = await renderFilledForm();
    const releaseResponses = await submitWithoutResponse(publishThread, listTitles);
    await publishThread();
    releaseResponses();
    await expectOneThread(app);
  });

  it('stores one thread when the request times out and is retried', async () => {
    const { app, publishThread } = await renderFilledForm();
    const releaseResponses = await submitWithoutResponse(publishThread, listTitles);
    await screen.findByText(app.t('errorCodes.no_connection'), {}, LONG_WAIT);
    releaseResponses();
    await publishThread();
    await expectOneThread(app);
  });
});

describe('when the connection drops after the server stored a submit', () => {
  it('stores one thread for the retry', async () => {
    const { app, publishThread } = await renderFilledForm();
    await submitAndDropResponse(publishThread, listTitles);
    await screen.findByText(app.t('errorCodes.no_connection'));
    await publishThread();
    await expectOneThread(app);
  });

  it('stores one thread for a retry of the draft after a restart', async () => {
    const { app, publishThread } = await renderFilledForm();
    await submitAndDropResponse(publishThread, listTitles);
    await screen.findByText(app.t('errorCodes.no_connection'));
    await app.restartApp();
    await openThreadForm(app);
    await publishThread();
    await expectOneThread(app);
  });

  it('stores one reply for the retry', async () => {
    const session = await createMember(server);
    await createThread(server, session, TITLE);
    const app = await renderApp({ serverUrl: proxy.url, session });
    await openTab(app, 'Forum');
    await pressButton(app, new RegExp(TITLE));
    await screen.findByText(app.t('forum.noReplies'));
    await fillField(app, app.t('forum.replyPlaceholder'), 'Cần bản dịch.');
    const sendReply = () => pressButton(app, app.t('forum.sendReply'));
    const listReplies = () => runSql(server, 'SELECT body FROM replies');

    await submitAndDropResponse(sendReply, listReplies);
    await screen.findByText(app.t('errorCodes.no_connection'));
    await sendReply();

    expect(await screen.findByText('Cần bản dịch.')).toBeVisible();
    expect(await listReplies()).toHaveLength(1);
  });

  it('shows a chat message once, as sent, after the reconnection', async () => {
    const session = await createMember(server, 'Lan');
    const { token } = await createMember(server, 'Minh');
    const body = { memberId: session.user.id };
    const { id } = await callApi(server, 'POST /conversations', { token, body });
    await callApi(server, `POST /conversations/${id}/messages`, { token, body: { text: 'Chào' } });
    const app = await renderApp({ serverUrl: proxy.url, session });
    await openChatWith(app, 'Minh');
    // The acknowledgement proves that the socket is connected before responses are held.
    await sendText(app, 'Chào anh');
    await findSentStatus(app);
    const listMessages = () => runSql(server, "SELECT FROM messages WHERE text = 'Anh khỏe không'");

    await submitAndDropResponse(() => sendText(app, 'Anh khỏe không'), listMessages);

    await waitFor(() => {
      expect(screen.queryByText(app.t('chat.sending'))).not.toBeOnTheScreen();
      expect(screen.queryByText(app.t('chat.failed'))).not.toBeOnTheScreen();
    }, LONG_WAIT);
    expect(screen.getAllByText('Anh khỏe không')).toHaveLength(1);
    expect(await listMessages()).toHaveLength(1);
  });
});
