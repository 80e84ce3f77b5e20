import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueue, type SyncState } from '../../hooks/data/useQueue';
import { useErrorText } from '../../hooks/useErrorText';
import { Notice } from '../states/Notice';
import { RejectionActions } from './RejectionActions';

/** Tells a detail screen's reader that its record is rejected, deleted, deactivated or pending. */
export function RecordNotices({
  record,
}: {
  record: SyncState<unknown> & { deleted: boolean; active?: boolean };
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeFailure } = useErrorText();
  const change = useQueue().items.find(({ id }) => id === record.changeId);

  if (record.rejection && change) {
    return (
      <Notice
        tone="negative"
        title={t(record.isCounted ? 'queue.rejectedChange' : 'queue.rejectedCreate')}
        message={describeFailure(record.rejection)}
      >
        <RejectionActions
          change={change}
          onDiscarded={change.action === 'create' ? navigation.goBack : undefined}
        />
      </Notice>
    );
  }
  if (record.deleted)
    return <Notice tone="warning" icon="trash-outline" message={t('records.deletedNotice')} />;
  if (record.active === false)
    return <Notice tone="info" icon="eye-off-outline" message={t('records.inactiveNotice')} />;
  if (record.syncStatus === 'pending')
    return <Notice tone="warning" icon="time-outline" message={t('queue.pendingNotice')} />;
  return null;
}
