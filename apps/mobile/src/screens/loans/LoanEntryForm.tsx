import { sumMoney } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../../components/entries/AccountField';
import { AmountTotal } from '../../components/entries/AmountTotal';
import type { EntryFormData } from '../../components/entries/EntryFormLoader';
import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { buildEntryWrite, useEntryForm } from '../../components/entries/useEntryForm';
import { MoneyField } from '../../components/forms/NumberField';
import { useEntry } from '../../hooks/data/useEntries';
import { useLoan } from '../../hooks/data/useLoans';
import { useFormatters } from '../../hooks/useFormatters';
import { LoanField } from './LoanField';
import { useSaveLoanWrites } from './useSaveLoanWrites';

/** Returns the loan's outstanding principal without the stored version of the repayment `entryId`. */
function useRepayableAmount(loanId: string | null, entryId: string): number {
  const outstandingPrincipal = useLoan(loanId).data?.outstandingPrincipal ?? 0;
  const entry = useEntry(entryId).data;
  const storedAmount =
    entry?.isCounted && entry.kind === 'loan_repay' && entry.loanId === loanId ? entry.amount : 0;
  return sumMoney([outstandingPrincipal, storedAmount]);
}

interface LoanEntryFormProps {
  data: EntryFormData;
  initialLoanId?: string;
  amountHint: string;
  accountLabel: string;
}

/** The form of one `loan_in` or `loan_repay` entry. */
export function LoanEntryForm({
  data,
  initialLoanId,
  amountHint,
  accountLabel,
}: LoanEntryFormProps): ReactElement {
  const { id, entry, commonValues, defaultAccountId } = data;
  const { t } = useTranslation();
  const { formatMoney, formatNumberInput } = useFormatters();
  const form = useEntryForm({
    ...commonValues,
    loanId: entry?.loanId ?? initialLoanId ?? null,
    amount: formatNumberInput(entry?.amount),
    accountId: defaultAccountId,
  });
  const { control } = form;
  const repayableAmount = useRepayableAmount(useWatch({ control, name: 'loanId' }), id);
  const saveWrites = useSaveLoanWrites(
    form,
    'amount',
    t('loans.aboveOutstanding', { amount: formatMoney(repayableAmount) }),
  );

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t(`terms.kinds.${commonValues.kind}`)}
      total={<AmountTotal control={control} name="amount" />}
      onSubmit={(fields) => saveWrites([buildEntryWrite(data, fields)])}
    >
      <LoanField control={control} name="loanId" />
      <MoneyField
        control={control}
        name="amount"
        label={t('terms.fields.amount')}
        hint={amountHint}
        autoFocus={!entry}
      />
      <AccountField control={control} name="accountId" label={accountLabel} />
    </EntryFormScreen>
  );
}
