import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import type { TextContext } from './content';

/** Lets a screen use a document's wording in the app's language. */
export function useTextContext(): TextContext {
  const { t } = useTranslation();
  return { ...useFormatters(), t };
}
