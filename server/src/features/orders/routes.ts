import type { MemberContext } from '../../context.js';
import type { Queryable } from '../../database/pool.js';
import { runTransaction } from '../../database/transaction.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { createOnce, idempotencyHeadersSchema } from '../content/idempotency.js';
import { vacancyStatusInputSchema } from '../jobs/vacancy.js';
import { logModerationAction } from '../moderation/actionLog.js';
import * as queries from './queries.js';
import {
  orderFieldListSchema,
  orderInputSchema,
  orderPageSchema,
  orderQuerySchema,
  orderSchema,
} from './schemas.js';

type OrderWrite = (transaction: Queryable, id: string) => Promise<{ field: string }>;

/** Returns a function that runs `write` and logs it as the viewer's `action`. */
function createLoggedWrite(
  { viewer }: MemberContext,
  action: 'create' | 'update' | 'delete',
  write: OrderWrite,
) {
  return async (transaction: Queryable, id: string) => {
    const { field } = await write(transaction, id);
    await logModerationAction(transaction, {
      moderatorId: viewer.id,
      action,
      targetType: 'order',
      targetId: id,
      detail: field,
    });
  };
}

function changeOrder(
  context: MemberContext & { params: { id: string } },
  action: 'update' | 'delete',
  write: OrderWrite,
) {
  const loggedWrite = createLoggedWrite(context, action, write);
  return runTransaction(context.database, (transaction) =>
    loggedWrite(transaction, context.params.id),
  );
}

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

const createOrder = defineRoute({
  method: 'post',
  path: '/orders',
  operationId: 'createOrder',
  summary: 'Add a labour export order',
  access: 'moderator',
  headers: idempotencyHeadersSchema,
  body: orderInputSchema,
  status: 201,
  response: orderSchema,
  async handler(context) {
    const insert = createLoggedWrite(context, 'create', (transaction, id) =>
      queries.insertOrder(transaction, id, context.body),
    );
    return queries.getOrder(context, await createOnce(context, insert));
  },
});

const updateOrder = defineRoute({
  method: 'put',
  path: '/orders/:id',
  operationId: 'updateOrder',
  summary: 'Edit an order',
  access: 'moderator',
  params: idParamsSchema,
  body: orderInputSchema,
  response: orderSchema,
  async handler(context) {
    await changeOrder(context, 'update', (transaction, id) =>
      queries.updateOrder(transaction, id, context.body),
    );
    return queries.getOrder(context, context.params.id);
  },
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
    await changeOrder(context, 'update', (transaction, id) =>
      queries.updateOrderStatus(transaction, id, context.body.status),
    );
    return queries.getOrder(context, context.params.id);
  },
});

const deleteOrder = defineRoute({
  method: 'delete',
  path: '/orders/:id',
  operationId: 'deleteOrder',
  summary: 'Delete an order',
  access: 'moderator',
  params: idParamsSchema,
  handler: (context) => changeOrder(context, 'delete', queries.deleteOrder),
});

export const orderRoutes = [
  listOrders,
  listOrderFields,
  getOrder,
  createOrder,
  updateOrder,
  setOrderStatus,
  deleteOrder,
];
