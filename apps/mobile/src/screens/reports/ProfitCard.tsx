import { useNavigation } from '@react-navigation/native';
import type { Ledger, ProfitReport } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard, type SummaryDetail } from '../../components/layout/SummaryCard';
import { useFormatters } from '../../hooks/useFormatters';

export function ProfitCard({ report }: { report: ProfitReport }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatAmount, currencyLabel } = useFormatters();
  const { month, division, totals } = report;
  const isLoss = totals.profit < 0;

  const buildLedgerDetail = (title: string, ledger: Ledger, amount: number): SummaryDetail => ({
    label: title,
    value: formatAmount(amount),
    onPress: () => navigate('ReportEntries', { title, month, division, ledger }),
  });

  return (
    <SummaryCard
      label={t(isLoss ? 'reports.loss' : 'reports.figures.profit')}
      value={formatAmount(totals.profit)}
      unit={currencyLabel}
      tone={isLoss ? 'negative' : undefined}
      details={[
        buildLedgerDetail(t('reports.figures.income'), 'income', totals.income),
        buildLedgerDetail(t('reports.figures.expenses'), 'expense', totals.expenses),
        {
          label: t('reports.figures.wages'),
          value: formatAmount(totals.wages),
          onPress: () => navigate('ReportWages', { month, division }),
        },
      ]}
    />
  );
}
