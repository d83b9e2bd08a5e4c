import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { defineEditorialRoutes } from '../moderation/editorialRoutes.js';
import * as queries from './queries.js';
import { videoInputSchema, videoPageSchema, videoQuerySchema, videoSchema } from './schemas.js';

const listVideos = defineRoute({
  method: 'get',
  path: '/videos',
  operationId: 'listVideos',
  summary: 'List lesson videos, newest first',
  access: 'optionalViewer',
  query: videoQuerySchema,
  response: videoPageSchema,
  handler: (context) => queries.listVideos(context, context.query),
});

const getVideo = defineRoute({
  method: 'get',
  path: '/videos/:id',
  operationId: 'getVideo',
  summary: 'Get a lesson video',
  access: 'optionalViewer',
  params: idParamsSchema,
  response: videoSchema,
  handler: (context) => queries.getVideo(context, context.params.id),
});

export const videoRoutes = [
  listVideos,
  getVideo,
  ...defineEditorialRoutes({
    name: 'Video',
    path: '/videos',
    contentType: queries.videoContentType,
    inputSchema: videoInputSchema,
    resourceSchema: videoSchema,
    insertRow: queries.insertVideo,
    updateRow: queries.updateVideo,
    getResource: queries.getVideo,
  }),
];
