import { chromium } from 'playwright-core';
import { buildPreviewBundle } from '../../../dev/preview/previewBundles';
import { startPreviewServer } from '../../../dev/preview/startPreviewServer';
import { createTranslator } from '../createTranslator';
import { SAMPLE_IMAGE_PATH } from '../sampleImage';
import { startServer } from '../server/startServer';
import { createNetworkControls } from './networkControls';
import { openAppPage } from './openAppPage';
import type { Scenario, ScenarioContext } from './Scenario';
import type { Variant } from './variants';

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/** Builds the preview and starts Chromium and a server with the sample content. */
export async function startPreview({ dictionary = false } = {}) {
  const bundle = await buildPreviewBundle();
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
    args: ['--disable-gpu', '--disable-lcd-text', '--font-render-hinting=none'],
  });
  const server = await startServer({ samples: true, dictionary }).catch(async (error: unknown) => {
    await browser.close();
    throw error;
  });
  const previewServer = await startPreviewServer({ bundle, serverUrl: server.serverUrl });

  async function createScenarioContext(
    scenario: Scenario,
    variant: Variant,
  ): Promise<ScenarioContext> {
    const session = scenario.account && server.sessions[scenario.account];
    const page = await openAppPage(browser, { previewUrl: previewServer.url, variant, session });
    return {
      page,
      variant,
      server,
      t: createTranslator(variant.language),
      network: createNetworkControls(page, server.serverUrl),
      async setPosition({ lat, lng }) {
        await page.context().grantPermissions(['geolocation']);
        await page.context().setGeolocation({ latitude: lat, longitude: lng });
      },
      async pickImages(openPicker, count = 1) {
        const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
        await chooser.setFiles(Array<string>(count).fill(SAMPLE_IMAGE_PATH));
      },
    };
  }

  /** Rejects if the scenario throws or the page has an uncaught error. */
  async function runScenario(scenario: Scenario, variant: Variant): Promise<void> {
    const context = await createScenarioContext(scenario, variant);
    const { page } = context;
    const errors: unknown[] = [];
    page.on('pageerror', (error) => errors.push(error));
    try {
      await scenario.prepare?.(context);
      await page.goto(previewServer.url);
      await scenario.run(context);
    } catch (error) {
      errors.push(error);
    }
    await page.context().close();
    // A page error comes first, as it is the likely cause of any later timeout.
    if (errors.length > 0) throw errors[0];
  }

  async function stop(): Promise<void> {
    previewServer.stop();
    await Promise.all([browser.close(), server.stop()]);
  }

  return { browser, runScenario, stop };
}
