import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { readOfflineEntry } from '../../src/api/dictionaryStorage';
import { fillField, openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { findEntryId } from '../support/server/words';
import { setUpDictionaryServer } from '../support/setUpServer';
import { lookUpQuery, openDictionary, openWordPage, pressText, typeQuery } from './actions';

const server = setUpDictionaryServer();

async function renderWordPage(word: string, options = {}) {
  const app = await renderApp({ ...server, ...options });
  await openDictionary(app);
  await typeQuery(app, word);
  await openWordPage(app, word);
  await screen.findByText(app.t('words.saveToMyWords'));
  return app;
}

it('speaks the reading, and explains a missing Japanese voice', async () => {
  const speech = { speakJapanese: jest.fn().mockResolvedValue('no_voice'), stop: jest.fn() };
  const app = await renderWordPage('勉強', { services: { speech } });
  await pressButton(app, app.t('dictionary.speak', { text: 'べんきょう' }));
  expect(speech.speakJapanese).toHaveBeenCalledWith('べんきょう');
  expect(await screen.findByText(app.t('dictionary.noVoice'))).toBeVisible();
});

it('shares the word with its reading and meanings', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await renderWordPage('病院');
  await pressButton(app, app.t('common.share'));
  expect(share.mock.calls[0][0].message).toMatch(/^病院【びょういん】\nBỆNH VIỆN\nbệnh viện/);
});

it('lists the conjugations of a verb', async () => {
  const app = await renderWordPage('食べる');
  await pressButton(app, app.t('dictionary.verbForms'));
  expect(await screen.findByText('食べなかった')).toBeOnTheScreen();
});

it('opens the page of a kanji with its stroke order', async () => {
  const app = await renderWordPage('勉強');
  await pressButton(app, /^勉,/);
  expect(await screen.findByLabelText(app.t('dictionary.kanji.replay'))).toBeVisible();
  expect(screen.getByText('ベン')).toBeVisible();
});

it('opens the whole page of a recent word offline', async () => {
  const id = await findEntryId(server, '勉強');
  const app = await renderApp(server);
  await openDictionary(app);
  await lookUpQuery(app, '勉強');
  await waitFor(() => expect(readOfflineEntry(app.services, id)).toBeDefined());
  app.setOnline(false);
  await openWordPage(app, '勉強');
  expect(await screen.findByText('benkyō')).toBeVisible();
});

it("publishes a member's correction once a moderator accepts it", async () => {
  const word = '膠着語';
  const member = await renderWordPage(word, { session: await createMember(server) });
  await pressButton(member, member.t('dictionary.correction.suggest'));
  await fillField(member, member.t('dictionary.correction.meaning'), 'ngôn ngữ kiểu chắp dính');
  await pressButton(member, member.t('dictionary.correction.send'));
  await screen.findByText(member.t('dictionary.correction.sent'));
  await screen.unmountAsync();

  const app = await renderApp({ ...server, session: await createModerator(server) });
  await openTab(app, 'Me');
  await pressButton(app, app.t('me.rows.Moderation'));
  await pressText(app, app.t('moderation.screens.Corrections'));
  await pressButton(app, app.t('dictionary.corrections.decisions.accept'));
  await screen.findByText(app.t('dictionary.corrections.empty'));

  const entry = await callApi(server, `GET /dictionary/entries/${await findEntryId(server, word)}`);
  expect(entry.meaningsVi).toEqual(['ngôn ngữ kiểu chắp dính']);
});

it('looks up Japanese from a thread in a sheet', async () => {
  const title = 'Hỏi về bảng lương';
  const body = { topic: 'work', title, body: 'Mục 残業 trong bảng lương nghĩa là gì?' };
  await callApi(server, 'POST /threads', { ...(await createMember(server)), body });
  const app = await renderApp(server);
  await openTab(app, 'Forum');
  await pressText(app, title);
  await app.user.press(await screen.findByRole('link', { name: '残業' }));
  expect(await screen.findByText('ざんぎょう')).toBeOnTheScreen();
});
