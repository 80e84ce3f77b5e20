import { calculateBalanceWithoutEntry, MONEY_DECIMAL_COUNT, sumMoney } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '../../components/forms/useAppForm';
import { useTypedNumber } from '../../components/forms/useTypedNumber';
import { Notice } from '../../components/states/Notice';
import { useAccount } from '../../hooks/data/useAccounts';
import { useEntry } from '../../hooks/data/useEntries';
import { useFormatters } from '../../hooks/useFormatters';

interface OverdraftNoticeProps<Values extends FieldValues, Fields> extends Pick<
  FieldProps<Values, Fields>,
  'control' | 'name'
> {
  /** The account that pays the amount typed into the field `name`. */
  accountId: string | null;
  entryId: string;
  /** What another entry of the same Save takes from the account. */
  additionalAmount?: number;
}

/** Warns that a payout takes its account below zero. It does not block, since a receipt may be entered later. */
export function OverdraftNotice<Values extends FieldValues, Fields>(
  props: OverdraftNoticeProps<Values, Fields>,
): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amount = sumMoney([useTypedNumber(props, MONEY_DECIMAL_COUNT) ?? 0, props.additionalAmount ?? 0]);
  const account = useAccount(props.accountId).data;
  const storedEntry = useEntry(props.entryId).data;
  if (amount === 0 || !account || account.balance === null) return null;

  const balanceBefore = storedEntry?.isCounted
    ? calculateBalanceWithoutEntry(account.balance, storedEntry, { ledger: 'account', id: account.id })
    : account.balance;
  const balanceAfter = sumMoney([balanceBefore, -amount]);
  if (balanceAfter >= 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('enterprise.overdraft', { name: account.name, balance: formatMoney(balanceAfter) })}
    />
  );
}
