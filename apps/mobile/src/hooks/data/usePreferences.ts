import { useMemo } from 'react';

import { setPreference } from '../../runtime/preferences';
import type { Language, Preferences, ThemePreference } from '../../store/preferencesSlice';
import { useAppSelector, useRuntime } from './useRuntime';

export { LANGUAGES, THEME_PREFERENCES } from '../../store/preferencesSlice';
export type { Language, ThemePreference };

interface PreferenceControls extends Preferences {
  setLanguage: (language: Language | null) => void;
  setTheme: (theme: ThemePreference) => void;
}

/** Returns the language and the theme. They belong to the phone, not to a member. */
export function usePreferences(): PreferenceControls {
  const { services, store } = useRuntime();
  const preferences = useAppSelector((state) => state.preferences);
  return useMemo(
    () => ({
      ...preferences,
      setLanguage: (language) => setPreference(services.storage, store, 'language', language),
      setTheme: (theme) => setPreference(services.storage, store, 'theme', theme),
    }),
    [preferences, services, store],
  );
}
