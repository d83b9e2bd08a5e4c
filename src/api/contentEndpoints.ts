// Endpoint definitions for a REST collection at `url`, all tied to the `Content` tag.
import { cursorPagination, type Cursor } from './pagination';
import type { operations } from './schema';
import type { RequestBody } from './types';

const CONTENT_TAGS = ['Content'] as const;

export interface SaveRequest<OperationId extends keyof operations> {
  /** Replaces this resource; without it, the request creates one. */
  id?: string;
  data: RequestBody<OperationId>;
  idempotencyKey?: string;
}

/** The endpoint's argument holds its query parameters. */
export function defineContentList(url: string) {
  return {
    infiniteQueryOptions: cursorPagination,
    query: ({ queryArg, pageParam }: { queryArg: object | void; pageParam: Cursor }) => ({
      url,
      params: { ...queryArg, cursor: pageParam },
    }),
    providesTags: CONTENT_TAGS,
  };
}

export function defineContentItem(url: string) {
  return { query: (id: string) => ({ url: `${url}/${id}` }), providesTags: CONTENT_TAGS };
}

export function defineContentSave(url: string) {
  return {
    query: ({ id, ...request }: { id?: string; data: unknown }) =>
      id ? { method: 'PUT', url: `${url}/${id}`, ...request } : { method: 'POST', url, ...request },
    invalidatesTags: CONTENT_TAGS,
  };
}

/** Closes or reopens a job, an order or a listing. */
export function defineStatusUpdate(url: string) {
  return {
    query: ({ id, ...data }: { id: string; status: string }) => ({
      method: 'PUT',
      url: `${url}/${id}/status`,
      data,
    }),
    invalidatesTags: CONTENT_TAGS,
  };
}

export function defineContentDeletion(url: string) {
  return {
    query: (id: string) => ({ method: 'DELETE', url: `${url}/${id}` }),
    invalidatesTags: CONTENT_TAGS,
  };
}
