import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '../api/types';

export type Session = Schemas['Session'];
export type SessionState = Session | null;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as SessionState,
  reducers: {
    startSession: (_session, { payload }: PayloadAction<Session>) => payload,
    /** The user signed out or deleted the account. */
    endSession: () => null,
    /** The server refused this token. A late refusal of an earlier token changes nothing. */
    expireSession: (session, { payload: token }: PayloadAction<string>) =>
      session?.token === token ? null : session,
    updateSessionUser: (session, { payload: user }: PayloadAction<Session['user']>) =>
      session?.user.id === user.id ? { ...session, user } : session,
  },
});

export const { startSession, endSession, expireSession, updateSessionUser } = sessionSlice.actions;
