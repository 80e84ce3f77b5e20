import { useNavigation } from '@react-navigation/native';
import { hasGrant, isDateClosed } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { ClosedPeriodNotice } from '../../components/entries/ClosedPeriodNotice';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useAction } from '../../components/overlays/useAction';
import { useSameDayPaymentAmount } from '../../hooks/data/useCustomerSales';
import type { ListedEntry } from '../../hooks/data/useEntries';
import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';

/** Edit and Delete where permitted, or the lock of a closed period. */
export function EntryDetailFooter({ entry }: { entry: ListedEntry }): ReactElement | null {
  const { id, division, date } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useSession();
  const { openEntryEditForm } = useOpenRecord();
  const { runAction } = useAction();
  const saveWrites = useSaveWrites();
  const closedPeriodIds = useClosedPeriodIds();
  const { formatMoney } = useFormatters();
  const { data: paymentAmount, isLoading } = useSameDayPaymentAmount(entry);
  const canEdit = hasGrant(member, division, 'edit');
  const canDelete = hasGrant(member, division, 'delete');

  const describeDelete = (): string => {
    const message = t('entries.deleteMessage');
    if (!paymentAmount) return message;
    return `${message}\n\n${t('sales.sameDayPayment.beforeDelete', { amount: formatMoney(paymentAmount) })}`;
  };

  const confirmDelete = (): Promise<void> =>
    runAction({
      confirmation: {
        title: t('entries.deleteTitle'),
        message: describeDelete(),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      run: () => saveWrites([{ entity: 'entry', action: 'delete', id }]),
      successMessage: t('common.deleted'),
      onSuccess: navigation.goBack,
    });

  // A rejected entry has Fix, Retry and Discard in its notice instead.
  if (entry.deleted || entry.rejection) return null;
  if (isDateClosed(closedPeriodIds, division, date)) {
    return (
      <ScreenFooter>
        <ClosedPeriodNotice division={division} date={date} message={t('entries.lockedMessage')} />
      </ScreenFooter>
    );
  }
  // Until the payments are read, the Delete dialog would leave out its warning.
  if (isLoading || (!canEdit && !canDelete)) return null;
  return (
    <ScreenFooter>
      <ButtonRow>
        {canDelete && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={confirmDelete}
          />
        )}
        {canEdit && (
          <Button icon="create-outline" label={t('common.edit')} onPress={() => openEntryEditForm(entry)} />
        )}
      </ButtonRow>
    </ScreenFooter>
  );
}
