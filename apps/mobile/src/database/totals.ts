// Totals are summed again, never incremented, so they cannot drift from the postings.
// CROSS JOIN makes SQLite loop over the keys and look each one up in an index.
import type { StoredPosting } from './postings';
import { selectJsonRows } from './sql';
import type { SqlDatabase } from './sqlDatabase';

type SubjectKey = Pick<StoredPosting, 'ledger' | 'subjectId'>;
type MonthKey = Pick<StoredPosting, 'ledger' | 'subjectId' | 'month' | 'division'>;

const SUBJECT_KEYS = selectJsonRows(['subject_id', 'ledger']);
const MONTH_KEYS = selectJsonRows(['subject_id', 'ledger', 'month', 'division']);

function stringifyDistinctRows(rows: readonly string[][]): string {
  return JSON.stringify([...new Map(rows.map((row) => [row.join(), row])).values()]);
}

export async function recalculateMonthlyTotals(
  database: SqlDatabase,
  keys: readonly MonthKey[],
): Promise<void> {
  if (keys.length === 0) return;
  const keyRows = stringifyDistinctRows(
    keys.map(({ subjectId, ledger, month, division }) => [subjectId, ledger, month, division]),
  );
  await database.runAsync(
    `DELETE FROM monthly_totals WHERE (subject_id, ledger, month, division) IN (${MONTH_KEYS})`,
    [keyRows],
  );
  await database.runAsync(
    // A subquery per key sums straight from the index. GROUP BY would first sort the month's postings.
    `WITH sums AS MATERIALIZED (
       SELECT *, (SELECT SUM(value) FROM postings
                  WHERE ledger = month_key.ledger AND subject_id = month_key.subject_id
                    AND division = month_key.division AND date BETWEEN month || '-01' AND month || '-31') AS total
       FROM (${MONTH_KEYS}) AS month_key)
     INSERT INTO monthly_totals (subject_id, ledger, month, division, total)
     SELECT * FROM sums WHERE total IS NOT NULL`,
    [keyRows],
  );
}

export async function recalculateTotals(database: SqlDatabase, keys: readonly SubjectKey[]): Promise<void> {
  if (keys.length === 0) return;
  const keyRows = stringifyDistinctRows(keys.map(({ subjectId, ledger }) => [subjectId, ledger]));
  await database.runAsync(`DELETE FROM totals WHERE (subject_id, ledger) IN (${SUBJECT_KEYS})`, [keyRows]);
  await database.runAsync(
    `WITH sums AS MATERIALIZED (
       SELECT *, (SELECT SUM(total) FROM monthly_totals
                  WHERE subject_id = subject_key.subject_id AND ledger = subject_key.ledger) AS total
       FROM (${SUBJECT_KEYS}) AS subject_key)
     INSERT INTO totals (subject_id, ledger, total)
     SELECT * FROM sums WHERE total IS NOT NULL`,
    [keyRows],
  );
}
