import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/states/EmptyState';
import { SkeletonCard, SkeletonRows } from '../../components/states/Skeleton';

export function ReportSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonRows rowCount={3} />
    </>
  );
}

export function EmptyReport(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="bar-chart-outline"
      title={t('reports.emptyTitle')}
      message={t('reports.emptyMessage')}
    />
  );
}

export function EmptyFigure(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('reports.emptyTitle')}
      message={t('reports.emptyFigureMessage')}
    />
  );
}
