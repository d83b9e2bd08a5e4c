import { isAxiosError } from 'axios';
import { z } from 'zod';

export interface RequestError {
  /** The HTTP status, or 0 when the server gave no response. */
  status: number;
  code: string;
  fieldErrors: Record<string, string>;
  retryAfterSeconds?: number;
}

export const NO_CONNECTION_ERROR: RequestError = {
  status: 0,
  code: 'no_connection',
  fieldErrors: {},
};

const UNKNOWN_ERROR: RequestError = { status: 500, code: 'unknown', fieldErrors: {} };

const requestErrorSchema = z.object({
  status: z.number(),
  code: z.string(),
  fieldErrors: z.record(z.string(), z.string()),
  retryAfterSeconds: z.number().optional(),
});

/** Accepts anything that a request, a query hook or `unwrap()` can throw or return. */
export function toRequestError(error: unknown): RequestError {
  if (!isAxiosError<object>(error)) return requestErrorSchema.catch(UNKNOWN_ERROR).parse(error);
  if (!error.response) return NO_CONNECTION_ERROR;
  // A response without the server's error body comes from a proxy or a captive portal.
  const { status, data } = error.response;
  return requestErrorSchema.catch(NO_CONNECTION_ERROR).parse({ ...data, status });
}

export const isConnectionError = (error: RequestError | undefined) => error?.status === 0;

/** The resource is deleted, hidden or not the viewer's to see, so no cached copy may show. */
export const isRefusal = (error: RequestError | undefined) =>
  error !== undefined && [401, 403, 404].includes(error.status);
