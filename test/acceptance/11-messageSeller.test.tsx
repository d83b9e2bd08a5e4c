import { screen } from '@testing-library/react-native';
import { findSentStatus, openChatWith, sendText } from '../chat/chatInteractions';
import { openListing } from '../market/marketInteractions';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createMember } from '../support/server/accounts';
import { createListing, LISTING_TITLE } from '../support/server/market';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const MESSAGE_TEXT = 'Xe còn không bạn?';

it("shows a conversation started from a classified in both members' lists, with the quote", async () => {
  const buyer = await createMember(server, 'Lan');
  const seller = await createMember(server, 'Minh');
  await createListing(server, seller);

  const buyerApp = await openListing(server, buyer);
  await pressButton(buyerApp, buyerApp.t('market.messageSeller'));
  await sendText(buyerApp, MESSAGE_TEXT);
  await findSentStatus(buyerApp);

  for (const [session, otherName] of [
    [buyer, 'Minh'],
    [seller, 'Lan'],
  ]) {
    await screen.unmountAsync();
    await openChatWith(await renderApp({ serverUrl: server.serverUrl, session }), otherName);
    expect(await screen.findByText(MESSAGE_TEXT)).toBeVisible();
    expect(screen.getByRole('link', { name: new RegExp(`^${LISTING_TITLE},`) })).toBeVisible();
  }
});
