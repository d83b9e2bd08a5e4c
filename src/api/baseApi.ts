import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { DeviceServices } from '../device/DeviceServices';
import { expireSession, type SessionState } from '../store/session';
import { NO_CONNECTION_ERROR, toRequestError, type RequestError } from './requestError';

/** The `extra` argument of thunks and query functions. */
export interface StoreDependencies {
  httpClient: AxiosInstance;
  services: DeviceServices;
}

export interface ApiRequest extends AxiosRequestConfig {
  /** Makes a retried create store one row. */
  idempotencyKey?: string;
}

interface RequestState {
  session: SessionState;
  connectivity: { isConnected: boolean };
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, RequestError> = async (
  { idempotencyKey, headers, ...config },
  { extra, getState, dispatch, signal },
) => {
  const { session, connectivity } = getState() as RequestState;
  if (!connectivity.isConnected) return { error: NO_CONNECTION_ERROR };
  try {
    const response = await (extra as StoreDependencies).httpClient.request<unknown>({
      ...config,
      signal,
      headers: {
        ...headers,
        Authorization: session ? `Bearer ${session.token}` : undefined,
        'Idempotency-Key': idempotencyKey,
      },
    });
    return { data: response.data };
  } catch (cause) {
    const error = toRequestError(cause);
    if (session && error.code === 'unauthenticated') {
      // Ending the session aborts every running request, so this one reports its error first.
      setTimeout(() => dispatch(expireSession(session.token)));
    }
    return { error };
  }
};

/**
 * Each feature injects its endpoints. A query for posts, places or articles provides the `Content`
 * tag, and a write to any of them invalidates it: only the mounted queries refetch.
 */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['Content'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});
