import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricCard } from '../../components/layout/MetricCard';
import { ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { DivisionScreen } from '../../components/work/DivisionScreen';
import { useFormatters } from '../../hooks/useFormatters';
import { OPERATION_KINDS } from './operationKinds';

export function QuarryScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatQuantity } = useFormatters();
  return (
    <DivisionScreen
      division="quarry"
      operations={OPERATION_KINDS.map((kind) => ({
        kind,
        filterLabel: t(`quarry.operations.${kind}`),
        hint: t(`quarry.hints.${kind}`),
      }))}
      emptyMessage={t('quarry.emptyMessage')}
      renderOutputCard={({ producedTonnes, extractionTrips }) => (
        <MetricCard
          {...ENTRY_KIND_ICONS.extraction}
          label={t('quarry.extracted')}
          value={formatQuantity(producedTonnes, 't')}
          caption={formatCount(extractionTrips, 'trips')}
        />
      )}
    />
  );
}
