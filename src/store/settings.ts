import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { LANGUAGES } from '../lib/language';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { language: 'vi', theme: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    changeSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { changeSettings } = settingsSlice.actions;
