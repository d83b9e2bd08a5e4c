import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError, NotFoundError, RateLimitError } from './errors.js';

/** Express, its body parser and `sendFile` mark a client's error with a 4xx `status`. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499) });

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = requestErrorSchema.safeParse(error).data?.status;
  if (status === 404) return new NotFoundError('file');
  if (status === 413) return new ApiError(413, 'payload_too_large', 'The request is too large');
  if (status) return new ApiError(400, 'malformed_request', 'The URL or body cannot be parsed');
  return new ApiError(500, 'internal_error', 'The server could not complete the request');
}

/** The status and body that a client gets for `error`, which is logged if it is the server's. */
export function reportError(
  logger: Logger,
  error: unknown,
  source: { path: string } | { event: string },
) {
  const apiError = toApiError(error);
  const { status, code, message, fieldErrors } = apiError;
  const logMessage = 'event' in source ? 'Socket event failed' : 'Request failed';
  if (status === 500) logger.error({ err: error, ...source }, logMessage);
  const retryAfterSeconds =
    apiError instanceof RateLimitError ? apiError.retryAfterSeconds : undefined;
  return { status, code, message, fieldErrors, retryAfterSeconds };
}

export const handleUnknownRoute: RequestHandler = () => {
  throw new NotFoundError('route');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, ...body } = reportError(logger, error, { path: request.path });
    if (body.retryAfterSeconds) response.set('Retry-After', String(body.retryAfterSeconds));
    response.status(status).json(body);
  };
}
