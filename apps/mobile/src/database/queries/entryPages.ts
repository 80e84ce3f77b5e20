// Keyset paging, shared by every list of entries.
import type { Entry } from '@toshdaftar/domain';

import type { RecordColumns, WithSyncState } from '../records';
import type { Condition } from '../sql';

export const DEFAULT_PAGE_SIZE = 50;
export const NEWEST_FIRST = 'ORDER BY date DESC, created_order DESC, entry_key DESC';

export type ListedEntry = WithSyncState<Entry>;

/** The position of an entry in the order of all entries. */
export type EntryCursor = [date: string, createdOrder: number, entryKey: number];

export interface Page<Item, Cursor = EntryCursor> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: Cursor | null;
}

export interface EntryColumns extends RecordColumns {
  date: string;
  created_order: number;
  entry_key: number;
}

export function getEntryCursor(row: EntryColumns): EntryCursor {
  return [row.date, row.created_order, row.entry_key];
}

/** Returns the upper bound of a page. With both bounds, SQLite could start its index scan at `toDate`. */
export function getUpperBound(cursor: EntryCursor | null, toDate: string | undefined): Condition {
  return cursor ? ['(date, created_order, entry_key) < (?, ?, ?)', ...cursor] : ['date <= ?', toDate];
}

/** @param rows The result of a query with `LIMIT pageSize + 1`. The extra row shows that there is more. */
export function createRowPage<Row extends EntryColumns>(rows: readonly Row[], pageSize: number): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  return { items, nextCursor: lastRow && rows.length > pageSize ? getEntryCursor(lastRow) : null };
}
