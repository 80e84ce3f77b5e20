import { getPostings, type DateRange, type Entry, type Ledger } from '@toshdaftar/domain';

import { parseRecordColumns, type RecordColumns } from '../records';
import type { SqlDatabase } from '../sqlDatabase';
import { NEWEST_FIRST, type ListedEntry } from './entryPages';

/** Returns every counted entry that posts to one subject of `ledger` within the range, oldest first. */
export async function listPostedEntries(
  database: SqlDatabase,
  ledger: Ledger,
  subjectId: string,
  { fromDate, toDate }: DateRange,
): Promise<ListedEntry[]> {
  const rows = await database.getAllAsync<RecordColumns>(
    `SELECT record, sync_state FROM postings CROSS JOIN entries USING (entry_key)
     WHERE ledger = ? AND subject_id = ? AND postings.date BETWEEN ? AND ?
     ORDER BY postings.date, postings.created_order, postings.entry_key`,
    [ledger, subjectId, fromDate, toDate],
  );
  return rows.map((row) => parseRecordColumns<Entry>(row));
}

export async function listRejectedEntries(
  database: SqlDatabase,
  subjectId: string,
  { fromDate, toDate }: DateRange,
): Promise<ListedEntry[]> {
  const rows = await database.getAllAsync<RecordColumns>(
    `SELECT record, sync_state FROM entries WHERE entry_key IN (
       SELECT entry_key FROM rejected_postings WHERE subject_id = ? AND date BETWEEN ? AND ?)
     ${NEWEST_FIRST}`,
    [subjectId, fromDate, toDate],
  );
  return rows.map((row) => parseRecordColumns<Entry>(row));
}

/**
 * Returns whether a pending change of an entry bears on the subject's figures up to `toDate`.
 * The server's version counts too, because the change may delete the entry or move it to another subject.
 */
export async function hasPendingPostings(
  database: SqlDatabase,
  subjectId: string,
  toDate: string,
): Promise<boolean> {
  const rows = await database.getAllAsync<{ record: string; server_record: string | null }>(
    `SELECT record, server_record FROM entries INDEXED BY entries_with_changes
     WHERE sync_state IS NOT NULL AND sync_state ->> 'syncStatus' = 'pending'
       AND (instr(record, ?1) OR instr(server_record, ?1))`,
    [subjectId],
  );
  return rows
    .flatMap((row) => [row.record, row.server_record ?? row.record])
    .flatMap((json) => getPostings(JSON.parse(json) as Entry))
    .some((posting) => posting.subjectId === subjectId && posting.date <= toDate);
}
