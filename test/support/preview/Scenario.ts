import type { Page } from 'playwright-core';
import type { Translate } from '../createTranslator';
import type { Session } from '../server/accounts';
import type { TestServer } from '../server/startServer';
import type { NetworkControls } from './networkControls';
import type { Variant } from './variants';

/** The accounts that the sample content includes. */
export type SampleAccount = 'member' | 'secondMember' | 'moderator' | 'banned';

export interface ScenarioContext {
  page: Page;
  t: Translate;
  variant: Variant;
  network: NetworkControls;
  /** For `callApi` and `runSql`. All scenarios and variants of a run share its database. */
  server: TestServer;
  getSession: (account: SampleAccount) => Promise<Session>;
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
