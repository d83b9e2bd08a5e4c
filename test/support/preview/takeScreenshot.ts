import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';

const SETTLE_INTERVAL_MS = 300;
const MAX_ATTEMPTS = 5;

/** Waits for two equal frames. A loading shimmer never settles, so the attempts are limited. */
export async function takeScreenshot(page: Page): Promise<Buffer> {
  await page.locator('#root > *').first().waitFor();
  // The pointer would otherwise leave the last control in its hover state.
  await page.mouse.move(0, 0);
  let previousImage: Buffer | undefined;
  for (let attempt = 1; ; attempt++) {
    await sleep(SETTLE_INTERVAL_MS);
    const image = await page.screenshot();
    if (previousImage?.equals(image) || attempt === MAX_ATTEMPTS) return image;
    previousImage = image;
  }
}
