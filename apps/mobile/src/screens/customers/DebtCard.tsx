import { DEBT_AGE_BUCKETS, type DebtAge } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../components/layout/SummaryCard';
import { useFormatters } from '../../hooks/useFormatters';

interface DebtCardProps {
  debt: number;
  /** Missing when nothing is owed, and for a member who does not receive every entry. */
  debtAge: DebtAge | null | undefined;
}

export function DebtCard({ debt, debtAge }: DebtCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, currencyLabel } = useFormatters();
  const figure = { value: formatAmount(Math.abs(debt)), unit: currencyLabel };
  if (debt < 0) return <SummaryCard {...figure} label={t('terms.advance')} tone="positive" />;
  if (debt === 0) return <SummaryCard {...figure} label={t('customers.noDebt')} />;

  const details = debtAge
    ? DEBT_AGE_BUCKETS.map((bucket) => ({
        label: t(`customers.ages.${bucket}`),
        value: formatAmount(debtAge.amounts[bucket]),
      }))
    : [];
  return <SummaryCard {...figure} label={t('customers.owesYou')} details={details} />;
}
