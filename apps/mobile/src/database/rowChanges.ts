import {
  deletePostings,
  getStoredPostings,
  insertPostings,
  subtractPostings,
  type StoredPosting,
} from './postings';
import { deleteRecordRows, upsertRecordRows, type RecordRow, type RowChange } from './recordRows';
import type { SqlDatabase } from './sqlDatabase';
import { recalculateMonthlyTotals, recalculateTotals, type SubjectKey } from './totals';
import { deleteUnpaidDates } from './unpaidDates';
import {
  listRepricedMonths,
  recalculateMonthlyWages,
  type WageOptions,
  type WorkerMonth,
} from './wageTotals';

export interface RowChangeOptions extends WageOptions {
  /** Leaves the all-time totals outdated. The caller calls `recalculateAllTotals` before any figure is shown. */
  skipsTotals?: boolean;
}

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

function getWageKeys(workerMonths: readonly WorkerMonth[]): SubjectKey[] {
  return workerMonths.map(({ subjectId }) => ({ ledger: 'wage_earned', subjectId }));
}

function selectCountedPostings(postings: readonly StoredPosting[]): StoredPosting[] {
  return postings.filter(({ table }) => table === 'postings');
}

function listChangedCustomerIds(changes: readonly RowChange[], postings: readonly StoredPosting[]): string[] {
  const rows = changes.flatMap(({ before, after }) => after ?? before ?? []);
  return [
    ...rows.filter(({ entity }) => entity === 'customer').map(({ id }) => id),
    ...postings.filter(({ ledger }) => ledger === 'customer').map(({ subjectId }) => subjectId),
  ];
}

export async function recalculateWages(
  database: SqlDatabase,
  workerMonths: readonly WorkerMonth[],
  options: WageOptions,
): Promise<void> {
  await recalculateMonthlyWages(database, workerMonths, options);
  await recalculateTotals(database, getWageKeys(workerMonths));
}

/**
 * Stores records with their postings, totals and wages. Every write of a record goes through here, inside
 * the caller's transaction. Returns whether anything changed.
 */
export async function applyRowChanges(
  database: SqlDatabase,
  requestedChanges: readonly RowChange[],
  options: RowChangeOptions,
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

  const oldCountedPostings = selectCountedPostings(oldPostings);
  const newCountedPostings = selectCountedPostings(newPostings);
  const countedPostings = [...oldCountedPostings, ...newCountedPostings];
  // The server's acceptance of a change replaces its postings with equal ones, which changes no sum.
  const removedPostings = subtractPostings(oldCountedPostings, newCountedPostings);
  const addedPostings = subtractPostings(newCountedPostings, oldCountedPostings);
  await recalculateMonthlyTotals(database, removedPostings, addedPostings);
  await deleteUnpaidDates(database, listChangedCustomerIds(figureChanges, countedPostings));

  const workedMonths = countedPostings.filter(({ ledger }) => ledger === 'work');
  const workerMonths = [...workedMonths, ...(await listRepricedMonths(database, figureChanges))];
  await recalculateMonthlyWages(database, workerMonths, options);

  if (!options.skipsTotals)
    await recalculateTotals(database, [...removedPostings, ...addedPostings, ...getWageKeys(workerMonths)]);
  return changes.length > 0;
}
