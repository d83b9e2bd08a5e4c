import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as savedWordHooks from '../../src/screens/words/useSavedWords';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpDictionaryServer } from '../support/setUpServer';
import {
  findDetailsButton,
  listRecentQueries,
  lookUpQuery,
  openDictionary,
  typeQuery,
} from './actions';

const server = setUpDictionaryServer();

afterEach(() => jest.restoreAllMocks());

async function renderDictionary() {
  const app = await renderApp(server);
  await openDictionary(app);
  return app;
}

/** Withholds the response to `query` from an app that is rendered after this call. */
function holdResponse(query: string) {
  const held = { release: undefined };
  const createClient = axios.create;
  jest.spyOn(axios, 'create').mockImplementation((config) => {
    const client = createClient(config);
    client.interceptors.response.use(async (response) => {
      if (response.config.params?.q === query)
        await new Promise((resolve) => (held.release = resolve));
      return response;
    });
    return client;
  });
  return held;
}

it('names the inflected form above its word', async () => {
  const app = await renderDictionary();
  await typeQuery(app, '勉強しました');
  expect(await screen.findByText('Thể lịch sự, quá khứ của 勉強する')).toBeVisible();
});

it('finds the Japanese word for a Vietnamese query', async () => {
  const app = await renderDictionary();
  await app.user.press(screen.getByRole('tab', { name: app.t('dictionary.directions.vi-ja') }));
  await typeQuery(app, 'học tập');
  expect(await findDetailsButton(app, '勉強')).toBeVisible();
});

it('labels the English meanings of a rare word as untranslated', async () => {
  const app = await renderDictionary();
  await typeQuery(app, '蜻蛉玉');
  expect((await screen.findAllByText(app.t('dictionary.untranslated')))[0]).toBeVisible();
  expect(screen.getByText('glass bead')).toBeVisible();
});

it('says that nothing matches', async () => {
  const app = await renderDictionary();
  await typeQuery(app, 'qqqxxx');
  expect(await screen.findByText(app.t('common.noMatch'))).toBeVisible();
});

it('states the limit for a query of 51 characters', async () => {
  const app = await renderDictionary();
  await typeQuery(app, 'あ'.repeat(51));
  expect(await screen.findByText(app.t('dictionary.tooLong', { max: 50 }))).toBeVisible();
});

it('keeps the rows during a slow response, which never replaces a newer one', async () => {
  const held = holdResponse('病院');
  const app = await renderDictionary();
  await typeQuery(app, '勉強');
  await screen.findByText('べんきょう');
  await typeQuery(app, '病院');
  await waitFor(() => expect(held.release).toBeDefined());
  expect(screen.getByText('べんきょう')).toBeOnTheScreen();

  await typeQuery(app, '電車');
  await screen.findByText('でんしゃ');
  await act(async () => held.release());
  await waitFor(() => expect(listRecentQueries(app)).toContain('電車'));
  expect(screen.getByText('でんしゃ')).toBeOnTheScreen();
  expect(screen.queryByText('びょういん')).not.toBeOnTheScreen();
});

it('renders no row for a keystroke', async () => {
  const app = await renderDictionary();
  await lookUpQuery(app, 'ben');
  const input = screen.getByLabelText(app.t('dictionary.searchLabel'));
  const rowHook = jest.spyOn(savedWordHooks, 'useIsWordSaved');
  for (const text of ['benk', 'benky', 'benkyo', 'benkyou']) fireEvent.changeText(input, text);
  expect(rowHook).not.toHaveBeenCalled();

  await waitFor(() => expect(listRecentQueries(app)).toEqual(['benkyou', 'ben']));
  expect(rowHook).toHaveBeenCalled();
});

it('finds a recent word by its unaccented meaning while offline', async () => {
  const app = await renderDictionary();
  await lookUpQuery(app, '病院');
  await lookUpQuery(app, '電車');
  app.setOnline(false);
  await typeQuery(app, 'benh vien');
  expect(await screen.findByText('びょういん')).toBeVisible();
  expect(screen.queryByText('でんしゃ')).not.toBeOnTheScreen();
});

it('restores the cleared lookups on Undo', async () => {
  const app = await renderDictionary();
  await lookUpQuery(app, '病院');
  await typeQuery(app, '');
  await pressButton(app, app.t('common.delete'));
  expect(listRecentQueries(app)).toEqual([]);
  await pressButton(app, app.t('common.undo'));
  expect(await screen.findByText('びょういん')).toBeVisible();
});
