import { EMPTY_PAGE } from './emptyPage';
import { chainSteps, type Step } from './pageActions';
import { patchResponse } from './patchResponses';
import type { Scenario } from './Scenario';

interface ScreenRequest {
  /** The prefix of the scenarios' names. */
  name: string;
  /** Matches the request for the screen's content. */
  path: RegExp;
  open: Step;
  account?: Scenario['account'];
}

/** Opens a screen, restarts the app without a network, and opens it again from the cache. */
export function createOfflineScenario({ name, path, open, account }: ScreenRequest): Scenario {
  return {
    name: `${name}-offline`,
    account,
    async run(context) {
      const { page, network } = context;
      const response = page.waitForResponse((each) => path.test(new URL(each.url()).pathname));
      await Promise.all([response, open(context)]);
      // The spinner of a next page, an SVG, stays.
      const skeleton = page.getByRole('progressbar').filter({ hasNot: page.locator('svg') });
      await skeleton.first().waitFor({ state: 'hidden' });
      await network.dropRequests('/');
      await page.reload();
      // A phone has its fonts bundled, whereas the browser downloads them.
      await page.evaluate(() => Promise.all(Array.from(document.fonts, (font) => font.load())));
      await network.goOffline();
      await open(context);
    },
  };
}

/** The loading, error and offline states, and one state for each of `otherConditions`. */
export function createStateScenarios(
  request: ScreenRequest,
  otherConditions: Record<string, Step> = {},
) {
  const { name, path, open, account } = request;
  const conditions: Record<string, Step> = {
    loading: ({ network }) => network.stallRequests(path),
    error: ({ network }) => network.failRequests(path),
    ...otherConditions,
  };
  const scenarios = Object.entries(conditions).map(([state, prepare]): Scenario => ({
    name: `${name}-${state}`,
    account,
    prepare,
    run: open,
  }));
  return [...scenarios, createOfflineScenario(request)];
}

/** The loading, error, removed and offline states of a detail page. */
export function createPageScenarios(request: ScreenRequest): Scenario[] {
  return createStateScenarios(request, {
    removed: ({ network }) =>
      network.failRequests(request.path, { status: 404, code: 'not_found' }),
  });
}

/** The content, loading, error, empty and offline states of a list. */
export function createListStateScenarios(request: ScreenRequest): Scenario[] {
  const { name, path, open, account } = request;
  return [
    { name, account, run: open },
    ...createStateScenarios(request, {
      empty: ({ network }) => network.stubResponse(path, EMPTY_PAGE),
    }),
  ];
}

/** A list of two items whose next page is loading, or has failed. */
export function createNextPageScenario(
  { name, path, open, account }: ScreenRequest,
  state: 'loading' | 'failed',
): Scenario {
  const cursor = 'next-page';
  const revealRetryButton: Step = ({ page, t }) =>
    page
      .getByText(t('common.retryNextPage'))
      .evaluate((label) => label.scrollIntoView({ block: 'center' }));
  return {
    name: `${name}-next-page-${state}`,
    account,
    prepare: chainSteps(
      patchResponse(path, ({ items }) => ({
        items: (items as unknown[]).slice(0, 2),
        nextCursor: cursor,
      })),
      ({ page }) =>
        page.route(
          ({ searchParams }) => searchParams.get('cursor') === cursor,
          (route) => (state === 'failed' ? route.abort() : undefined),
        ),
    ),
    run: state === 'failed' ? chainSteps(open, revealRetryButton) : open,
  };
}
