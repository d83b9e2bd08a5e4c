import axios, { type AxiosInstance } from 'axios';
import qs from 'qs';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: (params: Record<string, unknown>) =>
      qs.stringify(params, {
        arrayFormat: 'repeat',
        skipNulls: true,
        // An empty search box is no filter.
        filter: (_prefix, value: unknown) => (value === '' ? undefined : value),
      }),
  });
}
