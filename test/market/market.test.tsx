import { screen, waitFor } from '@testing-library/react-native';
import { applyFilters, openList } from '../jobs/vacancyInteractions';
import { chooseMenuAction, fillField, pressButton, signUpInSheet } from '../support/interactions';
import { createMember } from '../support/server/accounts';
import { createListing, createShop, LISTING_TITLE } from '../support/server/market';
import { runSql } from '../support/server/runSql';
import { setUpServer } from '../support/setUpServer';
import {
  createMemberInOsaka,
  openListing,
  openShopsTab,
  postClassified,
  submitListing,
} from './marketInteractions';

const server = setUpServer();

beforeEach(() => runSql(server, 'DELETE FROM shops; DELETE FROM listings'));

async function openOwnListing() {
  const seller = await createMember(server);
  await createListing(server, seller);
  return openListing(server, seller);
}

it.each([
  [{ priceJpy: '０' }, 'Miễn phí'],
  [{ priceVnd: '999.999.999.999' }, /^999\.999\.999\.999\s₫$/],
  [{ priceJpy: '9,000', priceVnd: '1500000' }, /^1\.500\.000\s₫$/],
])('opens a new classified priced %j', async (prices, expectedText) => {
  const app = await postClassified(server, prices);
  await screen.findByText(app.t('market.seller'));
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('filters by a price in đồng, and clears the filter from its chip', async () => {
  const seller = await createMember(server);
  await createListing(server, seller, { title: 'Vali', priceJpy: null, priceVnd: 400_000 });
  await createListing(server, seller, { title: 'Xe máy', priceJpy: null, priceVnd: 9_000_000 });
  const app = await openList(server, 'Market');
  await screen.findByText('Xe máy');
  await applyFilters(app, async () => {
    await pressButton(app, app.t('market.currencies.VND'));
    await fillField(app, app.t('market.filters.maxPrice'), '500.000');
  });
  await waitFor(() => expect(screen.queryByText('Xe máy')).toBeNull());
  expect(await screen.findByText('Vali')).toBeVisible();

  await pressButton(app, /Đến 500\.000/);
  expect(await screen.findByText('Xe máy')).toBeVisible();
});

it('refuses a price range that ends below its start', async () => {
  const app = await openList(server, 'Market');
  await applyFilters(app, async () => {
    await fillField(app, app.t('market.filters.minPrice'), '5000');
    await fillField(app, app.t('market.filters.maxPrice'), '100');
  });
  expect(await screen.findByText(app.t('errorCodes.price_range_reversed'))).toBeVisible();
});

it('shows an edited price', async () => {
  const app = await openOwnListing();
  await chooseMenuAction(app, app.t('common.edit'));
  await fillField(app, app.t('market.fields.priceJpy'), '5000');
  await pressButton(app, app.t('common.saveChanges'));
  await screen.findByText(app.t('market.seller'));
  expect(await screen.findByText(/^5\.000\syên$/)).toBeVisible();
});

it('labels a sold listing and removes it from the grid', async () => {
  const app = await openOwnListing();
  await pressButton(app, app.t('market.changeStatus.sold'));
  expect(await screen.findByText(app.t('content.statuses.sold'))).toBeVisible();
  await pressButton(app, app.t('common.back'));
  expect(await screen.findByText(app.t('market.empty.classified'))).toBeVisible();
});

it('returns to the grid after deleting a listing', async () => {
  const app = await openOwnListing();
  await chooseMenuAction(app, app.t('common.delete'));
  await screen.findByText(app.t('content.deletion.title'));
  await pressButton(app, app.t('common.delete'));
  expect(await screen.findByText(app.t('market.empty.classified'))).toBeVisible();
});

it('opens a shop and lists its first item', async () => {
  const app = await openShopsTab(server, await createMemberInOsaka(server));
  await pressButton(app, app.t('market.shop.open'));
  await fillField(app, app.t('market.shop.fields.name'), 'Đồ cũ Namba');
  await pressButton(app, app.t('market.shop.open'));
  await pressButton(app, app.t('market.newListing.item'));
  await submitListing(app, { priceJpy: '800' });
  expect(await screen.findByText('Osaka · 1 món đang bán')).toBeVisible();
  expect(await screen.findByText(LISTING_TITLE)).toBeVisible();
});

it('continues to the shop form after a guest signs in', async () => {
  const app = await openShopsTab(server);
  await pressButton(app, app.t('market.shop.open'));
  await signUpInSheet(app, server);
  expect(await screen.findByLabelText(app.t('market.shop.fields.name'))).toBeVisible();
});

it('warns that deleting a shop deletes its items', async () => {
  const owner = await createMember(server);
  await createListing(server, owner, { shopId: (await createShop(server, owner)).id });
  const app = await openShopsTab(server, owner);
  await pressButton(app, app.t('market.shop.mine'));
  await chooseMenuAction(app, app.t('common.delete'));
  await screen.findByText(app.t('market.shop.deleteMessage'));
  await pressButton(app, app.t('common.delete'));
  expect(await screen.findByText(app.t('market.empty.item'))).toBeVisible();
});
