import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { unreadCountSchema } from '../notifications/schemas.js';
import * as actions from './actions.js';
import * as conversationQueries from './conversationQueries.js';
import * as messageQueries from './messageQueries.js';
import {
  conversationInputSchema,
  conversationPageSchema,
  conversationSchema,
  messageInputSchema,
  messagePageSchema,
  messageSchema,
} from './schemas.js';

const listConversations = defineRoute({
  method: 'get',
  path: '/conversations',
  operationId: 'listConversations',
  summary: "List the viewer's conversations that have a message, most recent first",
  access: 'signedIn',
  query: pageQuerySchema,
  response: conversationPageSchema,
  handler: (context) =>
    conversationQueries.listConversations(context, context.viewer.id, context.query),
});

const openConversation = defineRoute({
  method: 'post',
  path: '/conversations',
  operationId: 'openConversation',
  summary: 'Get or create the one conversation with a member',
  access: 'member',
  body: conversationInputSchema,
  response: conversationSchema,
  handler: (context) => actions.openConversation(context, context.body.memberId),
});

const countUnreadMessages = defineRoute({
  method: 'get',
  path: '/conversations/unread-count',
  operationId: 'countUnreadMessages',
  summary: "Count the viewer's unread messages",
  access: 'signedIn',
  response: unreadCountSchema,
  handler: ({ database, viewer }) => conversationQueries.countUnreadMessages(database, viewer.id),
});

const getConversation = defineRoute({
  method: 'get',
  path: '/conversations/:id',
  operationId: 'getConversation',
  summary: "Get one of the viewer's conversations",
  access: 'signedIn',
  params: idParamsSchema,
  response: conversationSchema,
  handler: (context) =>
    conversationQueries.getConversation(context, context.viewer.id, context.params.id),
});

const listMessages = defineRoute({
  method: 'get',
  path: '/conversations/:id/messages',
  operationId: 'listMessages',
  summary: "List a conversation's messages, newest first",
  access: 'signedIn',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: messagePageSchema,
  async handler(context) {
    const { database, viewer, params, query } = context;
    await conversationQueries.assertMembership(database, viewer.id, params.id);
    const membership = { userId: viewer.id, conversationId: params.id };
    return messageQueries.listMessages(context, membership, query);
  },
});

const sendMessage = defineRoute({
  method: 'post',
  path: '/conversations/:id/messages',
  operationId: 'sendMessage',
  summary: 'Send a message. The socket event message:send takes this body with conversationId.',
  access: 'member',
  params: idParamsSchema,
  body: messageInputSchema,
  status: 201,
  response: messageSchema,
  handler: (context) =>
    actions.sendMessage(context, { ...context.body, conversationId: context.params.id }),
});

export const chatRoutes = [
  listConversations,
  openConversation,
  countUnreadMessages,
  getConversation,
  listMessages,
  sendMessage,
];
