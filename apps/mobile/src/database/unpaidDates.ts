// The date of each debtor's oldest unpaid charge. Finding it for every debtor is slow, so it is stored: a write
// deletes the dates that it may change, a read calculates the missing ones, and a pull stores them.
import { toHundredths } from '@toshdaftar/domain';

import { listCustomers, type CustomerWithDebt } from './queries/masterRecords';
import { JSON_LIST, selectJson, selectJsonRows, upsertRows } from './sql';
import type { SqlDatabase } from './sqlDatabase';

/** By customer id. A date is `null` while some of the opening debt is unpaid. */
type UnpaidDates = Record<string, string | null>;

/** The postings of the column `customer_id` that are charges: what a credit sale or a refund adds to the debt. */
export const FROM_CHARGES = `FROM postings WHERE ledger = 'customer' AND subject_id = customer_id AND value > 0`;
const FROM_MONTHS = `FROM monthly_totals WHERE subject_id = customer_id AND ledger = 'customer'`;
const FROM_MONTHLY_CHARGES = `FROM monthly_totals
  WHERE subject_id = customer_id AND ledger IN ('customer', 'customer_payment')`;

export async function listDebtors(database: SqlDatabase, customerId?: string): Promise<CustomerWithDebt[]> {
  return (await listCustomers(database, customerId)).filter(({ debt }) => debt > 0);
}

function getStoredDates(database: SqlDatabase, debtors: readonly CustomerWithDebt[]): Promise<UnpaidDates> {
  return selectJson(
    database,
    `SELECT json_group_object(customer_id, date) AS json FROM unpaid_dates WHERE customer_id IN ${JSON_LIST}`,
    [JSON.stringify(debtors.map(({ id }) => id))],
  );
}

/**
 * The unpaid charges are the newest ones that add up to the debt. The query steps back through the stored
 * months until they cover it, and reads postings only for the month that it ends in.
 * A negative `remaining_debt` is the part of that month's charges that is paid.
 */
async function calculateMissingDates(
  database: SqlDatabase,
  debtors: readonly CustomerWithDebt[],
  storedDates: UnpaidDates,
): Promise<UnpaidDates> {
  const debts = debtors
    .filter(({ id }) => !(id in storedDates))
    .map(({ id, debt }) => [id, toHundredths(debt)]);
  if (debts.length === 0) return {};
  return selectJson(
    database,
    `WITH RECURSIVE months (customer_id, oldest_month, earlier_month, remaining_debt) AS (
       SELECT customer_id, NULL, (SELECT MAX(month) ${FROM_MONTHS}), debt
       FROM (${selectJsonRows(['customer_id', 'debt'])})
       UNION ALL
       SELECT customer_id, earlier_month, (SELECT MAX(month) ${FROM_MONTHS} AND month < earlier_month),
         remaining_debt - (SELECT SUM(total) ${FROM_MONTHLY_CHARGES} AND month = earlier_month)
       FROM months WHERE remaining_debt > 0 AND earlier_month IS NOT NULL)
     SELECT json_group_object(customer_id,
       (SELECT MIN(date)
        FROM (SELECT date, SUM(value) OVER (ORDER BY date ROWS UNBOUNDED PRECEDING) AS charged
              ${FROM_CHARGES} AND date BETWEEN oldest_month || '-01' AND oldest_month || '-31')
        WHERE remaining_debt <= 0 AND charged > -remaining_debt)) AS json
     FROM months WHERE remaining_debt <= 0 OR earlier_month IS NULL`,
    [JSON.stringify(debts)],
  );
}

export async function getUnpaidDates(
  database: SqlDatabase,
  debtors: readonly CustomerWithDebt[],
): Promise<UnpaidDates> {
  const storedDates = await getStoredDates(database, debtors);
  return { ...storedDates, ...(await calculateMissingDates(database, debtors, storedDates)) };
}

export async function storeMissingUnpaidDates(database: SqlDatabase): Promise<void> {
  const debtors = await listDebtors(database);
  const missingDates = await calculateMissingDates(
    database,
    debtors,
    await getStoredDates(database, debtors),
  );
  await upsertRows(database, 'unpaid_dates', ['customer_id', 'date'], Object.entries(missingDates));
}

export async function deleteUnpaidDates(
  database: SqlDatabase,
  customerIds: readonly string[],
): Promise<void> {
  if (customerIds.length === 0) return;
  await database.runAsync(`DELETE FROM unpaid_dates WHERE customer_id IN ${JSON_LIST}`, [
    JSON.stringify([...new Set(customerIds)]),
  ]);
}
