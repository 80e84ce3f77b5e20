import {
  calculateAdvancePart,
  calculateWageArrears,
  getMonth,
  MONEY_DECIMAL_COUNT,
  type Payslip,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AccountField } from '../../components/entries/AccountField';
import { AmountTotal } from '../../components/entries/AmountTotal';
import {
  EntryFormLoader,
  type EntryFormData,
  type EntryFormValues,
} from '../../components/entries/EntryFormLoader';
import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { parseEntryValues, type EntryForm, type ParsedEntry } from '../../components/entries/useEntryForm';
import { AmountChip } from '../../components/forms/AmountChip';
import { MoneyField } from '../../components/forms/NumberField';
import { LookupField } from '../../components/forms/OptionFields';
import { setFormValue, useAppForm } from '../../components/forms/useAppForm';
import { useTypedNumber } from '../../components/forms/useTypedNumber';
import { Stack } from '../../components/layout/Stack';
import { getSelectableRecords } from '../../components/records/selectableRecords';
import { Notice } from '../../components/states/Notice';
import { useTextContext } from '../../documents/useTextContext';
import { usePayslip } from '../../hooks/data/useDocuments';
import { useToday } from '../../hooks/data/useToday';
import { useWorkers } from '../../hooks/data/useWorkers';
import type { ScreenProps } from '../../navigation/types';
import { OverdraftNotice } from '../enterprise/OverdraftNotice';

interface WagePaymentValues extends EntryFormValues {
  workerId: string | null;
  amount: string;
  accountId: string | null;
}

interface FormProps {
  form: EntryForm<WagePaymentValues>;
}

function parseWagePayment({ workerId, ...values }: WagePaymentValues, today: string): ParsedEntry {
  const entryValues = { ...values, workerIds: workerId === null ? [] : [workerId] };
  return parseEntryValues(
    entryValues,
    today,
    workerId === null ? [{ field: 'workerId', reason: 'single_worker_required' }] : [],
  );
}

function WorkerField({ form: { control } }: FormProps): ReactElement {
  const { t, formatAmount } = useTextContext();
  const workerId = useWatch({ control, name: 'workerId' });

  const describeBalance = (unpaidAmount = 0): string | undefined => {
    if (unpaidAmount === 0) return undefined;
    const amount = formatAmount(Math.abs(unpaidAmount));
    return t(unpaidAmount > 0 ? 'workers.unpaidCaption' : 'workers.advanceCaption', { amount });
  };
  const options = getSelectableRecords(useWorkers().data, [workerId]).map(({ id, name, wages }) => ({
    value: id,
    label: name,
    caption: describeBalance(wages?.unpaidAmount),
  }));

  return (
    <LookupField
      control={control}
      name="workerId"
      label={t('terms.entities.worker')}
      entity="worker"
      icon="person-outline"
      placeholder={t('workers.chooseWorker')}
      options={options}
    />
  );
}

/** Offers what is owed as chips, and says when the typed amount goes beyond it. */
function AmountSuggestions({ form, payslip }: FormProps & { payslip: Payslip }): ReactElement {
  const { t, formatMoney } = useTextContext();
  const typedAmount = useTypedNumber({ control: form.control, name: 'amount' }, MONEY_DECIMAL_COUNT) ?? 0;
  const { unpaidAmount } = payslip;
  const arrearsAmount = calculateWageArrears(payslip);
  const advanceAmount = calculateAdvancePart(typedAmount, unpaidAmount);

  const setAmount = (text: string): void => setFormValue(form, 'amount', text);

  return (
    <>
      <AmountChip label={t('workers.wholeUnpaid')} amount={unpaidAmount} onSelect={setAmount} />
      {arrearsAmount < unpaidAmount && (
        <AmountChip label={t('workers.arrears')} amount={arrearsAmount} onSelect={setAmount} />
      )}
      {advanceAmount > 0 && (
        <Notice tone="info" message={t('workers.advancePart', { amount: formatMoney(advanceAmount) })} />
      )}
    </>
  );
}

function WagePaymentForm({
  data,
  initialWorkerId,
}: {
  data: EntryFormData;
  initialWorkerId?: string;
}): ReactElement {
  const { entry, commonValues, defaultAccountId } = data;
  const { t, formatNumberInput } = useTextContext();
  const today = useToday();
  const form = useAppForm<WagePaymentValues, ParsedEntry>(
    {
      ...commonValues,
      workerId: entry?.workerIds[0] ?? initialWorkerId ?? null,
      amount: formatNumberInput(entry?.amount),
      accountId: defaultAccountId,
    },
    (values) => parseWagePayment(values, today),
  );
  const { control } = form;
  const [workerId, accountId] = useWatch({ control, name: ['workerId', 'accountId'] });
  const payslip = usePayslip(workerId, getMonth(today)).data;

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t('terms.kinds.wage_paid')}
      total={<AmountTotal control={control} name="amount" />}
    >
      <WorkerField form={form} />
      <Stack gap="sm">
        <MoneyField
          control={control}
          name="amount"
          label={t('terms.fields.amount')}
          autoFocus={initialWorkerId !== undefined}
        />
        {!entry && payslip && <AmountSuggestions form={form} payslip={payslip} />}
      </Stack>
      <OverdraftNotice control={control} name="amount" accountId={accountId} entryId={data.id} />
      <AccountField control={control} name="accountId" label={t('entries.paidFrom')} />
    </EntryFormScreen>
  );
}

export function WagePaymentFormScreen({ route }: ScreenProps<'WagePaymentForm'>): ReactElement {
  return (
    <EntryFormLoader kind="wage_paid" params={route.params}>
      {(data) => <WagePaymentForm data={data} initialWorkerId={route.params?.workerId} />}
    </EntryFormLoader>
  );
}
