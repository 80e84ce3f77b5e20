import {
  getEntryReferences,
  getMonth,
  getMonthRange,
  MIN_DATE,
  type DateRange,
  type EntryFields,
  type EntryKind,
  type EntryWriteContext,
  type MasterEntity,
  type PeriodClose,
  type WorkEntry,
} from '@toshdaftar/domain';

import { runReads } from '../../database/reads';
import { readEntryExistence } from '../../repositories/entries';
import { readReferencedRecords, type MasterRecordLists } from '../../repositories/masterRecords';
import { readPeriods } from '../../repositories/periods';
import { readStockMovements, type ProductMovement } from '../../repositories/postings';
import { readWorkEntries } from '../../repositories/workEntries';
import { getClosedPeriodIds } from '../periods/periodStatus';
import type { Write } from '../writes/runWrite';

/** A write, with everything stored that the rules of one entry depend on. */
export interface EntryContext extends Write, Pick<EntryWriteContext, 'products' | 'closedPeriodIds'> {
  isEntryStored: boolean;
  records: MasterRecordLists;
  periods: PeriodClose[];
  /** The other entries of the entry's workers and months. */
  workEntries: WorkEntry[];
  /** For a sale, what other entries do to its product's stock on later dates. */
  stockMovements: ProductMovement[];
}

type EntryValues = Partial<EntryFields> & { id: string; kind: EntryKind; date: string };

/** Dates are used before they are validated, and PostgreSQL has no year 0. */
function clampDate(date: string): string {
  return date < MIN_DATE ? MIN_DATE : date;
}

/** Returns the range of whole months that contains both dates. */
function getCoveringMonths(date: string, otherDate: string): DateRange {
  const [firstDate, lastDate] = date < otherDate ? [date, otherDate] : [otherDate, date];
  return {
    fromDate: getMonthRange(getMonth(firstDate)).fromDate,
    toDate: getMonthRange(getMonth(lastDate)).toDate,
  };
}

/** Loads what `entry` depends on, both before and after `changes`, in one round trip. */
export async function loadEntryContext(
  write: Write,
  entry: EntryValues,
  changes: Partial<EntryFields> = {},
): Promise<EntryContext> {
  const businessId = write.business.id;
  const references = [entry, changes].flatMap(getEntryReferences);
  const listIds = (entity: MasterEntity): string[] =>
    references.filter((reference) => reference.entity === entity).map(({ id }) => id);

  const oldDate = clampDate(entry.date);
  const newDate = clampDate(changes.date ?? entry.date);
  const months = getCoveringMonths(oldDate, newDate);

  const stored = await runReads(write.transaction, {
    isEntryStored: readEntryExistence(businessId, entry.id),
    records: readReferencedRecords(businessId, references),
    periods: readPeriods(businessId, months),
    workEntries: readWorkEntries(businessId, {
      ...months,
      workerIds: listIds('worker'),
      excludedEntryId: entry.id,
    }),
    stockMovements: readStockMovements(businessId, {
      productIds: entry.kind === 'sale' ? listIds('product') : [],
      afterDate: newDate,
      excludedEntryId: entry.id,
    }),
  });
  return {
    ...write,
    ...stored,
    products: stored.records.product,
    closedPeriodIds: getClosedPeriodIds(stored.periods),
  };
}
