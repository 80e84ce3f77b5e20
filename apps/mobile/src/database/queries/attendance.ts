import type { DateRange, Entry } from '@toshdaftar/domain';

import { parseRecordColumns, type RecordColumns } from '../records';
import { joinConditions } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import { getEntryConditions } from './entries';

/** Returns the counted attendance entries within `range`, in no order. */
export async function listAttendanceEntries(database: SqlDatabase, range: DateRange): Promise<Entry[]> {
  const where = joinConditions(getEntryConditions({ ...range, kinds: ['attendance'] }, null));
  const rows = await database.getAllAsync<RecordColumns>(
    `SELECT record, sync_state FROM entries WHERE ${where.sql}`,
    where.parameters,
  );
  return rows.map((row) => parseRecordColumns<Entry>(row)).filter(({ isCounted }) => isCounted);
}
