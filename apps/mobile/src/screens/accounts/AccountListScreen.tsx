import { ACCOUNT_TYPES, sumBalances, type AccountType } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/basics/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { joinDetails } from '../../components/lists/joinDetails';
import type { ListSection } from '../../components/lists/SectionedList';
import { ACCOUNT_TYPE_ICONS } from '../../components/records/appearance';
import { RecordList } from '../../components/records/RecordList';
import { RecordRow } from '../../components/records/RecordRow';
import { useAccounts, type AccountWithBalance } from '../../hooks/data/useAccounts';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { ScreenProps } from '../../navigation/types';
import { FinanceGuard } from '../enterprise/FinanceGuard';
import { TransferButton } from '../enterprise/TransferButton';

function AccountRow({ account }: { account: AccountWithBalance }): ReactElement {
  const { id, name, type, active, balance } = account;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { openDetail } = useOpenRecord();
  const { icon, tone } = ACCOUNT_TYPE_ICONS[type];
  return (
    <RecordRow
      record={account}
      icon={icon}
      tone={active ? tone : 'textSecondary'}
      title={name}
      subtitle={joinDetails([t(`terms.accountTypes.${type}`), !active && t('records.inactive')])}
      lineCount={2}
      value={balance === null ? undefined : formatAmount(balance)}
      valueTone={balance !== null && balance < 0 ? 'negative' : undefined}
      onPress={() => openDetail('account', id)}
    />
  );
}

export function AccountListScreen({ route, navigation }: ScreenProps<'AccountList'>): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, currencyLabel } = useFormatters();
  const accountsQuery = useAccounts();
  const selectedType = route.params?.type;
  const shownTypes: readonly AccountType[] = selectedType ? [selectedType] : ACCOUNT_TYPES;

  const selectType = (type: AccountType | 'all'): void =>
    navigation.setParams({ type: type === 'all' ? undefined : type });

  const listShownAccounts = (accounts: AccountWithBalance[]): AccountWithBalance[] =>
    shownTypes.flatMap((type) => accounts.filter((account) => account.type === type));

  const buildSections = (accounts: AccountWithBalance[]): ListSection<AccountWithBalance>[] => [
    { key: 'accounts', items: listShownAccounts(accounts) },
  ];

  const renderTotal = (accounts: AccountWithBalance[]): ReactElement => {
    const total = sumBalances(listShownAccounts(accounts));
    return (
      <SummaryCard
        label={t(`accounts.totals.${selectedType ?? 'all'}`)}
        value={formatAmount(total)}
        unit={currencyLabel}
        tone={total < 0 ? 'negative' : undefined}
      />
    );
  };

  return (
    <FinanceGuard title={t('accounts.title')}>
      <Screen title={t('accounts.title')} actions={<TransferButton />}>
        <RecordList
          entity="account"
          query={accountsQuery}
          emptyTitle={t('accounts.emptyTitle')}
          emptyMessage={t('accounts.emptyMessage')}
          getBalance={({ balance }) => balance ?? 0}
          renderSummary={renderTotal}
          filters={
            <SegmentedControl
              label={t('accounts.type')}
              options={[
                { value: 'all', label: t('common.all') },
                ...ACCOUNT_TYPES.map((value) => ({ value, label: t(`terms.accountTypes.${value}`) })),
              ]}
              value={selectedType ?? 'all'}
              onChange={selectType}
            />
          }
          buildSections={buildSections}
          renderRow={(account) => <AccountRow account={account} />}
          onClearFilters={() => selectType('all')}
          onAdd={() => navigation.navigate('AccountForm', { type: selectedType })}
        />
      </Screen>
    </FinanceGuard>
  );
}
