import { screen, waitFor } from '@testing-library/react-native';
import { readRecentLookups } from '../../src/api/dictionaryStorage';
import { fillField, openTab, pressButton, type RenderedApp } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import type { TestServer } from '../support/server/startServer';

export async function openFromLearn(app: RenderedApp, name: string | RegExp) {
  await openTab(app, 'Learn');
  await pressButton(app, name);
}

export const openDictionary = (app: RenderedApp) => openFromLearn(app, app.t('home.search'));

export const typeQuery = (app: RenderedApp, query: string) =>
  fillField(app, app.t('dictionary.searchLabel'), query);

export const listRecentQueries = ({ services }: RenderedApp) =>
  readRecentLookups(services.storage).map(({ query }) => query);

/** Types `query` and waits until the pause has made it a recent lookup. */
export async function lookUpQuery(app: RenderedApp, query: string) {
  await typeQuery(app, query);
  await waitFor(() => expect(listRecentQueries(app)).toContain(query));
}

/** Returns the button that opens the first row of `word`. */
export async function findDetailsButton({ t }: RenderedApp, word: string) {
  const [button] = await screen.findAllByLabelText(t('dictionary.openDetails', { word }));
  return button;
}

export async function openWordPage(app: RenderedApp, word: string) {
  await app.user.press(await findDetailsButton(app, word));
}

export async function renderWordPage(server: TestServer, word: string, options = {}) {
  const app = await renderApp({ ...server, ...options });
  await openDictionary(app);
  await typeQuery(app, word);
  await openWordPage(app, word);
  await screen.findByText(app.t('words.saveToMyWords'));
  return app;
}

/** Presses the first element with exactly this text, such as a row's word. */
export async function pressText({ user }: RenderedApp, text: string) {
  const [element] = await screen.findAllByText(text);
  await user.press(element);
}
