import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetricCard } from '../../components/layout/MetricCard';
import { ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { DivisionScreen } from '../../components/work/DivisionScreen';
import { useFormatters } from '../../hooks/useFormatters';

export function CrusherScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatQuantity } = useFormatters();
  return (
    <DivisionScreen
      division="crusher"
      operations={[
        {
          kind: 'production',
          filterLabel: t('terms.kinds.production'),
          hint: t('home.entryHints.production'),
        },
      ]}
      emptyMessage={t('crusher.emptyMessage')}
      renderOutputCard={({ producedTonnes, producedBags }) => (
        <MetricCard
          {...ENTRY_KIND_ICONS.production}
          label={t('crusher.produced')}
          value={formatQuantity(producedTonnes, 't')}
          caption={formatCount(producedBags, 'bags')}
        />
      )}
    />
  );
}
