import { createListenerMiddleware } from '@reduxjs/toolkit';
import { z } from 'zod';
import { baseApi } from '../api/baseApi';
import type { DeviceServices, KeyValueStorage } from '../device/DeviceServices';
import { assignDraftOwner, clearDrafts } from '../lib/drafts';
import { CACHE_PREFIX } from '../lib/responseCache';
import { readJson, removeKeysWithPrefix, writeJson } from '../lib/storedJson';
import { endSession, startSession, type SessionState } from './session';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

interface PersistedState {
  settings: Settings;
  session: SessionState;
}

/** The fields that screens render before the user is refreshed from the server. */
const storedSessionSchema = z.object({
  token: z.string(),
  user: z.looseObject({
    id: z.string(),
    displayName: z.string(),
    email: z.string(),
    avatarUrl: z.string().nullish(),
  }),
});

export function readPersistedState({ storage, systemLanguage }: DeviceServices): PersistedState {
  const language = settingsSchema.shape.language.catch('vi').parse(systemLanguage);
  const session = storedSessionSchema.safeParse(readJson(storage, 'session')).data ?? null;
  return {
    settings: settingsSchema
      .catch({ ...DEFAULT_SETTINGS, language })
      .parse(readJson(storage, 'settings')),
    session: session as SessionState,
  };
}

/** Stores the settings and the session, and keeps one account's data from reaching the next. */
export function createPersistenceMiddleware(storage: KeyValueStorage) {
  const { middleware, startListening } = createListenerMiddleware<PersistedState>();

  for (const key of ['settings', 'session'] as const) {
    startListening({
      predicate: (_action, state, previousState) => state[key] !== previousState[key],
      effect: (_action, { getState }) => writeJson(storage, key, getState()[key]),
    });
  }
  startListening({
    predicate: (_action, state, previousState) =>
      state.session?.token !== previousState.session?.token,
    effect: (_action, { dispatch }) => {
      removeKeysWithPrefix(storage, CACHE_PREFIX);
      dispatch(baseApi.util.resetApiState());
    },
  });
  startListening({
    actionCreator: startSession,
    effect: ({ payload }) => assignDraftOwner(storage, payload.user.id),
  });
  startListening({ actionCreator: endSession, effect: () => clearDrafts(storage) });

  return middleware;
}
