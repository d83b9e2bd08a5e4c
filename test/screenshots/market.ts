import { createListScenarios } from '../support/preview/createListScenarios';
import {
  chainSteps,
  createClick,
  clickButton,
  fillInput,
  waitForText,
} from '../support/preview/pageActions';
import { patchItems, patchResponse, repeatToLength } from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import {
  createNextPageScenario,
  createOfflineScenario,
  createPageScenarios,
} from '../support/preview/stateScenarios';

const LIST_PATH = /^\/listings$/;
const LISTING_PATH = /^\/listings\/[^/]+$/;

const openList = createClick('home.tiles.Market');
const openListing = chainSteps(openList, (context) => clickButton(context, 'Xe đạp mamachari'));
const openForm = chainSteps(openList, createClick('market.newListing.classified'));
const list = { name: 'list', path: LIST_PATH, open: openList };

const LONGEST_LISTING = {
  title: repeatToLength('Xe đạp mamachari 26 inch, có giỏ và khóa. ', 120),
  priceJpy: null,
  priceVnd: 999_999_999_999,
};

export const scenarios: Scenario[] = [
  ...createListScenarios({ path: '/listings', openList, searchKey: 'market.search' }),
  createOfflineScenario(list),
  createNextPageScenario(list, 'failed'),
  {
    name: 'list-longest-text',
    prepare: patchItems(LIST_PATH, LONGEST_LISTING, {
      priceJpy: 999_999_999,
      priceVnd: 999_999_999_999,
      photoUrls: [],
      thumbnailUrl: null,
    }),
    run: openList,
  },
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
  {
    name: 'listing-longest-text',
    prepare: patchResponse(LISTING_PATH, LONGEST_LISTING),
    run: openListing,
  },
  {
    name: 'listing-sold-without-photos',
    prepare: patchResponse(LISTING_PATH, { status: 'sold', photoUrls: [] }),
    run: openListing,
  },
  {
    name: 'listing-hidden',
    account: 'moderator',
    prepare: patchResponse(LISTING_PATH, { status: 'hidden' }),
    run: openListing,
  },
  ...createPageScenarios({ name: 'listing', path: LISTING_PATH, open: openListing }),
  {
    name: 'message-seller',
    account: 'moderator',
    run: chainSteps(openListing, createClick('market.messageSeller'), (context) =>
      waitForText(context, context.t('chat.safetyHint')),
    ),
  },
  {
    name: 'form-edit',
    account: 'secondMember',
    run: chainSteps(openListing, createClick('common.more'), createClick('common.edit')),
  },
  { name: 'form', account: 'member', run: openForm },
  {
    name: 'form-errors',
    account: 'member',
    run: chainSteps(openForm, createClick('market.publish')),
  },
];
