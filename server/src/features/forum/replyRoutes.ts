import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteOwnContent } from '../content/deleteOwnContent.js';
import { createOnce, idempotencyHeadersSchema } from '../content/idempotency.js';
import { lockVisibleContent } from '../content/lockContent.js';
import { updateOwnContent } from '../content/updateOwnContent.js';
import { notifyUser } from '../notifications/notifyUser.js';
import * as queries from './replyQueries.js';
import { replyInputSchema, replyPageSchema, replySchema } from './schemas.js';
import { getThread } from './threadQueries.js';

const listReplies = defineRoute({
  method: 'get',
  path: '/threads/:id/replies',
  operationId: 'listReplies',
  summary: "List a thread's replies, oldest first",
  access: 'optionalViewer',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: replyPageSchema,
  async handler(context) {
    const thread = await getThread(context, context.params.id);
    return queries.listReplies(context, thread.id, context.query);
  },
});

const createReply = defineRoute({
  method: 'post',
  path: '/threads/:id/replies',
  operationId: 'createReply',
  summary: 'Reply to a thread',
  access: 'member',
  params: idParamsSchema,
  headers: idempotencyHeadersSchema,
  body: replyInputSchema,
  status: 201,
  response: replySchema,
  async handler(context) {
    const { viewer, params, body } = context;
    const replyId = await createOnce(context, async (transaction, id) => {
      const thread = await lockVisibleContent(transaction, context, {
        targetType: 'thread',
        targetId: params.id,
      });
      await queries.insertReply(transaction, {
        ...body,
        id,
        threadId: params.id,
        authorId: viewer.id,
      });
      await notifyUser(transaction, {
        userId: thread.authorId,
        event: 'reply',
        actorId: viewer.id,
        targetType: 'reply',
        targetId: id,
      });
    });
    return queries.getReply(context, replyId);
  },
});

const updateReply = defineRoute({
  method: 'put',
  path: '/replies/:id',
  operationId: 'updateReply',
  summary: "Edit the viewer's own reply",
  access: 'member',
  params: idParamsSchema,
  body: replyInputSchema,
  response: replySchema,
  async handler(context) {
    const { params, body } = context;
    await updateOwnContent(context, 'reply', (transaction) =>
      queries.updateReply(transaction, params.id, body.body),
    );
    return queries.getReply(context, params.id);
  },
});

const deleteReply = defineRoute({
  method: 'delete',
  path: '/replies/:id',
  operationId: 'deleteReply',
  summary: "Delete the viewer's own reply",
  access: 'member',
  params: idParamsSchema,
  handler: (context) =>
    deleteOwnContent(context, { targetType: 'reply', targetId: context.params.id }),
});

export const replyRoutes = [listReplies, createReply, updateReply, deleteReply];
