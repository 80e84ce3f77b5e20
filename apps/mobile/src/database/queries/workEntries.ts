import { getMonthRange, type Entry } from '@toshdaftar/domain';

import { JSON_LIST } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';

/** Returns the counted entries of `month` from which any of the workers earns wages, in no order. */
export async function listWorkEntries(
  database: SqlDatabase,
  workerIds: readonly string[],
  month: string,
): Promise<Entry[]> {
  const { fromDate, toDate } = getMonthRange(month);
  const rows = await database.getAllAsync<{ record: string }>(
    `SELECT record FROM entries WHERE entry_key IN (
       SELECT entry_key FROM postings
       WHERE ledger = 'work' AND subject_id IN ${JSON_LIST} AND date BETWEEN ? AND ?)`,
    [JSON.stringify(workerIds), fromDate, toDate],
  );
  return rows.map(({ record }) => JSON.parse(record) as Entry);
}
