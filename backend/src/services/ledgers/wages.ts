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

import { runReads } from '../../database/reads';
import { recalculateAllTimeTotals } from '../../repositories/allTimeTotals';
import { listMonthlyTotals, upsertWageTotals } from '../../repositories/monthlyTotals';
import { readPeriods } from '../../repositories/periods';
import { readWorkEntries } from '../../repositories/workEntries';
import type { EntryContext } from '../entries/entryContext';
import { getClosedPeriodIds, resetCheckedPeriods } from '../periods/periodStatus';
import type { Write } from '../writes/runWrite';
import { assertTotalsWithinLimit } from './balances';

const MAX_DATE = '9999-12-31';

async function assertWageTotalsAllowed(
  { transaction, business }: Write,
  totals: readonly MonthlyTotal[],
  periods: readonly PeriodClose[],
): Promise<void> {
  assertTotalsWithinLimit(totals);

  const closedMonths = periods.filter(({ status }) => status === 'closed').map(({ month }) => month);
  if (totals.length === 0 || closedMonths.length === 0) return;
  const storedTotals = await listMonthlyTotals(transaction, business.id, ['wage_earned'], closedMonths);
  assertClosedWagesUnchanged(getClosedPeriodIds(periods), storedTotals, totals);
}

/**
 * Returns the new wages of each worker and month that has a `work` posting in `postings`.
 * @param entry The entry as it is about to be stored.
 * @param postings The entry's old and new postings.
 */
export async function recalculateWagesForWork(
  context: EntryContext,
  entry: Entry,
  postings: readonly Posting[],
): Promise<MonthlyTotal[]> {
  const { business, records, periods, workEntries } = context;
  const workPostings = postings.filter(({ ledger }) => ledger === 'work');
  const entries = [...workEntries, entry];

  const totals = [...groupBy(workPostings, ({ date }) => getMonth(date))].flatMap(([month, monthPostings]) =>
    records.worker
      .filter(({ id }) => monthPostings.some(({ subjectId }) => subjectId === id))
      .flatMap((worker) => calculateWageTotals(worker, entries, month, business.currency)),
  );
  await assertWageTotalsAllowed(context, totals, periods);
  return totals;
}

/** Recalculates the worker's wages from the month in which their pay terms first differ. */
export async function updateWagesForPayTerms(write: Write, before: Worker, worker: Worker): Promise<void> {
  const { transaction, business } = write;
  const firstChangedDate = findFirstChangedDate(before.rateHistory, worker.rateHistory);
  if (firstChangedDate === null) return;

  const range = { fromDate: getMonthRange(getMonth(firstChangedDate)).fromDate, toDate: MAX_DATE };
  const { entries, periods } = await runReads(transaction, {
    entries: readWorkEntries(business.id, { ...range, workerIds: [worker.id] }),
    periods: readPeriods(business.id, range),
  });
  const totals = [...groupBy(entries, ({ date }) => getMonth(date))].flatMap(([month, monthEntries]) =>
    calculateWageTotals(worker, monthEntries, month, business.currency),
  );

  await assertWageTotalsAllowed(write, totals, periods);
  await upsertWageTotals(transaction, business.id, totals);
  assertTotalsWithinLimit(await recalculateAllTimeTotals(transaction, business.id, totals));
  const affectedEntries = entries.filter(({ date }) => date >= firstChangedDate);
  await resetCheckedPeriods(write, periods, affectedEntries);
}
