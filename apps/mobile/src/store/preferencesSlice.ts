import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CsvFormat } from '../csv/encodeCsv';

export const LANGUAGES = ['uz', 'ru', 'en'] as const;
export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;

export type Language = (typeof LANGUAGES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Preferences {
  /** `null` follows the phone's language. */
  language: Language | null;
  theme: ThemePreference;
  csvFormat: CsvFormat;
}

export const DEFAULT_PREFERENCES: Preferences = { language: null, theme: 'dark', csvFormat: 'standard' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
