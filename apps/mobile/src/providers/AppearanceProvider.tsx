import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { usePreferences } from '../hooks/data/usePreferences';
import { useLanguage } from '../hooks/useLanguage';
import { createI18n } from '../i18n/createI18n';
import { ColorSchemeContext } from '../theme';

/** Applies the user's language and theme. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;
  const barContentStyle = scheme === 'dark' ? 'light' : 'dark';

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>
    </I18nextProvider>
  );
}
