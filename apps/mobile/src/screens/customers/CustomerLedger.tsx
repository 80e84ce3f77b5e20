import { canViewFinances, type EntryKind } from '@toshdaftar/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/basics/SegmentedControl';
import { EntryList } from '../../components/entries/EntryList';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { OtherDivisionsRow } from '../../components/records/OtherDivisionsRow';
import { EmptyState, NoMatchState } from '../../components/states/EmptyState';
import type { CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useLedgerEntries } from '../../hooks/data/useLedgerEntries';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { CustomerEntryRow } from './CustomerEntryRow';

const FILTERS = ['all', 'sales', 'payments'] as const;
type Filter = (typeof FILTERS)[number];

const FILTER_KINDS: Record<Filter, EntryKind[] | undefined> = {
  all: undefined,
  sales: ['sale'],
  payments: ['payment_in', 'refund'],
};

interface CustomerLedgerProps {
  customer: CustomerWithDebt;
  /** Cards that scroll with the entries. */
  header: ReactNode;
}

/** The entries behind a customer's debt, newest first, down to the opening debt. */
export function CustomerLedger({ customer, header }: CustomerLedgerProps): ReactElement {
  const { id, openingDebt, isCounted, deleted } = customer;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const hasEveryEntry = canViewFinances(useSession().member);
  const [filter, setFilter] = useState<Filter>('all');
  const query = useLedgerEntries({ ledger: 'customer', subjectId: id, kinds: FILTER_KINDS[filter] });
  const isFiltered = filter !== 'all';
  const hasNoEntries = !isFiltered && query.data?.length === 0;

  const openingDebtRow = !isFiltered && openingDebt !== 0 && (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        tone="textSecondary"
        title={t(openingDebt < 0 ? 'customers.openingAdvance' : 'customers.openingDebt')}
        lineCount={2}
        value={formatAmount(Math.abs(openingDebt))}
        valueTone={openingDebt < 0 ? 'positive' : undefined}
        isValueExcluded={!isCounted || deleted}
      />
    </RowGroup>
  );

  return (
    <EntryList
      query={query}
      grouping="month"
      getCaption={hasEveryEntry ? () => t('customers.debtAfterEach') : undefined}
      renderRow={(entry) => <CustomerEntryRow entry={entry} openingDebt={openingDebt} />}
      header={
        <>
          {header}
          <OtherDivisionsRow ledger="customer" subjectId={id} formatTotal={formatAmount} />
          {hasNoEntries ? (
            openingDebtRow
          ) : (
            <SegmentedControl
              label={t('customers.filterLabel')}
              options={FILTERS.map((value) => ({ value, label: t(`customers.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
      emptyState={
        isFiltered ? (
          <NoMatchState onClear={() => setFilter('all')} />
        ) : (
          !deleted && (
            <EmptyState
              icon="receipt-outline"
              title={t(hasEveryEntry ? 'customers.noEntriesTitle' : 'customers.noVisibleEntriesTitle')}
              message={t('customers.noEntriesMessage')}
            />
          )
        )
      }
      footer={!hasNoEntries && openingDebtRow}
    />
  );
}
