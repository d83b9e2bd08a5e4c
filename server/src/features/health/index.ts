import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { defineRoute } from '../../http/route.js';
import type { Feature } from '../feature.js';

const getHealth = defineRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
  async handler({ database, logger }) {
    try {
      await database.query('SELECT 1');
    } catch (error) {
      logger.error({ err: error }, 'Health check failed');
      throw new ApiError(503, 'service_unavailable', 'The database is unreachable');
    }
    return { status: 'ok' as const };
  },
});

export const healthFeature: Feature = { routes: [getHealth] };
