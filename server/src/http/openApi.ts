import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import type { Access } from './access.js';
import { errorSchema } from './errors.js';
import { getSuccessStatus, type Route } from './route.js';

const SECURITY: Record<Access, RouteConfig['security']> = {
  public: [],
  optionalViewer: [{}, { bearerAuth: [] }],
  signedIn: [{ bearerAuth: [] }],
  member: [{ bearerAuth: [] }],
  moderator: [{ bearerAuth: [] }],
};

function describeContent(schema: z.ZodType, contentType = 'application/json') {
  return { [contentType]: { schema } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, operationId, summary, access, params, query, headers, body, response } = route;
  return {
    method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    security: SECURITY[access],
    'x-access': access,
    request: {
      params,
      query,
      headers,
      body: body && {
        required: true,
        content: describeContent(body, route.bodyParser?.contentType),
      },
    },
    responses: {
      [getSuccessStatus(route)]: {
        description: 'Success',
        content: response && describeContent(response, route.responseType),
      },
      default: { description: 'Error', content: describeContent(errorSchema) },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]) {
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerAuth',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Hasu API', version: '1.0.0' } });
}
