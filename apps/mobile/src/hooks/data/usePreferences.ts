import { useMemo } from 'react';

import type { CsvFormat } from '../../csv/encodeCsv';
import { setPreference } from '../../runtime/preferences';
import type { Language, Preferences, ThemePreference } from '../../store/preferencesSlice';
import { useAppSelector, useRuntime } from './useRuntime';

export { LANGUAGES, THEME_PREFERENCES } from '../../store/preferencesSlice';
export type { Language, ThemePreference };

interface PreferenceControls extends Preferences {
  setLanguage: (language: Language | null) => void;
  setTheme: (theme: ThemePreference) => void;
  setCsvFormat: (csvFormat: CsvFormat) => void;
}

/** Returns the language, the theme and the CSV format. They belong to the phone, not to a member. */
export function usePreferences(): PreferenceControls {
  const { services, store } = useRuntime();
  const preferences = useAppSelector((state) => state.preferences);
  return useMemo(
    () => ({
      ...preferences,
      setLanguage: (language) => setPreference(services.storage, store, 'language', language),
      setTheme: (theme) => setPreference(services.storage, store, 'theme', theme),
      setCsvFormat: (csvFormat) => setPreference(services.storage, store, 'csvFormat', csvFormat),
    }),
    [preferences, services, store],
  );
}
