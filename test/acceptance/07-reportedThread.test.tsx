import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { createThread } from '../support/server/threads';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const TITLE = 'Việc nhẹ lương cao';

async function reportThreadAsNewMember() {
  const app = await renderApp({ serverUrl: server.serverUrl, session: await createMember(server) });
  await openTab(app, 'Forum');
  await pressButton(app, new RegExp(TITLE));
  await pressButton(app, app.t('common.more'));
  await pressButton(app, app.t('content.report.title'));
  await pressButton(app, app.t('content.report.reasons.scam'));
  await pressButton(app, app.t('content.report.send'));
  await screen.findByText(app.t('content.report.sent'));
  await screen.unmountAsync();
}

async function openForumAsGuest() {
  const app = await renderApp({ serverUrl: server.serverUrl });
  await openTab(app, 'Forum');
  return app;
}

it('hides a thread after three reports until a moderator restores it', async () => {
  await createThread(server, await createMember(server), TITLE);
  for (let reportCount = 0; reportCount < 3; reportCount++) await reportThreadAsNewMember();

  const { t } = await openForumAsGuest();
  expect(await screen.findByText(t('forum.empty'))).toBeVisible();
  await screen.unmountAsync();

  const session = await createModerator(server);
  const moderatorApp = await renderApp({ serverUrl: server.serverUrl, session });
  await openTab(moderatorApp, 'Me');
  await pressButton(moderatorApp, t('me.rows.Moderation'));
  await pressButton(moderatorApp, t('moderation.screens.ReportQueue'));
  await pressButton(moderatorApp, t('content.decisions.restore'));
  await screen.findByText(t('moderation.noReports'));
  await screen.unmountAsync();

  await openForumAsGuest();
  expect(await screen.findByText(TITLE)).toBeVisible();
});
