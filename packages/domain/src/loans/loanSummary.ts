import { calculateAccruedInterest } from '../ledgers/interest';
import { getPostings } from '../ledgers/postings';
import type { Entry, EntryKind } from '../model/entry';
import type { LoanFields } from '../model/masterRecords';
import { divideAndRound } from '../numbers/decimal';
import { sumMoney } from '../numbers/money';

export interface LoanSummary {
  /** 0 for a loan from before the first entry. */
  receivedAmount: number;
  repaidAmount: number;
  /** The repaid share of the principal, from 0 to 1. */
  repaidRatio: number;
  /** An estimate, which is never posted. */
  accruedInterest: number;
  paidInterest: number;
  /** The part of `accruedInterest` that is not paid. It is 0 if more was paid. */
  unpaidInterest: number;
}

/**
 * Returns a loan's figures at the end of `toDate`.
 * @param loanEntries The counted entries that refer to the loan, in any order.
 */
export function summarizeLoan(
  loan: LoanFields,
  loanEntries: readonly Entry[],
  toDate: string,
  currency: string,
): LoanSummary {
  const entries = loanEntries.filter(({ date }) => date <= toDate);
  const sumAmounts = (kind: EntryKind): number =>
    sumMoney(entries.filter((entry) => entry.kind === kind).map(({ amount }) => amount));

  const loanPostings = entries.flatMap(getPostings).filter(({ ledger }) => ledger === 'loan');
  const accruedInterest = calculateAccruedInterest(loan, loanPostings, toDate, currency);
  const paidInterest = sumAmounts('expense');
  const repaidAmount = sumAmounts('loan_repay');
  return {
    receivedAmount: sumAmounts('loan_in'),
    repaidAmount,
    repaidRatio: divideAndRound(repaidAmount, loan.principal, 2),
    accruedInterest,
    paidInterest,
    unpaidInterest: Math.max(0, sumMoney([accruedInterest, -paidInterest])),
  };
}
