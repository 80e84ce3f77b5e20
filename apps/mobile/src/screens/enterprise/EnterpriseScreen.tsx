import { getMonth } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { EntryList } from '../../components/entries/EntryList';
import { FloatingButton } from '../../components/layout/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { useLedgerEntries } from '../../hooks/data/useLedgerEntries';
import { useMonthlyReport } from '../../hooks/data/useMonthlyReport';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { ExpenseBars } from '../reports/ExpenseBars';
import { EnterpriseTiles } from './EnterpriseTiles';
import { MoneyEntrySheet, usePermittedActions, type MoneyAction } from './MoneyEntrySheet';
import { TransferButton } from './TransferButton';

const TOP_CATEGORY_COUNT = 3;

const ENTERPRISE_ACTIONS: readonly MoneyAction[] = [
  'transfer',
  'otherIncome',
  'expense',
  'wagePayment',
  'refund',
  'ownerContribution',
  'ownerWithdrawal',
];

/** The tiles above it show the loading and error states of the same report. */
function MonthExpenses({ month }: { month: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const report = useMonthlyReport(month).data;
  if (!report || report.expensesByCategory.length === 0) return null;
  const categoryCount = report.expensesByCategory.length;

  return (
    <>
      <SectionHeader title={t('enterprise.expenses')} caption={formatAmount(report.totals.expenses)} />
      <ExpenseBars report={report} maxCount={isExpanded ? undefined : TOP_CATEGORY_COUNT} />
      {categoryCount > TOP_CATEGORY_COUNT && (
        <Button
          isCompact
          variant="link"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded ? t('enterprise.fewerCategories') : t('enterprise.allCategories', { categoryCount })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

/** Where the money is, and every division's entries that moved it. */
export function EnterpriseScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
  const month = getMonth(useToday());
  const entriesQuery = useLedgerEntries({ ledger: 'account' });
  const actions = usePermittedActions(ENTERPRISE_ACTIONS);
  const addEntry = actions.length > 0 ? openSheet : undefined;

  return (
    <Screen
      title={t('terms.divisions.enterprise')}
      subtitle={formatMonth(month)}
      actions={<TransferButton />}
    >
      <EntryList
        query={entriesQuery}
        grouping="day"
        header={
          <>
            <EnterpriseTiles />
            <MonthExpenses month={month} />
          </>
        }
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={t('enterprise.emptyTitle')}
            message={t('enterprise.emptyMessage')}
            onAdd={addEntry}
          />
        }
      />
      {addEntry && <FloatingButton label={t('home.newEntry')} onPress={addEntry} />}
      <MoneyEntrySheet {...sheetProps} title={t('home.newEntry')} actions={actions} division="enterprise" />
    </Screen>
  );
}
