// The rows that are derived from an entry: its postings and its references to master records.
import {
  getEntryReferences,
  getMonth,
  getPeriodId,
  getPostings,
  type Entry,
  type MasterEntity,
  type Posting,
  type RecordUsage,
  type StockMovement,
} from '@toshdaftar/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { buildInsert } from '../database/jsonRows';

/** Returns the deleted postings. */
export function deletePostingsAndReferences(
  database: Database,
  { businessId, id }: Entry,
): Promise<Posting[]> {
  return database
    .with('deletedReferences', (query) =>
      query.deleteFrom('entryReferences').where('businessId', '=', businessId).where('entryId', '=', id),
    )
    .deleteFrom('postings')
    .where('businessId', '=', businessId)
    .where('entryId', '=', id)
    .returning(['ledger', 'subjectId', 'division', 'date', 'value'])
    .execute();
}

/** Returns the inserted postings. `entries` holds at least one entry, and no deleted one. */
export async function insertPostingsAndReferences(
  database: Database,
  entries: readonly Entry[],
): Promise<Posting[]> {
  const postingRows = entries.flatMap((entry) =>
    getPostings(entry).map((posting) => ({ businessId: entry.businessId, entryId: entry.id, ...posting })),
  );
  const referenceRows = entries.flatMap((entry) =>
    getEntryReferences(entry).map(({ entity, id }) => ({
      businessId: entry.businessId,
      entryId: entry.id,
      entity,
      recordId: id,
      periodId: getPeriodId(entry.division, getMonth(entry.date)),
    })),
  );
  await sql`
    with inserted_references as (${buildInsert('entryReferences', referenceRows)})
    ${buildInsert('postings', postingRows)}
  `.execute(database);
  return postingRows;
}

export async function getRecordUsage(
  database: Database,
  businessId: string,
  entity: MasterEntity,
  recordId: string,
): Promise<RecordUsage> {
  const references = sql`
    entry_references where business_id = ${businessId} and entity = ${entity} and record_id = ${recordId}
  `;
  // min() reads one index entry, however many entries refer to the record.
  const { rows } = await sql<RecordUsage>`
    select
      (select min(period_id) from ${references}) is not null as has_entries,
      exists (
        select from periods
        where business_id = ${businessId} and status = 'closed'
          and id = (select min(period_id) from ${references} and period_id >= periods.id)
      ) as has_closed_entries
  `.execute(database);
  return rows[0] as RecordUsage;
}

/** Returns the product's net stock change on each day after `date`. */
export function listLaterStockMovements(
  database: Database,
  businessId: string,
  productId: string,
  date: string,
): Promise<StockMovement[]> {
  return database
    .selectFrom('postings')
    .select(({ fn }) => ['date', fn.sum<number>('value').as('value')])
    .where('businessId', '=', businessId)
    .where('ledger', '=', 'stock')
    .where('subjectId', '=', productId)
    .where('date', '>', date)
    .groupBy('date')
    .execute();
}
