import { readFileSync } from 'node:fs';
import { configure } from '@testing-library/react-native';
// NativeWind skips this registration when NODE_ENV is "test", which leaves className inert.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { setUpTests } from 'react-native-reanimated';
import { getSetupVariable } from './setupVariables';

type CompiledStyles = Parameters<typeof injectData>[0];

injectData(
  JSON.parse(readFileSync(getSetupVariable('TEST_STYLES_PATH'), 'utf8')) as CompiledStyles,
);
setUpTests();

// `findBy` queries wait for a real server, which is slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

// The test renderer has no native view handles, which every bottom sheet reports.
const printWarning = console.warn;
console.warn = (...values: unknown[]) => {
  if (values[0] !== "Couldn't find the scrollable node handle id!") printWarning(...values);
};

// A real server responds at any time, also between two awaited steps, where no `act` is open.
const printError = console.error;
console.error = (...values: unknown[]) => {
  if (!String(values[0]).includes('was not wrapped in act')) printError(...values);
};
