import type { Language } from '@toshdaftar/domain';

import { chooseLanguage } from '../i18n/createI18n';
import { usePreferences } from './data/usePreferences';
import { useDevice } from './useDevice';

/** Returns the language that the user chose, or else the phone's. */
export function useLanguage(): Language {
  const device = useDevice();
  return usePreferences().language ?? chooseLanguage(device.getLanguageCodes());
}
