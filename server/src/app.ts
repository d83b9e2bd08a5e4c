import express, { type Express, type RequestHandler } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import type { Context } from './context.js';
import { createErrorHandler, handleUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { mountRoute } from './http/mountRoute.js';

export function createApp(context: Context, middleware: RequestHandler[] = []): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(
    createRequestLogger(context.logger),
    strictTransportSecurity(),
    xContentTypeOptions(),
    ...middleware,
  );
  for (const route of context.features.flatMap((feature) => feature.routes)) {
    mountRoute(app, route, context);
  }
  app.use(handleUnknownRoute, createErrorHandler(context.logger));
  return app;
}
