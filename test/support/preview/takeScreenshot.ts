import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';

const SETTLE_INTERVAL_MS = 300;
const MAX_ATTEMPTS = 5;

/** Waits for two equal frames. A loading shimmer never settles, so the attempts are limited. */
export async function takeScreenshot(page: Page): Promise<Buffer> {
  await page.locator('#root > *').first().waitFor();
  // The pointer would otherwise leave the last control in its hover state.
  await page.mouse.move(0, 0);
  let previousFrame: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    await sleep(SETTLE_INTERVAL_MS);
    // A half-size JPEG is encoded several times faster than the final PNG.
    const frame = await page.screenshot({ type: 'jpeg', scale: 'css' });
    if (previousFrame?.equals(frame)) break;
    previousFrame = frame;
  }
  return page.screenshot();
}
