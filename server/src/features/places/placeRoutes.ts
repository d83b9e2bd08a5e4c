import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { defineEditorialRoutes } from '../moderation/editorialRoutes.js';
import { placeContentType } from './contentTypes.js';
import { queryPlaces } from './placeList.js';
import * as queries from './placeQueries.js';
import { placeInputSchema, placePageSchema, placeQuerySchema, placeSchema } from './schemas.js';

const listPlaces = defineRoute({
  method: 'get',
  path: '/places',
  operationId: 'listPlaces',
  summary: 'List or search places, nearest first with lat and lng, otherwise by name',
  access: 'public',
  query: placeQuerySchema,
  response: placePageSchema,
  handler: ({ database, query }) => queryPlaces(database, query),
});

const getPlace = defineRoute({
  method: 'get',
  path: '/places/:id',
  operationId: 'getPlace',
  summary: 'Get a place',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: placeSchema,
  handler: (context) => queries.getPlace(context, context.params.id),
});

const editorialRoutes = defineEditorialRoutes({
  name: 'Place',
  path: '/places',
  contentType: placeContentType,
  inputSchema: placeInputSchema,
  resourceSchema: placeSchema,
  insertRow: (transaction, place) =>
    queries.insertPlace(transaction, { ...place, createdBy: place.moderatorId }),
  updateRow: (transaction, place) => queries.updatePlace(transaction, place.id, place),
  getResource: queries.getPlace,
});

export const placeRoutes = [listPlaces, getPlace, ...editorialRoutes];
