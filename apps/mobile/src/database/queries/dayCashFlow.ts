import { fromHundredths } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';

/** Both are positive, or 0. Transfers between accounts are in neither. */
export interface DayCashFlow {
  cashIn: number;
  cashOut: number;
}

export async function getDayCashFlow(database: SqlDatabase, date: string): Promise<DayCashFlow> {
  const rows = await database.getAllAsync<{ ledger: string; total: number }>(
    `SELECT ledger, SUM(value) AS total FROM entries CROSS JOIN postings USING (entry_key)
     WHERE entries.date = ? AND deleted = 0 AND ledger IN ('cash_in', 'cash_out') GROUP BY ledger`,
    [date],
  );
  const totals = new Map(rows.map(({ ledger, total }) => [ledger, fromHundredths(total)]));
  return { cashIn: totals.get('cash_in') ?? 0, cashOut: totals.get('cash_out') ?? 0 };
}
