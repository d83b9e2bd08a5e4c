import { mergeConfig } from '@react-native/metro-config';
import baseConfig from '../../metro.base.config';
import { PROJECT_ROOT } from '../projectRoot';

export const PREVIEW_ENTRY_FILE = 'dev/preview/index.tsx';

/** Bundles the app for a browser, where react-native-web renders `react-native`. */
export const previewMetroConfig = mergeConfig(baseConfig, {
  reporter: { update: () => undefined },
  watchFolders: [PROJECT_ROOT],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    useWatchman: false,
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which would give each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    publicPath: '/',
  },
});
