import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../support/interactions';
import { createMemoryStorage } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';
import { expectRoutesToLoad, fetchRouteParams } from '../support/routes';
import { setUpServer } from '../support/setUpServer';
import { corruptNested } from './corruptNested';

const server = setUpServer({ samples: true });
let routeParams;
let intactValues;

/** Opens every route, so that each has stored its responses. */
beforeAll(async () => {
  routeParams = await fetchRouteParams(server);
  const app = await renderApp({ ...server, session: server.sessions.moderator });
  await expectRoutesToLoad(app, routeParams);
  await screen.unmountAsync();
  const { storage } = app.services;
  intactValues = Object.fromEntries(
    storage.getAllKeys().map((key) => [key, storage.getString(key)]),
  );
}, 240_000);

// React prints each error that an error boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

const findKey = (name) => Object.keys(intactValues).find((key) => key.includes(`"${name}"`));

function renderAppWith(changedValues) {
  const storage = createMemoryStorage({ ...intactValues, ...changedValues });
  return renderApp({ ...server, services: { storage } });
}

it('loads every route whose stored responses hold objects in place of their fields', async () => {
  const corruptEntries = Object.entries(intactValues)
    .filter(([key]) => key.startsWith('cache:response:'))
    .map(([key, text]) => [key, corruptNested(1, { count: 7 })(text)]);
  await expectRoutesToLoad(await renderAppWith(Object.fromEntries(corruptEntries)), routeParams);
}, 240_000);

it('offline, removes only the corrupt response and shows the offline state', async () => {
  const app = await renderAppWith({ [findKey('threads')]: '{}' });
  app.setOnline(false);
  await openTab(app, 'Forum');

  expect(await screen.findByText(app.t('common.noConnectionHint'))).toBeVisible();
  expect(app.services.storage.getString(findKey('threads'))).toBeUndefined();
  expect(app.services.storage.getString(findKey('jobs'))).toBe(intactValues[findKey('jobs')]);
});

it('loads a sheet whose stored response has the wrong shape', async () => {
  const userId = server.sessions.moderator.user.id;
  const app = await renderAppWith({ [`cache:response:["${userId}","prefectures"]`]: '{}' });
  await pressButton(app, app.t('jobs.title'));
  await pressButton(app, app.t('common.filters'));
  await pressButton(app, app.t('jobs.vacancy.prefecture'));

  expect(await screen.findByText('北海道')).toBeVisible();
});
