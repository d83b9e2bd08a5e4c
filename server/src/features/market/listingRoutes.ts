import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteOwnContent } from '../content/deleteOwnContent.js';
import { createOnce, idempotencyHeadersSchema } from '../content/idempotency.js';
import { lockOwnContent } from '../content/lockContent.js';
import { lockActiveAccount } from '../users/lockActiveAccount.js';
import * as queries from './listingQueries.js';
import {
  listingInputSchema,
  listingPageSchema,
  listingQuerySchema,
  listingSchema,
  saleStatusInputSchema,
} from './schemas.js';
import { updateOwnContent } from '../content/updateOwnContent.js';

const listListings = defineRoute({
  method: 'get',
  path: '/listings',
  operationId: 'listListings',
  summary: 'List, filter or search classifieds and shop items, newest first',
  access: 'optionalViewer',
  query: listingQuerySchema,
  response: listingPageSchema,
  handler: (context) => queries.listListings(context, context.query),
});

const getListing = defineRoute({
  method: 'get',
  path: '/listings/:id',
  operationId: 'getListing',
  summary: 'Get a listing',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: listingSchema,
  handler: (context) => queries.getListing(context, context.params.id),
});

const createListing = defineRoute({
  method: 'post',
  path: '/listings',
  operationId: 'createListing',
  summary: "Post a classified, or an item of the viewer's shop",
  access: 'member',
  headers: idempotencyHeadersSchema,
  body: listingInputSchema,
  status: 201,
  response: listingSchema,
  async handler(context) {
    const { body, viewer } = context;
    const listingId = await createOnce(context, async (transaction, id) => {
      await lockActiveAccount(transaction, viewer.id);
      if (body.shopId) {
        await lockOwnContent(transaction, context, { targetType: 'shop', targetId: body.shopId });
      }
      await queries.insertListing(transaction, { ...body, id, sellerId: viewer.id });
    });
    return queries.getListing(context, listingId);
  },
});

const updateListing = defineRoute({
  method: 'put',
  path: '/listings/:id',
  operationId: 'updateListing',
  summary: "Edit the viewer's own listing",
  access: 'member',
  params: idParamsSchema,
  body: listingInputSchema,
  response: listingSchema,
  async handler(context) {
    const listing = { ...context.body, id: context.params.id, sellerId: context.viewer.id };
    await updateOwnContent(context, 'listing', (transaction) =>
      queries.updateListing(transaction, listing),
    );
    return queries.getListing(context, listing.id);
  },
});

const setListingStatus = defineRoute({
  method: 'put',
  path: '/listings/:id/status',
  operationId: 'setListingStatus',
  summary: "Mark the viewer's own listing as sold or as on sale",
  access: 'member',
  params: idParamsSchema,
  body: saleStatusInputSchema,
  response: listingSchema,
  async handler(context) {
    const { params, body } = context;
    await updateOwnContent(context, 'listing', (transaction) =>
      queries.updateListingStatus(transaction, params.id, body.status),
    );
    return queries.getListing(context, params.id);
  },
});

const deleteListing = defineRoute({
  method: 'delete',
  path: '/listings/:id',
  operationId: 'deleteListing',
  summary: "Delete the viewer's own listing",
  access: 'member',
  params: idParamsSchema,
  handler: (context) =>
    deleteOwnContent(context, { targetType: 'listing', targetId: context.params.id }),
});

export const listingRoutes = [
  listListings,
  getListing,
  createListing,
  updateListing,
  setListingStatus,
  deleteListing,
];
