import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../../components/entries/AccountField';
import { AmountTotal } from '../../components/entries/AmountTotal';
import type { EntryFormData } from '../../components/entries/EntryFormLoader';
import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { useEntryForm } from '../../components/entries/useEntryForm';
import { MoneyField } from '../../components/forms/NumberField';
import { useFormatters } from '../../hooks/useFormatters';
import { OverdraftNotice } from './OverdraftNotice';

interface CashEntryFormProps {
  data: EntryFormData;
  direction: 'in' | 'out';
  title: string;
  /** Says what the entry does to the profit. */
  hint: string;
}

/** The form of an entry that has only an amount and an account. */
export function CashEntryForm({ data, direction, title, hint }: CashEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const form = useEntryForm({
    ...data.commonValues,
    amount: formatNumberInput(data.entry?.amount),
    accountId: data.defaultAccountId,
  });
  const { control } = form;
  const accountId = useWatch({ control, name: 'accountId' });

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={title}
      total={<AmountTotal control={control} name="amount" />}
    >
      <MoneyField
        control={control}
        name="amount"
        label={t('terms.fields.amount')}
        hint={hint}
        autoFocus={!data.entry}
      />
      {direction === 'out' && (
        <OverdraftNotice control={control} name="amount" accountId={accountId} entryId={data.id} />
      )}
      <AccountField
        control={control}
        name="accountId"
        label={t(direction === 'in' ? 'entries.paidInto' : 'entries.paidFrom')}
      />
    </EntryFormScreen>
  );
}
