import Big from 'big.js';

import { countDaysBetween } from '../dates';
import type { Loan } from '../model/masterRecords';
import { divideAndRound } from '../numbers/decimal';
import { fromHundredths, getPayoutDecimalCount } from '../numbers/money';
import type { Posting } from './ledgers';

const DAYS_PER_YEAR = 365;

/**
 * Estimates the simple interest from the loan's start to `toDate`. Interest already paid is not subtracted.
 * @param loanPostings The loan's postings on the `loan` ledger, in any order.
 */
export function calculateAccruedInterest(
  { principal, ratePct, startDate }: Pick<Loan, 'principal' | 'ratePct' | 'startDate'>,
  loanPostings: readonly Pick<Posting, 'date' | 'value'>[],
  toDate: string,
  currency: string,
): number {
  const countAccrualDays = (date: string): number =>
    Math.max(0, countDaysBetween(date < startDate ? startDate : date, toDate));
  const repayments = loanPostings.filter(({ value }) => value !== 0);
  const principalDays = repayments.reduce(
    (sum, { date, value }) => sum.plus(new Big(fromHundredths(value)).times(countAccrualDays(date))),
    new Big(principal).times(countAccrualDays(startDate)),
  );
  return divideAndRound(principalDays.times(ratePct), 100 * DAYS_PER_YEAR, getPayoutDecimalCount(currency));
}
