import { AppState } from 'react-native';
import { baseApi } from '../api/baseApi';
import type { Connectivity } from '../device/DeviceServices';
import { setConnected } from './connectivity';
import type { AppStore } from './createStore';

/** Refetches open queries on reconnection and on return from the background. */
export function subscribeToDevice(store: AppStore, connectivity: Connectivity): () => void {
  const { onOnline, onFocus, onFocusLost } = baseApi.internalActions;

  const unsubscribeConnectivity = connectivity.subscribe((isConnected) => {
    if (isConnected === store.getState().connectivity.isConnected) return;
    store.dispatch(setConnected(isConnected));
    if (isConnected) store.dispatch(onOnline());
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    store.dispatch(appState === 'active' ? onFocus() : onFocusLost());
  });

  return () => {
    unsubscribeConnectivity();
    appStateSubscription.remove();
  };
}
