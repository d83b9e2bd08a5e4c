import type { Browser, Page } from 'playwright-core';
import type { Session } from '../server/startServer';
import { emulateFontScale } from './emulateFontScale';
import type { Variant } from './variants';

const ACTION_TIMEOUT_MS = 20_000;
const NAVIGATION_TIMEOUT_MS = 120_000;

interface AppPageOptions {
  previewUrl: string;
  variant: Variant;
  session?: Session;
}

/** Opens a blank page that emulates a phone, with the app's storage filled in. */
export async function openAppPage(
  browser: Browser,
  { previewUrl, variant, session }: AppPageOptions,
): Promise<Page> {
  const { language, theme, viewport, safeAreaInsets, fontScale } = variant;
  const storedValues = { settings: { language, theme }, ...(session && { session }) };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));

  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    colorScheme: theme,
    locale: language,
    timezoneId: 'Asia/Tokyo',
    storageState: { cookies: [], origins: [{ origin: previewUrl, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // Tests contact no other host, so an embedded video is a black frame.
  await context.route(
    ({ hostname }) => !['127.0.0.1', 'localhost'].includes(hostname),
    (route) => route.fulfill({ contentType: 'text/html', body: '<body style="background:#000">' }),
  );

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await emulateFontScale(page, fontScale);
  return page;
}
