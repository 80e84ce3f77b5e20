import {
  FieldValidationError,
  getReceiptChanges,
  parseLoanFields,
  type Entry,
  type LoanFields,
} from '@toshdaftar/domain';

import type { Write } from '../../hooks/data/useSaveWrites';

/** What the loan form does about the `loan_in` entry, which is called the receipt. */
interface ReceiptChoices {
  /** Creates a receipt of the whole principal, into `accountId`. */
  isReceived: boolean;
  accountId: string | null;
  /** Carries a new principal or start date over to the existing receipt. */
  updatesReceipt: boolean;
}

export interface LoanFormValues extends ReceiptChoices {
  lender: string;
  principal: string;
  ratePct: string;
  startDate: string;
  active: boolean;
}

export interface ParsedLoanForm extends ReceiptChoices {
  loanFields: LoanFields;
}

/** @throws FieldValidationError */
export function parseLoanForm(values: LoanFormValues, today: string): ParsedLoanForm {
  const { isReceived, accountId, updatesReceipt } = values;
  const loanFields = parseLoanFields(values, today);
  if (isReceived && accountId === null)
    throw new FieldValidationError([{ field: 'accountId', reason: 'required' }]);
  return { loanFields, isReceived, accountId, updatesReceipt };
}

export function buildReceiptCreate(
  { loanFields, isReceived, accountId }: ParsedLoanForm,
  ids: { id: string; loanId: string },
): Write | null {
  if (!isReceived) return null;
  const { principal: amount, startDate: date } = loanFields;
  return {
    entity: 'entry',
    action: 'create',
    input: { ...ids, kind: 'loan_in', division: 'enterprise', date, amount, accountId },
  };
}

export function buildReceiptUpdate(
  { loanFields, updatesReceipt }: ParsedLoanForm,
  oldLoan: LoanFields,
  receipt: Entry,
): Write | null {
  const changes = updatesReceipt ? getReceiptChanges(receipt, oldLoan, loanFields) : null;
  return (
    changes && { entity: 'entry', action: 'update', id: receipt.id, changes, baseVersion: receipt.version }
  );
}
