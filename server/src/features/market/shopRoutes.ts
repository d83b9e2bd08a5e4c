import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteOwnContent } from '../content/deleteOwnContent.js';
import { createOnce, idempotencyHeadersSchema } from '../content/idempotency.js';
import { lockActiveAccount } from '../users/lockActiveAccount.js';
import { shopInputSchema, shopPageSchema, shopQuerySchema, shopSchema } from './schemas.js';
import * as queries from './shopQueries.js';
import { updateOwnContent } from '../content/updateOwnContent.js';

const listShops = defineRoute({
  method: 'get',
  path: '/shops',
  operationId: 'listShops',
  summary: 'List, filter or search open shops, newest first',
  access: 'optionalViewer',
  query: shopQuerySchema,
  response: shopPageSchema,
  handler: (context) => queries.listShops(context, context.query),
});

const getShop = defineRoute({
  method: 'get',
  path: '/shops/:id',
  operationId: 'getShop',
  summary: 'Get a shop',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: shopSchema,
  handler: (context) => queries.getShop(context, context.params.id),
});

const createShop = defineRoute({
  method: 'post',
  path: '/shops',
  operationId: 'createShop',
  summary: "Open the viewer's shop; a second one is refused with 409 shop_exists",
  access: 'member',
  headers: idempotencyHeadersSchema,
  body: shopInputSchema,
  status: 201,
  response: shopSchema,
  async handler(context) {
    const ownerId = context.viewer.id;
    const shopId = await createOnce(context, async (transaction, id) => {
      await lockActiveAccount(transaction, ownerId);
      await queries.insertShop(transaction, { ...context.body, id, ownerId });
    });
    return queries.getShop(context, shopId);
  },
});

const updateShop = defineRoute({
  method: 'put',
  path: '/shops/:id',
  operationId: 'updateShop',
  summary: "Edit the viewer's own shop",
  access: 'member',
  params: idParamsSchema,
  body: shopInputSchema,
  response: shopSchema,
  async handler(context) {
    const shop = { ...context.body, id: context.params.id, ownerId: context.viewer.id };
    await updateOwnContent(context, 'shop', (transaction) => queries.updateShop(transaction, shop));
    return queries.getShop(context, shop.id);
  },
});

const deleteShop = defineRoute({
  method: 'delete',
  path: '/shops/:id',
  operationId: 'deleteShop',
  summary: "Delete the viewer's own shop with its items",
  access: 'member',
  params: idParamsSchema,
  handler: (context) =>
    deleteOwnContent(context, { targetType: 'shop', targetId: context.params.id }),
});

export const shopRoutes = [listShops, getShop, createShop, updateShop, deleteShop];
