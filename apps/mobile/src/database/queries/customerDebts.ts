// These queries read dated postings, so they are right only for a member who receives every entry.
import {
  calculateDebtAge,
  fromHundredths,
  groupBy,
  toHundredths,
  type DebtAge,
  type DebtCharge,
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

const FROM_CHARGES = `FROM postings WHERE ledger = 'customer' AND subject_id = customer_id AND value > 0`;

/** Reads each debtor's charges day by day from the newest, and stops once they cover the debt. */
function listNewestCharges(
  database: SqlDatabase,
  debtors: readonly CustomerWithDebt[],
): Promise<(DebtCharge & { customerId: string })[]> {
  const dayTotal = `(SELECT SUM(value) ${FROM_CHARGES} AND date = day)`;
  return database.getAllAsync(
    `WITH RECURSIVE days (customer_id, day, remaining_debt) AS (
       SELECT customer_id, (SELECT MAX(date) ${FROM_CHARGES}), debt
       FROM (${selectJsonRows(['customer_id', 'debt'])})
       UNION ALL
       SELECT customer_id, (SELECT MAX(date) ${FROM_CHARGES} AND date < day), remaining_debt - ${dayTotal}
       FROM days WHERE day IS NOT NULL AND remaining_debt > 0)
     SELECT customer_id AS customerId, day AS date, ${dayTotal} AS value
     FROM days WHERE day IS NOT NULL AND remaining_debt > 0`,
    [JSON.stringify(debtors.map(({ id, debt }) => [id, toHundredths(debt)]))],
  );
}

/** Returns the age of one customer's debt, or of every customer's without `customerId`. */
export async function getDebtAges(
  database: SqlDatabase,
  today: string,
  customerId?: string,
): Promise<DebtAges> {
  const debtors = (await listCustomers(database, customerId)).filter(({ debt }) => debt > 0);
  const charges = groupBy(await listNewestCharges(database, debtors), (charge) => charge.customerId);
  return Object.fromEntries(
    debtors.map(({ id, debt }) => [id, calculateDebtAge(debt, charges.get(id) ?? [], today)]),
  );
}

export async function findLastPayment(
  database: SqlDatabase,
  customerId: string,
): Promise<CustomerPayment | null> {
  const [row] = await database.getAllAsync<{ date: string; value: number }>(
    `SELECT date, value FROM postings
     WHERE ledger = 'customer' AND subject_id = ? AND value < 0 ${NEWEST_FIRST} LIMIT 1`,
    [customerId],
  );
  return row ? { date: row.date, amount: fromHundredths(-row.value) } : null;
}
