import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError, NotFoundError, RateLimitError } from './errors.js';

/** Express, its body parser and `sendFile` mark a client's error with a 4xx `status`. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499) });

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = requestErrorSchema.safeParse(error).data?.status;
  if (status === 404) return new NotFoundError('file');
  if (status === 413) return new ApiError(413, 'payload_too_large', 'The request is too large');
  if (status) return new ApiError(400, 'malformed_request', 'The URL or body cannot be parsed');
  return new ApiError(500, 'internal_error', 'The server could not complete the request');
}

export const handleUnknownRoute: RequestHandler = () => {
  throw new NotFoundError('route');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const apiError = toApiError(error);
    if (apiError.status === 500) logger.error({ err: error, path: request.path }, 'Request failed');

    const { status, code, message, fieldErrors } = apiError;
    const retryAfterSeconds =
      apiError instanceof RateLimitError ? apiError.retryAfterSeconds : undefined;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).json({ code, message, fieldErrors, retryAfterSeconds });
  };
}
