import type { Express } from 'express';
import helmet from 'helmet';
import type { Context } from '../context.js';
import { assertAccess } from './access.js';
import { createJsonParser } from './bodyParser.js';
import { enforceRateLimit, getWriteLimit } from './rateLimit.js';
import { getSuccessStatus, RawResponse, type Route } from './route.js';
import { getBearerToken, runAfterSessionLookup, runDuringSessionLookup } from './sessionLookup.js';
import type { Viewer } from './sessions.js';
import { parseInput } from './validation.js';

/** Each request passes the access check, the rate limit and validation, then the handler. */
export function mountRoute(app: Express, route: Route, context: Context): void {
  const { access } = route;
  const status = getSuccessStatus(route);
  const bodyParser = route.bodyParser ?? createJsonParser();
  const writeLimit = getWriteLimit(context.config);
  const rateLimit = route.rateLimit ?? (route.method === 'get' ? undefined : writeLimit);
  const isReadOnly = route.method === 'get' && !rateLimit;
  const runWithViewer = isReadOnly ? runDuringSessionLookup : runAfterSessionLookup;

  // Helmet's other headers protect what a browser renders, which excludes JSON.
  const documentHeaders = route.responseType ? [helmet()] : [];

  app[route.method](route.path, ...documentHeaders, async (request, response) => {
    async function runHandler(viewer: Viewer | null) {
      if (viewer) response.setHeader('Cache-Control', 'no-store');
      if (access !== 'public' && access !== 'optionalViewer') assertAccess(viewer, access);
      if (viewer && rateLimit) await enforceRateLimit(context.database, rateLimit, viewer.id);

      return route.handler({
        request,
        viewer,
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        headers: route.headers && parseInput(route.headers, request.headers),
        body: route.body && parseInput(route.body, await bodyParser.parseBody(request, response)),
        ...context,
      });
    }

    const token = access === 'public' ? undefined : getBearerToken(request);
    const result = await (token ? runWithViewer(context, token, runHandler) : runHandler(null));

    response.status(status);
    if (result instanceof RawResponse) await result.send(response);
    else if (route.response) response.json(result);
    else response.end();
  });
}
