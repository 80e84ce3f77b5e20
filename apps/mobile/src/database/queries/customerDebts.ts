// These queries read dated postings, so they are right only for a member who receives every entry.
import { calculateDebtAge, fromHundredths, getDebtAgeStartDates, type DebtAge } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';
import { FROM_CHARGES, getUnpaidDates, listDebtors } from '../unpaidDates';
import { NEWEST_FIRST } from './entryPages';

export type DebtStart = Pick<DebtAge, 'oldestUnpaidDate'>;
/** By customer id. A customer who owes nothing is absent. */
export type DebtStarts = Readonly<Record<string, DebtStart>>;

export interface CustomerPayment {
  date: string;
  amount: number;
}

export async function getDebtStarts(database: SqlDatabase): Promise<DebtStarts> {
  const debtors = await listDebtors(database);
  const unpaidDates = await getUnpaidDates(database, debtors);
  return Object.fromEntries(debtors.map(({ id }) => [id, { oldestUnpaidDate: unpaidDates[id] ?? null }]));
}

/** Returns `null` if the customer owes nothing. */
export async function findDebtAge(
  database: SqlDatabase,
  today: string,
  customerId: string,
): Promise<DebtAge | null> {
  const [debtor] = await listDebtors(database, customerId);
  if (!debtor) return null;
  const unpaidDates = await getUnpaidDates(database, [debtor]);
  const startDates = getDebtAgeStartDates(today);
  const sumChargesSince = async (date: string): Promise<number> => {
    const [row] = await database.getAllAsync<{ total: number | null }>(
      `SELECT (SELECT SUM(value) ${FROM_CHARGES} AND date >= ?) AS total FROM (SELECT ? AS customer_id)`,
      [date, customerId],
    );
    return row?.total ?? 0;
  };
  return calculateDebtAge(debtor.debt, {
    last30DaysTotal: await sumChargesSince(startDates.upTo30Days),
    last60DaysTotal: await sumChargesSince(startDates.upTo60Days),
    oldestUnpaidDate: unpaidDates[customerId] ?? null,
  });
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
