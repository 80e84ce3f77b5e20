import type { Entry } from '@toshdaftar/domain';

import type { SqlDatabase } from '../sqlDatabase';
import { NEWEST_FIRST } from './entryPages';

/** Bounds the cost of a search that finds nothing. */
const SEARCHED_ENTRY_COUNT = 2000;
const PLATE_COUNT = 8;

/** The newest counted entries of the customer in parameter 1. */
const CUSTOMER_HISTORY = `
  SELECT entry_key, row_number() OVER (${NEWEST_FIRST}) AS position
  FROM (SELECT entry_key, date, created_order FROM postings
        WHERE ledger = 'customer' AND subject_id = ?1 ${NEWEST_FIRST} LIMIT ${SEARCHED_ENTRY_COUNT})`;

export interface LastSaleFilter {
  customerId: string;
  productId: string;
  excludedEntryId: string;
}

export async function findLastSale(database: SqlDatabase, filter: LastSaleFilter): Promise<Entry | null> {
  const [row] = await database.getAllAsync<{ record: string }>(
    `SELECT record
     FROM (${CUSTOMER_HISTORY}) CROSS JOIN postings USING (entry_key) CROSS JOIN entries USING (entry_key)
     WHERE ledger = 'income' AND subject_id = ?2 AND id <> ?3 ORDER BY position LIMIT 1`,
    [filter.customerId, filter.productId, filter.excludedEntryId],
  );
  return row ? (JSON.parse(row.record) as Entry) : null;
}

/** Returns the customer's plates, each in its latest spacing, the most recently used first. */
export async function listCustomerPlates(database: SqlDatabase, customerId: string): Promise<string[]> {
  const rows = await database.getAllAsync<{ plate: string }>(
    `SELECT record ->> '$.vehiclePlate' AS plate, MIN(position) AS newest_position
     FROM (${CUSTOMER_HISTORY}) CROSS JOIN entries USING (entry_key)
     WHERE plate IS NOT NULL GROUP BY replace(plate, ' ', '') ORDER BY newest_position LIMIT ${PLATE_COUNT}`,
    [customerId],
  );
  return rows.map(({ plate }) => plate);
}
