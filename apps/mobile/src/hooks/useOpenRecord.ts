import { useNavigation } from '@react-navigation/native';
import type { Entry, EntryKind, MasterEntity } from '@toshdaftar/domain';

import type { RecordFormParams } from '../navigation/params';
import type { RouteName } from '../navigation/types';

const DETAIL_ROUTES = {
  entry: 'EntryDetail',
  customer: 'CustomerDetail',
  worker: 'WorkerDetail',
  product: 'ProductDetail',
  account: 'AccountDetail',
  loan: 'LoanDetail',
} as const satisfies Record<MasterEntity | 'entry', RouteName>;

const RECORD_FORM_ROUTES = {
  customer: 'CustomerForm',
  worker: 'WorkerForm',
  product: 'ProductForm',
  account: 'AccountForm',
  loan: 'LoanForm',
} as const satisfies Record<MasterEntity, RouteName>;

const ENTRY_FORM_ROUTES = {
  sale: 'SaleForm',
  expense: 'ExpenseForm',
  payment_in: 'PaymentForm',
  production: 'ProductionForm',
  extraction: 'QuarryOperationForm',
  blasting: 'QuarryOperationForm',
  loading: 'QuarryOperationForm',
  adjustment: 'AdjustmentForm',
  attendance: 'AttendanceForm',
  wage_paid: 'WagePaymentForm',
  loan_in: 'LoanReceiptForm',
  loan_repay: 'LoanPaymentForm',
  transfer: 'TransferForm',
  refund: 'RefundForm',
  owner_contribution: 'OwnerContributionForm',
  owner_withdrawal: 'OwnerWithdrawalForm',
} as const satisfies Record<EntryKind, RouteName>;

interface RecordNavigation {
  openDetail: (entity: MasterEntity | 'entry', id: string) => void;
  openRecordForm: (entity: MasterEntity, params?: RecordFormParams) => void;
  openNewEntryForm: (kind: EntryKind, division?: Entry['division']) => void;
  openEntryEditForm: (entry: Entry) => void;
}

/** Knows which screen shows or edits each kind of record. */
export function useOpenRecord(): RecordNavigation {
  const navigation = useNavigation();
  return {
    openDetail: (entity, id) => navigation.navigate(DETAIL_ROUTES[entity], { id }),
    openRecordForm: (entity, params) => navigation.navigate(RECORD_FORM_ROUTES[entity], params),
    openNewEntryForm: (kind, division) => navigation.navigate(ENTRY_FORM_ROUTES[kind], { kind, division }),
    openEntryEditForm: ({ id, kind, customerId }) => {
      const isOtherIncome = kind === 'payment_in' && customerId === null;
      navigation.navigate(isOtherIncome ? 'OtherIncomeForm' : ENTRY_FORM_ROUTES[kind], { kind, entryId: id });
    },
  };
}
