import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { createListing } from '../support/server/market';
import { replaceYenQuotes } from '../support/server/quotes';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function openListing(title: string, priceJpy: number) {
  await createListing(server, await createMember(server), { title, priceJpy });
  const app = await renderApp({ serverUrl: server.serverUrl });
  await pressButton(app, app.t('home.tiles.Market'));
  await pressButton(app, new RegExp(title));
  await screen.findByRole('heading', { name: title });
}

it('converts a yen price at the buying price, to three significant digits', async () => {
  await replaceYenQuotes(server, [[0, 168.42]]);
  await openListing('Xe đạp mini', 6500);
  expect(await screen.findByText('≈ 1.090.000 ₫')).toBeVisible();
});

it('shows no estimate without a yen quote', async () => {
  await replaceYenQuotes(server, []);
  await openListing('Nồi cơm điện', 3000);
  expect(screen.queryByText(/≈/)).not.toBeOnTheScreen();
});
