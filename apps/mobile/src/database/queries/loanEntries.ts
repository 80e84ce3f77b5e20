import type { Entry } from '@toshdaftar/domain';

import { parseRecordColumns, type RecordColumns } from '../records';
import type { SqlDatabase } from '../sqlDatabase';
import { NEWEST_FIRST, type ListedEntry } from './entryPages';

/** Returns every receipt and payment of a loan, newest first, since the interest estimate needs all of them. */
export async function listLoanEntries(database: SqlDatabase, loanId: string): Promise<ListedEntry[]> {
  const selectKeys = (table: string): string =>
    `SELECT entry_key FROM ${table} WHERE ledger = 'loan' AND subject_id = ?1`;
  const rows = await database.getAllAsync<RecordColumns>(
    `SELECT record, sync_state FROM entries
     WHERE entry_key IN (${selectKeys('postings')} UNION ALL ${selectKeys('rejected_postings')}) ${NEWEST_FIRST}`,
    [loanId],
  );
  return rows.map(parseRecordColumns<Entry>);
}
