import { runTransaction } from '../../database/transaction.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { lockContent } from '../content/lockContent.js';
import { vacancyStatusInputSchema } from '../jobs/vacancy.js';
import { logModerationAction } from '../moderation/actionLog.js';
import { defineEditorialRoutes } from '../moderation/editorialRoutes.js';
import * as queries from './queries.js';
import {
  orderFieldListSchema,
  orderInputSchema,
  orderPageSchema,
  orderQuerySchema,
  orderSchema,
} from './schemas.js';

const listOrders = defineRoute({
  method: 'get',
  path: '/orders',
  operationId: 'listOrders',
  summary: 'List orders: the nearest deadline first with status=open, otherwise the latest first',
  access: 'optionalViewer',
  query: orderQuerySchema,
  response: orderPageSchema,
  handler: (context) => queries.listOrders(context, context.query),
});

const listOrderFields = defineRoute({
  method: 'get',
  path: '/order-fields',
  operationId: 'listOrderFields',
  summary: `The ${queries.MAX_FIELD_COUNT} most frequent fields of open orders, by name`,
  access: 'public',
  response: orderFieldListSchema,
  handler: async (context) => ({ items: await queries.listOpenOrderFields(context) }),
});

const getOrder = defineRoute({
  method: 'get',
  path: '/orders/:id',
  operationId: 'getOrder',
  summary: 'Get a labour export order',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: orderSchema,
  handler: (context) => queries.getOrder(context, context.params.id),
});

const setOrderStatus = defineRoute({
  method: 'put',
  path: '/orders/:id/status',
  operationId: 'setOrderStatus',
  summary: 'Close or reopen an order',
  access: 'moderator',
  params: idParamsSchema,
  body: vacancyStatusInputSchema,
  response: orderSchema,
  async handler(context) {
    const { database, viewer, params, body } = context;
    const target = { targetType: 'order', targetId: params.id } as const;
    await runTransaction(database, async (transaction) => {
      await lockContent(transaction, context, target);
      await queries.updateOrderStatus(transaction, params.id, body.status);
      await logModerationAction(transaction, {
        moderatorId: viewer.id,
        action: 'update',
        ...target,
      });
    });
    return queries.getOrder(context, params.id);
  },
});

const editorialRoutes = defineEditorialRoutes({
  name: 'Order',
  path: '/orders',
  contentType: queries.orderContentType,
  inputSchema: orderInputSchema,
  resourceSchema: orderSchema,
  insertRow: queries.insertOrder,
  updateRow: queries.updateOrder,
  getResource: queries.getOrder,
});

export const orderRoutes = [
  listOrders,
  listOrderFields,
  getOrder,
  setOrderStatus,
  ...editorialRoutes,
];
