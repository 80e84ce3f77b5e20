import { addDays } from '../dates';
import { fromHundredths, toHundredths } from '../numbers/money';
import type { Posting } from './ledgers';

/** What credit sales and refunds added to a customer's debt on a date, in hundredths. */
export type DebtCharge = Pick<Posting, 'date' | 'value'>;

export const DEBT_AGE_BUCKETS = ['upTo30Days', 'upTo60Days', 'over60Days'] as const;
export type DebtAgeBucket = (typeof DEBT_AGE_BUCKETS)[number];

export interface DebtAge {
  /** They add up to the debt. */
  amounts: Record<DebtAgeBucket, number>;
  /** `null` while some of the opening debt is unpaid. It has no date, and counts as over 60 days old. */
  oldestUnpaidDate: string | null;
}

/**
 * Splits `debt` by age, or returns `null` if nothing is owed. Payments settle the oldest debt first,
 * starting with the opening debt, so the unpaid charges are the newest ones.
 * @param charges In any order. Those older than the ones that add up to `debt` may be left out.
 */
export function calculateDebtAge(
  debt: number,
  charges: readonly DebtCharge[],
  today: string,
): DebtAge | null {
  if (debt <= 0) return null;
  const date30DaysAgo = addDays(today, -30);
  const date60DaysAgo = addDays(today, -60);
  const getBucket = (date: string): DebtAgeBucket => {
    if (date >= date30DaysAgo) return 'upTo30Days';
    return date >= date60DaysAgo ? 'upTo60Days' : 'over60Days';
  };

  const totals = { upTo30Days: 0, upTo60Days: 0, over60Days: 0 };
  let remainingDebt = toHundredths(debt);
  let oldestUnpaidDate: string | null = null;
  for (const { date, value } of [...charges].sort((left, right) => (left.date < right.date ? 1 : -1))) {
    const unpaidValue = Math.min(value, remainingDebt);
    totals[getBucket(date)] += unpaidValue;
    remainingDebt -= unpaidValue;
    if (remainingDebt === 0) {
      oldestUnpaidDate = date;
      break;
    }
  }

  return {
    amounts: {
      upTo30Days: fromHundredths(totals.upTo30Days),
      upTo60Days: fromHundredths(totals.upTo60Days),
      over60Days: fromHundredths(totals.over60Days + remainingDebt),
    },
    oldestUnpaidDate,
  };
}
