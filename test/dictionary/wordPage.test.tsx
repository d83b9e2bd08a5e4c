import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { readOfflineEntry } from '../../src/api/dictionaryStorage';
import { openTab, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { findEntryId } from '../support/server/words';
import { setUpDictionaryServer } from '../support/setUpServer';
import { lookUpQuery, openDictionary, openWordPage, pressText, renderWordPage } from './actions';

const server = setUpDictionaryServer();

it('speaks the reading, and explains a missing Japanese voice', async () => {
  const speech = { speakJapanese: jest.fn().mockResolvedValue('no_voice'), stop: jest.fn() };
  const app = await renderWordPage(server, '勉強', { services: { speech } });
  await pressButton(app, app.t('dictionary.speak', { text: 'べんきょう' }));
  expect(speech.speakJapanese).toHaveBeenCalledWith('べんきょう');
  expect(await screen.findByText(app.t('dictionary.noVoice'))).toBeVisible();
});

it('shares the word with its reading and meanings', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const app = await renderWordPage(server, '病院');
  await pressButton(app, app.t('common.share'));
  expect(share.mock.calls[0][0].message).toMatch(/^病院【びょういん】\nBỆNH VIỆN\nbệnh viện/);
});

it('lists the conjugations of a verb', async () => {
  const app = await renderWordPage(server, '食べる');
  await pressButton(app, app.t('dictionary.verbForms'));
  expect(await screen.findByText('食べなかった')).toBeOnTheScreen();
});

it('opens the page of a kanji with its stroke order', async () => {
  const app = await renderWordPage(server, '勉強');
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
