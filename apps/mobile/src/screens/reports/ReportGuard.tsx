import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FinanceGuard } from '../enterprise/FinanceGuard';

/** The layout of every report screen. Without Enterprise `view`, their figures would be partial. */
export function ReportGuard({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return <FinanceGuard title={t('reports.title')}>{children}</FinanceGuard>;
}
