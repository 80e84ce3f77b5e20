import { sumMoney } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/basics/Badge';
import { Screen } from '../../components/layout/Screen';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { joinDetails } from '../../components/lists/joinDetails';
import { ENTITY_ICONS } from '../../components/records/appearance';
import { RecordList } from '../../components/records/RecordList';
import { RecordRow } from '../../components/records/RecordRow';
import { useLoans, type LoanWithOutstanding } from '../../hooks/data/useLoans';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { FinanceGuard } from '../enterprise/FinanceGuard';

/** A rejected loan also has nothing outstanding, but only because it counts in no total. */
function isRepaid(loan: LoanWithOutstanding): boolean {
  return loan.isCounted && loan.outstandingPrincipal === 0;
}

function LoanRow({ loan }: { loan: LoanWithOutstanding }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatNumber, formatDate } = useFormatters();
  const { openDetail } = useOpenRecord();

  const figures = isRepaid(loan)
    ? {
        caption: formatAmount(loan.principal),
        badge: <Badge icon="checkmark" tone="positive" label={t('loans.repaidBadge')} />,
      }
    : {
        value: formatAmount(loan.isCounted ? loan.outstandingPrincipal : loan.principal),
        caption: t('loans.ofPrincipal', { amount: formatAmount(loan.principal) }),
      };

  return (
    <RecordRow
      record={loan}
      icon={ENTITY_ICONS.loan.icon}
      tone={loan.active ? ENTITY_ICONS.loan.tone : 'textSecondary'}
      title={loan.lender}
      subtitle={joinDetails([
        !loan.active && t('records.inactive'),
        `${formatNumber(loan.ratePct)}%`,
        formatDate(loan.startDate),
      ])}
      lineCount={2}
      {...figures}
      onPress={() => openDetail('loan', loan.id)}
    />
  );
}

export function LoanListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, currencyLabel } = useFormatters();
  return (
    <FinanceGuard title={t('loans.title')}>
      <Screen title={t('loans.title')}>
        <RecordList
          entity="loan"
          query={useLoans()}
          emptyTitle={t('loans.emptyTitle')}
          emptyMessage={t('loans.emptyMessage')}
          getBalance={({ outstandingPrincipal }) => outstandingPrincipal}
          renderSummary={(loans) => (
            <SummaryCard
              label={t('loans.totalOutstanding')}
              value={formatAmount(sumMoney(loans.map(({ outstandingPrincipal }) => outstandingPrincipal)))}
              unit={currencyLabel}
            />
          )}
          buildSections={(loans) => [
            { key: 'outstanding', items: loans.filter((loan) => !isRepaid(loan)) },
            { key: 'repaid', title: t('loans.repaidLoans'), items: loans.filter(isRepaid) },
          ]}
          renderRow={(loan) => <LoanRow loan={loan} />}
        />
      </Screen>
    </FinanceGuard>
  );
}
