import { screen, waitFor } from '@testing-library/react-native';
import { chooseMenuAction, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { createThread } from '../support/server/threads';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const BIO = 'Thực tập sinh ở Aichi';

async function createAuthor(displayName: string) {
  const author = await createMember(server, displayName);
  await callApi(server, 'PUT /me', { token: author.token, body: { displayName, bio: BIO } });
  await createThread(server, author, `Bài của ${displayName}`);
  return author;
}

async function hideProfile(targetId: string) {
  const { token } = await createModerator(server);
  const body = { targetType: 'member', targetId, decision: 'hide' };
  await callApi(server, 'POST /moderation/decisions', { token, body });
}

async function renderProfile(session, displayName: string) {
  const app = await renderApp({ serverUrl: server.serverUrl, session });
  await openTab(app, 'Forum');
  await pressButton(app, new RegExp(`Bài của ${displayName}`));
  await app.user.press(await screen.findByRole('link', { name: displayName }));
  await screen.findByRole('heading', { name: displayName });
  return app;
}

it('shows a hidden profile to everyone again once a moderator restores it', async () => {
  const { user } = await createAuthor('Quốc Bảo');
  await hideProfile(user.id);
  const app = await renderProfile(await createModerator(server), 'Quốc Bảo');
  const notice = screen.getByText(app.t('members.hiddenMessage'));
  expect((await callApi(server, `GET /users/${user.id}`)).bio).toBe('');

  await chooseMenuAction(app, app.t('members.restore'));

  await waitFor(() => expect(notice).not.toBeOnTheScreen());
  expect((await callApi(server, `GET /users/${user.id}`)).bio).toBe(BIO);
});

it('tells a member that their profile is hidden, and opens it', async () => {
  const session = await createAuthor('Thanh Tâm');
  await hideProfile(session.user.id);
  const app = await renderApp({ serverUrl: server.serverUrl, session });

  await pressButton(app, new RegExp(app.t('me.rows.Notifications')));
  await pressButton(app, new RegExp(app.t('notifications.profileEvents.hidden')));

  expect(await screen.findByText(app.t('members.hiddenMessage'))).toBeVisible();
});

it('offers a banned member no way to edit their profile', async () => {
  const author = await createAuthor('Hải Yến');
  await callApi(server, `PUT /moderation/bans/${author.user.id}`, await createModerator(server));

  const { t } = await renderProfile(author, 'Hải Yến');

  expect(screen.queryByRole('button', { name: t('account.profile.edit') })).not.toBeOnTheScreen();
});
