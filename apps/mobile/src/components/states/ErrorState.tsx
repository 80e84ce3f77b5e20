import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/useErrorText';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
