import { useNavigation } from '@react-navigation/native';
import { ACCOUNT_TYPES, canViewFinances, sumBalances, summarizeDebts } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/layout/Columns';
import { MetricCard } from '../../components/layout/MetricCard';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { ENTITY_ICONS } from '../../components/records/appearance';
import { combineQueries, QueryContent } from '../../components/states/QueryContent';
import { SkeletonCard } from '../../components/states/Skeleton';
import { useAccounts, type AccountWithBalance } from '../../hooks/data/useAccounts';
import { useCustomers } from '../../hooks/data/useCustomers';
import { useSession } from '../../hooks/data/useSession';
import { useWorkers } from '../../hooks/data/useWorkers';
import { useFormatters } from '../../hooks/useFormatters';

const DEBT_CARDS = {
  customer: { labelKey: 'home.customersOwe', noun: 'customers', route: 'CustomerList' },
  worker: { labelKey: 'home.unpaidWages', noun: 'workers', route: 'WorkerList' },
} as const;

function CashCard({ accounts }: { accounts: AccountWithBalance[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, currencyLabel } = useFormatters();
  const balance = sumBalances(accounts);
  const details = ACCOUNT_TYPES.map((type) => ({
    label: t(`terms.accountTypes.${type}`),
    value: formatAmount(sumBalances(accounts.filter((account) => account.type === type))),
    onPress: () => navigation.navigate('AccountList', { type }),
  }));
  return (
    <SummaryCard
      label={t('home.cashAndBank')}
      value={formatAmount(balance)}
      tone={balance < 0 ? 'negative' : undefined}
      unit={currencyLabel}
      details={details}
    />
  );
}

function DebtCard({ entity, amounts }: { entity: keyof typeof DEBT_CARDS; amounts: number[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatCount } = useFormatters();
  const { labelKey, noun, route } = DEBT_CARDS[entity];
  const { owedAmount, owedCount, advanceAmount } = summarizeDebts(amounts);

  const describeDebts = (): string => {
    if (advanceAmount > 0) return t('home.advances', { amount: formatAmount(advanceAmount) });
    return owedCount > 0 ? formatCount(owedCount, noun) : t('enterprise.nothingOwed');
  };

  return (
    <MetricCard
      {...ENTITY_ICONS[entity]}
      label={t(labelKey)}
      value={formatAmount(owedAmount)}
      caption={describeDebts()}
      onPress={() => navigation.navigate(route)}
    />
  );
}

/** Cash, debts and unpaid wages. A member without Enterprise `view` sees the debts only. */
export function HomeFigures(): ReactElement {
  const hasFinances = canViewFinances(useSession().member);
  const query = combineQueries({ accounts: useAccounts(), customers: useCustomers(), workers: useWorkers() });

  const skeleton = (
    <>
      {hasFinances && <SkeletonCard />}
      <Columns>
        <SkeletonCard />
        {hasFinances && <SkeletonCard />}
      </Columns>
    </>
  );

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ accounts, customers, workers }) => (
        <>
          {hasFinances && <CashCard accounts={accounts} />}
          <Columns>
            <DebtCard entity="customer" amounts={customers.map(({ debt }) => debt)} />
            {hasFinances && (
              <DebtCard entity="worker" amounts={workers.map(({ wages }) => wages?.unpaidAmount ?? 0)} />
            )}
          </Columns>
        </>
      )}
    </QueryContent>
  );
}
