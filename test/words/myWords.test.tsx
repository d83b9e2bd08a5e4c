import { screen, waitFor } from '@testing-library/react-native';
import { readOfflineEntry, readSavedWords } from '../../src/api/dictionaryStorage';
import { openDictionary, openFromLearn, pressText, typeQuery } from '../dictionary/actions';
import { fillField, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { findEntryId, listSavedWords, saveWords } from '../support/server/words';
import { setUpDictionaryServer } from '../support/setUpServer';

const server = setUpDictionaryServer();

async function renderWithWords(words: string[]) {
  const session = await createMember(server);
  await saveWords(server, session, words);
  return { session, app: await renderApp({ ...server, session }) };
}

const openMyWords = (app) => openFromLearn(app, new RegExp(`^${app.t('words.title')}`));

const waitForServerWords = (session, words: string[]) =>
  waitFor(async () => expect(await listSavedWords(server, session)).toEqual(words));

async function rateCard(app, rating: string) {
  await pressButton(app, app.t('words.review.showAnswer'));
  await pressText(app, app.t(`words.review.ratings.${rating}`));
}

it('removes a word that was just saved on Undo', async () => {
  const { app, session } = await renderWithWords([]);
  await openDictionary(app);
  await typeQuery(app, '病院');
  await pressText(app, 'びょういん');
  await waitForServerWords(session, ['病院']);
  await pressText(app, app.t('common.undo'));
  await waitForServerWords(session, []);
  expect(await screen.findByLabelText(app.t('words.save', { word: '病院' }))).toBeVisible();
});

it('rolls a failed save back and says why', async () => {
  const { app } = await renderWithWords([]);
  await openDictionary(app);
  await typeQuery(app, '病院');
  await screen.findByText('びょういん');
  app.setServerReachable(false);
  await pressText(app, 'びょういん');
  await screen.findByText(app.t('errorCodes.no_connection'));
  expect(await screen.findByLabelText(app.t('words.save', { word: '病院' }))).toBeVisible();
  expect(readSavedWords(app.services.storage)).toEqual([]);
});

it('restores a removed word to its position on Undo', async () => {
  const { app, session } = await renderWithWords(['病院', '電車']);
  await openMyWords(app);
  await pressButton(app, app.t('words.remove', { word: '病院' }));
  await waitForServerWords(session, ['電車']);
  await pressText(app, app.t('common.undo'));
  await waitForServerWords(session, ['電車', '病院']);
  expect(await screen.findByText('びょういん')).toBeVisible();
});

it('sorts by reading', async () => {
  const { app } = await renderWithWords(['電車', '病院', '勉強']);
  await openMyWords(app);
  await pressButton(app, app.t('words.sort'));
  await pressButton(app, app.t('words.orders.reading'));
  await screen.findByText(`3 từ · ${app.t('words.orders.reading')}`);
  const readings = await screen.findAllByText(/^(でんしゃ|びょういん|べんきょう)$/);
  expect(readings.map(({ props }) => props.children)).toEqual([
    'でんしゃ',
    'びょういん',
    'べんきょう',
  ]);
});

it('shows no saved word to a guest after the session has expired', async () => {
  const { app, session } = await renderWithWords(['病院']);
  await openDictionary(app);
  await typeQuery(app, '病院');
  await screen.findByLabelText(app.t('words.remove', { word: '病院' }));
  await runSql(server, 'DELETE FROM sessions WHERE user_id = $1', [session.user.id]);
  await pressButton(app, app.t('words.remove', { word: '病院' }));
  await screen.findByText(app.t('errorCodes.unauthenticated'));
  await waitFor(() => expect(readSavedWords(app.services.storage)).toBeNull());
  expect(await screen.findByLabelText(app.t('words.save', { word: '病院' }))).toBeVisible();
});

it('filters by JLPT level', async () => {
  const { app } = await renderWithWords(['病院', '膠着語']);
  await openMyWords(app);
  await app.user.press(await screen.findByLabelText('N5'));
  expect(await screen.findByText('病院')).toBeVisible();
  expect(screen.queryByText('膠着語')).not.toBeOnTheScreen();
});

it('opens a saved word offline after a restart', async () => {
  const id = await findEntryId(server, '勉強');
  const { app } = await renderWithWords(['勉強']);
  await openMyWords(app);
  await waitFor(() => expect(readOfflineEntry(app.services, id)).toBeDefined());
  app.setOnline(false);
  await app.restartApp();
  await openMyWords(app);
  await pressText(app, '勉強');
  expect(await screen.findByText('benkyō')).toBeVisible();
});

it('searches all of 5,000 words offline', async () => {
  const { app, session } = await renderWithWords(['膠着語']);
  await runSql(
    server,
    `INSERT INTO saved_words (user_id, entry_id, saved_at, due_at)
     SELECT $1, id, now(), now() FROM dictionary_entries WHERE summary->>'word' <> '膠着語' LIMIT 4999`,
    [session.user.id],
  );
  await openMyWords(app);
  await screen.findByText(/^5\.000 từ ·/);
  app.setOnline(false);
  await fillField(app, app.t('words.search'), 'kouchakugo');
  expect(await screen.findByText('膠着語')).toBeVisible();
});

it('repeats a forgotten card, stores the ratings and ends with a summary', async () => {
  const { app, session } = await renderWithWords(['病院', '電車']);
  await openFromLearn(app, app.t('words.review.start'));
  for (const rating of ['again', 'easy', 'good']) await rateCard(app, rating);
  expect(await screen.findByText(app.t('words.review.finished', { total: 2 }))).toBeVisible();
  expect(screen.getByText('びょういん')).toBeVisible();
  expect((await callApi(server, 'GET /me/words', session)).items).toMatchObject([
    { word: '電車', reviewCount: 1 },
    { word: '病院', reviewCount: 2 },
  ]);
});

it('keeps the card when its rating cannot be sent', async () => {
  const { app } = await renderWithWords(['病院']);
  await openFromLearn(app, app.t('words.review.start'));
  await screen.findByText('病院');
  app.setServerReachable(false);
  await rateCard(app, 'good');
  await screen.findByText(app.t('errorCodes.no_connection'));
  expect(screen.getByText(app.t('words.review.ratings.good'))).toBeVisible();
});

it("labels a card's English meaning as untranslated", async () => {
  const { app } = await renderWithWords(['蜻蛉玉']);
  await openFromLearn(app, app.t('words.review.start'));
  await pressButton(app, app.t('words.review.showAnswer'));
  expect(screen.getByText(app.t('dictionary.untranslated'))).toBeVisible();
});
