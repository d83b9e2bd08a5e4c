import type { Geolocation, PositionResult } from '../../../src/device/DeviceServices';

const POSITION_TIMEOUT_MS = 15_000;

function toFailure(error: GeolocationPositionError): PositionResult {
  if (error.code === error.PERMISSION_DENIED) return { status: 'blocked' };
  return { status: error.code === error.TIMEOUT ? 'timeout' : 'disabled' };
}

function requestPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'located', lat: coords.latitude, lng: coords.longitude }),
      (error) => resolve(toFailure(error)),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: Infinity },
    );
  });
}

export const geolocation: Geolocation = {
  async getPositionIfPermitted() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' ? requestPosition() : { status: 'denied' };
  },
  requestPosition,
};
