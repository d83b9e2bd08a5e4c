import { screen } from '@testing-library/react-native';
import { openDictionary, pressText, typeQuery } from '../dictionary/actions';
import { pressButton, signUpInSheet } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpDictionaryServer } from '../support/setUpServer';

const server = setUpDictionaryServer();

it("shows a word's reading and meaning, and saves it from a guest's first tap", async () => {
  const app = await renderApp(server);
  await openDictionary(app);
  await typeQuery(app, '勉強');
  expect(await screen.findByText('べんきょう')).toBeVisible();
  expect(screen.getAllByText(/^học tập|; học tập/)[0]).toBeVisible();

  await pressText(app, '勉強');
  await signUpInSheet(app, server);
  await screen.findByText(app.t('words.saved', { word: '勉強' }));

  await pressButton(app, app.t('words.title'));
  await screen.findByLabelText(app.t('words.search'));
  expect(await screen.findByText('べんきょう')).toBeVisible();
  // The due count comes from the server, so the word is stored there.
  expect(await screen.findByText(app.t('words.review.startWithCount', { total: 1 }))).toBeVisible();
});
