import { DIVISIONS, type DateRange, type Division, type Entry, type EntryKind } from '@toshdaftar/domain';

import { parseRecordColumns, type RecordColumns } from '../records';
import { joinConditions, JSON_LIST, type Condition } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import {
  createRowPage,
  DEFAULT_PAGE_SIZE,
  getUpperBound,
  NEWEST_FIRST,
  type EntryColumns,
  type EntryCursor,
  type ListedEntry,
  type Page,
} from './entryPages';

export interface EntryFilter extends Partial<DateRange> {
  division?: Division;
  kinds?: readonly EntryKind[];
}

function getClassificationConditions({ division, kinds }: EntryFilter): Condition[] {
  if (!kinds) return [['division = ?', division]];
  // Naming the divisions lets SQLite read `entries_by_kind` in date order.
  return [
    [`kind IN ${JSON_LIST}`, JSON.stringify(kinds)],
    [`division IN ${JSON_LIST}`, JSON.stringify(division ? [division] : DIVISIONS)],
  ];
}

/** Returns the conditions on `entries` that select the page of `filter` after `cursor`. */
export function getEntryConditions(filter: EntryFilter, cursor: EntryCursor | null): Condition[] {
  return [
    ['deleted = 0'],
    ...getClassificationConditions(filter),
    ['date >= ?', filter.fromDate],
    getUpperBound(cursor, filter.toDate),
  ];
}

/** Returns one page of the entries that are not deleted, newest first. */
export async function listEntries(
  database: SqlDatabase,
  filter: EntryFilter = {},
  cursor: EntryCursor | null = null,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<Page<ListedEntry>> {
  const where = joinConditions(getEntryConditions(filter, cursor));
  const rows = await database.getAllAsync<EntryColumns>(
    `SELECT record, sync_state, date, created_order, entry_key FROM entries
     WHERE ${where.sql} ${NEWEST_FIRST} LIMIT ?`,
    [...where.parameters, pageSize + 1],
  );
  const { items, nextCursor } = createRowPage(rows, pageSize);
  return { items: items.map((row) => parseRecordColumns<Entry>(row)), nextCursor };
}

/** Returns the entry even if it is deleted. */
export async function findEntry(database: SqlDatabase, id: string): Promise<ListedEntry | null> {
  const [row] = await database.getAllAsync<RecordColumns>(
    'SELECT record, sync_state FROM entries WHERE id = ?',
    [id],
  );
  return row ? parseRecordColumns<Entry>(row) : null;
}
