import {
  OUTPUT_AND_SALES_LEDGERS,
  sumOutputAndSales,
  type Division,
  type OutputAndSales,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMonthlyTotals } from '../../hooks/data/useMonthlyTotals';
import { useFormatters } from '../../hooks/useFormatters';
import { Columns } from '../layout/Columns';
import { MetricCard } from '../layout/MetricCard';
import { ENTRY_KIND_ICONS } from '../records/appearance';
import { QueryContent } from '../states/QueryContent';
import { SkeletonCard } from '../states/Skeleton';

export interface DivisionTotalsProps {
  division: Division;
  month: string;
  renderOutputCard: (totals: OutputAndSales) => ReactElement;
}

/** A month's output and sales. They are whole for anyone who may view the division, who has all its entries. */
export function DivisionTotals({ division, month, renderOutputCard }: DivisionTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatQuantity } = useFormatters();
  const query = useMonthlyTotals({ ledgers: OUTPUT_AND_SALES_LEDGERS, months: [month] });

  const renderCards = (totals: OutputAndSales): ReactElement => (
    <Columns>
      {renderOutputCard(totals)}
      <MetricCard
        {...ENTRY_KIND_ICONS.sale}
        label={t('sales.sold')}
        value={formatAmount(totals.salesAmount)}
        caption={formatQuantity(totals.soldTonnes, 't')}
      />
    </Columns>
  );

  const skeleton = (
    <Columns>
      <SkeletonCard />
      <SkeletonCard />
    </Columns>
  );

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {(monthlyTotals) => renderCards(sumOutputAndSales(monthlyTotals, division))}
    </QueryContent>
  );
}
