import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from './support/testServer.js';

const { guest, clock, database, createMember } = await startTestServer();
let moderator;

beforeEach(async () => {
  clock.set('2027-01-20T05:00:00Z');
  moderator = await createMember({ role: 'moderator' });
  await database.query('TRUNCATE rate_quotes, moderation_actions');
});

const buildCsv = (rows) => ['code,buyVnd,sellVnd,at', ...rows].join('\n');
const importRows = (rows, options = {}) =>
  moderator.api.post('/rates/import').send({ csv: buildCsv(rows), ...options });
const previewRows = async (rows) =>
  (await moderator.api.post('/rates/import/preview').send({ csv: buildCsv(rows) })).body;
const listRates = async () => (await guest.get('/rates').expect(200)).body.items;
const listActions = async () => (await moderator.api.get('/moderation/actions')).body.items;

const JPY_ROW = 'JPY,168.42,176.9,2027-01-20T09:00+07:00';

test('gives the exact change from the last quote of an earlier day in Vietnam', async () => {
  await importRows([
    'JPY,168.12,176,2027-01-19T23:59+07:00',
    'JPY,170,178,2027-01-20T00:00+07:00',
    JPY_ROW,
  ]).expect(200);

  expect(await listRates()).toEqual([
    {
      code: 'JPY',
      unit: 'currency',
      buyVnd: 168.42,
      sellVnd: 176.9,
      at: '2027-01-20T02:00:00.000Z',
      change: { amountVnd: 0.3, percent: 0.18, since: '2027-01-19T16:59:00.000Z' },
    },
  ]);
});

test('has the last quote of each day in the history, and nothing for a day without one', async () => {
  await importRows([
    'JPY,160,176,2026-12-21T23:00+07:00',
    'JPY,165,176,2027-01-17T08:00+07:00',
    'JPY,166,176,2027-01-17T23:00+07:00',
    JPY_ROW,
  ]);

  expect((await guest.get('/rates/JPY/history?days=30')).body).toMatchObject({
    firstDate: '2026-12-22',
    lastDate: '2027-01-20',
    items: [
      { date: '2027-01-17', buyVnd: 166 },
      { date: '2027-01-20', buyVnd: 168.42 },
    ],
  });
});

test("reads a Vietnamese spreadsheet as the same quotes as a bank's file", async () => {
  await importRows(['USD,"25,520.00","25,900.50",2027-01-20T02:00:00Z']).expect(200);
  const csv =
    '\ufeffTỷ giá\r\nMã;Mua;Bán;Thời gian\r\nusd;25.520,00 ₫;25.900,5;20/01/2027 9:00 +07';

  const { body } = await moderator.api.post('/rates/import').send({ csv });

  expect(body).toEqual({ created: 0, updated: 0, unchanged: 1, skipped: 0 });
});

test('changes and logs nothing when a file is imported again', async () => {
  const rows = ['KRW,17.123456,18.9,2027-01-20T02:00Z', JPY_ROW, JPY_ROW];
  await importRows(rows).expect(200);

  expect((await importRows(rows)).body).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await listActions()).toMatchObject([{ action: 'import', detail: 'JPY, KRW' }]);
});

test('stores each quote once when two imports run together', async () => {
  const responses = await Promise.all([importRows([JPY_ROW]), importRows([JPY_ROW])]);
  expect(responses.map(({ body }) => body.created).sort()).toEqual([0, 1]);
});

test('keeps the newer quote current when an older one arrives', async () => {
  await importRows([JPY_ROW]);
  await importRows(['JPY,167,175,2027-01-20T10:00+09:00']).expect(200);
  expect(await listRates()).toMatchObject([{ buyVnd: 168.42 }]);
});

test('corrects the stored quote that has the same code and time', async () => {
  await importRows([JPY_ROW]);
  await importRows([JPY_ROW.replace('168.42', '168.24')]).expect(200);
  expect(await listRates()).toMatchObject([{ buyVnd: 168.24 }]);
});

test('stores nothing when one row has a fault', async () => {
  await importRows([JPY_ROW, 'USD,25.520,25900,2027-01-20T02:00Z']).expect(400);
  expect(await listRates()).toEqual([]);
});

test.each([
  ['USD,25.520,25900,2027-01-20T02:00Z', 'ambiguous_number', '25.520'],
  ['USD,25520,25900,2027-01-20 09:00', 'missing_time_zone', '2027-01-20 09:00'],
  ['USD,25520,25900,2027-01-20T09:00Z', 'future_time', '2027-01-20T09:00Z'],
  ['USD,25900,25520,2027-01-20T02:00Z', 'sell_below_buy', '25520'],
  ['USD,25.52,25900,2027-01-20T02:00Z', 'spread_too_wide', '25900'],
  ['USD,0,25900,2027-01-20T02:00Z', 'invalid_price', '0'],
  ['YEN,168,176,2027-01-20T02:00Z', 'unknown_rate_code', 'YEN'],
  ['JPY,169,177,2027-01-20T02:00Z', 'conflicting_row', 'JPY 2027-01-20T02:00:00.000Z'],
])('names the row and value of %s', async (row, code, value) => {
  expect((await previewRows([JPY_ROW, row])).issues).toMatchObject([{ code, row: 3, value }]);
});

test('stores a jump of more than 20% only once it is confirmed', async () => {
  await importRows(['JPY,100,105,2027-01-19T02:00Z']);
  const rows = ['JPY,120.01,121,2027-01-20T02:00Z'];

  expect((await importRows(rows).expect(409)).body.code).toBe('unconfirmed_jump');
  expect(await listRates()).toMatchObject([{ buyVnd: 100 }]);
  await importRows(rows, { isJumpConfirmed: true }).expect(200);
  expect(await listRates()).toMatchObject([{ buyVnd: 120.01 }]);
});

test('needs no confirmation for exactly 20%', async () => {
  await importRows(['JPY,100.1,105,2027-01-19T02:00Z', 'JPY,120.12,126,2027-01-20T02:00Z']).expect(
    200,
  );
});

test('finds a jump between two rows of one file', async () => {
  const { rows } = await previewRows([JPY_ROW, 'JPY,16842,17690,2027-01-20T03:00Z']);
  expect(rows[0]).toMatchObject({ buyVnd: 16842, jumpFrom: { buyVnd: 168.42, sellVnd: 176.9 } });
});

test('finds a jump in a quote older than every stored one', async () => {
  await importRows([JPY_ROW]);
  await importRows(['JPY,16842,17690,2027-01-01T03:00Z']).expect(409);
});

test("stores and logs a moderator's single quote", async () => {
  const quote = { code: 'GOLD_SJC', buyVnd: 170_000_000, sellVnd: 173_000_000 };
  await moderator.api.post('/rates').send(quote).expect(204);

  expect(await listRates()).toMatchObject([{ ...quote, unit: 'tael', change: null }]);
  expect(await listActions()).toMatchObject([{ targetType: 'rate', detail: 'GOLD_SJC' }]);
});
