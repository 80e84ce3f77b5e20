import {
  MONEY_DECIMAL_COUNT,
  parseLoanPayment,
  splitLoanPayment,
  sumMoney,
  type LoanPayment,
} from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../../components/entries/AccountField';
import {
  EntryFormLoader,
  type EntryFormData,
  type EntryFormValues,
} from '../../components/entries/EntryFormLoader';
import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { AmountChip } from '../../components/forms/AmountChip';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormTotal } from '../../components/forms/FormTotal';
import { MoneyField } from '../../components/forms/NumberField';
import { setFormValue, useAppForm, type AppForm } from '../../components/forms/useAppForm';
import type { SubmitFields } from '../../components/forms/useFormSubmission';
import { useTypedNumber } from '../../components/forms/useTypedNumber';
import { Stack } from '../../components/layout/Stack';
import { useLoanWithSummary } from '../../hooks/data/useLoanEntries';
import { useLoans, type LoanWithOutstanding } from '../../hooks/data/useLoans';
import { createRecordId } from '../../hooks/data/useSaveWrites';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { OverdraftNotice } from '../enterprise/OverdraftNotice';
import { LoanEntryForm } from './LoanEntryForm';
import { LoanField } from './LoanField';
import { useSaveLoanWrites } from './useSaveLoanWrites';

interface PaymentValues extends EntryFormValues {
  loanId: string | null;
  /** The principal part. */
  amount: string;
  interestAmount: string;
  accountId: string | null;
}

type ControlProps = Pick<AppForm<PaymentValues, LoanPayment>, 'control'>;

/** Returns `null` unless exactly one loan is left to repay. */
function findOnlyOutstandingLoanId(loans: readonly LoanWithOutstanding[]): string | null {
  const [loan, ...otherLoans] = loans.filter(({ outstandingPrincipal }) => outstandingPrincipal > 0);
  return loan && otherLoans.length === 0 ? loan.id : null;
}

function PaymentOverdraftNotice({ control, entryId }: ControlProps & { entryId: string }): ReactElement {
  const accountId = useWatch({ control, name: 'accountId' });
  const interestAmount = useTypedNumber({ control, name: 'interestAmount' }, MONEY_DECIMAL_COUNT) ?? 0;
  return (
    <OverdraftNotice
      control={control}
      name="amount"
      additionalAmount={interestAmount}
      accountId={accountId}
      entryId={entryId}
    />
  );
}

function PaymentTotal({ control }: ControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, currencyLabel } = useFormatters();
  const principalAmount = useTypedNumber({ control, name: 'amount' }, MONEY_DECIMAL_COUNT) ?? 0;
  const interestAmount = useTypedNumber({ control, name: 'interestAmount' }, MONEY_DECIMAL_COUNT) ?? 0;
  const total = sumMoney([principalAmount, interestAmount]);
  return <FormTotal label={t('common.total')} value={formatAmount(total)} unit={currencyLabel} />;
}

function NewPaymentForm({
  data,
  initialLoanId,
}: {
  data: EntryFormData;
  initialLoanId: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const today = useToday();
  const [interestId] = useState(createRecordId);
  const form = useAppForm<PaymentValues, LoanPayment>(
    {
      ...data.commonValues,
      loanId: initialLoanId,
      amount: '',
      interestAmount: '',
      accountId: data.defaultAccountId,
    },
    (values) => parseLoanPayment(values, today),
  );
  const { control } = form;
  const [loanId, date] = useWatch({ control, name: ['loanId', 'date'] });
  const { outstandingPrincipal = 0, unpaidInterest = 0 } = useLoanWithSummary(loanId, date).data ?? {};
  const saveWrites = useSaveLoanWrites(
    'amount',
    t('loans.aboveOutstanding', { amount: formatMoney(outstandingPrincipal) }),
  );

  // The error of an empty payment is under the principal, although typing the interest also fixes it.
  const clearEmptyPaymentError = (): void => {
    if (form.getFieldState('amount').error?.type === 'loan_payment_empty') form.clearErrors('amount');
  };

  const selectInterest = (text: string): void => {
    setFormValue(form, 'interestAmount', text);
    clearEmptyPaymentError();
  };

  const savePayment: SubmitFields<LoanPayment> = (payment) => {
    const inputs = splitLoanPayment(payment, { repaymentId: data.id, interestId });
    return saveWrites(inputs.map((input) => ({ entity: 'entry', action: 'create', input })));
  };

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t('loans.newPayment')}
      total={<PaymentTotal control={control} />}
      onSubmit={savePayment}
    >
      <LoanField control={control} name="loanId" />
      <Stack gap="sm">
        <MoneyField
          control={control}
          name="amount"
          label={t('loans.principalPart')}
          placeholder="0"
          autoFocus={loanId !== null}
        />
        <AmountChip
          label={t('loans.wholePrincipal')}
          amount={outstandingPrincipal}
          onSelect={(text) => setFormValue(form, 'amount', text)}
        />
      </Stack>
      <Stack gap="sm">
        <MoneyField
          control={control}
          name="interestAmount"
          label={t('terms.categories.interest')}
          onChangeText={clearEmptyPaymentError}
          placeholder="0"
        />
        <AmountChip label={t('loans.estimatedInterest')} amount={unpaidInterest} onSelect={selectInterest} />
      </Stack>
      <PaymentOverdraftNotice control={control} entryId={data.id} />
      <AccountField control={control} name="accountId" label={t('entries.paidFrom')} />
    </EntryFormScreen>
  );
}

/** A new payment is saved as up to two entries, which are afterwards edited separately. */
export function LoanPaymentFormScreen({ route }: ScreenProps<'LoanPaymentForm'>): ReactElement {
  const { t } = useTranslation();
  const loansQuery = useLoans();
  return (
    <EntryFormLoader kind="loan_repay" params={route.params}>
      {(data) =>
        data.entry ? (
          <LoanEntryForm
            data={data}
            amountHint={t('loans.repaymentHint')}
            accountLabel={t('entries.paidFrom')}
          />
        ) : (
          <FormLoader title={t('loans.newPayment')} query={loansQuery}>
            {(loans) => (
              <NewPaymentForm
                data={data}
                initialLoanId={route.params?.loanId ?? findOnlyOutstandingLoanId(loans)}
              />
            )}
          </FormLoader>
        )
      }
    </EntryFormLoader>
  );
}
