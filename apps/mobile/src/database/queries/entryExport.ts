// An export fixes its list of entries first. A sync can move an entry in the date order while the export
// runs, and keyset paging would then skip or repeat it.
import type { DateRange, Division, Entry } from '@toshdaftar/domain';

import { parseRecordColumns, type RecordColumns } from '../records';
import { joinConditions, JSON_LIST, type Condition } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import type { ListedEntry } from './entryPages';

export interface EntryExportFilter extends Partial<DateRange> {
  divisions: readonly Division[];
}

function getExportConditions({ divisions, fromDate, toDate }: EntryExportFilter): Condition[] {
  return [
    [`deleted = 0 AND IFNULL(sync_state ->> 'isCounted', true)`],
    [`division IN ${JSON_LIST}`, JSON.stringify(divisions)],
    ['date >= ?', fromDate],
    ['date <= ?', toDate],
  ];
}

/** Returns the keys of the entries that are neither deleted nor rejected creates, oldest first. */
export async function listExportedEntryKeys(
  database: SqlDatabase,
  filter: EntryExportFilter,
): Promise<number[]> {
  const where = joinConditions(getExportConditions(filter));
  const [row] = await database.getAllAsync<{ entry_keys: string }>(
    `SELECT json_group_array(entry_key ORDER BY date, created_order, entry_key) AS entry_keys
     FROM entries WHERE ${where.sql}`,
    where.parameters,
  );
  return JSON.parse(row?.entry_keys ?? '[]') as number[];
}

/** Returns the entries of `entryKeys` that still match `filter`, in the order of `entryKeys`. */
export async function listExportedEntries(
  database: SqlDatabase,
  filter: EntryExportFilter,
  entryKeys: readonly number[],
): Promise<ListedEntry[]> {
  const where = joinConditions(getExportConditions(filter));
  const rows = await database.getAllAsync<RecordColumns>(
    `SELECT record, sync_state FROM json_each(?) AS page CROSS JOIN entries ON entry_key = page.value
     WHERE ${where.sql} ORDER BY page.key`,
    [JSON.stringify(entryKeys), ...where.parameters],
  );
  return rows.map((row) => parseRecordColumns<Entry>(row));
}
