import { z } from 'zod';

export const errorSchema = z
  .object({
    code: z.string().meta({ description: 'Stable code that the app translates' }),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).meta({
      description:
        'Field name to a stable code: required, too_short, too_long, too_small, too_large, too_few, too_many or invalid',
    }),
    retryAfterSeconds: z.int().optional().meta({ description: 'Present with status 429' }),
  })
  .meta({ id: 'ApiError' });

export type FieldErrors = Record<string, string>;

/** Thrown anywhere below a handler; the error handler turns it into the response. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fieldErrors: FieldErrors = {},
  ) {
    super(message);
  }
}

export class ValidationError extends ApiError {
  constructor(fieldErrors: FieldErrors) {
    const fields = Object.entries(fieldErrors).map(([field, code]) => `${field} (${code})`);
    super(400, 'validation_failed', `Invalid input: ${fields.join(', ')}`, fieldErrors);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, 'not_found', `No such ${resourceName}`);
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number, code = 'rate_limited') {
    const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
    super(429, code, `Too many requests; retry in ${retryAfterSeconds} s`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns `resource`, or throws a 404 when the query found none. */
export function requireFound<Resource>(resource: Resource | undefined, name: string): Resource {
  if (resource === undefined) throw new NotFoundError(name);
  return resource;
}
