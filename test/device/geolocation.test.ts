import { PermissionsAndroid, Platform } from 'react-native';
import NativeGeolocation from 'react-native-geolocation-service';
import { geolocation } from '../../src/device/native/geolocation';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1, TIMEOUT: 3 },
}));

const nativeModule = jest.mocked(NativeGeolocation);

function answerAndroidPrompt(coarse: string, fine: string) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    [PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION]: coarse,
    [PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION]: fine,
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test('coarse location alone gives a position on Android', async () => {
  answerAndroidPrompt('granted', 'denied');
  nativeModule.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 35.17, longitude: 136.88 } }),
  );

  expect(await geolocation.requestPosition()).toEqual({
    status: 'located',
    lat: 35.17,
    lng: 136.88,
  });
});

test('a permanent refusal on Android is reported as blocked', async () => {
  answerAndroidPrompt('never_ask_again', 'never_ask_again');

  expect(await geolocation.requestPosition()).toEqual({ status: 'blocked' });
});

test('any refusal on iOS is reported as blocked', async () => {
  nativeModule.requestAuthorization.mockResolvedValue('denied');

  expect(await geolocation.requestPosition()).toEqual({ status: 'blocked' });
});

test.each([
  [1, 'denied'],
  [2, 'disabled'],
  [3, 'timeout'],
])('error code %d is reported as %s without a prompt', async (code, status) => {
  nativeModule.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));

  expect(await geolocation.getPositionIfPermitted()).toEqual({ status });
  expect(nativeModule.requestAuthorization).not.toHaveBeenCalled();
});
