/** Packages that publish JSX, Flow or ES modules for React Native. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@mhpdev',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/test/preview/'],
  testEnvironment: './test/support/jest/AppEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver',
  // Metro bundles the source too. The CommonJS build's worklets capture all of react-native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  // The id names the cache directory, and by default depends on the checkout's path.
  id: 'hasu',
  transform: { '\\.(m?js|tsx?)$': './test/support/jest/babelTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  globalSetup: './test/support/jest/globalSetup.ts',
  globalTeardown: './test/support/jest/globalTeardown.ts',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './test/support/jest/mockNativeModules.js',
  ],
  setupFilesAfterEnv: ['./test/support/jest/setUpTestFile.ts'],
  testTimeout: 120_000,
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1GB',
};
