import { createListScenarios } from '../support/preview/createListScenarios';
import { chainSteps, clickButton, createClick, waitForText } from '../support/preview/pageActions';
import {
  patchItems,
  patchResponse,
  repeatToLength,
  type Changes,
} from '../support/preview/patchResponses';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';
import {
  createNextPageScenario,
  createOfflineScenario,
  createPageScenarios,
} from '../support/preview/stateScenarios';

const LIST_PATH = /^\/orders$/;
const ORDER_PATH = /^\/orders\/[^/]+$/;

const longestOrder: Changes = ({ company }) => ({
  field: repeatToLength('Chế biến thực phẩm ', 80),
  openings: 10_000,
  salaryJpy: 10_000_000,
  totalFeeVnd: 2_000_000_000,
  company: { ...(company as object), name: repeatToLength('Nhân lực Sông Hàn ', 120) },
});

const openList = (context: ScenarioContext) => clickButton(context, context.t('home.tiles.Orders'));

async function openOrder(context: ScenarioContext) {
  await openList(context);
  await clickButton(context, 'Chế biến thực phẩm');
}

async function openForm(context: ScenarioContext) {
  await openList(context);
  await clickButton(context, context.t('orders.newOrder'));
}

export const scenarios: Scenario[] = [
  ...createListScenarios({ path: '/orders', openList, searchKey: 'orders.search' }),
  createOfflineScenario({ name: 'list', path: LIST_PATH, open: openList }),
  createNextPageScenario({ name: 'list', path: LIST_PATH, open: openList }, 'loading'),
  {
    name: 'list-moderator-longest-text',
    account: 'moderator',
    prepare: patchItems(LIST_PATH, longestOrder, { status: 'closed' }),
    run: openList,
  },
  { name: 'order', run: openOrder },
  {
    name: 'order-requirements',
    run: chainSteps(openOrder, ({ page, t }) =>
      page.getByText(t('orders.feeAdvice')).scrollIntoViewIfNeeded(),
    ),
  },
  { name: 'order-longest-text', prepare: patchResponse(ORDER_PATH, longestOrder), run: openOrder },
  {
    name: 'order-closed-without-company',
    prepare: patchResponse(ORDER_PATH, {
      status: 'closed',
      company: null,
      contractMonths: null,
      totalFeeVnd: null,
    }),
    run: openOrder,
  },
  ...createPageScenarios({ name: 'order', path: ORDER_PATH, open: openOrder }),
  {
    name: 'order-menu-moderator',
    account: 'moderator',
    run: chainSteps(openOrder, createClick('common.more')),
  },
  {
    name: 'form-edit',
    account: 'moderator',
    run: chainSteps(
      openOrder,
      createClick('common.more'),
      createClick('common.edit'),
      ({ page, t }) =>
        page.getByText(t('orders.fields.contractMonths')).last().scrollIntoViewIfNeeded(),
    ),
  },
  {
    name: 'company-orders',
    async run(context) {
      await openOrder(context);
      await clickButton(context, context.t('orders.openCompany'));
      await context.page.getByRole('button', { name: 'Hộ lý' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'form-errors',
    account: 'moderator',
    run: chainSteps(openForm, createClick('orders.publish')),
  },
  {
    name: 'company-sheet',
    account: 'moderator',
    async run(context) {
      await openForm(context);
      await clickButton(context, context.t('orders.fields.company'));
      await waitForText(context, /\d[.,]\d \(/);
    },
  },
];
