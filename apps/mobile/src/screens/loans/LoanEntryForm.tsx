import { calculateBalanceWithoutEntry } from '@toshdaftar/domain';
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
import { OverdraftNotice } from '../enterprise/OverdraftNotice';
import { LoanField } from './LoanField';
import { useSaveLoanWrites } from './useSaveLoanWrites';

/** Returns the loan's outstanding principal without the stored version of the repayment `entryId`. */
function useRepayableAmount(loanId: string | null, entryId: string): number {
  const loan = useLoan(loanId).data;
  const storedEntry = useEntry(entryId).data;
  if (!loan) return 0;
  return storedEntry?.isCounted
    ? calculateBalanceWithoutEntry(loan.outstandingPrincipal, storedEntry, { ledger: 'loan', id: loan.id })
    : loan.outstandingPrincipal;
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
  const [loanId, accountId] = useWatch({ control, name: ['loanId', 'accountId'] });
  const repayableAmount = useRepayableAmount(loanId, id);
  const saveWrites = useSaveLoanWrites(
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
      {commonValues.kind === 'loan_repay' && (
        <OverdraftNotice control={control} name="amount" accountId={accountId} entryId={id} />
      )}
      <AccountField control={control} name="accountId" label={accountLabel} />
    </EntryFormScreen>
  );
}
