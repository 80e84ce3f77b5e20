import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../hooks/data/useSession';
import { useToday } from '../hooks/data/useToday';
import { FormattersContext } from '../hooks/useFormatters';
import { useLanguage } from '../hooks/useLanguage';
import { createFormatters } from '../i18n/formatters';

export function FormattersProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { currency, timeZone } = useSession().business;
  const formatters = useMemo(
    () => createFormatters({ t, language, today, currency, timeZone }),
    [t, language, today, currency, timeZone],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
