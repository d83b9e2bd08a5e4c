import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { baseApi, type StoreDependencies } from '../api/baseApi';
import { createHttpClient } from '../api/httpClient';
import type { DeviceServices } from '../device/DeviceServices';
import { clearOutdatedResponses } from '../lib/responseCache';
import { connectivitySlice } from './connectivity';
import { createPersistenceMiddleware, readPersistedState } from './persistence';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';

const rootReducer = combineSlices(baseApi, connectivitySlice, sessionSlice, settingsSlice);

export function createStore(services: DeviceServices) {
  clearOutdatedResponses(services.storage, services.appVersion);
  const extraArgument: StoreDependencies = {
    services,
    httpClient: createHttpClient(services.serverUrl),
  };
  return configureStore({
    reducer: rootReducer,
    preloadedState: readPersistedState(services),
    middleware: (getDefaultMiddleware) =>
      // The two checks walk the whole state on each action, which thousands of saved words make slow.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createPersistenceMiddleware(services.storage))
        .concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<typeof rootReducer>;
