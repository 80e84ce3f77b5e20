import { addDays, fromThousandths } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';
import { findHiddenTotal } from './hiddenTotals';
import { getLedgerTotalBefore } from './ledgerTotals';

export interface BookStockFilter {
  productId: string;
  date: string;
  /** The entry that is being edited. */
  excludedEntryId: string;
}

/**
 * Returns the stock at the end of `date`, in the product's stock unit. Hidden totals have no dates, so for
 * a member who does not receive every entry the result is right only for today.
 */
export async function getBookStock(database: SqlDatabase, filter: BookStockFilter): Promise<number> {
  const { productId, date, excludedEntryId } = filter;
  const visibleTotal = await getLedgerTotalBefore(database, 'stock', productId, addDays(date, 1));
  const hiddenTotal = (await findHiddenTotal(database, 'stock', productId)) ?? 0;
  const [excludedPosting] = await database.getAllAsync<{ value: number }>(
    `SELECT value FROM entries CROSS JOIN postings USING (entry_key)
     WHERE id = ? AND ledger = 'stock' AND subject_id = ? AND entries.date <= ?`,
    [excludedEntryId, productId, date],
  );
  return fromThousandths(visibleTotal + hiddenTotal - (excludedPosting?.value ?? 0));
}
