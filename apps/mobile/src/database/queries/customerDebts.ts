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
const FROM_MONTHLY_CHARGES = `FROM monthly_totals
  WHERE subject_id = customer_id AND ledger IN ('customer', 'customer_payment')`;

/**
 * The unpaid charges are the newest ones that add up to the debt. Stored totals give the month of the oldest
 * of them, so postings are read only for that month and for the last 60 days.
 */
function listChargeSummaries(
  database: SqlDatabase,
  debtors: readonly CustomerWithDebt[],
  today: string,
): Promise<(ChargeSummary & { customerId: string; debt: number })[]> {
  const startDates = getDebtAgeStartDates(today);
  return database.getAllAsync(
    `WITH oldest_months AS MATERIALIZED (
       SELECT customer_id, debt, (
         SELECT MAX(month)
         FROM (SELECT month, SUM(SUM(total)) OVER (ORDER BY month DESC ROWS UNBOUNDED PRECEDING) AS charged
               ${FROM_MONTHLY_CHARGES} GROUP BY month)
         WHERE charged >= debt) AS oldest_month
       FROM (${selectJsonRows(['customer_id', 'debt'])})),
     debtors AS MATERIALIZED (
       SELECT *, (SELECT IFNULL(SUM(total), 0) ${FROM_MONTHLY_CHARGES} AND month > oldest_month) AS charged_later
       FROM oldest_months)
     SELECT customer_id AS customerId, debt,
       (SELECT IFNULL(SUM(value), 0) ${FROM_CHARGES} AND date >= ?2) AS last30DaysTotal,
       (SELECT IFNULL(SUM(value), 0) ${FROM_CHARGES} AND date >= ?3) AS last60DaysTotal,
       (SELECT MAX(date)
        FROM (SELECT date, SUM(value) OVER (ORDER BY date DESC) AS charged
              ${FROM_CHARGES} AND date BETWEEN oldest_month || '-01' AND oldest_month || '-31')
        WHERE charged + charged_later >= debt) AS oldestUnpaidDate
     FROM debtors`,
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
