import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteOwnContent } from '../content/deleteOwnContent.js';
import { createOnce, idempotencyHeadersSchema } from '../content/idempotency.js';
import { updateOwnContent } from '../content/updateOwnContent.js';
import { threadInputSchema, threadPageSchema, threadQuerySchema, threadSchema } from './schemas.js';
import * as queries from './threadQueries.js';

const listThreads = defineRoute({
  method: 'get',
  path: '/threads',
  operationId: 'listThreads',
  summary: 'List or search threads, by last activity',
  access: 'optionalViewer',
  query: threadQuerySchema,
  response: threadPageSchema,
  handler: (context) => queries.listThreads(context, context.query),
});

const getThread = defineRoute({
  method: 'get',
  path: '/threads/:id',
  operationId: 'getThread',
  summary: 'Get a thread',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: threadSchema,
  handler: (context) => queries.getThread(context, context.params.id),
});

const createThread = defineRoute({
  method: 'post',
  path: '/threads',
  operationId: 'createThread',
  summary: 'Start a thread',
  access: 'member',
  headers: idempotencyHeadersSchema,
  body: threadInputSchema,
  status: 201,
  response: threadSchema,
  async handler(context) {
    const { viewer, body } = context;
    const threadId = await createOnce(context, (transaction, id) =>
      queries.insertThread(transaction, { ...body, id, authorId: viewer.id }),
    );
    return queries.getThread(context, threadId);
  },
});

const updateThread = defineRoute({
  method: 'put',
  path: '/threads/:id',
  operationId: 'updateThread',
  summary: "Edit the viewer's own thread",
  access: 'member',
  params: idParamsSchema,
  body: threadInputSchema,
  response: threadSchema,
  async handler(context) {
    const { viewer, params, body } = context;
    await updateOwnContent(context, 'thread', (transaction) =>
      queries.updateThread(transaction, { ...body, id: params.id, authorId: viewer.id }),
    );
    return queries.getThread(context, params.id);
  },
});

const deleteThread = defineRoute({
  method: 'delete',
  path: '/threads/:id',
  operationId: 'deleteThread',
  summary: "Delete the viewer's own thread, with its replies",
  access: 'member',
  params: idParamsSchema,
  handler: (context) =>
    deleteOwnContent(context, { targetType: 'thread', targetId: context.params.id }),
});

export const threadRoutes = [listThreads, getThread, createThread, updateThread, deleteThread];
