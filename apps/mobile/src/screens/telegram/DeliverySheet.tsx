import { useNavigation } from '@react-navigation/native';
import { isOwner } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { BottomSheet, type SheetProps } from '../../components/overlays/BottomSheet';
import { Notice } from '../../components/states/Notice';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { SkeletonRows } from '../../components/states/Skeleton';
import { useSession } from '../../hooks/data/useSession';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import type { ReportDelivery } from '../../hooks/data/useTelegram';
import { DeliveryLines, DeliverySummary } from './DeliveryResults';
import { isChatIdMissing, TelegramErrorNotice } from './TelegramErrorNotice';

interface DeliveryProps {
  delivery: ReportDelivery;
  /** How many of this phone's records the server's report would lack. */
  unreportedCount: number;
}

function DeliveryNotice({ delivery, unreportedCount }: DeliveryProps): ReactElement | null {
  const { t } = useTranslation();
  if (delivery.isSending)
    return <Notice tone="info" icon="paper-plane-outline" message={t('telegram.sending')} />;
  if (delivery.error) return <TelegramErrorNotice error={delivery.error} />;
  if (delivery.lines.length > 0) return <DeliverySummary lines={delivery.lines} />;
  return unreportedCount === 0 ? <Notice tone="positive" message={t('telegram.unsent.resolved')} /> : null;
}

function UnsentWarning({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('telegram.unsent.title', { count })}
      message={t('telegram.unsent.message')}
    />
  );
}

function SendButton({ delivery, unreportedCount }: DeliveryProps): ReactElement {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  const { lines, error, isSending, sendAllLines, resendRejectedLines } = delivery;

  const getAction = (): ButtonProps => {
    if (lines.some(({ ok }) => !ok))
      return { label: t('telegram.resendRejected'), onPress: resendRejectedLines };
    if (lines.length > 0)
      return { label: t('telegram.sendAgain'), variant: 'secondary', onPress: sendAllLines };
    if (error) return { label: t('common.retry'), onPress: sendAllLines };
    return { label: t(unreportedCount > 0 ? 'telegram.sendAnyway' : 'telegram.send'), onPress: sendAllLines };
  };

  return <Button {...getAction()} isLoading={isSending} isDisabled={!isOnline} />;
}

/** Follows a report from the warning about unsent entries to the result of each line. */
export function DeliverySheet({
  isOpen,
  onClose,
  ...deliveryProps
}: DeliveryProps & SheetProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { member } = useSession();
  const { isOnline } = useSyncStatus();
  const { lines, error, isSending } = deliveryProps.delivery;

  const hasLines = lines.length > 0;
  const hasRejectedLines = lines.some(({ ok }) => !ok);
  const isWarningShown = deliveryProps.unreportedCount > 0 && !isSending && !hasRejectedLines;
  const mustSetChatId = isOwner(member) && isChatIdMissing(error);
  const canCheckChatId = isOwner(member) && hasLines && lines.every(({ ok }) => !ok);

  const openScreen = (name: 'Queue' | 'TelegramSettings'): void => {
    onClose();
    navigate(name);
  };

  const footer = mustSetChatId ? (
    <Button label={t('telegram.setUp')} onPress={() => openScreen('TelegramSettings')} />
  ) : (
    <ButtonRow>
      {isWarningShown && !hasLines && (
        <Button variant="secondary" label={t('queue.title')} onPress={() => openScreen('Queue')} />
      )}
      {canCheckChatId && (
        <Button
          variant="secondary"
          label={t('more.settings')}
          onPress={() => openScreen('TelegramSettings')}
        />
      )}
      <SendButton {...deliveryProps} />
      {hasLines && !hasRejectedLines && <Button label={t('common.done')} onPress={onClose} />}
    </ButtonRow>
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t('telegram.deliveryTitle')} footer={footer}>
      {!isOnline && <OfflineNotice />}
      <DeliveryNotice {...deliveryProps} />
      {isWarningShown && <UnsentWarning count={deliveryProps.unreportedCount} />}
      {isSending && !hasLines ? <SkeletonRows rowCount={3} /> : <DeliveryLines lines={lines} />}
    </BottomSheet>
  );
}
