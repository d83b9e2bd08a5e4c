import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { View } from 'react-native';
import type {
  Connectivity,
  DeviceComponents,
  DeviceServices,
  KeyValueStorage,
  PickedImage,
} from '../../src/device/DeviceServices';
import { SAMPLE_IMAGE_PATH } from './sampleImage';

const SAMPLE_IMAGE: PickedImage = {
  uri: pathToFileURL(SAMPLE_IMAGE_PATH).href,
  fileName: path.basename(SAMPLE_IMAGE_PATH),
  type: 'image/png',
};

interface SwitchableConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export interface TestServices extends DeviceServices {
  connectivity: SwitchableConnectivity;
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

function createSwitchableConnectivity(initiallyConnected = true): SwitchableConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = initiallyConnected;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** The props stay on the host view, for `fireEvent(getByTestId('date-picker'), 'select', date)`. */
const components: DeviceComponents = {
  LinearGradient: ({ style, children }) => <View style={style}>{children}</View>,
  VideoWebView: (props) => <View testID="video-web-view" {...props} />,
  DatePicker: (props) => <View testID="date-picker" {...props} />,
};

/**
 * Device services for Jest. By default the device is online, the location permission is denied,
 * and the image picker returns SAMPLE_IMAGE. Actions are Jest mocks.
 */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  return {
    // Port 0 accepts no connection, so a test without a server sends no request anywhere.
    serverUrl: 'http://127.0.0.1:0',
    appVersion: '1.0.0',
    systemLanguage: 'vi',
    storage: createMemoryStorage(),
    connectivity: createSwitchableConnectivity(),
    splashScreen: { hide: jest.fn() },
    speech: { speakJapanese: jest.fn().mockResolvedValue('spoken'), stop: jest.fn() },
    imagePicker: {
      pickImages: jest.fn().mockResolvedValue({ status: 'picked', images: [SAMPLE_IMAGE] }),
      createFormPart: async ({ uri, fileName, type }) =>
        new File([await readFile(fileURLToPath(uri))], fileName, { type }),
    },
    geolocation: {
      getPositionIfPermitted: jest.fn().mockResolvedValue({ status: 'denied' }),
      requestPosition: jest.fn().mockResolvedValue({ status: 'denied' }),
    },
    components,
    ...overrides,
  };
}
