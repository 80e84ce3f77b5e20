import type { Division } from '../model/business';
import { fromHundredths } from '../numbers/money';
import { fromThousandths } from '../numbers/quantity';

/** The integer unit of each ledger's values. The comment names what `subjectId` identifies. */
export const LEDGER_UNITS = {
  /** Account. */
  account: 'hundredths',
  /** Customer. A paid sale posts 0, so that it is listed without changing the debt. */
  customer: 'hundredths',
  /** Product, in its stock unit. */
  stock: 'thousandths',
  /** Loan. Repayments are negative; the receipt and interest post 0, so that they are listed. */
  loan: 'hundredths',
  /** Product, or `OTHER_INCOME_SUBJECT`. */
  income: 'hundredths',
  /** Expense category. */
  expense: 'hundredths',
  /** Entry kind. Money received from outside the business, so no transfers. */
  cash_in: 'hundredths',
  /** Entry kind. Money paid to outside the business, as a positive value. */
  cash_out: 'hundredths',
  /** Worker. */
  wage_paid: 'hundredths',
  /** Worker. Wages are not additive per entry, so this ledger has totals but no postings. */
  wage_earned: 'hundredths',
  /** Worker. One per work entry, which finds the entries of a worker's month. */
  work: 'count',
  /** Product. */
  sold_tonnes: 'thousandths',
  /** Product. */
  produced_tonnes: 'thousandths',
  /** Product. */
  produced_bags: 'count',
  /** Product. */
  extraction_trips: 'count',
} as const;

export type Ledger = keyof typeof LEDGER_UNITS;

export const OTHER_INCOME_SUBJECT = 'other';

/** The ledgers whose totals stay whole for a member who does not receive every entry. */
export const HIDDEN_TOTAL_LEDGERS = ['customer', 'stock'] as const;

export interface Posting {
  ledger: Ledger;
  subjectId: string;
  division: Division;
  date: string;
  /** A signed integer in the ledger's unit. */
  value: number;
}

export interface MonthlyTotal {
  ledger: Ledger;
  subjectId: string;
  division: Division;
  month: string;
  /** A signed integer in the ledger's unit. */
  total: number;
}

/** Converts a ledger's integer to the money, quantity or count that users see. */
export function fromLedgerValue(ledger: Ledger, value: number): number {
  switch (LEDGER_UNITS[ledger]) {
    case 'hundredths':
      return fromHundredths(value);
    case 'thousandths':
      return fromThousandths(value);
    case 'count':
      return value;
  }
}
