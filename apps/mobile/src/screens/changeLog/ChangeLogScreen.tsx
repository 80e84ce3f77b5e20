import { getDateInTimeZone, groupBy } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogItem } from '../../changeLog/describeLogItem';
import { Screen } from '../../components/layout/Screen';
import { loadNextPage } from '../../components/lists/loadNextPage';
import { SectionedList } from '../../components/lists/SectionedList';
import { EmptyState, NoMatchState } from '../../components/states/EmptyState';
import { ServerQueryNotice, ServerQueryPlaceholder } from '../../components/states/ServerQueryStates';
import { SkeletonRows } from '../../components/states/Skeleton';
import { useLogItems } from '../../hooks/data/useLogItems';
import type { PagedQueryResult } from '../../hooks/data/useReplicaQuery';
import { useSession } from '../../hooks/data/useSession';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import type { ScreenProps } from '../../navigation/types';
import { LogFilters, type LogFilterChoices } from './LogFilters';
import { LogItemRow } from './LogItemRow';
import { LogItemSheet } from './LogItemSheet';
import { useOpenLoggedRecord } from './useOpenLoggedRecord';

/** Stands under the last loaded item while more follow. */
function NextPageState({ query }: { query: PagedQueryResult<LogItem> }): ReactElement {
  const { isOnline } = useSyncStatus();
  if (isOnline && !query.error) return <SkeletonRows rowCount={2} />;
  return (
    <ServerQueryNotice query={{ data: query.data, error: query.error, refetch: () => loadNextPage(query) }} />
  );
}

/** The whole log with its filters or, given an `entityId`, the history of that one record. */
export function ChangeLogScreen({ route }: ScreenProps<'ChangeLog'>): ReactElement {
  const { entityId, uid } = route.params ?? {};
  const { t } = useTranslation();
  const { timeZone } = useSession().business;
  const { isOnline } = useSyncStatus();
  const { formatRelativeDate } = useFormatters();
  const openLoggedRecord = useOpenLoggedRecord();
  const { openSheet, sheetProps } = useSheet();
  const [sheetItem, setSheetItem] = useState<LogItem>();
  const [choices, setChoices] = useState<LogFilterChoices>({ uid });
  const { dates, ...fieldFilter } = choices;
  const query = useLogItems({ ...fieldFilter, ...dates, entityId });
  const isWholeLog = entityId === undefined;
  const isOutdated = query.data !== undefined && (!isOnline || query.isRefetchError);

  const itemsByDate = groupBy(query.data ?? [], ({ at }) => getDateInTimeZone(new Date(at), timeZone));
  const sections = [...itemsByDate].map(([date, items]) => ({
    key: date,
    title: formatRelativeDate(date),
    items,
  }));

  const openDetails = (item: LogItem): void => {
    setSheetItem(item);
    openSheet();
  };

  const emptyState = Object.values(choices).some(Boolean) ? (
    <NoMatchState onClear={() => setChoices({})} />
  ) : (
    <EmptyState icon="time-outline" title={t('changeLog.emptyTitle')} message={t('changeLog.emptyMessage')} />
  );

  return (
    <Screen title={t(isWholeLog ? 'more.changeLog' : 'records.history')}>
      <SectionedList
        sections={sections}
        getKey={({ id }) => id}
        renderRow={(item) => (
          <LogItemRow
            item={item}
            onOpenRecord={isWholeLog ? openLoggedRecord : undefined}
            onOpenDetails={openDetails}
          />
        )}
        header={
          (isWholeLog || isOutdated) && (
            <>
              {isWholeLog && <LogFilters choices={choices} onChange={setChoices} />}
              {isOutdated && <ServerQueryNotice query={query} />}
            </>
          )
        }
        placeholder={query.data ? emptyState : <ServerQueryPlaceholder query={query} />}
        footer={query.hasNextPage && <NextPageState query={query} />}
        onEndReached={() => loadNextPage(query)}
      />
      {sheetItem && <LogItemSheet {...sheetProps} item={sheetItem} />}
    </Screen>
  );
}
