import { getMonth, type Entry, type Ledger } from '@toshdaftar/domain';

import { parseRecordColumns } from '../records';
import { joinConditions, JSON_LIST, selectJsonRows } from '../sql';
import type { SqlDatabase } from '../sqlDatabase';
import { getEntryConditions, type EntryFilter } from './entries';
import {
  createRowPage,
  DEFAULT_PAGE_SIZE,
  getEntryCursor,
  getUpperBound,
  NEWEST_FIRST,
  type EntryColumns,
  type EntryCursor,
  type ListedEntry,
  type Page,
} from './entryPages';

export interface LedgerFilter extends EntryFilter {
  ledger: Ledger;
  subjectId?: string;
}

/** Both figures are ledger integers: convert them with `fromLedgerValue` or `calculateBalance`. */
export interface LedgerEntry extends ListedEntry {
  /** What the entry posts to the ledger, or would post if its create had not been rejected. */
  postingValue: number;
  /**
   * The subject's ledger total after this entry, without its opening figure. `null` without a `subjectId`,
   * on a rejected create, and for a member who does not receive every entry.
   */
  runningTotal: number | null;
}

type PostingRow = EntryColumns & { value: number };

const SPAN_COLUMNS = [
  'row_index',
  'span_month',
  'start_date',
  'start_order',
  'start_key',
  'last_date',
  'last_order',
  'last_key',
];

function selectSubjectRows(
  database: SqlDatabase,
  filter: LedgerFilter,
  cursor: EntryCursor | null,
  limit: number,
): Promise<PostingRow[]> {
  const where = joinConditions([
    ['ledger = ? AND subject_id = ?', filter.ledger, filter.subjectId],
    ['division = ?', filter.division],
    [`kind IN ${JSON_LIST}`, filter.kinds && JSON.stringify(filter.kinds)],
    ['date >= ?', filter.fromDate],
    getUpperBound(cursor, filter.toDate),
  ]);
  const selectFrom = (table: string): string =>
    `SELECT record, sync_state, date, created_order, entry_key, value
     FROM ${table} CROSS JOIN (SELECT entry_key, kind, record, sync_state FROM entries) USING (entry_key)
     WHERE ${where.sql}`;
  return database.getAllAsync(
    `${selectFrom('postings')} UNION ALL ${selectFrom('rejected_postings')} ${NEWEST_FIRST} LIMIT ?`,
    [...where.parameters, ...where.parameters, limit],
  );
}

function selectLedgerRows(
  database: SqlDatabase,
  filter: LedgerFilter,
  cursor: EntryCursor | null,
  limit: number,
): Promise<PostingRow[]> {
  const where = joinConditions(getEntryConditions(filter, cursor));
  const sumFrom = (table: string): string =>
    `(SELECT SUM(value) FROM ${table} WHERE entry_key = entries.entry_key AND ledger = ?)`;
  return database.getAllAsync(
    `SELECT record, sync_state, date, created_order, entry_key,
       IFNULL(${sumFrom('postings')}, ${sumFrom('rejected_postings')}) AS value
     FROM entries WHERE ${where.sql} AND value IS NOT NULL ${NEWEST_FIRST} LIMIT ?`,
    [filter.ledger, filter.ledger, ...where.parameters, limit],
  );
}

/**
 * Returns the ledger total after each of `rows`, which are newest first. A row continues from the row below it
 * in the same month, or else from the stored totals of the earlier months, so no posting is read twice.
 */
async function sumTotalsAfter(
  database: SqlDatabase,
  ledger: Ledger,
  subjectId: string,
  rows: readonly PostingRow[],
): Promise<number[]> {
  const spans = rows.map((row, index) => {
    const month = getMonth(row.date);
    const olderRow = rows[index + 1];
    const start = olderRow && getMonth(olderRow.date) === month ? getEntryCursor(olderRow) : [month, 0, 0];
    return [index, month, ...start, ...getEntryCursor(row)];
  });
  const totals = await database.getAllAsync<{ total: number }>(
    `WITH spans AS MATERIALIZED (${selectJsonRows(SPAN_COLUMNS)})
     SELECT SUM((SELECT IFNULL(SUM(total), 0) FROM monthly_totals
                 WHERE start_date = span_month AND ledger = ?2 AND subject_id = ?3 AND month < span_month)
              + (SELECT IFNULL(SUM(value), 0) FROM postings
                 WHERE ledger = ?2 AND subject_id = ?3
                   AND (date, created_order, entry_key) > (start_date, start_order, start_key)
                   AND (date, created_order, entry_key) <= (last_date, last_order, last_key)))
            OVER (PARTITION BY span_month ORDER BY row_index DESC) AS total
     FROM spans ORDER BY row_index`,
    [JSON.stringify(spans), ledger, subjectId],
  );
  return totals.map(({ total }) => total);
}

function parseLedgerEntry(row: PostingRow): LedgerEntry {
  return { ...parseRecordColumns<Entry>(row), postingValue: row.value, runningTotal: null };
}

/** Returns one page of the entries that post to a ledger, newest first. */
export async function listLedgerEntries(
  database: SqlDatabase,
  filter: LedgerFilter,
  cursor: EntryCursor | null = null,
  { pageSize = DEFAULT_PAGE_SIZE, hasEveryEntry = true } = {},
): Promise<Page<LedgerEntry>> {
  const { ledger, subjectId } = filter;
  const selectRows = subjectId === undefined ? selectLedgerRows : selectSubjectRows;
  const page = createRowPage(await selectRows(database, filter, cursor, pageSize + 1), pageSize);
  const items = page.items.map(parseLedgerEntry);
  if (subjectId === undefined || !hasEveryEntry) return { ...page, items };

  // Unless a filter skips entries, each total follows from the row above, and only the first needs a sum.
  const skipsEntries = filter.kinds !== undefined || filter.division !== undefined;
  const summedRows = skipsEntries ? page.items : page.items.slice(0, 1);
  const summedTotals = await sumTotalsAfter(database, ledger, subjectId, summedRows);
  let runningTotal = 0;
  for (const [index, entry] of items.entries()) {
    runningTotal = summedTotals[index] ?? runningTotal;
    if (!entry.isCounted) continue;
    entry.runningTotal = runningTotal;
    runningTotal -= entry.postingValue;
  }
  return { ...page, items };
}
