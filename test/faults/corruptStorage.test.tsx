import { screen, waitFor } from '@testing-library/react-native';
import { readOfflineEntry } from '../../src/api/dictionaryStorage';
import { lookUpQuery, openDictionary, openFromLearn, pressText } from '../dictionary/actions';
import { createMemoryStorage } from '../support/createTestServices';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { findEntryId, saveWords } from '../support/server/words';
import { setUpDictionaryServer } from '../support/setUpServer';
import { corruptNested } from './corruptNested';

const server = setUpDictionaryServer();
const DRAFT_TITLE = 'Bản nháp chưa gửi';
const FORUM_KEY = /^cache:response:.*"threads"/;

const CORRUPTIONS = [
  ['truncated JSON', (text) => text.slice(0, text.length / 2)],
  ['null', () => 'null'],
  ['an empty object', () => '{}'],
  ['an array of null', () => '[null]'],
  ['numbers in place of the fields', corruptNested(1, 7)],
  ['null in place of the nested fields', corruptNested(2, null)],
  ['objects in place of the nested fields', corruptNested(2, {})],
];

let intactValues;

async function openThreadForm(app) {
  await openTab(app, 'Forum');
  await pressButton(app, app.t('forum.newThread'));
  return screen.findByLabelText(app.t('forum.fields.title'));
}

/** Uses the app as a member until it has written every kind of key. */
beforeAll(async () => {
  const session = await createMember(server, 'Lan Chi');
  await saveWords(server, session, ['病院']);
  const { items: cities } = await callApi(server, 'GET /cities?q=tokyo');
  const storage = createMemoryStorage({
    settings: JSON.stringify({ language: 'vi', theme: 'dark' }),
    weatherCities: JSON.stringify(cities.slice(0, 1)),
    draftOwnerId: session.user.id,
  });
  const guestCities = storage.getString('weatherCities');
  const app = await renderApp({ ...server, session, services: { storage } });
  await openThreadForm(app);
  await waitFor(() =>
    expect(storage.getAllKeys()).toContainEqual(expect.stringMatching(FORUM_KEY)),
  );
  await fillField(app, app.t('forum.fields.title'), DRAFT_TITLE);
  await pressButton(app, app.t('common.back'));
  await openDictionary(app);
  await lookUpQuery(app, '勉強');
  const entryId = await findEntryId(server, '病院');
  await waitFor(() => expect(readOfflineEntry(app.services, entryId)).toBeDefined());
  await screen.unmountAsync();

  storage.set('weatherCities', guestCities);
  intactValues = Object.fromEntries(
    storage.getAllKeys().map((key) => [key, storage.getString(key)]),
  );
}, 240_000);

// React prints each error that the error boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

function renderCorruptApp(corruptValue, keyPattern) {
  const storage = createMemoryStorage(intactValues);
  for (const key of storage.getAllKeys().filter((name) => keyPattern.test(name))) {
    storage.set(key, corruptValue(storage.getString(key)));
  }
  return renderApp({ ...server, services: { storage } });
}

it('covers every kind of key', () => {
  const kinds = Object.keys(intactValues).map((key) => key.match(/^(cache:)?\w+/)[0]);
  expect([...new Set(kinds)].sort()).toEqual([
    'cache:entry',
    'cache:response',
    'cache:responseIndex',
    'cache:savedWords',
    'cacheVersion',
    'draft',
    'draftOwnerId',
    'recentLookups',
    'session',
    'settings',
    'weatherCities',
  ]);
});

describe.each(CORRUPTIONS)('with %s', (_name, corruptValue) => {
  it('in the cache, keeps the session, the draft, the recent lookups and the saved words', async () => {
    const app = await renderCorruptApp(corruptValue, /^cache:/);

    expect(await openThreadForm(app)).toHaveDisplayValue(DRAFT_TITLE);
    await pressButton(app, app.t('common.back'));
    await openDictionary(app);
    expect(await screen.findByText('べんきょう')).toBeVisible();
    await pressButton(app, app.t('common.back'));
    await openFromLearn(app, new RegExp(app.t('words.title')));
    await pressText(app, '病院');
    expect(await screen.findByText('byōin')).toBeVisible();
  });

  it('under every key, opens the profile tab and the dictionary', async () => {
    const app = await renderCorruptApp(corruptValue, /./);

    await openTab(app, 'Me');
    await screen.findByText(new RegExp(`Lan Chi|${app.t('me.guestTitle')}`));
    await openDictionary(app);
    await lookUpQuery(app, '電車');
    expect(await screen.findByText('でんしゃ')).toBeVisible();
  });

  it('in a draft, opens its form empty', async () => {
    const app = await renderCorruptApp(corruptValue, /^draft:/);
    expect(await openThreadForm(app)).toHaveDisplayValue('');
  });
});

it('loads a word whose downloaded page has a corrupt spelling', async () => {
  const corruptEntry = (text) => JSON.stringify({ ...JSON.parse(text), furigana: 7 });
  const app = await renderCorruptApp(corruptEntry, /^cache:entry:/);
  await openFromLearn(app, new RegExp(app.t('words.title')));
  await pressText(app, '病院');
  expect(await screen.findByText('byōin')).toBeVisible();
});
