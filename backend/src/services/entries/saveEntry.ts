import {
  assertBalanceWithinLimit,
  assertLoanNotOverpaid,
  FieldValidationError,
  getEntryReferences,
  getLowestStock,
  getPostings,
  MASTER_ENTITIES,
  restoreMasterRecord,
  type Entry,
} from '@toshdaftar/domain';

import { recalculateAllTimeTotals, type SubjectTotal } from '../../repositories/allTimeTotals';
import { deletePostingsAndReferences, insertPostingsAndTotals } from '../../repositories/postings';
import { assertTotalsWithinLimit, getRecordBalance } from '../ledgers/balances';
import { createTotalLookup, type TotalLookup } from '../ledgers/totalLookup';
import { recalculateWagesForWork } from '../ledgers/wages';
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
  const { transaction, business } = context;
  const deletedPostings = before ? await deletePostingsAndReferences(transaction, before) : [];
  const wageTotals = await recalculateWagesForWork(context, after, [
    ...deletedPostings,
    ...getPostings(after),
  ]);
  const subjects = await insertPostingsAndTotals(transaction, business.id, {
    entries: [after],
    deletedPostings,
    wageTotals,
  });
  return recalculateAllTimeTotals(transaction, business.id, subjects);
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

function takesStockBelowZero({ stockMovements }: EntryContext, entry: Entry, getTotal: TotalLookup): boolean {
  const { productId } = entry;
  if (entry.deleted || entry.kind !== 'sale' || entry.stockUnit === null || productId === null) return false;
  const laterMovements = stockMovements.filter((movement) => movement.productId === productId);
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

  const negativeStock = takesStockBelowZero(context, after, getTotal);
  const entry = await context.saveRecord({ ...change, after: { ...after, negativeStock } });
  await resetCheckedPeriods(context, context.periods, before ? [before, after] : [after]);
  return entry;
}
