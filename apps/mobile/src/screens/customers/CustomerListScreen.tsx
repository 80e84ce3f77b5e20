import { summarizeDebts } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/layout/Columns';
import { MetricCard } from '../../components/layout/MetricCard';
import { Screen } from '../../components/layout/Screen';
import { ENTITY_ICONS } from '../../components/records/appearance';
import { RecordList } from '../../components/records/RecordList';
import { useCustomers, type CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useFormatters } from '../../hooks/useFormatters';
import { CustomerRow } from './CustomerRow';

function DebtTotals({ customers }: { customers: CustomerWithDebt[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { owedAmount, advanceAmount } = summarizeDebts(customers.map(({ debt }) => debt));
  return (
    <Columns>
      <MetricCard
        {...ENTITY_ICONS.customer}
        label={t('home.customersOwe')}
        value={formatAmount(owedAmount)}
      />
      <MetricCard
        icon="arrow-down"
        tone="positive"
        label={t('customers.advances')}
        value={formatAmount(advanceAmount)}
      />
    </Columns>
  );
}

export function CustomerListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('customers.title')}>
      <RecordList
        entity="customer"
        query={useCustomers()}
        emptyTitle={t('customers.emptyTitle')}
        emptyMessage={t('customers.emptyMessage')}
        search={{ label: t('customers.search'), getText: ({ name }) => name }}
        getBalance={({ debt }) => debt}
        renderSummary={(customers) => <DebtTotals customers={customers} />}
        renderRow={(customer) => <CustomerRow customer={customer} />}
      />
    </Screen>
  );
}
