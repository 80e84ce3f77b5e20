import {
  getReceiptChanges,
  isDateClosed,
  MONEY_DECIMAL_COUNT,
  type Entry,
  type Loan,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountField } from '../../components/entries/AccountField';
import { ClosedPeriodNotice } from '../../components/entries/ClosedPeriodNotice';
import { CheckField } from '../../components/forms/CheckField';
import { useTypedNumber } from '../../components/forms/useTypedNumber';
import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useFormatters } from '../../hooks/useFormatters';
import type { LoanFormValues, ParsedLoanForm } from './loanFormValues';

interface ReceiptFieldProps {
  control: Control<LoanFormValues, unknown, ParsedLoanForm>;
}

function ClosedDateNotice({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!isDateClosed(useClosedPeriodIds(), 'enterprise', date)) return null;
  return <ClosedPeriodNotice division="enterprise" date={date} message={t('entries.chooseOpenDate')} />;
}

/** Offers to record the money of a loan that has no receipt. */
export function NewReceiptFields({ control }: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isReceived, startDate] = useWatch({ control, name: ['isReceived', 'startDate'] });
  return (
    <>
      <CheckField
        control={control}
        name="isReceived"
        label={t('loans.isReceived')}
        hint={t('loans.isReceivedHint')}
      />
      {isReceived && <ClosedDateNotice date={startDate} />}
      {isReceived && <AccountField control={control} name="accountId" label={t('entries.paidInto')} />}
    </>
  );
}

interface ReceiptUpdateFieldProps extends ReceiptFieldProps {
  oldLoan: Loan;
  receipt: Entry;
  /** Whether the receipt is in a closed period. */
  isLocked: boolean;
}

/** Appears once an edit makes the loan differ from its receipt, so that no balance changes unannounced. */
export function ReceiptUpdateField({
  control,
  oldLoan,
  receipt,
  isLocked,
}: ReceiptUpdateFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const names = useRecordNames();
  const principal = useTypedNumber({ control, name: 'principal' }, MONEY_DECIMAL_COUNT) ?? oldLoan.principal;
  const [startDate, updatesReceipt] = useWatch({ control, name: ['startDate', 'updatesReceipt'] });
  const changes = getReceiptChanges(receipt, oldLoan, { principal, startDate });
  if (!changes) return null;
  if (isLocked) {
    return (
      <ClosedPeriodNotice division="enterprise" date={receipt.date} message={t('loans.receiptLocked')} />
    );
  }

  const { amount, date, accountId } = { ...receipt, ...changes };
  return (
    <>
      <CheckField
        control={control}
        name="updatesReceipt"
        label={t('loans.updatesReceipt')}
        hint={t('loans.updatesReceiptHint', {
          amount: formatMoney(amount),
          date: formatDate(date),
          account: names[accountId ?? ''] ?? '',
        })}
      />
      {updatesReceipt && <ClosedDateNotice date={date} />}
    </>
  );
}
