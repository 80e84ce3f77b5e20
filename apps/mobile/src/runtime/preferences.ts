import { CSV_FORMATS } from '../csv/encodeCsv';
import {
  DEFAULT_PREFERENCES,
  LANGUAGES,
  preferencesChanged,
  THEME_PREFERENCES,
  type Preferences,
} from '../store/preferencesSlice';
import type { AppStore } from '../store/store';
import type { KeyValueStorage } from '../sync/services';

// One key each, so that setting one after a failed read does not overwrite another with its default.
const STORAGE_KEYS: Record<keyof Preferences, string> = {
  language: 'preference:language',
  theme: 'preference:theme',
  csvFormat: 'preference:csvFormat',
};

export async function restorePreferences(storage: KeyValueStorage, store: AppStore): Promise<void> {
  const values = new Map(await storage.multiGet(Object.values(STORAGE_KEYS)));
  const language = LANGUAGES.find((value) => value === values.get(STORAGE_KEYS.language));
  const theme = THEME_PREFERENCES.find((value) => value === values.get(STORAGE_KEYS.theme));
  const csvFormat = CSV_FORMATS.find((value) => value === values.get(STORAGE_KEYS.csvFormat));
  store.dispatch(
    preferencesChanged({
      language: language ?? null,
      theme: theme ?? DEFAULT_PREFERENCES.theme,
      csvFormat: csvFormat ?? DEFAULT_PREFERENCES.csvFormat,
    }),
  );
}

export function setPreference<Name extends keyof Preferences>(
  storage: KeyValueStorage,
  store: AppStore,
  name: Name,
  value: Preferences[Name],
): void {
  store.dispatch(preferencesChanged({ [name]: value }));
  // If the write fails, the choice still holds until the app restarts.
  storage.setItem(STORAGE_KEYS[name], value ?? '').catch(() => undefined);
}
