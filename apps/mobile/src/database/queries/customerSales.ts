import { fromHundredths, type Entry } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';
import { NEWEST_FIRST } from './entryPages';

/** Bounds the cost of a search that finds nothing. */
const SEARCHED_ENTRY_COUNT = 2000;
const PLATE_ENTRY_COUNT = 200;
const PLATE_COUNT = 8;

/** Selects the newest counted entries of the customer in parameter 1. */
function selectCustomerHistory(entryCount: number): string {
  return `SELECT entry_key, date, created_order FROM postings
    WHERE ledger = 'customer' AND subject_id = ?1 ${NEWEST_FIRST} LIMIT ${entryCount}`;
}

export interface LastSaleFilter {
  customerId: string;
  productId: string;
  excludedEntryId: string;
}

export async function findLastSale(database: SqlDatabase, filter: LastSaleFilter): Promise<Entry | null> {
  const [row] = await database.getAllAsync<{ record: string }>(
    `SELECT record FROM (${selectCustomerHistory(SEARCHED_ENTRY_COUNT)}) AS history
     CROSS JOIN (SELECT entry_key, id, record FROM entries) USING (entry_key)
     WHERE id <> ?3
       AND EXISTS (SELECT 1 FROM postings WHERE entry_key = history.entry_key AND ledger = 'income' AND subject_id = ?2)
     ${NEWEST_FIRST} LIMIT 1`,
    [filter.customerId, filter.productId, filter.excludedEntryId],
  );
  return row ? (JSON.parse(row.record) as Entry) : null;
}

/** Returns the customer's plates, each in its latest spacing, the most recently used first. */
export async function listCustomerPlates(database: SqlDatabase, customerId: string): Promise<string[]> {
  const rows = await database.getAllAsync<{ plate: string }>(
    `SELECT record ->> '$.vehiclePlate' AS plate, MIN(position) AS newest_position
     FROM (SELECT entry_key, row_number() OVER (${NEWEST_FIRST}) AS position
           FROM (${selectCustomerHistory(PLATE_ENTRY_COUNT)}))
     CROSS JOIN entries USING (entry_key)
     WHERE plate IS NOT NULL GROUP BY replace(plate, ' ', '') ORDER BY newest_position LIMIT ${PLATE_COUNT}`,
    [customerId],
  );
  return rows.map(({ plate }) => plate);
}

/** Returns what the customer of `sale` paid on its date and in its division, in counted `payment_in` entries. */
export async function sumSameDayPayments(
  database: SqlDatabase,
  { customerId, date, division }: Pick<Entry, 'customerId' | 'date' | 'division'>,
): Promise<number> {
  const [row] = await database.getAllAsync<{ total: number | null }>(
    `SELECT SUM(value) AS total FROM postings
     WHERE ledger = 'customer_payment' AND subject_id = ? AND date = ? AND division = ?`,
    [customerId, date, division],
  );
  return fromHundredths(row?.total ?? 0);
}
