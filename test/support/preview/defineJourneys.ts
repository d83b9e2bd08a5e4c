import { after, before, test } from 'node:test';
import type { ScenarioFile } from './Scenario';
import { startPreview, type Preview } from './startPreview';
import { getVariant } from './variants';

/** Registers each scenario as a Node test that drives the preview against the real server. */
export function defineJourneys({ scenarios, needsDictionary }: ScenarioFile): void {
  let preview: Promise<Preview>;
  before(() => (preview = startPreview({ dictionary: needsDictionary })));
  after(async () => (await preview).stop());

  for (const scenario of scenarios) {
    void test(scenario.name, async () => {
      await (await preview).runScenario(scenario, getVariant('vi-light-390'));
    });
  }
}
