import { NotFoundError, ValidationError } from '../../http/errors.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { authorPageSchema } from '../users/author.js';
import { userIdParamsSchema } from '../users/schemas.js';
import * as queries from './queries.js';

const listBlockedMembers = defineRoute({
  method: 'get',
  path: '/me/blocks',
  operationId: 'listBlockedMembers',
  summary: 'List the members whom the viewer has blocked',
  access: 'signedIn',
  query: pageQuerySchema,
  response: authorPageSchema,
  handler: (context) => queries.listBlockedMembers(context, context.query),
});

const blockMember = defineRoute({
  method: 'put',
  path: '/me/blocks/:userId',
  operationId: 'blockMember',
  summary: 'Block a member',
  access: 'signedIn',
  params: userIdParamsSchema,
  async handler({ database, viewer, params: { userId } }) {
    if (userId === viewer.id) throw new ValidationError({ userId: 'invalid' });
    const isUserFound = await queries.insertBlock(database, viewer.id, userId);
    if (!isUserFound) throw new NotFoundError('member');
  },
});

const unblockMember = defineRoute({
  method: 'delete',
  path: '/me/blocks/:userId',
  operationId: 'unblockMember',
  summary: 'Unblock a member',
  access: 'signedIn',
  params: userIdParamsSchema,
  handler: ({ database, viewer, params }) =>
    queries.deleteBlock(database, viewer.id, params.userId),
});

export const blockRoutes = [listBlockedMembers, blockMember, unblockMember];
