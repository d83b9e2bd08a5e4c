import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { compileStylesheet } from '../../../dev/compileStylesheet';
import { startDictionaryLauncher } from '../server/dictionaryLauncher';
import { setSetupVariable } from './setupVariables';

declare global {
  var tearDownTestRun: (() => Promise<void>) | undefined;
}

export default async function setUpTestRun(): Promise<void> {
  const styles = cssToReactNativeRuntime(await compileStylesheet('ios'), {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'hasu-jest-'));
  const stylesPath = path.join(temporaryDirectory, 'styles.json');
  await writeFile(stylesPath, JSON.stringify(styles));
  setSetupVariable('TEST_STYLES_PATH', stylesPath);

  const launcher = await startDictionaryLauncher();
  setSetupVariable('TEST_DICTIONARY_LAUNCHER_URL', launcher.url);

  globalThis.tearDownTestRun = async () => {
    await launcher.stop();
    await rm(temporaryDirectory, { recursive: true });
  };
}
