import { getMonth, getMonthRange, groupBy } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../components/basics/Chip';
import { HeaderButton } from '../../components/basics/IconButton';
import { EntryList } from '../../components/entries/EntryList';
import { Screen } from '../../components/layout/Screen';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { DetailRow } from '../../components/lists/DetailRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { RowGroup } from '../../components/lists/RowGroup';
import { DateSheet } from '../../components/pickers/DateSheet';
import { RecordMenu } from '../../components/records/RecordMenu';
import { RecordNotices } from '../../components/records/RecordNotices';
import { EmptyState, NoMatchState } from '../../components/states/EmptyState';
import { QueryScreen } from '../../components/states/QueryScreen';
import { useAccount, type AccountWithBalance } from '../../hooks/data/useAccounts';
import { useCashBook, useTurnover, type CashBookEntry } from '../../hooks/data/useCashBook';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import type { ScreenProps } from '../../navigation/types';
import { FinanceGuard } from '../enterprise/FinanceGuard';
import { AccountFooter } from './AccountFooter';
import { CashBookRow, DayTotals } from './CashBookRow';

function BalanceCard({
  account,
  month,
}: {
  account: AccountWithBalance;
  month: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount, formatMonthName, currencyLabel } = useFormatters();
  const turnover = useTurnover([account.id], getMonthRange(month)).data;
  if (account.balance === null) return null;

  const monthName = formatMonthName(month);
  const details = turnover && [
    { label: joinDetails([t('accounts.dayIn'), monthName]), value: formatSignedAmount(turnover.inAmount) },
    { label: joinDetails([t('accounts.dayOut'), monthName]), value: formatSignedAmount(-turnover.outAmount) },
  ];
  return (
    <SummaryCard
      label={t('accounts.balance')}
      value={formatAmount(account.balance)}
      unit={currencyLabel}
      tone={account.balance < 0 ? 'negative' : undefined}
      details={details}
    />
  );
}

interface CashBookProps {
  account: AccountWithBalance;
  /** The latest date to list. Without it the list starts from the newest entry. */
  toDate: string | undefined;
  onClearDate: () => void;
}

function CashBook({ account, toDate, onClearDate }: CashBookProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const today = useToday();
  const openingBalance = account.isCounted ? (account.openingBalance ?? 0) : 0;
  const entriesQuery = useCashBook({ accountId: account.id, openingBalance, toDate });
  const entriesByDate = groupBy(entriesQuery.data ?? [], ({ date }) => date);
  const findTopEntry = (date: string): CashBookEntry | undefined => entriesByDate.get(date)?.[0];

  const describeClosing = (date: string): string | undefined => {
    const day = findTopEntry(date)?.day;
    return day && t('accounts.dayClosing', { amount: formatAmount(day.closingBalance) });
  };

  const renderRow = (entry: CashBookEntry): ReactElement => (
    <>
      {entry === findTopEntry(entry.date) && <DayTotals day={entry.day} />}
      <CashBookRow entry={entry} />
    </>
  );

  const header = (
    <>
      <RecordNotices record={account} />
      <BalanceCard account={account} month={getMonth(toDate ?? today)} />
      {toDate !== undefined && (
        <ChipGroup>
          <Chip
            role="button"
            isSelected
            icon="close"
            label={t('accounts.upToDate', { date: formatDate(toDate) })}
            onPress={onClearDate}
          />
        </ChipGroup>
      )}
    </>
  );

  const emptyState =
    toDate === undefined ? (
      <EmptyState
        icon="book-outline"
        title={t('accounts.noEntriesTitle')}
        message={t('accounts.noEntriesMessage')}
      />
    ) : (
      <NoMatchState onClear={onClearDate} />
    );

  return (
    <EntryList
      query={entriesQuery}
      grouping="day"
      getCaption={describeClosing}
      renderRow={renderRow}
      header={header}
      emptyState={emptyState}
      footer={
        <RowGroup>
          <DetailRow label={t('accounts.openingBalance')} value={formatAmount(openingBalance)} />
        </RowGroup>
      }
    />
  );
}

interface AccountDetailProps {
  account: AccountWithBalance;
  initialToDate: string | undefined;
}

function AccountDetail({ account, initialToDate }: AccountDetailProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheet();
  const today = useToday();
  const [toDate, setToDate] = useState(initialToDate);

  return (
    <Screen
      title={account.name}
      subtitle={t(`accounts.bookNames.${account.type}`)}
      actions={
        <>
          <HeaderButton icon="calendar-outline" label={t('accounts.goToDate')} onPress={openSheet} />
          <RecordMenu entity="account" record={account} name={account.name} />
        </>
      }
    >
      {/* The key scrolls the list back to its top when the date changes. */}
      <CashBook key={toDate} account={account} toDate={toDate} onClearDate={() => setToDate(undefined)} />
      {account.isCounted && !account.deleted && <AccountFooter accountId={account.id} />}
      <DateSheet
        {...sheetProps}
        title={t('accounts.goToDate')}
        value={toDate ?? today}
        onChange={(date) => setToDate(date === today ? undefined : date)}
      />
    </Screen>
  );
}

export function AccountDetailScreen({ route }: ScreenProps<'AccountDetail'>): ReactElement {
  const { t } = useTranslation();
  const title = t('terms.entities.account');
  return (
    <FinanceGuard title={title}>
      <QueryScreen title={title} query={useAccount(route.params.id)}>
        {(account) => <AccountDetail account={account} initialToDate={route.params.toDate} />}
      </QueryScreen>
    </FinanceGuard>
  );
}
