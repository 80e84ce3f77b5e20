import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { ProgressBar } from '../../components/basics/ProgressBar';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { Notice } from '../../components/states/Notice';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import type { ExportProgress } from '../../csv/csvFile';
import type { ExportState } from '../../hooks/data/useCsvExport';
import { useSessionState } from '../../hooks/data/useSession';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormatters } from '../../hooks/useFormatters';

function Progress({ writtenCount, rowCount }: ExportProgress): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const written = formatNumber(writtenCount);
  if (rowCount === null)
    return <AppText variant="amount">{t('exportData.writtenRows', { written })}</AppText>;

  const label = t('exportData.writtenRowsOf', { written, total: formatNumber(rowCount) });
  return (
    <>
      <AppText variant="amount">{label}</AppText>
      <ProgressBar label={label} ratio={writtenCount / rowCount} />
    </>
  );
}

interface ExportFooterProps {
  state: ExportState;
  needsServer: boolean;
  onExport: () => void;
  onCancel: () => void;
}

export function ExportFooter({ state, needsServer, onExport, onCancel }: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const { isOnline } = useSyncStatus();
  const session = useSessionState();
  const isReplicaComplete = session.status === 'signed_in' && session.firstSync.isComplete;
  const lacksServer = needsServer && !isOnline;

  // An export of one page is over before its progress could be read.
  if (state.status === 'running' && state.writtenCount > 0 && state.writtenCount !== state.rowCount) {
    return (
      <ScreenFooter>
        <Progress {...state} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </ScreenFooter>
    );
  }

  return (
    <ScreenFooter>
      {lacksServer && <OfflineNotice />}
      {state.status === 'empty' && (
        <Notice tone="info" title={t('exportData.emptyTitle')} message={t('exportData.emptyMessage')} />
      )}
      {state.status === 'failed' && !lacksServer && (
        <Notice tone="negative" title={t('exportData.failed')} message={describeError(state.error)} />
      )}
      <Button
        icon="share-outline"
        label={t('exportData.export')}
        isLoading={state.status === 'running'}
        isDisabled={lacksServer || !isReplicaComplete}
        onPress={onExport}
      />
    </ScreenFooter>
  );
}
