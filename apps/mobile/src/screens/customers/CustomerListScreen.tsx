import { canViewFinances, summarizeDebts } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../components/basics/Chip';
import { Columns } from '../../components/layout/Columns';
import { MetricCard } from '../../components/layout/MetricCard';
import { Screen } from '../../components/layout/Screen';
import type { ListSection } from '../../components/lists/SectionedList';
import { ENTITY_ICONS } from '../../components/records/appearance';
import { RecordList } from '../../components/records/RecordList';
import { combineQueries } from '../../components/states/QueryContent';
import { useDebtStarts } from '../../hooks/data/useCustomerDebts';
import { useCustomers, type CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import {
  BALANCE_FILTERS,
  CUSTOMER_ORDERS,
  getCustomerSearchText,
  matchesBalanceFilter,
  sortCustomers,
  type BalanceFilter,
  type CustomerOrder,
} from './customerListing';
import { CustomerOrderButton } from './CustomerOrderButton';
import { CustomerRow } from './CustomerRow';

function DebtTotals({ customers }: { customers: CustomerWithDebt[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { owedAmount, advanceAmount } = summarizeDebts(customers.map(({ debt }) => debt));
  return (
    <Columns>
      <MetricCard
        {...ENTITY_ICONS.customer}
        label={t('customers.totalDebt')}
        value={formatAmount(owedAmount)}
      />
      <MetricCard
        icon="arrow-down"
        tone="positive"
        label={t('customers.balances.advances')}
        value={formatAmount(advanceAmount)}
      />
    </Columns>
  );
}

export function CustomerListScreen(): ReactElement {
  const { t } = useTranslation();
  const hasEveryEntry = canViewFinances(useSession().member);
  const [chosenOrder, setChosenOrder] = useState<CustomerOrder>('debt');
  const [filter, setFilter] = useState<BalanceFilter>('all');
  const orders = CUSTOMER_ORDERS.filter((option) => hasEveryEntry || option !== 'longestUnpaid');
  const order = orders.includes(chosenOrder) ? chosenOrder : 'debt';
  const query = combineQueries({
    customers: useCustomers(),
    debtStarts: useDebtStarts(order === 'longestUnpaid'),
  });
  const debtStarts = query.data?.debtStarts ?? {};

  const buildSections = (customers: CustomerWithDebt[]): ListSection<CustomerWithDebt>[] => {
    const matches = customers.filter((customer) => matchesBalanceFilter(customer, filter));
    return [{ key: 'customers', items: sortCustomers(matches, order, debtStarts) }];
  };

  const filterChips = (
    <ChipScroller>
      {BALANCE_FILTERS.map((option) => (
        <Chip
          key={option}
          label={t(`customers.balances.${option}`)}
          isSelected={option === filter}
          onPress={() => setFilter(option)}
        />
      ))}
    </ChipScroller>
  );

  const isEmpty = query.data?.customers.length === 0;
  return (
    <Screen
      title={t('customers.title')}
      subtitle={isEmpty ? undefined : t(`customers.orders.${order}`)}
      actions={!isEmpty && <CustomerOrderButton orders={orders} value={order} onChange={setChosenOrder} />}
    >
      <RecordList
        entity="customer"
        query={{ ...query, data: query.data?.customers }}
        emptyTitle={t('customers.emptyTitle')}
        emptyMessage={t('customers.emptyMessage')}
        search={{ label: t('customers.search'), getText: getCustomerSearchText }}
        filters={filterChips}
        onClearFilters={() => setFilter('all')}
        buildSections={buildSections}
        getBalance={({ debt }) => debt}
        renderSummary={(customers) => <DebtTotals customers={customers} />}
        renderRow={(customer) => <CustomerRow customer={customer} debtStart={debtStarts[customer.id]} />}
      />
    </Screen>
  );
}
