import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { createThread } from '../support/server/threads';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const TITLE = 'Hỏi về bảng lương';

it.each(['Saved', 'MyPosts'])(
  'offers to clear a filter of %s that matches nothing',
  async (row) => {
    const session = await createMember(server);
    const { id } = await createThread(server, session, TITLE);
    await callApi(server, `PUT /me/saved/thread/${id}`, session);
    const app = await renderApp({ serverUrl: server.serverUrl, session });
    await openTab(app, 'Me');
    await pressButton(app, app.t(`me.rows.${row}`));

    await app.user.press(await screen.findByText(app.t('library.types.shop')));
    await pressButton(app, app.t('common.clearFilters'));

    expect(await screen.findByText(TITLE)).toBeVisible();
  },
);
