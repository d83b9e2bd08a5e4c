import type { Page } from 'playwright-core';
import type { Translate } from '../createTranslator';
import type { SampleAccount, TestServer } from '../server/startServer';
import type { NetworkControls } from './networkControls';
import type { Variant } from './variants';

export interface ScenarioContext {
  page: Page;
  t: Translate;
  variant: Variant;
  network: NetworkControls;
  /** For `callApi` and `runSql`. All scenarios and variants of a run share its data and sessions. */
  server: TestServer;
  /** Grants the location permission and sets the device's position. */
  setPosition: (position: { lat: number; lng: number }) => Promise<void>;
  /** Runs `openPicker` and answers the image picker with `count` sample images. */
  pickImages: (openPicker: () => Promise<void>, count?: number) => Promise<void>;
}

/** A sequence of actions in a newly installed app. A screenshot shows the state in which it ends. */
export interface Scenario {
  name: string;
  /** The signed-in account; a guest if omitted. */
  account?: SampleAccount;
  /** Runs before the app loads, for conditions that affect its first requests. */
  prepare?: (context: ScenarioContext) => Promise<unknown>;
  run: (context: ScenarioContext) => Promise<unknown>;
}

/** The exports of a file in test/screenshots/. */
export interface ScenarioFile {
  scenarios: Scenario[];
  needsDictionary?: boolean;
}
