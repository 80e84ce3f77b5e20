import type { AccountType } from '@toshdaftar/domain';

import { AccountDetailScreen } from '../../screens/accounts/AccountDetailScreen';
import { AccountFormScreen } from '../../screens/accounts/AccountFormScreen';
import { AccountListScreen } from '../../screens/accounts/AccountListScreen';
import { OtherIncomeFormScreen } from '../../screens/enterprise/OtherIncomeFormScreen';
import { OwnerContributionFormScreen } from '../../screens/enterprise/OwnerContributionFormScreen';
import { OwnerWithdrawalFormScreen } from '../../screens/enterprise/OwnerWithdrawalFormScreen';
import { RefundFormScreen } from '../../screens/enterprise/RefundFormScreen';
import { TransferFormScreen } from '../../screens/enterprise/TransferFormScreen';
import { LoanDetailScreen } from '../../screens/loans/LoanDetailScreen';
import { LoanFormScreen } from '../../screens/loans/LoanFormScreen';
import { LoanListScreen } from '../../screens/loans/LoanListScreen';
import { LoanPaymentFormScreen } from '../../screens/loans/LoanPaymentFormScreen';
import { LoanReceiptFormScreen } from '../../screens/loans/LoanReceiptFormScreen';
import type { DetailParams, EntryFormParams, RecordFormParams } from '../params';
import { RootStack } from '../rootStack';

export type FinanceParamList = {
  AccountList: { type?: AccountType } | undefined;
  AccountDetail: DetailParams & { toDate?: string };
  AccountForm: (RecordFormParams & { type?: AccountType }) | undefined;
  TransferForm: (EntryFormParams & { toAccountId?: string }) | undefined;
  OtherIncomeForm: EntryFormParams | undefined;
  RefundForm: (EntryFormParams & { customerId?: string }) | undefined;
  OwnerContributionForm: EntryFormParams | undefined;
  OwnerWithdrawalForm: EntryFormParams | undefined;
  LoanList: undefined;
  LoanDetail: DetailParams;
  LoanForm: RecordFormParams | undefined;
  LoanReceiptForm: (EntryFormParams & { loanId?: string }) | undefined;
  LoanPaymentForm: (EntryFormParams & { loanId?: string }) | undefined;
};

export const financeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AccountList" component={AccountListScreen} />
    <RootStack.Screen name="AccountDetail" component={AccountDetailScreen} />
    <RootStack.Screen name="AccountForm" component={AccountFormScreen} />
    <RootStack.Screen name="TransferForm" component={TransferFormScreen} />
    <RootStack.Screen name="OtherIncomeForm" component={OtherIncomeFormScreen} />
    <RootStack.Screen name="RefundForm" component={RefundFormScreen} />
    <RootStack.Screen name="OwnerContributionForm" component={OwnerContributionFormScreen} />
    <RootStack.Screen name="OwnerWithdrawalForm" component={OwnerWithdrawalFormScreen} />
    <RootStack.Screen name="LoanList" component={LoanListScreen} />
    <RootStack.Screen name="LoanDetail" component={LoanDetailScreen} />
    <RootStack.Screen name="LoanForm" component={LoanFormScreen} />
    <RootStack.Screen name="LoanReceiptForm" component={LoanReceiptFormScreen} />
    <RootStack.Screen name="LoanPaymentForm" component={LoanPaymentFormScreen} />
  </RootStack.Group>
);
