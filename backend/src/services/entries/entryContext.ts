import {
  getEntryReferences,
  getMonth,
  type EntryChanges,
  type EntryWriteContext,
  type PeriodClose,
} from '@toshdaftar/domain';

import { listReferencedRecords, type MasterRecordLists } from '../../repositories/masterRecords';
import { listPeriods } from '../../repositories/periods';
import { getClosedPeriodIds } from '../periods/periodStatus';
import type { Write } from '../writes/runWrite';

/** A write, with the stored records that the rules of one entry depend on. */
export interface EntryContext extends Write, Pick<EntryWriteContext, 'products' | 'closedPeriodIds'> {
  records: MasterRecordLists;
  periods: PeriodClose[];
}

/** Loads what any of `fieldSets` refers to: for an edit, the stored entry and the changes. */
export async function loadEntryContext(
  write: Write,
  fieldSets: readonly EntryChanges[],
): Promise<EntryContext> {
  const { transaction, business } = write;
  const months = fieldSets.flatMap(({ date }) => (date ? [getMonth(date)] : []));
  const periods = await listPeriods(transaction, business.id, months);
  const records = await listReferencedRecords(
    transaction,
    business.id,
    fieldSets.flatMap(getEntryReferences),
  );
  return {
    ...write,
    records,
    periods,
    products: records.product,
    closedPeriodIds: getClosedPeriodIds(periods),
  };
}
