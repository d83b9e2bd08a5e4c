import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { replaceYenQuotes } from '../support/server/quotes';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

it('shows "May be outdated" on Home and on Rates for a quote from 7 hours ago', async () => {
  await replaceYenQuotes(server, [[7, 168.42]]);
  const app = await renderApp({ serverUrl: server.serverUrl });
  const outdatedText = app.t('rates.outdated');

  expect(await screen.findByText(outdatedText)).toBeVisible();
  await pressButton(app, app.t('home.tiles.Rates'));

  expect(await screen.findByRole('button', { name: /JPY/ })).toHaveTextContent(outdatedText, {
    exact: false,
  });
});
