import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { SectionedList } from '../../components/lists/SectionedList';
import { useAction } from '../../components/overlays/useAction';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { useQueue, useQueueActions } from '../../hooks/data/useQueue';
import { useRefresh } from '../../hooks/data/useRefresh';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { QueueRow } from './QueueRow';

function UnreadableNotice({ storageKey }: { storageKey: string }): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useAction();
  const { discardUnreadableKey } = useQueueActions();

  const confirmDiscard = (): Promise<void> =>
    runAction({
      confirmation: {
        title: t('queue.discardTitle'),
        message: t('queue.discardMessage'),
        confirmLabel: t('queue.discard'),
        cancelLabel: t('queue.keep'),
        isDestructive: true,
      },
      run: () => discardUnreadableKey(storageKey),
    });

  return (
    <Notice tone="negative" title={t('queue.unreadableTitle')} message={t('queue.unreadableMessage')}>
      <Button isCompact variant="secondary" label={t('queue.discard')} onPress={confirmDiscard} />
    </Notice>
  );
}

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, unreadableKeys } = useQueue();
  const { isOnline, errorCode } = useSyncStatus();
  const { isRefreshing, refresh } = useRefresh();
  const pendingChanges = items.filter(({ status }) => status === 'pending');
  const rejectedChanges = items.filter(({ status }) => status !== 'pending');

  const notices = [
    ...(isOnline && errorCode !== null
      ? [<Notice key={errorCode} tone="warning" message={t(`errors.${errorCode}`)} />]
      : []),
    ...unreadableKeys.map((key) => <UnreadableNotice key={key} storageKey={key} />),
  ];

  return (
    <Screen title={t('queue.title')}>
      <SectionedList
        sections={[
          {
            key: 'rejected',
            title: t('queue.rejectedSection'),
            caption: t('queue.rejectedCaption'),
            items: rejectedChanges,
          },
          {
            key: 'pending',
            title: t('queue.pendingSection'),
            caption: t('queue.pendingCaption'),
            items: pendingChanges,
          },
        ]}
        getKey={({ id }) => id}
        renderRow={(change) => <QueueRow change={change} />}
        header={notices.length > 0 && notices}
        placeholder={
          unreadableKeys.length === 0 && (
            <EmptyState
              icon="cloud-done-outline"
              tone="positive"
              title={t('queue.emptyTitle')}
              message={t('queue.emptyMessage')}
            />
          )
        }
      />
      {pendingChanges.length > 0 && isOnline && (
        <ScreenFooter>
          <Button
            icon="cloud-upload-outline"
            label={t('queue.sendNow')}
            onPress={refresh}
            isLoading={isRefreshing}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
