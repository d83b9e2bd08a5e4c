import type { TestServer } from './startServer';

interface ApiCallOptions {
  token?: string;
  /** Sent as JSON, unless it is a FormData. */
  body?: unknown;
}

/** Sends a request such as `POST /threads` and returns its JSON body. Throws unless it is 2xx. */
export async function callApi<ResponseBody = unknown>(
  server: TestServer,
  route: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`,
  { token, body }: ApiCallOptions = {},
): Promise<ResponseBody> {
  const separatorIndex = route.indexOf(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.serverUrl + route.slice(separatorIndex + 1), {
    method: route.slice(0, separatorIndex),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as ResponseBody;
}
