import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueueActions, type QueueItem } from '../../hooks/data/useQueue';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { joinDetails } from '../lists/joinDetails';
import { useAction } from '../overlays/useAction';
import { useChangeSummary } from './useChangeSummary';

interface RejectionActionsProps {
  change: QueueItem;
  onDiscarded?: () => void;
}

/** Fix, Retry and Discard, for a change that is rejected or that waits for a rejected one. */
export function RejectionActions({ change, onDiscarded }: RejectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const summarizeChange = useChangeSummary();
  const { openEntryEditForm, openRecordForm } = useOpenRecord();
  const { retryChange, discardChange, getDependents } = useQueueActions();

  const openForm = (): void =>
    change.entity === 'entry'
      ? openEntryEditForm(change.record)
      : openRecordForm(change.entity, { id: change.record.id });

  const describeDiscard = (): string => {
    const dependentLines = getDependents(change.id)
      .map(summarizeChange)
      .map(({ title, subtitle, value }) => `• ${joinDetails([title, subtitle, value])}`);
    if (dependentLines.length === 0) return t('queue.discardMessage');
    return [t('queue.discardMessage'), '', t('queue.discardDependents'), ...dependentLines].join('\n');
  };

  const confirmDiscard = (): Promise<void> =>
    runAction({
      confirmation: {
        title: t('queue.discardTitle'),
        message: describeDiscard(),
        confirmLabel: t('queue.discard'),
        cancelLabel: t('queue.keep'),
        isDestructive: true,
      },
      run: () => discardChange(change.id),
      successMessage: t('queue.discarded'),
      onSuccess: onDiscarded,
    });

  return (
    <ButtonRow>
      {change.action !== 'delete' && <Button isCompact label={t('queue.fix')} onPress={openForm} />}
      {change.status === 'rejected' && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          onPress={() => runAction({ run: () => retryChange(change.id) })}
        />
      )}
      <Button isCompact variant="destructive" label={t('queue.discard')} onPress={confirmDiscard} />
    </ButtonRow>
  );
}
