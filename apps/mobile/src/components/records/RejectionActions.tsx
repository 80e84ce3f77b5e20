import { hasGrant, hasRecordGrant, type Member } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntry } from '../../hooks/data/useEntries';
import { useQueueActions, type QueueItem } from '../../hooks/data/useQueue';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/data/useSession';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { Stack } from '../layout/Stack';
import { joinDetails } from '../lists/joinDetails';
import { useAction } from '../overlays/useAction';
import { useChangeSummary } from './useChangeSummary';

/** The codes and reasons of refusals that the owner can lift, after which the unchanged entry is accepted. */
const OWNER_RESOLVABLE_CAUSES = [
  'permission_denied',
  'period_closed',
  'price_limit',
  'division_disabled',
] as const;

interface RejectionActionsProps {
  change: QueueItem;
  onDiscarded?: () => void;
}

/** Returns `false` if the form of `change` would refuse any values. */
function canFixChange(change: QueueItem, member: Member): boolean {
  if (change.action === 'delete' || change.rejection?.code === 'record_deleted') return false;
  // A form cannot move an entry to another division.
  if (change.entity === 'entry' && change.rejection?.reason === 'division_disabled') return false;
  const grant = change.action === 'create' ? 'create' : 'edit';
  return change.entity === 'entry'
    ? hasGrant(member, change.record.division, grant)
    : hasRecordGrant(member, change.entity, grant);
}

/** Fix, Retry and Discard, for a change that is rejected or that waits for a rejected one. */
export function RejectionActions({ change, onDiscarded }: RejectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const { runAction } = useAction();
  const summarizeChange = useChangeSummary();
  const { openEntryEditForm, openRecordForm } = useOpenRecord();
  const { retryChange, discardChange, getDependents } = useQueueActions();
  const resolvableCause = OWNER_RESOLVABLE_CAUSES.find(
    (cause) => cause === change.rejection?.code || cause === change.rejection?.reason,
  );
  const { formatMoney } = useFormatters();
  const { data: partPayment } = useEntry(change.partPaymentId);

  const openForm = (): void =>
    change.entity === 'entry'
      ? openEntryEditForm(change.record)
      : openRecordForm(change.entity, { id: change.record.id });

  const describeDiscard = (): string => {
    const paymentLines =
      partPayment && !partPayment.deleted
        ? ['', t('queue.discardKeepsPayment', { amount: formatMoney(partPayment.amount) })]
        : [];
    const dependentLines = getDependents(change.id)
      .map(summarizeChange)
      .map(({ title, subtitle, value }) => `• ${joinDetails([title, subtitle, value])}`);
    const dependentsHeading = dependentLines.length > 0 ? ['', t('queue.discardDependents')] : [];
    return [t('queue.discardMessage'), ...paymentLines, ...dependentsHeading, ...dependentLines].join('\n');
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
    <Stack gap="sm">
      {resolvableCause && (
        <AppText variant="secondary" tone="textPrimary">
          {t(`queue.retryHints.${resolvableCause}`)}
        </AppText>
      )}
      <ButtonRow>
        {canFixChange(change, member) && <Button isCompact label={t('queue.fix')} onPress={openForm} />}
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
    </Stack>
  );
}
