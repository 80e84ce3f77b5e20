import { deletePostings, getStoredPostings, insertPostings } from './postings';
import { deleteRecordRows, upsertRecordRows, type RecordRow, type RowChange } from './recordRows';
import type { SqlDatabase } from './sqlDatabase';
import { recalculateMonthlyTotals, recalculateTotals } from './totals';
import {
  listRepricedMonths,
  recalculateMonthlyWages,
  type WageOptions,
  type WorkerMonth,
} from './wageTotals';

function isDifferent({ before, after }: RowChange, select: (row: RecordRow) => unknown): boolean {
  if (!before || !after) return before !== after;
  return JSON.stringify(select(before)) !== JSON.stringify(select(after));
}

function changesRow(change: RowChange): boolean {
  return isDifferent(change, (row) => [row.record, row.serverRecord, row.syncState]);
}

function changesFigures(change: RowChange): boolean {
  return isDifferent(change, (row) => [row.record, row.syncState?.isCounted ?? true]);
}

export async function recalculateWages(
  database: SqlDatabase,
  workerMonths: readonly WorkerMonth[],
  options: WageOptions,
): Promise<void> {
  await recalculateMonthlyWages(database, workerMonths, options);
  const keys = workerMonths.map(({ subjectId }) => ({ ledger: 'wage_earned' as const, subjectId }));
  await recalculateTotals(database, keys);
}

/**
 * Stores records with their postings, totals and wages. Every write of a record goes through here, inside
 * the caller's transaction. Returns whether anything changed.
 */
export async function applyRowChanges(
  database: SqlDatabase,
  requestedChanges: readonly RowChange[],
  options: WageOptions,
): Promise<boolean> {
  const changes = requestedChanges.filter(changesRow);
  const figureChanges = changes.filter(changesFigures);
  const oldPostings = figureChanges.flatMap(({ before }) => getStoredPostings(before));
  const newPostings = figureChanges.flatMap(({ after }) => getStoredPostings(after));
  const removedIds = changes.flatMap(({ before, after }) => (before && !after ? before.id : []));
  const newRows = changes.flatMap(({ after }) => after ?? []);

  await deletePostings(database, oldPostings);
  await deleteRecordRows(database, removedIds);
  await upsertRecordRows(database, newRows);
  await insertPostings(database, newPostings);

  const countedPostings = [...oldPostings, ...newPostings].filter(({ table }) => table === 'postings');
  await recalculateMonthlyTotals(database, countedPostings);
  await recalculateTotals(database, countedPostings);

  const workedMonths = countedPostings.filter(({ ledger }) => ledger === 'work');
  const repricedMonths = await listRepricedMonths(database, figureChanges);
  await recalculateWages(database, [...workedMonths, ...repricedMonths], options);
  return changes.length > 0;
}
