import { z } from 'zod';
import { runTransaction } from '../../database/transaction.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idSchema, timestampSchema } from '../../http/validation.js';
import { lockVisibleContent } from '../content/lockContent.js';
import { contentSummarySchema, savableTypeSchema } from '../content/schemas.js';
import * as queries from './queries.js';

const savedItemSchema = contentSummarySchema
  .extend({ savedAt: timestampSchema })
  .meta({ id: 'SavedItem' });
const targetParamsSchema = z.object({ targetType: savableTypeSchema, targetId: idSchema });

const listSavedItems = defineRoute({
  method: 'get',
  path: '/me/saved',
  operationId: 'listSavedItems',
  summary: "List the viewer's saved items, last saved first",
  access: 'signedIn',
  query: pageQuerySchema.extend({ targetType: savableTypeSchema.optional() }),
  response: createPageSchema('SavedItemPage', savedItemSchema),
  handler: (context) => queries.listSavedItems(context, context.query),
});

const saveItem = defineRoute({
  method: 'put',
  path: '/me/saved/:targetType/:targetId',
  operationId: 'saveItem',
  summary: 'Save an item',
  access: 'member',
  params: targetParamsSchema,
  handler: (context) =>
    runTransaction(context.database, async (transaction) => {
      await lockVisibleContent(transaction, context, context.params);
      await queries.insertSavedItem(transaction, context.viewer.id, context.params);
    }),
});

const unsaveItem = defineRoute({
  method: 'delete',
  path: '/me/saved/:targetType/:targetId',
  operationId: 'unsaveItem',
  summary: 'Remove a saved item',
  access: 'member',
  params: targetParamsSchema,
  handler: ({ database, viewer, params }) => queries.deleteSavedItem(database, viewer.id, params),
});

export const savedRoutes = [listSavedItems, saveItem, unsaveItem];
