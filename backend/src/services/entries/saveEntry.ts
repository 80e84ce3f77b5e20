import {
  assertBalanceWithinLimit,
  assertLoanNotOverpaid,
  FieldValidationError,
  getEntryReferences,
  getLowestStock,
  MASTER_ENTITIES,
  restoreMasterRecord,
  type Entry,
} from '@toshdaftar/domain';

import { recalculateAllTimeTotals, type SubjectTotal } from '../../repositories/allTimeTotals';
import { recalculateMonthlyTotals } from '../../repositories/monthlyTotals';
import {
  deletePostingsAndReferences,
  insertPostingsAndReferences,
  listLaterStockMovements,
} from '../../repositories/postings';
import { assertTotalsWithinLimit, getRecordBalance } from '../ledgers/balances';
import { createTotalLookup, type TotalLookup } from '../ledgers/totalLookup';
import { updateWagesForWork } from '../ledgers/wages';
import { resetCheckedPeriods } from '../periods/periodStatus';
import type { RecordChange } from '../writes/runWrite';
import type { EntryContext } from './entryContext';

/** Refuses a reference to an unknown record, and restores a deleted one. */
async function resolveReferences(context: EntryContext, entry: Entry): Promise<void> {
  for (const { entity, id, field } of getEntryReferences(entry)) {
    const record = context.records[entity].find((candidate) => candidate.id === id);
    if (!record) throw new FieldValidationError([{ field, reason: 'unknown_reference' }]);
    if (record.deleted)
      await context.saveRecord({ entity, before: record, after: restoreMasterRecord(record) });
  }
}

/** Replaces the entry's postings, and returns the new all-time total of every subject that they touch. */
async function updateLedgers(
  context: EntryContext,
  { before, after }: RecordChange<'entry'>,
): Promise<SubjectTotal[]> {
  const { transaction, business, records, periods } = context;
  const oldPostings = before ? await deletePostingsAndReferences(transaction, before) : [];
  const newPostings = after.deleted ? [] : await insertPostingsAndReferences(transaction, [after]);

  const postings = [...oldPostings, ...newPostings];
  await recalculateMonthlyTotals(transaction, business.id, postings);
  const wageTotals = await updateWagesForWork(context, {
    entry: after,
    postings,
    workers: records.worker,
    periods,
  });
  return recalculateAllTimeTotals(transaction, business.id, [...postings, ...wageTotals]);
}

function assertBalancesAllowed({ records }: EntryContext, getTotal: TotalLookup): void {
  for (const { id, principal } of records.loan)
    assertLoanNotOverpaid(principal, getTotal('loan', id), 'amount');
  for (const entity of MASTER_ENTITIES) {
    for (const record of records[entity]) {
      assertBalanceWithinLimit(getRecordBalance(entity, record, getTotal), record.id);
    }
  }
}

async function takesStockBelowZero(
  { transaction, business }: EntryContext,
  entry: Entry,
  getTotal: TotalLookup,
): Promise<boolean> {
  const { productId } = entry;
  if (entry.deleted || entry.kind !== 'sale' || entry.stockUnit === null || productId === null) return false;
  const laterMovements = await listLaterStockMovements(transaction, business.id, productId, entry.date);
  return getLowestStock(getTotal('stock', productId), laterMovements) < 0;
}

/** Stores an entry that the domain has accepted, with everything that follows from it. */
export async function saveEntry(context: EntryContext, change: RecordChange<'entry'>): Promise<Entry> {
  const { before, after } = change;
  if (!after.deleted) await resolveReferences(context, after);

  const totals = await updateLedgers(context, change);
  const getTotal = createTotalLookup(totals);
  assertTotalsWithinLimit(totals);
  assertBalancesAllowed(context, getTotal);

  const negativeStock = await takesStockBelowZero(context, after, getTotal);
  const entry = await context.saveRecord({ ...change, after: { ...after, negativeStock } });
  await resetCheckedPeriods(context, context.periods, before ? [before, after] : [after]);
  return entry;
}
