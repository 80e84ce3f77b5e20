// Parameters named `…Total` are ledger integers. Results are in whole units.
import { RuleError } from '../errors';
import { MAX_BALANCE } from '../limits';
import { fromHundredths, sumMoney, toHundredths } from '../numbers/money';

/** Returns an account's balance, a customer's debt or a loan's outstanding principal. */
export function calculateBalance(openingAmount: number, ledgerTotal: number): number {
  return fromHundredths(toHundredths(openingAmount) + ledgerTotal);
}

export interface WageBalance {
  earnedAmount: number;
  paidAmount: number;
  /** Negative when the worker has an advance. */
  unpaidAmount: number;
}

export function calculateWageBalance(
  openingUnpaid: number,
  earnedTotal: number,
  paidTotal: number,
): WageBalance {
  return {
    earnedAmount: fromHundredths(earnedTotal),
    paidAmount: fromHundredths(paidTotal),
    unpaidAmount: calculateBalance(openingUnpaid, earnedTotal - paidTotal),
  };
}

export interface DebtSummary {
  owedAmount: number;
  owedCount: number;
  /** Positive, or 0. */
  advanceAmount: number;
}

/** Totals debts or unpaid wages. One person's advance does not reduce what the others are owed. */
export function summarizeDebts(amounts: readonly number[]): DebtSummary {
  const owedAmounts = amounts.filter((amount) => amount > 0);
  const advanceAmounts = amounts.filter((amount) => amount < 0).map(Math.abs);
  return {
    owedAmount: sumMoney(owedAmounts),
    owedCount: owedAmounts.length,
    advanceAmount: sumMoney(advanceAmounts),
  };
}

/** The message omits `balance`, because the member who makes the write may not be allowed to see it. */
export function assertBalanceWithinLimit(balance: number, subjectId: string): void {
  if (Math.abs(balance) > MAX_BALANCE) {
    throw new RuleError('limit_exceeded', `balance of ${subjectId} would be outside ±${MAX_BALANCE}`);
  }
}

export function assertLoanNotOverpaid(
  principal: number,
  loanTotal: number,
  field: 'amount' | 'principal',
): void {
  if (calculateBalance(principal, loanTotal) < 0) {
    const repaidAmount = fromHundredths(-loanTotal);
    throw new RuleError(
      'limit_exceeded',
      `repayments of ${repaidAmount} exceed principal ${principal}`,
      field,
    );
  }
}
