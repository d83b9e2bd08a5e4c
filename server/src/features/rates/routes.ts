import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import {
  assertImportable,
  countOutcomes,
  csvInputSchema,
  importCountsSchema,
  isChangedRow,
  toPreview,
} from '../../csv/importPlan.js';
import type { Queryable } from '../../database/pool.js';
import { runTransaction } from '../../database/transaction.js';
import { defineRoute } from '../../http/route.js';
import { logModerationAction } from '../moderation/actionLog.js';
import { lockQuotes, planQuotes, planRateImport, storeQuotes } from './importRates.js';
import * as queries from './queries.js';
import * as schemas from './schemas.js';

function storeModeratorQuotes(
  { database, viewer, body }: MemberContext & { body: { isJumpConfirmed: boolean } },
  action: 'update' | 'import',
  planRows: (transaction: Queryable) => Promise<schemas.PlannedQuote[]>,
) {
  return runTransaction(database, async (transaction) => {
    await lockQuotes(transaction);
    const rows = await planRows(transaction);
    await storeQuotes(transaction, rows, body.isJumpConfirmed);
    const detail = [...new Set(rows.filter(isChangedRow).map(({ code }) => code))].join(', ');
    if (detail) {
      const entry = { moderatorId: viewer.id, action, detail };
      await logModerationAction(transaction, { ...entry, targetType: 'rate' });
    }
    return countOutcomes(rows);
  });
}

const listRates = defineRoute({
  method: 'get',
  path: '/rates',
  operationId: 'listRates',
  summary: 'The newest quote of each currency and kind of gold',
  access: 'public',
  response: z.object({ items: z.array(schemas.rateSchema) }).meta({ id: 'RateList' }),
  handler: async ({ database }) => ({ items: await queries.listRates(database) }),
});

const getRateHistory = defineRoute({
  method: 'get',
  path: '/rates/:code/history',
  operationId: 'getRateHistory',
  summary: 'One quote a day for the last days, including today',
  access: 'public',
  params: z.object({ code: schemas.rateCodeSchema }),
  query: schemas.historyQuerySchema,
  response: schemas.rateHistorySchema,
  handler: ({ database, clock, params, query }) =>
    queries.getRateHistory(database, { ...params, dayCount: query.days, now: clock.now() }),
});

const createQuote = defineRoute({
  method: 'post',
  path: '/rates',
  operationId: 'createQuote',
  summary: 'Store a quote with the current time',
  access: 'moderator',
  body: schemas.quoteInputSchema,
  async handler(context) {
    const quote = { ...context.body, at: context.clock.now().toISOString() };
    await storeModeratorQuotes(context, 'update', (transaction) =>
      planQuotes(transaction, [quote]),
    );
  },
});

const previewRateImport = defineRoute({
  method: 'post',
  path: '/rates/import/preview',
  operationId: 'previewRateImport',
  summary: 'What an import of this CSV would store, and its faults',
  access: 'moderator',
  body: csvInputSchema,
  response: schemas.ratePreviewSchema,
  handler: async ({ database, clock, body }) =>
    toPreview(await planRateImport(database, body, clock.now())),
});

const importRates = defineRoute({
  method: 'post',
  path: '/rates/import',
  operationId: 'importRates',
  summary: 'Store every quote of a CSV (code,buyVnd,sellVnd,at), or none',
  access: 'moderator',
  body: schemas.rateImportSchema,
  response: importCountsSchema,
  handler: (context) =>
    storeModeratorQuotes(context, 'import', async (transaction) => {
      const plan = await planRateImport(transaction, context.body, context.clock.now());
      assertImportable(plan.issues);
      return plan.rows;
    }),
});

export const rateRoutes = [listRates, getRateHistory, createQuote, previewRateImport, importRates];
