import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { setUpServer } from '../support/setUpServer';
import { findSentStatus, openChatWith, pressWhenEnabled, sendText } from './chatInteractions';

const server = setUpServer();

/** Renders the app of a member to whom Minh has sent one message. */
async function renderRecipient() {
  const session = await createMember(server, 'Lan');
  const sender = await createMember(server, 'Minh');
  const { token } = sender;
  const { id } = await callApi(server, 'POST /conversations', {
    token,
    body: { memberId: session.user.id },
  });
  const postMessage = (text) =>
    callApi(server, `POST /conversations/${id}/messages`, { token, body: { text } });
  const listMessages = async () =>
    (await callApi(server, `GET /conversations/${id}/messages`, sender)).items;
  await postMessage('Chào em');
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  return { app, session, sender, postMessage, listMessages };
}

it('exchanges messages live', async () => {
  const { app, postMessage, listMessages } = await renderRecipient();
  await openChatWith(app, 'Minh');
  await sendText(app, 'Chào anh');
  await findSentStatus(app);
  await postMessage('元気ですか？');

  expect(await screen.findByText('元気ですか？')).toBeVisible();
  expect(await listMessages()).toMatchObject([{}, { text: 'Chào anh' }, {}]);
});

it('clears the unread count and the notification on reading', async () => {
  const { app, session } = await renderRecipient();
  await openChatWith(app, 'Minh');
  await waitFor(async () => {
    expect(await callApi(server, 'GET /conversations/unread-count', session)).toEqual({ count: 0 });
  });
  expect(await callApi(server, 'GET /me/notifications/unread-count', session)).toEqual({
    count: 0,
  });
});

it('sends an image that the other member can load', async () => {
  const { app, listMessages } = await renderRecipient();
  await openChatWith(app, 'Minh');
  await pressButton(app, app.t('images.add'));
  await pressButton(app, app.t('images.library'));
  await screen.findByRole('button', { name: app.t('images.remove') });
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  await pressWhenEnabled(app, app.t('chat.send'));
  await findSentStatus(app);

  const [{ imageUrl }] = await listMessages();
  expect((await fetch(imageUrl)).status).toBe(200);
});

it('reports a message after a long press', async () => {
  const { app, session, listMessages } = await renderRecipient();
  await openChatWith(app, 'Minh');
  await app.user.longPress(await screen.findByRole('button', { name: 'Minh: Chào em' }));
  await pressButton(app, app.t('content.report.title'));
  await app.user.press(await screen.findByText(app.t('content.report.reasons.scam')));
  await pressButton(app, app.t('content.report.send'));
  await screen.findByText(app.t('content.report.sent'));

  const [message] = await listMessages();
  expect(
    await runSql(server, 'SELECT target_id FROM reports WHERE reporter_id = $1', [session.user.id]),
  ).toEqual([{ target_id: message.id }]);
});

it('blocks and unblocks from the chat', async () => {
  const { app } = await renderRecipient();
  await openChatWith(app, 'Minh');
  await pressButton(app, app.t('common.more'));
  await pressButton(app, app.t('content.block.action', { name: 'Minh' }));
  await pressButton(app, app.t('content.block.apply'));
  await screen.findByText(app.t('chat.blocked'));
  await waitFor(() => expect(screen.queryByText('Chào em')).not.toBeOnTheScreen());

  await pressButton(app, app.t('content.block.lift'));
  expect(await screen.findByLabelText(app.t('chat.placeholder'))).toBeVisible();
});

it("keeps a deleted account's history, without an input", async () => {
  const { app, sender } = await renderRecipient();
  await callApi(server, 'DELETE /me', sender);
  await openChatWith(app, app.t('content.deletedUser'));

  expect(await screen.findByText(app.t('chat.deleted'))).toBeVisible();
  expect(screen.getByText('Chào em')).toBeVisible();
  expect(screen.queryByLabelText(app.t('chat.placeholder'))).not.toBeOnTheScreen();
});
