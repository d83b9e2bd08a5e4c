import { runTransaction } from '../../database/transaction.js';
import { requireFound } from '../../http/errors.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteOwnContent } from '../content/deleteOwnContent.js';
import { lockContent } from '../content/lockContent.js';
import { assertPlaceExists } from './placeQueries.js';
import * as queries from './reviewQueries.js';
import { reviewInputSchema, reviewPageSchema, reviewSchema } from './schemas.js';

const listReviews = defineRoute({
  method: 'get',
  path: '/places/:id/reviews',
  operationId: 'listReviews',
  summary: "List a place's reviews, newest first",
  access: 'optionalViewer',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: reviewPageSchema,
  async handler(context) {
    await assertPlaceExists(context.database, context.params.id);
    return queries.listReviews(context, context.params.id, context.query);
  },
});

const putReview = defineRoute({
  method: 'put',
  path: '/places/:id/review',
  operationId: 'putReview',
  summary: "Write or replace the viewer's review of a place",
  access: 'member',
  params: idParamsSchema,
  body: reviewInputSchema,
  response: reviewSchema,
  async handler(context) {
    const { database, viewer, params, body } = context;
    await runTransaction(database, async (transaction) => {
      await lockContent(transaction, context, { targetType: 'place', targetId: params.id });
      await queries.upsertReview(transaction, { ...body, placeId: params.id, userId: viewer.id });
    });
    return requireFound((await queries.findOwnReview(context, params.id)) ?? undefined, 'review');
  },
});

const deleteReview = defineRoute({
  method: 'delete',
  path: '/reviews/:id',
  operationId: 'deleteReview',
  summary: "Delete the viewer's own review",
  access: 'member',
  params: idParamsSchema,
  handler: (context) =>
    deleteOwnContent(context, { targetType: 'review', targetId: context.params.id }),
});

export const reviewRoutes = [listReviews, putReview, deleteReview];
