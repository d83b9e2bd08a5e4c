import { ApiError } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';
import * as queries from './queries.js';
import { peopleQuerySchema, personPageSchema, positionSchema } from './schemas.js';

const listPeople = defineRoute({
  method: 'get',
  path: '/people',
  operationId: 'listPeople',
  summary: "List the members who opted in, nearest first. The query's position is not stored",
  access: 'signedIn',
  query: peopleQuerySchema,
  response: personPageSchema,
  handler: (context) => queries.listPeople(context, context.query),
});

const updatePosition = defineRoute({
  method: 'put',
  path: '/me/position',
  operationId: 'updatePosition',
  summary: "Store a discoverable viewer's position, rounded to 2 decimals. Opting out erases it",
  access: 'member',
  body: positionSchema,
  async handler({ database, viewer, body }) {
    if (await queries.updatePosition(database, viewer.id, body)) return;
    throw new ApiError(409, 'not_discoverable', 'Set discoverable with PUT /me first');
  },
});

export const peopleFeature: Feature = { routes: [listPeople, updatePosition] };
