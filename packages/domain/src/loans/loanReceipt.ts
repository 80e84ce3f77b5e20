import type { EntryFields } from '../model/entry';
import type { LoanFields } from '../model/masterRecords';

type ReceiptFields = Pick<EntryFields, 'amount' | 'date'>;
type LoanTerms = Pick<LoanFields, 'principal' | 'startDate'>;

/**
 * Returns the changes that keep a loan's only `loan_in` equal to the edited loan, or `null` if there are none.
 * An amount or date that already differed from the loan's was entered on purpose, so it does not follow.
 */
export function getReceiptChanges(
  receipt: ReceiptFields,
  oldTerms: LoanTerms,
  newTerms: LoanTerms,
): Partial<ReceiptFields> | null {
  const changes: Partial<ReceiptFields> = {};
  if (receipt.amount === oldTerms.principal && receipt.amount !== newTerms.principal) {
    changes.amount = newTerms.principal;
  }
  if (receipt.date === oldTerms.startDate && receipt.date !== newTerms.startDate) {
    changes.date = newTerms.startDate;
  }
  return Object.keys(changes).length > 0 ? changes : null;
}
