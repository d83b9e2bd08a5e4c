/** Directories of src/, lowest layer first. A module imports from its own layer or a lower one. */
const LAYERS = [
  ['lib', 'theme', 'device', 'i18n'],
  ['api', 'store', 'components', 'hooks'],
  ['screens'],
];

/** Packages that a browser lacks. They reach the app through DeviceServices. */
const NATIVE_MODULES = [
  '@mhpdev/react-native-speech',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-mmkv',
  'react-native-webview',
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(0, -1).map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths(LAYERS.slice(index + 1).flat()),
  message:
    'Imports point down: screens, then api, store and components, then lib, theme and device.',
}));

export const importRules = {
  'import-x/no-restricted-paths': [
    'error',
    {
      zones: [
        ...layerZones,
        { target: './src', from: ['./dev', './test', './server'], message: 'src/ ships alone.' },
      ],
    },
  ],
  'no-restricted-imports': [
    'error',
    {
      paths: [
        ...NATIVE_MODULES.map((name) => ({ name, message: 'Call useDeviceServices().' })),
        ...['lucide-react-native', 'lucide-react-native/icons'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.4 MB of bytecode.',
        })),
      ],
      patterns: [{ group: ['**/device/native/*'], message: 'Call useDeviceServices().' }],
    },
  ],
};
