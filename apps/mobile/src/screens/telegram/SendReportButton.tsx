import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/basics/Button';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useReportDelivery, useUnreportedCount } from '../../hooks/data/useTelegram';
import { useSheet } from '../../hooks/useSheet';
import { DeliverySheet } from './DeliverySheet';

/** Sends the report of `month` at once, unless there is a warning or an earlier result to show first. */
export function SendReportButton({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { openSheet, sheetProps } = useSheet();
  const delivery = useReportDelivery(month);
  const unreportedCount = useUnreportedCount(month);
  const rejectedCount = delivery.lines.filter(({ ok }) => !ok).length;

  const startDelivery = (): void => {
    openSheet();
    if (unreportedCount === 0 && delivery.lines.length === 0) delivery.sendAllLines();
  };

  const appearance: Omit<ButtonProps, 'onPress'> =
    rejectedCount > 0
      ? {
          variant: 'destructive',
          icon: 'alert-circle-outline',
          label: t('telegram.rejectedCount', { count: rejectedCount }),
        }
      : { icon: 'paper-plane-outline', label: t('telegram.sendReport') };

  return (
    <>
      <Button {...appearance} isLoading={delivery.isSending} isDisabled={!isOnline} onPress={startDelivery} />
      <DeliverySheet {...sheetProps} delivery={delivery} unreportedCount={unreportedCount} />
    </>
  );
}
