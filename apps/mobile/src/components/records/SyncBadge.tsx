import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../basics/Badge';

export function SyncBadge({ status }: { status: 'pending' | 'rejected' }): ReactElement {
  const { t } = useTranslation();
  return status === 'pending' ? (
    <Badge icon="time-outline" tone="warning" label={t('queue.pending')} />
  ) : (
    <Badge icon="alert-circle-outline" tone="negative" label={t('queue.rejected')} />
  );
}
