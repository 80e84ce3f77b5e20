import { getDateInTimeZone } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../components/lists/joinDetails';
import { useSession } from '../../hooks/data/useSession';
import { useLastSyncedAt } from '../../hooks/data/useSyncStatus';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';

/** Today's date and how current the figures are. It is a component of its own, because it renders after every sync. */
export function HomeSubtitle(): string {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useSession().business;
  const lastSyncedAt = useLastSyncedAt();
  const { formatWeekdayDate, formatShortDate, formatTime } = useFormatters();

  const describeSync = (timestamp: string): string => {
    const date = getDateInTimeZone(new Date(timestamp), timeZone);
    return date === today
      ? t('home.syncedAt', { time: formatTime(timestamp) })
      : t('home.syncedOn', { date: formatShortDate(date) });
  };

  return joinDetails([formatWeekdayDate(today), lastSyncedAt && describeSync(lastSyncedAt)]);
}
