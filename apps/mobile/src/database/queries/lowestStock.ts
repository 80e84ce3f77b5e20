import { getLowestStock, type StockMovement } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';
import { getLedgerTotal } from './ledgerTotals';

/** Returns the product's lowest end-of-day stock from `date` until now, in thousandths. */
export async function getLowestStockSince(
  database: SqlDatabase,
  productId: string,
  date: string,
): Promise<number> {
  const laterMovements = await database.getAllAsync<StockMovement>(
    `SELECT date, SUM(value) AS value FROM postings
     WHERE ledger = 'stock' AND subject_id = ? AND date > ? GROUP BY date`,
    [productId, date],
  );
  return getLowestStock(await getLedgerTotal(database, 'stock', productId), laterMovements);
}
