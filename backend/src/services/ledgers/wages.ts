import {
  assertClosedWagesUnchanged,
  calculateWageTotals,
  findFirstChangedDate,
  getMonth,
  getMonthRange,
  groupBy,
  type Entry,
  type MonthlyTotal,
  type PeriodClose,
  type Posting,
  type Worker,
} from '@toshdaftar/domain';

import { recalculateAllTimeTotals } from '../../repositories/allTimeTotals';
import { listWorkEntries } from '../../repositories/entries';
import { listMonthlyTotals, upsertMonthlyTotals } from '../../repositories/monthlyTotals';
import { listPeriods } from '../../repositories/periods';
import { getClosedPeriodIds, resetCheckedPeriods } from '../periods/periodStatus';
import type { Write } from '../writes/runWrite';
import { assertTotalsWithinLimit } from './balances';

const MAX_DATE = '9999-12-31';

async function saveWageTotals(
  { transaction, business }: Write,
  totals: readonly MonthlyTotal[],
  periods: readonly PeriodClose[],
): Promise<void> {
  if (totals.length === 0) return;
  assertTotalsWithinLimit(totals);

  const closedMonths = periods.filter(({ status }) => status === 'closed').map(({ month }) => month);
  if (closedMonths.length > 0) {
    const storedTotals = await listMonthlyTotals(transaction, business.id, ['wage_earned'], closedMonths);
    assertClosedWagesUnchanged(getClosedPeriodIds(periods), storedTotals, totals);
  }
  await upsertMonthlyTotals(transaction, business.id, totals);
}

interface WorkChange {
  /** The entry as it is about to be stored. */
  entry: Entry;
  /** The entry's old and new postings. */
  postings: readonly Posting[];
  /** Includes every worker of `postings`. */
  workers: readonly Worker[];
  /** The stored periods of the months of `postings`. */
  periods: readonly PeriodClose[];
}

/** Recalculates the monthly wages of each worker and month that has a `work` posting in `postings`. */
export async function updateWagesForWork(
  write: Write,
  { entry, postings, workers, periods }: WorkChange,
): Promise<MonthlyTotal[]> {
  const { transaction, business } = write;
  const workPostings = postings.filter(({ ledger }) => ledger === 'work');

  const totals: MonthlyTotal[] = [];
  for (const [month, monthPostings] of groupBy(workPostings, ({ date }) => getMonth(date))) {
    const workerIds = monthPostings.map(({ subjectId }) => subjectId);
    const storedEntries = await listWorkEntries(transaction, business.id, workerIds, getMonthRange(month));
    const entries = [...storedEntries.filter(({ id }) => id !== entry.id), entry];
    for (const worker of workers.filter(({ id }) => workerIds.includes(id))) {
      totals.push(...calculateWageTotals(worker, entries, month, business.currency));
    }
  }
  await saveWageTotals(write, totals, periods);
  return totals;
}

/** Recalculates the worker's wages from the month in which their pay terms first differ. */
export async function updateWagesForPayTerms(write: Write, before: Worker, worker: Worker): Promise<void> {
  const { transaction, business } = write;
  const firstChangedDate = findFirstChangedDate(before.rateHistory, worker.rateHistory);
  if (firstChangedDate === null) return;

  const { fromDate } = getMonthRange(getMonth(firstChangedDate));
  const entries = await listWorkEntries(transaction, business.id, [worker.id], {
    fromDate,
    toDate: MAX_DATE,
  });
  const entriesByMonth = groupBy(entries, ({ date }) => getMonth(date));
  const totals = [...entriesByMonth].flatMap(([month, monthEntries]) =>
    calculateWageTotals(worker, monthEntries, month, business.currency),
  );

  const periods = await listPeriods(transaction, business.id, [...entriesByMonth.keys()]);
  await saveWageTotals(write, totals, periods);
  assertTotalsWithinLimit(await recalculateAllTimeTotals(transaction, business.id, totals));
  const affectedEntries = entries.filter(({ date }) => date >= firstChangedDate);
  await resetCheckedPeriods(write, periods, affectedEntries);
}
