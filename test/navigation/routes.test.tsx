import { renderApp } from '../support/renderApp';
import { expectRoutesToLoad, fetchRouteParams } from '../support/routes';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer({ samples: true });

test('every registered route loads without an error', async () => {
  const app = await renderApp({ ...server, session: server.sessions.moderator });
  await expectRoutesToLoad(app, await fetchRouteParams(server));
});
