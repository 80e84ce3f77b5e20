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
import { OverdraftNotice } from './OverdraftNotice';

interface RefundFormProps {
  data: EntryFormData;
  initialCustomerId: string | undefined;
}

function RefundForm({ data, initialCustomerId }: RefundFormProps): ReactElement {
  const { id, entry, commonValues, defaultAccountId } = data;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const form = useEntryForm({
    ...commonValues,
    customerId: entry?.customerId ?? initialCustomerId ?? null,
    amount: formatNumberInput(entry?.amount),
    accountId: defaultAccountId,
  });
  const { control } = form;
  const [customerId, accountId] = useWatch({ control, name: ['customerId', 'accountId'] });

  const customersWithAdvance = (useCustomers().data ?? []).filter(({ debt }) => debt < 0);
  const advance = Math.abs(customersWithAdvance.find((customer) => customer.id === customerId)?.debt ?? 0);

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t('terms.kinds.refund')}
      total={<AmountTotal control={control} name="amount" />}
    >
      <CustomerField
        control={control}
        name="customerId"
        label={t('terms.entities.customer')}
        suggestedIds={customersWithAdvance.map((customer) => customer.id)}
      />
      <Stack gap="sm">
        <MoneyField
          control={control}
          name="amount"
          label={t('terms.fields.amount')}
          hint={t('enterprise.refundHint')}
          autoFocus={!entry}
        />
        {!entry && (
          <AmountChip
            label={t('enterprise.wholeAdvance')}
            amount={advance}
            onSelect={(text) => setFormValue(form, 'amount', text)}
          />
        )}
      </Stack>
      <OverdraftNotice control={control} name="amount" accountId={accountId} entryId={id} />
      <AccountField control={control} name="accountId" label={t('entries.paidFrom')} />
    </EntryFormScreen>
  );
}

export function RefundFormScreen({ route }: ScreenProps<'RefundForm'>): ReactElement {
  return (
    <EntryFormLoader kind="refund" params={route.params}>
      {(data) => <RefundForm data={data} initialCustomerId={route.params?.customerId} />}
    </EntryFormLoader>
  );
}
