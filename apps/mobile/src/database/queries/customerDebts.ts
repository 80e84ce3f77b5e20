// These queries read dated postings, so they are right only for a member who receives every entry.
import {
  calculateDebtAge,
  fromHundredths,
  getDebtAgeStartDates,
  toHundredths,
  type ChargeSummary,
  type DebtAge,
} from '@toshdaftar/domain';

import { selectJsonRows } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import { NEWEST_FIRST } from './entryPages';
import { listCustomers, type CustomerWithDebt } from './masterRecords';

/** By customer id. A customer who owes nothing has no age. */
export type DebtAges = Readonly<Record<string, DebtAge | null>>;

export interface CustomerPayment {
  date: string;
  amount: number;
}

// A charge is what a credit sale or a refund adds to the debt.
const FROM_CHARGES = `FROM postings WHERE ledger = 'customer' AND subject_id = customer_id AND value > 0`;
const FROM_MONTHS = `FROM monthly_totals WHERE subject_id = customer_id AND ledger = 'customer'`;
const FROM_MONTHLY_CHARGES = `FROM monthly_totals
  WHERE subject_id = customer_id AND ledger IN ('customer', 'customer_payment')`;

/**
 * The unpaid charges are the newest ones that add up to the debt. The query steps back through the stored
 * months until they cover it, and reads postings only for the month that it ends in and for the last 60 days.
 * A negative `remaining_debt` is the part of that month's charges that is paid.
 */
function listChargeSummaries(
  database: SqlDatabase,
  debtors: readonly CustomerWithDebt[],
  today: string,
): Promise<(ChargeSummary & { customerId: string; debt: number })[]> {
  const startDates = getDebtAgeStartDates(today);
  return database.getAllAsync(
    `WITH RECURSIVE months (customer_id, debt, oldest_month, earlier_month, remaining_debt) AS (
       SELECT customer_id, debt, NULL, (SELECT MAX(month) ${FROM_MONTHS}), debt
       FROM (${selectJsonRows(['customer_id', 'debt'])})
       UNION ALL
       SELECT customer_id, debt, earlier_month, (SELECT MAX(month) ${FROM_MONTHS} AND month < earlier_month),
         remaining_debt - (SELECT SUM(total) ${FROM_MONTHLY_CHARGES} AND month = earlier_month)
       FROM months WHERE remaining_debt > 0 AND earlier_month IS NOT NULL)
     SELECT customer_id AS customerId, debt,
       (SELECT IFNULL(SUM(value), 0) ${FROM_CHARGES} AND date >= ?2) AS last30DaysTotal,
       (SELECT IFNULL(SUM(value), 0) ${FROM_CHARGES} AND date >= ?3) AS last60DaysTotal,
       (SELECT MIN(date)
        FROM (SELECT date, SUM(value) OVER (ORDER BY date ROWS UNBOUNDED PRECEDING) AS charged
              ${FROM_CHARGES} AND date BETWEEN oldest_month || '-01' AND oldest_month || '-31')
        WHERE remaining_debt <= 0 AND charged > -remaining_debt) AS oldestUnpaidDate
     FROM months WHERE remaining_debt <= 0 OR earlier_month IS NULL`,
    [
      JSON.stringify(debtors.map(({ id, debt }) => [id, toHundredths(debt)])),
      startDates.upTo30Days,
      startDates.upTo60Days,
    ],
  );
}

/** Returns the age of one customer's debt, or of every customer's without `customerId`. */
export async function getDebtAges(
  database: SqlDatabase,
  today: string,
  customerId?: string,
): Promise<DebtAges> {
  const debtors = (await listCustomers(database, customerId)).filter(({ debt }) => debt > 0);
  const summaries = await listChargeSummaries(database, debtors, today);
  return Object.fromEntries(
    summaries.map((summary) => [summary.customerId, calculateDebtAge(fromHundredths(summary.debt), summary)]),
  );
}

export async function findLastPayment(
  database: SqlDatabase,
  customerId: string,
): Promise<CustomerPayment | null> {
  const [row] = await database.getAllAsync<{ date: string; value: number }>(
    `SELECT date, value FROM postings
     WHERE ledger = 'customer_payment' AND subject_id = ? ${NEWEST_FIRST} LIMIT 1`,
    [customerId],
  );
  return row ? { date: row.date, amount: fromHundredths(row.value) } : null;
}
