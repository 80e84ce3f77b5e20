import { useNavigation } from '@react-navigation/native';
import {
  getMonth,
  hasRecordGrant,
  isRecordListed,
  sumBalances,
  summarizeDebts,
  type AccountType,
  type MonthlyReport,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/layout/Columns';
import { MetricCard } from '../../components/layout/MetricCard';
import { ACCOUNT_TYPE_ICONS, ENTITY_ICONS } from '../../components/records/appearance';
import { combineQueries, QueryContent } from '../../components/states/QueryContent';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useAccounts, type AccountWithBalance } from '../../hooks/data/useAccounts';
import { useTurnover } from '../../hooks/data/useCashBook';
import { useLoans, type LoanWithOutstanding } from '../../hooks/data/useLoans';
import { useMonthlyReport } from '../../hooks/data/useMonthlyReport';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';

/** A longer amount would break across the lines of a tile's caption. */
const MAX_CAPTION_AMOUNT_LENGTH = 14;

function AccountTile({
  type,
  allAccounts,
}: {
  type: AccountType;
  allAccounts: AccountWithBalance[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatSignedAmount } = useFormatters();
  const today = useToday();
  const canAddAccount = hasRecordGrant(useSession().member, 'account', 'create');
  const accounts = allAccounts.filter(
    (account) => account.type === type && isRecordListed(account, account.balance ?? 0),
  );
  const accountIds = accounts.map(({ id }) => id);
  const todayChange = useTurnover(accountIds, { fromDate: today, toDate: today }).data?.netAmount ?? 0;
  const balance = sumBalances(accounts);

  const describeAccounts = (): string => {
    if (accounts.length === 0) return t('accounts.emptyTitle');
    const amount = formatSignedAmount(todayChange);
    return todayChange !== 0 && amount.length <= MAX_CAPTION_AMOUNT_LENGTH
      ? t('enterprise.todayChange', { amount })
      : t('enterprise.accountCount', { count: accounts.length });
  };

  const openAccounts = (): void => {
    const [id, ...otherIds] = accountIds;
    if (id === undefined && canAddAccount) navigation.navigate('AccountForm', { type });
    else if (id !== undefined && otherIds.length === 0) navigation.navigate('AccountDetail', { id });
    else navigation.navigate('AccountList', { type });
  };

  return (
    <MetricCard
      {...ACCOUNT_TYPE_ICONS[type]}
      label={t(`terms.accountTypes.${type}`)}
      value={formatAmount(balance)}
      valueTone={balance < 0 ? 'negative' : undefined}
      caption={describeAccounts()}
      onPress={openAccounts}
    />
  );
}

function LoanTile({ loans }: { loans: LoanWithOutstanding[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { owedAmount, owedCount } = summarizeDebts(
    loans.map(({ outstandingPrincipal }) => outstandingPrincipal),
  );
  return (
    <MetricCard
      {...ENTITY_ICONS.loan}
      label={t('loans.title')}
      value={formatAmount(owedAmount)}
      caption={owedCount > 0 ? t('enterprise.loanCount', { count: owedCount }) : t('enterprise.nothingOwed')}
      onPress={() => navigation.navigate('LoanList')}
    />
  );
}

function ReportTile({ report }: { report: MonthlyReport }): ReactElement {
  const { profit } = report.totals;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSignedAmount } = useFormatters();
  return (
    <MetricCard
      icon="bar-chart-outline"
      tone="accentText"
      label={t('enterprise.monthlyReport')}
      value={formatSignedAmount(profit)}
      valueTone={profit < 0 ? 'negative' : undefined}
      caption={t(profit < 0 ? 'enterprise.loss' : 'enterprise.profit')}
      onPress={() => navigation.navigate('MonthlyReport')}
    />
  );
}

/** The cash desk, the bank, loans and this month's profit. Only for a member with Enterprise `view`. */
export function EnterpriseTiles(): ReactElement {
  const month = getMonth(useToday());
  const query = combineQueries({
    accounts: useAccounts(),
    loans: useLoans(),
    report: useMonthlyReport(month),
  });

  const skeletonRow = (
    <Columns>
      <SkeletonCard />
      <SkeletonCard />
    </Columns>
  );

  return (
    <QueryContent
      query={query}
      skeleton={
        <>
          {skeletonRow}
          {skeletonRow}
        </>
      }
    >
      {({ accounts, loans, report }) => (
        <>
          <Columns>
            <AccountTile type="cash" allAccounts={accounts} />
            <AccountTile type="bank" allAccounts={accounts} />
          </Columns>
          <Columns>
            <LoanTile loans={loans} />
            <ReportTile report={report} />
          </Columns>
        </>
      )}
    </QueryContent>
  );
}
