import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { ProgressBar } from '../../components/basics/ProgressBar';
import { Columns } from '../../components/layout/Columns';
import { MetricCard } from '../../components/layout/MetricCard';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { Notice } from '../../components/states/Notice';
import type { LoanWithSummary } from '../../hooks/data/useLoanEntries';
import { useFormatters } from '../../hooks/useFormatters';

function InterestFigures({ loan }: { loan: LoanWithSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatMoney } = useFormatters();
  return (
    <>
      <Columns>
        <MetricCard
          icon="hourglass-outline"
          tone="warning"
          label={t('loans.interestDue')}
          value={formatAmount(loan.unpaidInterest)}
          caption={t('loans.interestDueCaption')}
        />
        <MetricCard
          icon="checkmark-circle-outline"
          tone="positive"
          label={t('loans.interestPaid')}
          value={formatAmount(loan.paidInterest)}
          caption={t('loans.interestPaidCaption')}
        />
      </Columns>
      {loan.accruedInterest > 0 && (
        <AppText variant="secondary">
          {t('loans.estimateNote', { amount: formatMoney(loan.accruedInterest) })}
        </AppText>
      )}
    </>
  );
}

export function LoanFigures({ loan }: { loan: LoanWithSummary }): ReactElement {
  const { principal, receivedAmount } = loan;
  const { t } = useTranslation();
  const { formatAmount, formatMoney, currencyLabel } = useFormatters();
  return (
    <>
      <SummaryCard
        label={t('loans.outstanding')}
        value={formatAmount(loan.outstandingPrincipal)}
        unit={currencyLabel}
        details={[
          { label: t('loans.principal'), value: formatAmount(principal) },
          { label: t('loans.repaid'), value: formatAmount(loan.repaidAmount) },
        ]}
      >
        <ProgressBar label={t('loans.repaid')} ratio={loan.repaidRatio} />
      </SummaryCard>
      {loan.outstandingPrincipal === 0 && <Notice tone="positive" message={t('loans.repaidNotice')} />}
      {receivedAmount > 0 && receivedAmount !== principal && (
        <Notice
          tone={receivedAmount > principal ? 'warning' : 'info'}
          message={t('loans.receivedDiffers', { amount: formatMoney(receivedAmount) })}
        />
      )}
      {(loan.ratePct > 0 || loan.paidInterest > 0) && <InterestFigures loan={loan} />}
    </>
  );
}
