import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { PositionResult } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { Position } from '../../lib/coordinates';

/** About 100 m. A smaller change would reload a list and lose its scroll position for nothing. */
const MIN_CHANGE_DEGREES = 0.001;

export type LocationState = PositionResult | { status: 'locating' };

function mergeRefresh(previous: LocationState, next: PositionResult): LocationState {
  // Only a request can tell `blocked` from `denied`.
  if (previous.status === 'blocked' && next.status === 'denied') return previous;
  if (previous.status !== 'located') return next;
  if (next.status !== 'located') return next.status === 'timeout' ? previous : next;
  const change = Math.hypot(next.lat - previous.lat, next.lng - previous.lng);
  return change < MIN_CHANGE_DEGREES ? previous : next;
}

/**
 * Reads the position, if permitted, whenever the screen or the app returns to the front. Only
 * `requestPosition` prompts, so call it from a tap.
 */
export function useDevicePosition() {
  const { geolocation } = useDeviceServices();
  const [state, setState] = useState<LocationState>({ status: 'locating' });
  // The system prompt itself sends the app to the background and back.
  const isRequesting = useRef(false);

  useFocusEffect(
    useCallback(() => {
      async function refreshPosition() {
        if (isRequesting.current) return;
        const result = await geolocation.getPositionIfPermitted();
        if (!isRequesting.current) setState((previous) => mergeRefresh(previous, result));
      }
      void refreshPosition();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void refreshPosition();
      });
      return () => subscription.remove();
    }, [geolocation]),
  );

  async function requestPosition() {
    isRequesting.current = true;
    setState({ status: 'locating' });
    const result = await geolocation.requestPosition();
    isRequesting.current = false;
    setState(result);
  }

  const position: Position | undefined =
    state.status === 'located' ? { lat: state.lat, lng: state.lng } : undefined;
  return { status: state.status, position, requestPosition };
}
