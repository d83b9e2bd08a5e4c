import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isConnected: true },
  reducers: {
    setConnected: (_state, { payload }: PayloadAction<boolean>) => ({ isConnected: payload }),
  },
});

export const { setConnected } = connectivitySlice.actions;
