import { screen, waitFor } from '@testing-library/react-native';
import { chooseMenuAction, fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { createReply, createThread } from '../support/server/threads';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const TITLE = 'Đổi bằng lái xe ở Nhật';

beforeEach(() => runSql(server, 'DELETE FROM threads'));

async function openForum(session) {
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await openTab(app, 'Forum');
  return app;
}

async function openThread({ isAuthor }) {
  const author = await createMember(server, 'Quốc Bảo');
  const thread = await createThread(server, author, TITLE);
  const app = await openForum(isAuthor ? author : await createMember(server));
  await pressButton(app, new RegExp(TITLE));
  await screen.findByText(app.t('forum.noReplies'));
  return { app, author, thread };
}

it('opens a new thread after publishing it', async () => {
  const app = await openForum(await createMember(server));
  await pressButton(app, app.t('forum.newThread'));
  await fillField(app, app.t('forum.fields.title'), TITLE);
  await pressButton(app, app.t('forum.publish'));
  expect(await screen.findByText(app.t('forum.noReplies'))).toBeVisible();
});

it('keeps the form for a retry when the server is unreachable', async () => {
  const app = await openForum(await createMember(server));
  await pressButton(app, app.t('forum.newThread'));
  await fillField(app, app.t('forum.fields.title'), TITLE);
  app.setServerReachable(false);
  await pressButton(app, app.t('forum.publish'));
  await screen.findByText(app.t('errorCodes.no_connection'));

  app.setServerReachable(true);
  await pressButton(app, app.t('forum.publish'));
  await screen.findByText(app.t('forum.noReplies'));
  expect(await runSql(server, 'SELECT title FROM threads')).toEqual([{ title: TITLE }]);
});

it('finds a thread by text typed without accents', async () => {
  const author = await createMember(server);
  await createThread(server, author, TITLE);
  await createThread(server, author, 'Tìm phòng trọ');
  const app = await openForum(author);
  await screen.findByText('Tìm phòng trọ');
  await pressButton(app, app.t('common.search'));
  await fillField(app, app.t('forum.search'), 'doi bang lai');
  await waitFor(() => expect(screen.queryByText('Tìm phòng trọ')).not.toBeOnTheScreen());
  expect(await screen.findByText(TITLE)).toBeVisible();
});

it('shows a sent reply and empties the reply box', async () => {
  const { app } = await openThread({ isAuthor: false });
  await fillField(app, app.t('forum.replyPlaceholder'), 'Bạn cần bản dịch của JAF.');
  await pressButton(app, app.t('forum.sendReply'));
  expect(await screen.findByText('Bạn cần bản dịch của JAF.')).toBeVisible();
  expect(screen.getByLabelText(app.t('forum.replyPlaceholder'))).toHaveDisplayValue('');
});

it('shows the edited thread', async () => {
  const { app } = await openThread({ isAuthor: true });
  await chooseMenuAction(app, app.t('common.edit'));
  await fillField(app, app.t('forum.fields.title'), 'Tiêu đề đã sửa');
  await pressButton(app, app.t('common.saveChanges'));
  expect(await screen.findByRole('heading', { name: 'Tiêu đề đã sửa' })).toBeVisible();
});

it('removes a deleted thread from the list', async () => {
  const { app } = await openThread({ isAuthor: true });
  await chooseMenuAction(app, app.t('common.delete'));
  await screen.findByText(app.t('content.deletion.title'));
  await pressButton(app, app.t('common.delete'));
  expect(await screen.findByText(app.t('forum.empty'))).toBeVisible();
});

it("removes a blocked member's threads from the list", async () => {
  const { app } = await openThread({ isAuthor: false });
  await chooseMenuAction(app, app.t('content.block.action', { name: 'Quốc Bảo' }));
  await pressButton(app, app.t('content.block.apply'));
  await screen.findByText(app.t('common.unavailable'));
  await pressButton(app, app.t('common.back'));
  expect(await screen.findByText(app.t('forum.empty'))).toBeVisible();
});

it('lists a saved thread under Saved', async () => {
  const { app } = await openThread({ isAuthor: false });
  await pressButton(app, app.t('content.save'));
  await screen.findByText(app.t('content.saved'));
  await pressButton(app, app.t('common.back'));
  await openTab(app, 'Me');
  await pressButton(app, app.t('me.rows.Saved'));
  expect(await screen.findByText(TITLE)).toBeVisible();
});

it('reverts the save button when the request fails', async () => {
  const { app } = await openThread({ isAuthor: false });
  app.setServerReachable(false);
  await pressButton(app, app.t('content.save'));
  await screen.findByText(app.t('errorCodes.no_connection'));
  expect(screen.getByRole('button', { name: app.t('content.save') })).toBeVisible();
});

it('reads a loaded thread offline after a restart, with replying disabled', async () => {
  const { app } = await openThread({ isAuthor: false });
  app.setOnline(false);
  await app.restartApp();
  await openTab(app, 'Forum');
  await pressButton(app, new RegExp(TITLE));
  expect(await screen.findByText(app.t('common.postingDisabled'))).toBeVisible();
  expect(screen.getByRole('heading', { name: TITLE })).toBeVisible();
});

it('drops the cached copy of a thread that was deleted', async () => {
  const { app, author, thread } = await openThread({ isAuthor: false });
  await pressButton(app, app.t('common.back'));
  await callApi(server, `DELETE /threads/${thread.id}`, author);
  await pressButton(app, new RegExp(TITLE));
  expect(await screen.findByText(app.t('common.unavailable'))).toBeVisible();
});

it('opens the thread from the notification of a reply', async () => {
  const author = await createMember(server);
  const thread = await createThread(server, author, TITLE);
  await createReply(server, await createMember(server, 'Sakura'), thread.id, 'Mình biết chỗ này.');
  const app = await renderApp({ serverUrl: server.serverUrl, session: author });
  await pressButton(app, `${app.t('me.rows.Notifications')}, 1`);
  await pressButton(app, /Sakura/);
  expect(await screen.findByRole('heading', { name: TITLE })).toBeVisible();
});

it('tells the author of a hidden thread that it takes no replies', async () => {
  const author = await createMember(server);
  const thread = await createThread(server, author, TITLE);
  const app = await openForum(author);
  await screen.findByText(TITLE);
  await callApi(server, 'POST /moderation/decisions', {
    token: (await createModerator(server)).token,
    body: { targetType: 'thread', targetId: thread.id, decision: 'hide' },
  });
  await pressButton(app, new RegExp(TITLE));
  expect(await screen.findByText(app.t('forum.repliesClosed'))).toBeVisible();
});
