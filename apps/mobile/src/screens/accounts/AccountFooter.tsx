import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useSheet } from '../../hooks/useSheet';
import { MoneyEntrySheet, usePermittedActions, type MoneyAction } from '../enterprise/MoneyEntrySheet';

const RECEIPT_ACTIONS: readonly MoneyAction[] = [
  'customerPayment',
  'incomingTransfer',
  'otherIncome',
  'ownerContribution',
];
const PAYOUT_ACTIONS: readonly MoneyAction[] = [
  'expense',
  'transfer',
  'wagePayment',
  'loanPayment',
  'refund',
  'ownerWithdrawal',
];

/** Starts an entry into or out of the account, for a member who may create one. */
export function AccountFooter({ accountId }: { accountId: string }): ReactElement | null {
  const { t } = useTranslation();
  const receiptSheet = useSheet();
  const payoutSheet = useSheet();
  const receiptActions = usePermittedActions(RECEIPT_ACTIONS);
  const payoutActions = usePermittedActions(PAYOUT_ACTIONS);
  if (receiptActions.length === 0 && payoutActions.length === 0) return null;

  return (
    <>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="arrow-down"
            label={t('accounts.moneyIn')}
            onPress={receiptSheet.openSheet}
          />
          <Button icon="arrow-up" label={t('accounts.moneyOut')} onPress={payoutSheet.openSheet} />
        </ButtonRow>
      </ScreenFooter>
      <MoneyEntrySheet
        {...receiptSheet.sheetProps}
        title={t('accounts.moneyIn')}
        actions={receiptActions}
        accountId={accountId}
      />
      <MoneyEntrySheet
        {...payoutSheet.sheetProps}
        title={t('accounts.moneyOut')}
        actions={payoutActions}
        accountId={accountId}
      />
    </>
  );
}
