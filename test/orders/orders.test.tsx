import { screen, waitFor } from '@testing-library/react-native';
import { applyFilters, chooseDate, choosePrefecture, openList } from '../jobs/vacancyInteractions';
import { chooseMenuAction, fillField, pressButton } from '../support/interactions';
import { createMember, createModerator } from '../support/server/accounts';
import { callApi } from '../support/server/callApi';
import { runSql } from '../support/server/runSql';
import { createOrder } from '../support/server/vacancies';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();
const FIELD = 'Hàn bán tự động';
const COMPANY_NAME = 'Nhân lực Sen Vàng';
let moderator;
let placeId;

beforeAll(async () => {
  moderator = await createModerator(server);
  const { token } = moderator;
  const place = { name: COMPANY_NAME, category: 'labour_export', country: 'VN', address: 'Hà Nội' };
  ({ id: placeId } = await callApi(server, 'POST /places', {
    token,
    body: { ...place, lat: 21, lng: 105.8 },
  }));
  await callApi(server, `PUT /places/${placeId}/review`, {
    token,
    body: { stars: 4, text: 'Thu phí rõ ràng' },
  });
});

beforeEach(() => runSql(server, 'DELETE FROM labour_orders'));

async function openOrder(session) {
  await createOrder(server, moderator, { placeId });
  const app = await openList(server, 'Orders', session);
  await pressButton(app, new RegExp(FIELD));
  await screen.findByText(app.t('orders.feeAdvice'));
  return app;
}

it('lets a moderator add an order with a company found by search', async () => {
  const app = await openList(server, 'Orders', moderator);
  await pressButton(app, app.t('orders.newOrder'));
  await fillField(app, app.t('orders.fields.field'), FIELD);
  await choosePrefecture(app, 'Aichi');
  await fillField(app, app.t('orders.fields.openings'), '6');
  await fillField(app, app.t('jobs.fields.monthlySalaryJpy'), '210.000');
  await chooseDate(app, app.t('orders.fields.deadline'), '2090-03-31');
  await fillField(app, app.t('orders.fields.requirements'), 'Có kinh nghiệm');
  await fillField(app, app.t('orders.fields.totalFeeVnd'), '92.000.000');
  await pressButton(app, app.t('orders.fields.company'));
  await fillField(app, app.t('orders.searchCompany'), 'sen vang');
  await pressButton(app, new RegExp(COMPANY_NAME));
  await pressButton(app, app.t('orders.publish'));

  await screen.findByText(app.t('orders.feeAdvice'));
  expect(screen.getByText(/^92\.000\.000\s₫$/)).toBeVisible();
  expect(screen.getByText('4,0')).toBeVisible();
});

it("links to the company's reviews and its open orders", async () => {
  await createOrder(server, moderator, { placeId, field: 'Hộ lý' });
  await createOrder(server, moderator, { placeId, field: 'Giàn giáo', deadline: '2020-01-01' });
  const app = await openOrder();
  await pressButton(app, new RegExp(COMPANY_NAME));
  expect(await screen.findByText('Thu phí rõ ràng')).toBeVisible();
  expect(await screen.findByText('Hộ lý')).toBeVisible();
  expect(screen.queryByText('Giàn giáo')).toBeNull();
});

it('filters by field', async () => {
  await createOrder(server, moderator);
  await createOrder(server, moderator, { field: 'Hộ lý' });
  const app = await openList(server, 'Orders');
  await screen.findByText(FIELD);
  await applyFilters(app, async () => {
    await pressButton(app, app.t('orders.fields.field'));
    await pressButton(app, 'Hộ lý');
  });
  await waitFor(() => expect(screen.getAllByText(/210\.000/)).toHaveLength(1));
  expect(screen.queryByText(FIELD)).toBeNull();
});

it('keeps the company through an edit', async () => {
  const app = await openOrder(moderator);
  await chooseMenuAction(app, app.t('common.edit'));
  await fillField(app, app.t('orders.fields.contractMonths'), '36');
  await pressButton(app, app.t('common.saveChanges'));
  await screen.findByText(app.t('orders.years', { years: 3 }));
  expect(screen.getByText(COMPANY_NAME)).toBeVisible();
});

it('lets a moderator close an order', async () => {
  const app = await openOrder(moderator);
  await chooseMenuAction(app, app.t('jobs.vacancy.changeStatus.closed'));
  expect(await screen.findByText(app.t('content.statuses.closed'))).toBeVisible();
});

it('returns to the list after a moderator deletes an order', async () => {
  const app = await openOrder(moderator);
  await chooseMenuAction(app, app.t('common.delete'));
  await screen.findByText(app.t('content.deletion.title'));
  await pressButton(app, app.t('common.delete'));
  expect(await screen.findByText(app.t('orders.empty'))).toBeVisible();
});

it('offers a member saving, and no moderator menu', async () => {
  const app = await openOrder(await createMember(server));
  await pressButton(app, app.t('content.save'));
  await screen.findByText(app.t('content.saved'));
  expect(screen.queryByRole('button', { name: app.t('common.more') })).toBeNull();
});
