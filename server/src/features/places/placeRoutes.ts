import { runTransaction } from '../../database/transaction.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { createOnce, idempotencyHeadersSchema } from '../content/idempotency.js';
import { logModerationAction } from '../moderation/actionLog.js';
import * as queries from './placeQueries.js';
import { placeInputSchema, placePageSchema, placeQuerySchema, placeSchema } from './schemas.js';

const listPlaces = defineRoute({
  method: 'get',
  path: '/places',
  operationId: 'listPlaces',
  summary: 'List or search places, nearest first with lat and lng, otherwise by name',
  access: 'public',
  query: placeQuerySchema,
  response: placePageSchema,
  handler: ({ database, query }) => queries.listPlaces(database, query),
});

const getPlace = defineRoute({
  method: 'get',
  path: '/places/:id',
  operationId: 'getPlace',
  summary: 'Get a place',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: placeSchema,
  handler: (context) => queries.getPlace(context, context.params.id),
});

const createPlace = defineRoute({
  method: 'post',
  path: '/places',
  operationId: 'createPlace',
  summary: 'Add a place',
  access: 'moderator',
  headers: idempotencyHeadersSchema,
  body: placeInputSchema,
  status: 201,
  response: placeSchema,
  async handler(context) {
    const moderatorId = context.viewer.id;
    const placeId = await createOnce(context, async (transaction, id) => {
      await queries.insertPlace(transaction, { ...context.body, id, createdBy: moderatorId });
      await logModerationAction(transaction, {
        moderatorId,
        action: 'create',
        targetType: 'place',
        targetId: id,
      });
    });
    return queries.getPlace(context, placeId);
  },
});

const updatePlace = defineRoute({
  method: 'put',
  path: '/places/:id',
  operationId: 'updatePlace',
  summary: 'Edit a place',
  access: 'moderator',
  params: idParamsSchema,
  body: placeInputSchema,
  response: placeSchema,
  async handler(context) {
    const { database, viewer, params, body } = context;
    await runTransaction(database, async (transaction) => {
      await queries.updatePlace(transaction, params.id, body);
      await logModerationAction(transaction, {
        moderatorId: viewer.id,
        action: 'update',
        targetType: 'place',
        targetId: params.id,
      });
    });
    return queries.getPlace(context, params.id);
  },
});

export const placeRoutes = [listPlaces, getPlace, createPlace, updatePlace];
