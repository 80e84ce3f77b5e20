import type { HIDDEN_TOTAL_LEDGERS } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';

export type HiddenTotalLedger = (typeof HIDDEN_TOTAL_LEDGERS)[number];

/** Returns the ledger integer of the entries that the member does not receive, or `null` if there are none. */
export async function findHiddenTotal(
  database: SqlDatabase,
  ledger: HiddenTotalLedger,
  subjectId: string,
): Promise<number | null> {
  const [row] = await database.getAllAsync<{ total: number }>(
    'SELECT total FROM hidden_totals WHERE ledger = ? AND subject_id = ?',
    [ledger, subjectId],
  );
  return row?.total ?? null;
}
