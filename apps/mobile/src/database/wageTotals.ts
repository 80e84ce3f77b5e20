import {
  assertClosedWagesUnchanged,
  calculateWageTotals,
  DIVISIONS,
  findFirstChangedDate,
  getMonth,
  getPeriodId,
  groupBy,
  MIN_DATE,
  type MonthlyTotal,
  type PayTerms,
} from '@toshdaftar/domain';

import { listMonthlyTotals } from './queries/ledgerTotals';
import { listWorkEntries } from './queries/workEntries';
import { getRecordRows, type RecordRow, type RowChange } from './recordRows';
import { JSON_LIST, selectJsonRows } from './sql';
import type { SqlDatabase } from './sqlDatabase';

export interface WorkerMonth {
  subjectId: string;
  month: string;
}

export interface WageOptions {
  currency: string;
  /** Given for the member's own write, which must not change the wages of these periods. */
  closedPeriodIds?: ReadonlySet<string>;
}

/** Returns `null` unless `row` is a worker whose wages this phone calculates. */
function getRateHistory(row: RecordRow | null | undefined): PayTerms[] | null {
  if (!row || row.syncState?.isCounted === false) return null;
  return 'rateHistory' in row.record ? (row.record.rateHistory ?? null) : null;
}

function findFirstRepricedDate({ before, after }: RowChange): string | null {
  const [oldHistory, newHistory] = [getRateHistory(before), getRateHistory(after)];
  if (oldHistory && newHistory) return findFirstChangedDate(oldHistory, newHistory);
  return oldHistory || newHistory ? MIN_DATE : null;
}

/** Returns the worked months whose pay terms `changes` alter. A worker can arrive after their entries. */
export async function listRepricedMonths(
  database: SqlDatabase,
  changes: readonly RowChange[],
): Promise<WorkerMonth[]> {
  const firstMonths = changes.flatMap((change) => {
    const date = findFirstRepricedDate(change);
    return date === null ? [] : [[(change.after ?? change.before)?.id, getMonth(date)]];
  });
  if (firstMonths.length === 0) return [];
  return database.getAllAsync(
    `SELECT DISTINCT subject_id AS subjectId, month
     FROM (${selectJsonRows(['subject_id', 'first_month'])}) CROSS JOIN monthly_totals USING (subject_id)
     WHERE ledger = 'work' AND month >= first_month`,
    [JSON.stringify(firstMonths)],
  );
}

export function listWorkedMonths(database: SqlDatabase): Promise<WorkerMonth[]> {
  return database.getAllAsync(
    `SELECT DISTINCT subject_id AS subjectId, month FROM monthly_totals WHERE ledger = 'work'`,
    [],
  );
}

async function replaceWageTotals(
  database: SqlDatabase,
  month: string,
  workerIds: readonly string[],
  totals: readonly MonthlyTotal[],
): Promise<void> {
  await database.runAsync(
    `DELETE FROM monthly_totals WHERE ledger = 'wage_earned' AND month = ? AND subject_id IN ${JSON_LIST}`,
    [month, JSON.stringify(workerIds)],
  );
  const columnNames = ['subject_id', 'ledger', 'month', 'division', 'total'];
  const rows = totals
    .filter(({ total }) => total !== 0)
    .map(({ subjectId, ledger, division, total }) => [subjectId, ledger, month, division, total]);
  await database.runAsync(
    `INSERT INTO monthly_totals (${columnNames.join(', ')}) ${selectJsonRows(columnNames)}`,
    [JSON.stringify(rows)],
  );
}

/** Replaces the monthly `wage_earned` totals of `workerMonths`, reading one month of entries at a time. */
export async function recalculateMonthlyWages(
  database: SqlDatabase,
  workerMonths: readonly WorkerMonth[],
  { currency, closedPeriodIds }: WageOptions,
): Promise<void> {
  const getWorkerIds = (keys: readonly WorkerMonth[]): string[] => [
    ...new Set(keys.map(({ subjectId }) => subjectId)),
  ];
  const workerRows = await getRecordRows(database, getWorkerIds(workerMonths));

  for (const [month, keys] of groupBy(workerMonths, (key) => key.month)) {
    const workerIds = getWorkerIds(keys);
    const paidWorkers = workerIds.flatMap((id) => {
      const rateHistory = getRateHistory(workerRows.get(id));
      return rateHistory ? [{ id, rateHistory }] : [];
    });
    const entries = paidWorkers.length === 0 ? [] : await listWorkEntries(database, workerIds, month);
    const totals = paidWorkers.flatMap((worker) => calculateWageTotals(worker, entries, month, currency));

    if (closedPeriodIds && DIVISIONS.some((division) => closedPeriodIds.has(getPeriodId(division, month)))) {
      const storedTotals = await listMonthlyTotals(database, { ledgers: ['wage_earned'], months: [month] });
      assertClosedWagesUnchanged(closedPeriodIds, storedTotals, totals);
    }
    await replaceWageTotals(database, month, workerIds, totals);
  }
}
