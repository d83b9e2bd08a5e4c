import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { PROJECT_ROOT } from '../../../dev/projectRoot';
import { runMain } from '../../../dev/scripts/runMain';
import type { Scenario, ScenarioFile } from './Scenario';
import { startPreview, type Preview } from './startPreview';
import { takeScreenshot } from './takeScreenshot';
import { DEFAULT_VARIANTS, getVariant, type Variant } from './variants';
import { writeContactSheets, type Screenshot } from './writeContactSheets';

const SCENARIO_DIRECTORY = path.join(PROJECT_ROOT, 'test/screenshots');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');

interface Feature extends ScenarioFile {
  name: string;
}

async function loadFeatures(selectedNames?: string[]): Promise<Feature[]> {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const names = fileNames.filter((name) => name.endsWith('.ts')).map((name) => name.slice(0, -3));
  return Promise.all(
    (selectedNames ?? names).map(async (name) => {
      if (!names.includes(name)) {
        throw new Error(`Unknown feature "${name}"; the features are ${names.join(', ')}`);
      }
      const fileUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, `${name}.ts`));
      return { name, ...((await import(fileUrl.href)) as ScenarioFile) };
    }),
  );
}

/** Also takes the screenshot when the scenario fails, to show where it stopped. */
async function captureScenario(preview: Preview, scenario: Scenario, variant: Variant) {
  const result: { image?: Buffer; error?: unknown } = {};
  const run: Scenario['run'] = async (context) => {
    try {
      await scenario.run(context);
    } finally {
      result.image = await takeScreenshot(context.page);
    }
  };
  await preview.runScenario({ ...scenario, run }, variant).catch((error: unknown) => {
    result.error = error;
  });
  return result;
}

/** Returns the count of failed scenarios. */
async function captureFeature(preview: Preview, feature: Feature, variant: Variant) {
  const directory = path.join(OUTPUT_DIRECTORY, feature.name, variant.name);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });

  const screenshots: Screenshot[] = [];
  let failureCount = 0;
  for (const scenario of feature.scenarios) {
    const { image, error } = await captureScenario(preview, scenario, variant);
    const name = scenario.name.replace(/[^\p{L}\p{N}]+/gu, '-') + (error ? '-FAILED' : '');
    if (error) {
      failureCount++;
      console.error(`FAILED ${feature.name} / ${scenario.name} / ${variant.name}\n`, error);
    }
    if (image) {
      screenshots.push({ name, image });
      await writeFile(path.join(directory, `${name}.png`), image);
    }
  }
  await writeContactSheets(preview.browser, screenshots, path.join(directory, 'sheet'));
  console.log(
    `${path.relative(PROJECT_ROOT, directory)}/sheet-*.png: ${screenshots.length} screens`,
  );
  return failureCount;
}

runMain(async () => {
  const { values } = parseArgs({
    options: { only: { type: 'string' }, variants: { type: 'string' }, match: { type: 'string' } },
  });
  const variants = values.variants?.split(',').map(getVariant) ?? DEFAULT_VARIANTS;
  const namePattern = new RegExp(values.match ?? '');
  const features = (await loadFeatures(values.only?.split(',')))
    .map((feature) => ({
      ...feature,
      scenarios: feature.scenarios.filter(({ name }) => namePattern.test(name)),
    }))
    .filter(({ scenarios }) => scenarios.length > 0);
  if (features.length === 0) throw new Error('No scenario matches --only and --match');

  const preview = await startPreview({
    dictionary: features.some(({ needsDictionary }) => needsDictionary),
  });
  let failureCount = 0;
  try {
    for (const feature of features) {
      for (const variant of variants) {
        failureCount += await captureFeature(preview, feature, variant);
      }
    }
  } finally {
    await preview.stop();
  }
  if (failureCount > 0) throw new Error(`${failureCount} scenarios failed`);
});
