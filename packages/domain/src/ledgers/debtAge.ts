import { addDays } from '../dates';
import { fromHundredths, toHundredths } from '../numbers/money';

export const DEBT_AGE_BUCKETS = ['upTo30Days', 'upTo60Days', 'over60Days'] as const;
export type DebtAgeBucket = (typeof DEBT_AGE_BUCKETS)[number];

export interface DebtAge {
  /** They add up to the debt. */
  amounts: Record<DebtAgeBucket, number>;
  /** `null` while some of the opening debt is unpaid. It has no date, and counts as over 60 days old. */
  oldestUnpaidDate: string | null;
}

/** What credit sales and refunds added to a customer's debt. The totals are in hundredths. */
export interface ChargeSummary extends Pick<DebtAge, 'oldestUnpaidDate'> {
  last30DaysTotal: number;
  last60DaysTotal: number;
}

/** Returns the earliest date of each bucket that has one. */
export function getDebtAgeStartDates(today: string): Record<'upTo30Days' | 'upTo60Days', string> {
  return { upTo30Days: addDays(today, -30), upTo60Days: addDays(today, -60) };
}

/**
 * Splits `debt` by age, or returns `null` if nothing is owed. Payments settle the oldest debt first,
 * starting with the opening debt, so the unpaid charges are the newest ones.
 */
export function calculateDebtAge(debt: number, charges: ChargeSummary): DebtAge | null {
  if (debt <= 0) return null;
  const unpaidTotal = toHundredths(debt);
  const unpaidUpTo30Days = Math.min(unpaidTotal, charges.last30DaysTotal);
  const unpaidUpTo60Days = Math.min(unpaidTotal, charges.last60DaysTotal);
  return {
    amounts: {
      upTo30Days: fromHundredths(unpaidUpTo30Days),
      upTo60Days: fromHundredths(unpaidUpTo60Days - unpaidUpTo30Days),
      over60Days: fromHundredths(unpaidTotal - unpaidUpTo60Days),
    },
    oldestUnpaidDate: charges.oldestUnpaidDate,
  };
}
