import { PermissionsAndroid, Platform } from 'react-native';
import NativeGeolocation, { PositionError, type GeoError } from 'react-native-geolocation-service';
import type { Geolocation, PositionResult } from '../DeviceServices';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'disabled';

async function requestAndroidPermission(): Promise<PermissionStatus> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  // The user may grant coarse location only, which is enough to sort by distance.
  const statuses = Object.values(results);
  if (statuses.includes('granted')) return 'granted';
  return statuses.includes('never_ask_again') ? 'blocked' : 'denied';
}

async function requestIosPermission(): Promise<PermissionStatus> {
  const result = await NativeGeolocation.requestAuthorization('whenInUse');
  // iOS prompts once, so every refusal is permanent.
  return result === 'granted' || result === 'disabled' ? result : 'blocked';
}

function toFailure({ code }: GeoError): PositionResult {
  if (code === PositionError.PERMISSION_DENIED) return { status: 'denied' };
  return { status: code === PositionError.TIMEOUT ? 'timeout' : 'disabled' };
}

/** `showLocationDialog` lets Android offer to turn location services on. */
function readPosition(options: { showLocationDialog: boolean }): Promise<PositionResult> {
  return new Promise((resolve) => {
    NativeGeolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'located', lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve(toFailure(error)),
      {
        ...options,
        accuracy: { android: 'balanced', ios: 'hundredMeters' },
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

export const geolocation: Geolocation = {
  getPositionIfPermitted() {
    // Without the permission, the library reports PERMISSION_DENIED and does not prompt.
    return readPosition({ showLocationDialog: false });
  },
  async requestPosition() {
    const status = await (Platform.OS === 'android'
      ? requestAndroidPermission()
      : requestIosPermission());
    return status === 'granted' ? readPosition({ showLocationDialog: true }) : { status };
  },
};
