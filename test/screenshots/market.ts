import { createListScenarios } from '../support/preview/createListScenarios';
import {
  chainSteps,
  createClick,
  type Step,
  clickButton,
  fillInput,
  waitForText,
} from '../support/preview/pageActions';
import type { Scenario } from '../support/preview/Scenario';
import { callApi } from '../support/server/callApi';

const openList = createClick('home.tiles.Market');
const openListing = chainSteps(openList, (context) => clickButton(context, 'Xe đạp mamachari'));
const openForm = chainSteps(openList, createClick('market.newListing.classified'));
const openShopsTab = chainSteps(openList, ({ page, t }) =>
  page.getByRole('tab', { name: t('market.kinds.item') }).click(),
);
const openShop = chainSteps(openShopsTab, (context) => clickButton(context, 'Tạp hóa Quê Mình'));

/** Serves the newest listing with `changes`, on its page and as the whole grid. */
function stubListing(changes: object, ...otherChanges: object[]): Step {
  return async ({ server, network }) => {
    const { items } = await callApi<{ items: { id: string }[] }>(server, 'GET /listings');
    const listing = await callApi<object>(server, `GET /listings/${items[0]?.id}`);
    const variants = [changes, ...otherChanges].map((fields) => ({ ...listing, ...fields }));
    await network.stubResponse(/^\/listings$/, { items: variants, nextCursor: null });
    await network.stubResponse('/listings/', variants[0]);
  };
}

const stubLongestText = stubListing(
  {
    title: 'Xe đạp mamachari 26 inch, có giỏ và khóa. '.repeat(3).slice(0, 120),
    priceJpy: null,
    priceVnd: 999_999_999_999,
  },
  { id: 'both', priceJpy: 999_999_999, priceVnd: 999_999_999_999 },
  { id: 'no-photo', photoUrls: [], thumbnailUrl: null },
);

export const scenarios: Scenario[] = [
  ...createListScenarios({ path: '/listings', openList, searchKey: 'market.search' }),
  { name: 'list-longest-text', prepare: stubLongestText, run: openList },
  {
    name: 'list-filtered',
    async run(context) {
      await chainSteps(openList, createClick('common.filters'))(context);
      await fillInput(context, context.t('market.filters.minPrice'), '3000');
      await fillInput(context, context.t('market.filters.maxPrice'), '100000');
      await clickButton(context, context.t('common.search'));
    },
  },
  { name: 'listing', run: openListing },
  {
    name: 'listing-second-photo',
    run: chainSteps(openListing, async (context) => {
      await context.page.getByTestId('photo-gallery').hover();
      await context.page.mouse.wheel(400, 0);
      await waitForText(context, '2 / 2');
    }),
  },
  { name: 'listing-seller', account: 'secondMember', run: openListing },
  { name: 'listing-longest-text', prepare: stubLongestText, run: openListing },
  {
    name: 'listing-sold-without-photos',
    prepare: stubListing({ status: 'sold', photoUrls: [] }),
    run: openListing,
  },
  {
    name: 'listing-hidden',
    account: 'moderator',
    prepare: stubListing({ status: 'hidden' }),
    run: openListing,
  },
  {
    name: 'listing-loading',
    prepare: ({ network }) => network.stallRequests('/listings/'),
    run: openListing,
  },
  {
    name: 'listing-offline',
    run: chainSteps(openListing, async (context) => {
      await waitForText(context, context.t('market.seller'));
      await clickButton(context, context.t('common.back'));
      await context.network.goOffline();
      await clickButton(context, 'Xe đạp mamachari');
    }),
  },
  { name: 'form', account: 'member', run: openForm },
  {
    name: 'form-errors',
    account: 'member',
    run: chainSteps(openForm, createClick('market.publish')),
  },
  { name: 'shops-tab', run: openShopsTab },
  { name: 'shops', run: chainSteps(openShopsTab, createClick('common.seeAll')) },
  { name: 'shop-owner', account: 'secondMember', run: openShop },
  { name: 'shop-item', run: chainSteps(openShop, (context) => clickButton(context, 'Nước mắm')) },
  {
    name: 'shop-form',
    account: 'member',
    run: chainSteps(openShopsTab, createClick('market.shop.open')),
  },
];
