// Totals are summed again, never incremented, so they cannot drift from the postings.
import type { StoredPosting } from './postings';
import { selectJsonRows } from './sql';
import type { SqlDatabase } from './sqlDatabase';

export type SubjectKey = Pick<StoredPosting, 'ledger' | 'subjectId'>;
type MonthKey = Pick<StoredPosting, 'ledger' | 'subjectId' | 'month' | 'division'>;

const SUBJECT_KEYS = selectJsonRows(['subject_id', 'ledger']);
const MONTH_KEYS = selectJsonRows(['subject_id', 'ledger', 'month', 'division']);

function stringifyDistinctRows(rows: readonly string[][]): string {
  return JSON.stringify([...new Map(rows.map((row) => [row.join(), row])).values()]);
}

function stringifyMonthKeys(keys: readonly MonthKey[]): string {
  return stringifyDistinctRows(
    keys.map(({ subjectId, ledger, month, division }) => [subjectId, ledger, month, division]),
  );
}

/** A monthly total exists exactly while it has a posting. */
export async function recalculateMonthlyTotals(
  database: SqlDatabase,
  deletedPostings: readonly MonthKey[],
  insertedPostings: readonly MonthKey[],
): Promise<void> {
  const keys = [...deletedPostings, ...insertedPostings];
  if (keys.length === 0) return;
  if (deletedPostings.length > 0) {
    await database.runAsync(
      `DELETE FROM monthly_totals WHERE (subject_id, ledger, month, division) IN (${MONTH_KEYS})`,
      [stringifyMonthKeys(deletedPostings)],
    );
  }
  await database.runAsync(
    // A subquery per key sums straight from the index. GROUP BY would first sort the month's postings.
    `WITH sums AS MATERIALIZED (
       SELECT *, (SELECT json_array(SUM(value), COUNT(*)) FROM postings
                  WHERE ledger = month_key.ledger AND subject_id = month_key.subject_id
                    AND division = month_key.division AND date BETWEEN month || '-01' AND month || '-31') AS pair
       FROM (${MONTH_KEYS}) AS month_key)
     REPLACE INTO monthly_totals (subject_id, ledger, month, division, total, posting_count)
     SELECT subject_id, ledger, month, division, pair ->> 0, pair ->> 1 FROM sums WHERE pair ->> 1 > 0`,
    [stringifyMonthKeys(keys)],
  );
}

export async function recalculateTotals(database: SqlDatabase, keys: readonly SubjectKey[]): Promise<void> {
  if (keys.length === 0) return;
  await database.runAsync(
    `REPLACE INTO totals (subject_id, ledger, total)
     SELECT *, (SELECT IFNULL(SUM(total), 0) FROM monthly_totals
                WHERE subject_id = subject_key.subject_id AND ledger = subject_key.ledger)
     FROM (${SUBJECT_KEYS}) AS subject_key`,
    [stringifyDistinctRows(keys.map(({ subjectId, ledger }) => [subjectId, ledger]))],
  );
}

export async function recalculateAllTotals(database: SqlDatabase): Promise<void> {
  const keys = await database.getAllAsync<SubjectKey>(
    'SELECT DISTINCT subject_id AS subjectId, ledger FROM monthly_totals',
    [],
  );
  await database.runAsync('DELETE FROM totals', []);
  await recalculateTotals(database, keys);
}
