import { runTransaction } from '../../database/transaction.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteAccount } from './deleteAccount.js';
import * as queries from './queries.js';
import { profileSchema, userSchema, userUpdateSchema } from './schemas.js';

const getMe = defineRoute({
  method: 'get',
  path: '/me',
  operationId: 'getMe',
  summary: "Get the viewer's account",
  access: 'signedIn',
  response: userSchema,
  handler: ({ database, config, viewer }) => queries.getUser(database, config, viewer.id),
});

const updateMe = defineRoute({
  method: 'put',
  path: '/me',
  operationId: 'updateMe',
  summary: "Edit the viewer's profile",
  access: 'member',
  body: userUpdateSchema,
  response: userSchema,
  handler: ({ database, config, viewer, body }) =>
    runTransaction(database, async (transaction) => {
      await queries.updateUser(transaction, viewer.id, body);
      return queries.getUser(transaction, config, viewer.id);
    }),
});

const deleteMe = defineRoute({
  method: 'delete',
  path: '/me',
  operationId: 'deleteMe',
  summary: "Delete the viewer's account",
  access: 'signedIn',
  handler: ({ viewer, ...context }) => deleteAccount(context, viewer.id),
});

const getProfile = defineRoute({
  method: 'get',
  path: '/users/:id',
  operationId: 'getProfile',
  summary: "Get a member's public profile",
  access: 'optionalViewer',
  params: idParamsSchema,
  response: profileSchema,
  handler: ({ database, config, viewer, params }) =>
    queries.getProfile(database, config, params.id, viewer),
});

export const userRoutes = [getMe, updateMe, deleteMe, getProfile];
