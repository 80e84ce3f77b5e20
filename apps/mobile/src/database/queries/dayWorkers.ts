import type { SqlDatabase } from '../sqlDatabase';

/** Returns the workers on the counted work entries of `date`, other than the entry `excludedEntryId`. */
export async function listDayWorkerIds(
  database: SqlDatabase,
  date: string,
  excludedEntryId: string,
): Promise<string[]> {
  const rows = await database.getAllAsync<{ subject_id: string }>(
    `SELECT DISTINCT subject_id FROM entries CROSS JOIN postings USING (entry_key)
     WHERE entries.date = ? AND deleted = 0 AND id <> ? AND ledger = 'work'`,
    [date, excludedEntryId],
  );
  return rows.map((row) => row.subject_id);
}
