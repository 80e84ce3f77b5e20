import { useNavigation } from '@react-navigation/native';
import { getCreatableDivisions, type EntryKind } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetProps } from '../../components/overlays/BottomSheet';
import { MenuSheet, type MenuItem } from '../../components/overlays/MenuSheet';
import { ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { useSession } from '../../hooks/data/useSession';
import type { EntryFormParams } from '../../navigation/params';
import type { RouteName } from '../../navigation/types';

const MONEY_ACTIONS = {
  transfer: { kind: 'transfer', route: 'TransferForm' },
  incomingTransfer: { kind: 'transfer', route: 'TransferForm' },
  customerPayment: { kind: 'payment_in', route: 'PaymentForm' },
  otherIncome: { kind: 'payment_in', route: 'OtherIncomeForm' },
  expense: { kind: 'expense', route: 'ExpenseForm' },
  wagePayment: { kind: 'wage_paid', route: 'WagePaymentForm' },
  loanPayment: { kind: 'loan_repay', route: 'LoanPaymentForm' },
  refund: { kind: 'refund', route: 'RefundForm' },
  ownerContribution: { kind: 'owner_contribution', route: 'OwnerContributionForm' },
  ownerWithdrawal: { kind: 'owner_withdrawal', route: 'OwnerWithdrawalForm' },
} as const satisfies Record<string, { kind: EntryKind; route: RouteName }>;

export type MoneyAction = keyof typeof MONEY_ACTIONS;

/** Returns those of `actions` whose entry the member may create. */
export function usePermittedActions(actions: readonly MoneyAction[]): MoneyAction[] {
  const { member, business } = useSession();
  return actions.filter(
    (action) => getCreatableDivisions(business, member, MONEY_ACTIONS[action].kind).length > 0,
  );
}

interface MoneyEntrySheetProps extends SheetProps, Pick<EntryFormParams, 'division' | 'accountId'> {
  title: string;
  actions: readonly MoneyAction[];
}

/** A menu of entries that move money. The chosen form starts with `division` and `accountId`. */
export function MoneyEntrySheet({
  actions,
  division,
  accountId,
  ...sheetProps
}: MoneyEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openForm = (action: MoneyAction): void =>
    action === 'incomingTransfer'
      ? navigation.navigate('TransferForm', { toAccountId: accountId })
      : navigation.navigate(MONEY_ACTIONS[action].route, { division, accountId });

  const buildItem = (action: MoneyAction): MenuItem => {
    const { kind } = MONEY_ACTIONS[action];
    return {
      ...ENTRY_KIND_ICONS[kind],
      title: t(action === 'otherIncome' ? 'terms.otherIncome' : `terms.kinds.${kind}`),
      subtitle: t(`enterprise.actionHints.${action}`),
      onPress: () => openForm(action),
    };
  };

  return <MenuSheet {...sheetProps} items={actions.map(buildItem)} />;
}
