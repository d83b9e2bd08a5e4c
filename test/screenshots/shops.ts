import { EMPTY_PAGE } from '../support/preview/emptyPage';
import {
  chainSteps,
  clickButton,
  createClick,
  fillInput,
  waitForText,
  type Step,
} from '../support/preview/pageActions';
import {
  patchItems,
  patchResponse,
  repeatToLength,
  withDeletedAccount,
  withLongestName,
} from '../support/preview/patchResponses';
import type { Scenario } from '../support/preview/Scenario';
import {
  createNextPageScenario,
  createOfflineScenario,
  createPageScenarios,
} from '../support/preview/stateScenarios';

const LIST_PATH = /^\/shops$/;
const SHOP_PATH = /^\/shops\/[^/]+$/;
const SHOP_NAME = 'Tạp hóa Quê Mình';
const LONGEST_NAME = repeatToLength(`${SHOP_NAME} `, 60);

const openTab = chainSteps(createClick('home.tiles.Market'), ({ page, t }) =>
  page.getByRole('tab', { name: t('market.kinds.item') }).click(),
);
const openList = chainSteps(openTab, createClick('common.seeAll'));
const openShop = chainSteps(openTab, (context) => clickButton(context, SHOP_NAME));
const stubNoItems: Step = ({ network }) => network.stubResponse(/^\/listings$/, EMPTY_PAGE);

/** The shop list opens from the strip of shops, so `setCondition` applies to a search in it. */
function createSearch(setCondition?: Step): Step {
  return async (context) => {
    await openList(context);
    await setCondition?.(context);
    const request = context.page.waitForRequest(/q=xyzxyz/);
    await fillInput(context, context.t('market.shop.search'), 'xyzxyz');
    await request;
  };
}

export const scenarios: Scenario[] = [
  { name: 'tab', run: openTab },
  {
    name: 'tab-empty',
    prepare: chainSteps(stubNoItems, ({ network }) => network.stubResponse(LIST_PATH, EMPTY_PAGE)),
    run: openTab,
  },
  {
    name: 'list',
    prepare: patchItems(LIST_PATH, { name: LONGEST_NAME, itemCount: 1234 }, { status: 'hidden' }),
    run: openList,
  },
  { name: 'list-no-match', run: createSearch() },
  { name: 'list-error', run: createSearch(({ network }) => network.failRequests(LIST_PATH)) },
  createOfflineScenario({ name: 'list', path: LIST_PATH, open: openList }),
  createNextPageScenario({ name: 'list', path: LIST_PATH, open: openList }, 'failed'),
  { name: 'shop-owner', account: 'secondMember', run: openShop },
  ...createPageScenarios({ name: 'shop', path: SHOP_PATH, open: openShop }),
  {
    name: 'shop-empty',
    account: 'secondMember',
    prepare: chainSteps(stubNoItems, patchResponse(SHOP_PATH, { itemCount: 0 })),
    run: openShop,
  },
  {
    name: 'shop-closed',
    prepare: chainSteps(
      stubNoItems,
      patchResponse(SHOP_PATH, ({ owner }) => ({
        status: 'closed',
        itemCount: 0,
        description: '',
        thumbnailUrl: null,
        owner: withDeletedAccount(owner),
      })),
    ),
    run: openShop,
  },
  {
    name: 'shop-hidden-longest-text',
    account: 'moderator',
    prepare: patchResponse(SHOP_PATH, ({ owner }) => ({
      status: 'hidden',
      name: LONGEST_NAME,
      owner: withLongestName(owner),
    })),
    run: openShop,
  },
  {
    name: 'item',
    run: chainSteps(
      openShop,
      (context) => clickButton(context, 'Nước mắm'),
      (context) => waitForText(context, context.t('market.seller')),
      ({ page, t }) => page.getByText(t('market.safetyNote')).scrollIntoViewIfNeeded(),
    ),
  },
  {
    name: 'form-errors',
    account: 'member',
    run: chainSteps(openTab, createClick('market.shop.open'), createClick('market.shop.open')),
  },
  {
    name: 'form-edit',
    account: 'secondMember',
    run: chainSteps(openShop, createClick('common.more'), createClick('common.edit')),
  },
];
