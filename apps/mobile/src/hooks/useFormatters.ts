import { createContext, use } from 'react';

import type { Formatters } from '../i18n/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Formats numbers and dates for the user's language and the signed-in business. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters needs a signed-in member');
  return formatters;
}
