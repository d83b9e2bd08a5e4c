import { createListScenarios } from '../support/preview/createListScenarios';
import { clickButton, waitForText } from '../support/preview/pageActions';
import type { Scenario, ScenarioContext } from '../support/preview/Scenario';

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
  { name: 'list-moderator', account: 'moderator', run: openList },
  { name: 'order', run: openOrder },
  {
    name: 'order-menu-moderator',
    account: 'moderator',
    async run(context) {
      await openOrder(context);
      await clickButton(context, context.t('common.more'));
    },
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
    async run(context) {
      await openForm(context);
      await clickButton(context, context.t('orders.publish'));
    },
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
