import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.js';
import type { Access, ViewerFor } from './access.js';
import type { RateLimit } from './rateLimit.js';

/** A handler's result that writes the response itself: a file, a page or serialised JSON. */
export class RawResponse {
  constructor(readonly send: (response: Response) => void | Promise<void>) {}
}

/** For a handler that already holds its response as JSON text, such as from a cache. */
export function createJsonResponse(json: string): RawResponse {
  return new RawResponse((response) => {
    response.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
  });
}

export interface RouteInput<Level extends Access, Params, Query, Headers, Body> extends Context {
  viewer: ViewerFor<Level>;
  params: Params;
  query: Query;
  headers: Headers;
  body: Body;
  request: Request;
}

export interface Route<
  Level extends Access = Access,
  Params = unknown,
  Query = unknown,
  Headers = unknown,
  Body = unknown,
  Result = unknown,
> {
  /** A GET handler must not write: it may run for a session that turns out to have ended. */
  method: 'get' | 'post' | 'put' | 'delete';
  /** In Express syntax: `/threads/:id`. */
  path: string;
  operationId: string;
  summary: string;
  access: Level;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject & z.ZodType<Headers>;
  body?: z.ZodType<Body>;
  /** Replaces the JSON parser. It runs after the access check and returns the body to validate. */
  bodyParser?: BodyParser;
  /** Without it, the route responds 204. */
  response?: z.ZodType<Result>;
  /** For a `RawResponse` that is not JSON. */
  responseType?: string;
  status?: 200 | 201;
  /** Replaces the account's shared write limit for this route. */
  rateLimit?: RateLimit;
  handler(
    input: RouteInput<Level, Params, Query, Headers, Body>,
  ): NoInfer<Result> | RawResponse | Promise<NoInfer<Result> | RawResponse>;
}

export interface BodyParser {
  contentType: string;
  parseBody(request: Request, response: Response): Promise<unknown>;
}

/** The schemas validate the request, type the handler and produce `openapi.json`. */
export function defineRoute<
  Level extends Access,
  Params = undefined,
  Query = undefined,
  Headers = undefined,
  Body = undefined,
  Result = void,
>(route: Route<Level, Params, Query, Headers, Body, Result>): Route {
  return route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
