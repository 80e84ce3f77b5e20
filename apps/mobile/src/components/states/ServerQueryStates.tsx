import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useErrorText } from '../../hooks/useErrorText';
import { Button } from '../basics/Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';
import { QueryContent, type QueryState } from './QueryContent';

/** Stands in for data that only the server has: says that the phone is offline, or shows the error or a skeleton. */
export function ServerQueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  if (isOnline) return <QueryContent query={query}>{() => null}</QueryContent>;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('queue.offline')}
      message={t('common.needsConnection')}
    />
  );
}

/** Says why the server data that is already on screen cannot be brought up to date. */
export function ServerQueryNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { describeError } = useErrorText();
  if (query.data === undefined) return null;
  if (!isOnline) return <OfflineNotice />;
  if (!query.error) return null;
  return (
    <Notice tone="warning" message={describeError(query.error)}>
      <Button isCompact variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    </Notice>
  );
}
