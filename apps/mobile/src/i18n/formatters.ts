import type { Language } from '@toshdaftar/domain';

import { createDateFormatters, type DateFormatters, type DateSettings } from './dateFormatters';
import { createNumberFormatters, type NumberFormatters, type NumberSettings } from './numberFormatters';

export type Formatters = DateFormatters & NumberFormatters & { language: Language };

export function createFormatters(settings: DateSettings & NumberSettings): Formatters {
  return {
    language: settings.language,
    ...createDateFormatters(settings),
    ...createNumberFormatters(settings),
  };
}
