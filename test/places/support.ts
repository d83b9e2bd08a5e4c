import { screen } from '@testing-library/react-native';
import type { PositionResult } from '../../src/device/DeviceServices';
import { openTab, pressButton, type RenderedApp } from '../support/interactions';
import { callApi } from '../support/server/callApi';
import type { Session, TestServer } from '../support/server/startServer';

export const HANOI = { lat: 21.03, lng: 105.85 };
export const DA_NANG = { lat: 16.07, lng: 108.22 };

export function createPlace(server: TestServer, { token }: Session, name: string, fields = {}) {
  return callApi<{ id: string }>(server, 'POST /places', {
    token,
    body: {
      name,
      category: 'study_abroad',
      country: 'VN',
      address: '18 Duy Tân',
      ...HANOI,
      ...fields,
    },
  });
}

/** A device without the permission, whose prompt gives `requestResult`. */
export function createGeolocation(requestResult: PositionResult) {
  const getPositionIfPermitted = jest.fn().mockResolvedValue({ status: 'denied' });
  const requestPosition = jest.fn(() => {
    if (requestResult.status === 'located') getPositionIfPermitted.mockResolvedValue(requestResult);
    return Promise.resolve(requestResult);
  });
  return { getPositionIfPermitted, requestPosition };
}

export async function openPlace(app: RenderedApp, name: string) {
  await openTab(app, 'Places');
  await pressButton(app, new RegExp(name));
}

export function findStarButton({ t }: RenderedApp, stars: number) {
  return screen.findByRole('radio', { name: t('places.starCount', { stars }) });
}
