import { EXPENSE_CATEGORIES } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../../components/entries/AccountField';
import { AmountTotal } from '../../components/entries/AmountTotal';
import { EntryFormLoader, type EntryFormData } from '../../components/entries/EntryFormLoader';
import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { useEntryForm } from '../../components/entries/useEntryForm';
import { MoneyField } from '../../components/forms/NumberField';
import { RecentChipsField } from '../../components/forms/OptionFields';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { OverdraftNotice } from '../enterprise/OverdraftNotice';

function ExpenseForm({ data }: { data: EntryFormData }): ReactElement {
  const { entry, commonValues, defaultAccountId, recentEntries } = data;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const form = useEntryForm({
    ...commonValues,
    amount: formatNumberInput(entry?.amount),
    expenseCategory: entry?.expenseCategory ?? 'other',
    accountId: defaultAccountId,
    loanId: entry?.loanId ?? null,
  });
  const { control } = form;
  const accountId = useWatch({ control, name: 'accountId' });
  const isLoanInterest = Boolean(entry?.loanId);

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t(entry ? 'terms.kinds.expense' : 'entries.newExpense')}
      total={<AmountTotal control={control} name="amount" />}
    >
      <MoneyField control={control} name="amount" label={t('terms.fields.amount')} autoFocus={!entry} />
      <OverdraftNotice control={control} name="amount" accountId={accountId} entryId={data.id} />
      {!isLoanInterest && (
        <RecentChipsField
          control={control}
          name="expenseCategory"
          chipCount={5}
          label={t('terms.fields.category')}
          options={EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`terms.categories.${value}`) }))}
          recentValues={recentEntries.map(({ expenseCategory }) => expenseCategory)}
        />
      )}
      <AccountField control={control} name="accountId" label={t('entries.paidFrom')} />
    </EntryFormScreen>
  );
}

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactElement {
  return (
    <EntryFormLoader kind="expense" params={route.params}>
      {(data) => <ExpenseForm data={data} />}
    </EntryFormLoader>
  );
}
