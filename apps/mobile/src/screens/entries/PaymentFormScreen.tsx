import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../../components/entries/AccountField';
import { AmountTotal } from '../../components/entries/AmountTotal';
import { CustomerField } from '../../components/entries/CustomerField';
import { EntryFormLoader, type EntryFormData } from '../../components/entries/EntryFormLoader';
import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { useEntryForm } from '../../components/entries/useEntryForm';
import { AmountChip } from '../../components/forms/AmountChip';
import { MoneyField } from '../../components/forms/NumberField';
import { setFormValue } from '../../components/forms/useAppForm';
import { Stack } from '../../components/layout/Stack';
import { useCustomers } from '../../hooks/data/useCustomers';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';

const SUGGESTED_DEBTOR_COUNT = 5;

interface PaymentFormProps {
  data: EntryFormData;
  initialCustomerId: string | undefined;
}

function PaymentForm({ data, initialCustomerId }: PaymentFormProps): ReactElement {
  const { entry, commonValues, defaultAccountId } = data;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const form = useEntryForm(
    {
      ...commonValues,
      customerId: entry?.customerId ?? initialCustomerId ?? null,
      amount: formatNumberInput(entry?.amount),
      accountId: defaultAccountId,
    },
    { requiredFields: ['customerId'] },
  );
  const { control } = form;
  const customerId = useWatch({ control, name: 'customerId' });

  const debtors = (useCustomers().data ?? [])
    .filter(({ debt }) => debt > 0)
    .sort((left, right) => right.debt - left.debt);
  const debt = debtors.find(({ id }) => id === customerId)?.debt;

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t(entry ? 'terms.kinds.payment_in' : 'entries.newPayment')}
      total={<AmountTotal control={control} name="amount" />}
    >
      <CustomerField
        control={control}
        name="customerId"
        label={t('terms.entities.customer')}
        suggestedIds={debtors.slice(0, SUGGESTED_DEBTOR_COUNT).map(({ id }) => id)}
      />
      <Stack gap="sm">
        <MoneyField control={control} name="amount" label={t('terms.fields.amount')} autoFocus={!entry} />
        {!entry && debt !== undefined && (
          <AmountChip
            label={t('entries.wholeDebt')}
            amount={debt}
            onSelect={(text) => setFormValue(form, 'amount', text)}
          />
        )}
      </Stack>
      <AccountField control={control} name="accountId" label={t('entries.paidInto')} />
    </EntryFormScreen>
  );
}

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactElement {
  return (
    <EntryFormLoader kind="payment_in" params={route.params}>
      {(data) => <PaymentForm data={data} initialCustomerId={route.params?.customerId} />}
    </EntryFormLoader>
  );
}
