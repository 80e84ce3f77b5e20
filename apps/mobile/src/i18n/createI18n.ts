import { LANGUAGES, type Language } from '@toshdaftar/domain';
import { createInstance, type i18n } from 'i18next';

import { en } from './locales/en';
import { ru } from './locales/ru';
import { uz } from './locales/uz';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { uz: 'Oʻzbekcha', ru: 'Русский', en: 'English' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Returns the first of the phone's languages that the app has. */
export function chooseLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources, initialization is synchronous.
  void instance.init({
    lng: language,
    initAsync: false,
    resources: { en: { translation: en }, ru: { translation: ru }, uz: { translation: uz } },
    // React Native renders no markup. HTML documents escape their own text.
    interpolation: { escapeValue: false },
  });
  return instance;
}
