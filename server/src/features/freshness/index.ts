import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';
import * as queries from './queries.js';
import { freshnessSchema } from './schemas.js';

const getFreshness = defineRoute({
  method: 'get',
  path: '/moderation/freshness',
  operationId: 'getFreshness',
  summary: 'The age of the rates, the followed forecasts, and the newest article and video',
  access: 'moderator',
  response: freshnessSchema,
  handler: queries.getFreshness,
});

export const freshnessFeature: Feature = { routes: [getFreshness] };
