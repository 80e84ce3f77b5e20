import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Explains why an action that needs the server is disabled. */
export function OfflineNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="warning" icon="cloud-offline-outline" message={t('common.needsConnection')} />;
}
