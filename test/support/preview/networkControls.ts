import type { Page } from 'playwright-core';

/** Matches a request's path: a string as a prefix (`/threads`), or a regular expression. */
type PathPattern = string | RegExp;

interface FailureOptions {
  method?: string;
  status?: number;
  /** The error code of the API's error format. */
  code?: string;
}

export type NetworkControls = ReturnType<typeof createNetworkControls>;

/** Simulates network conditions for the requests that `page` sends to `serverUrl`. */
export function createNetworkControls(page: Page, serverUrl: string) {
  function createUrlMatcher(pattern: PathPattern) {
    return ({ origin, pathname }: URL) =>
      origin === serverUrl &&
      (typeof pattern === 'string' ? pathname.startsWith(pattern) : pattern.test(pathname));
  }

  /** Answers matching requests with `body`, for states such as an empty list. */
  async function stubResponse(
    pattern: PathPattern,
    body: unknown,
    { method, status = 200 }: Omit<FailureOptions, 'code'> = {},
  ) {
    await page.route(createUrlMatcher(pattern), (route) =>
      method && route.request().method() !== method
        ? route.fallback()
        : route.fulfill({ status, json: body }),
    );
  }

  return {
    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),
    stubResponse,
    /** Leaves matching requests pending, which holds the screen in its loading state. */
    async stallRequests(pattern: PathPattern) {
      await page.route(createUrlMatcher(pattern), () => undefined);
    },
    /** Answers matching requests with an API error, by default a 500. */
    failRequests(
      pattern: PathPattern,
      { method, status = 500, code = 'internal_error' }: FailureOptions = {},
    ) {
      return stubResponse(pattern, { code, message: code, fieldErrors: {} }, { method, status });
    },
    /** Fails matching requests without a response, as an unreachable server does. */
    async dropRequests(pattern: PathPattern) {
      await page.route(createUrlMatcher(pattern), (route) => route.abort());
    },
    /** Removes every stub, stall and failure. */
    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}
