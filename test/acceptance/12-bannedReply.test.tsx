import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { createThread } from '../support/server/threads';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

it("refuses a banned member's reply and stores nothing", async () => {
  const moderator = await createModerator(server);
  const session = await createMember(server);
  await createThread(server, moderator, 'Nội quy diễn đàn');
  await callApi(server, `PUT /moderation/bans/${session.user.id}`, moderator);

  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await openTab(app, 'Forum');
  await pressButton(app, /Nội quy diễn đàn/);
  await fillField(app, app.t('forum.replyPlaceholder'), 'Tôi muốn trả lời');
  await pressButton(app, app.t('forum.sendReply'));

  expect(await screen.findByText(app.t('errorCodes.account_restricted'))).toBeVisible();
  expect(await runSql(server, 'SELECT id FROM replies')).toEqual([]);
});
