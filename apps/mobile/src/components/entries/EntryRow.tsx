import { getDateInTimeZone } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedEntry } from '../../hooks/data/useEntries';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { Badge } from '../basics/Badge';
import type { ListRowProps } from '../lists/ListRow';
import { RecordRow } from '../records/RecordRow';
import { useEntrySummary } from './useEntrySummary';

/** An entry in any list. It opens the entry's detail. Other props replace the standard texts. */
export function EntryRow({
  entry,
  ...overrides
}: Partial<ListRowProps> & { entry: ListedEntry }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSession().business;
  const { formatTime } = useFormatters();
  const { openDetail } = useOpenRecord();
  const summary = useEntrySummary()(entry);
  // The time at which a back-dated entry was typed says nothing about its own day.
  const isRecordedOnItsDate = getDateInTimeZone(new Date(entry.createdAt), timeZone) === entry.date;

  return (
    <RecordRow
      record={entry}
      {...summary}
      caption={
        summary.caption ??
        (isRecordedOnItsDate && entry.syncStatus === 'synced' ? formatTime(entry.createdAt) : undefined)
      }
      badge={
        entry.negativeStock && <Badge icon="cube-outline" tone="warning" label={t('entries.belowZero')} />
      }
      onPress={() => openDetail('entry', entry.id)}
      {...overrides}
    />
  );
}
