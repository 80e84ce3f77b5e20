// The rows that are derived from an entry: its postings and its references to master records.
import {
  getEntryReferences,
  getMonth,
  getPeriodId,
  getPostings,
  type Entry,
  type MasterEntity,
  type MonthlyTotal,
  type Posting,
  type RecordUsage,
  type StockMovement,
} from '@toshdaftar/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { buildInsert } from '../database/jsonRows';
import { createConstantRead, createRead, type Read } from '../database/reads';
import type { LedgerSubject } from './allTimeTotals';
import { buildMonthlyTotalsUpsert } from './monthlyTotals';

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

function toMonthlyTotal({ ledger, subjectId, division, date, value }: Posting): MonthlyTotal {
  return { ledger, subjectId, division, month: getMonth(date), total: value };
}

interface PostingChanges {
  /** Entries that have no stored postings. */
  entries: readonly Entry[];
  deletedPostings?: readonly Posting[];
  wageTotals: readonly MonthlyTotal[];
}

/**
 * Stores the postings and references of `entries`, and brings the monthly totals up to date, in one round trip.
 * Returns the subjects whose totals may have changed.
 */
export async function insertPostingsAndTotals(
  database: Database,
  businessId: string,
  { entries, deletedPostings = [], wageTotals }: PostingChanges,
): Promise<LedgerSubject[]> {
  const postingRows = entries.flatMap((entry) =>
    getPostings(entry).map((posting) => ({ businessId, entryId: entry.id, ...posting })),
  );
  const referenceRows = entries
    .filter(({ deleted }) => !deleted)
    .flatMap((entry) =>
      getEntryReferences(entry).map(({ entity, id }) => ({
        businessId,
        entryId: entry.id,
        entity,
        recordId: id,
        periodId: getPeriodId(entry.division, getMonth(entry.date)),
      })),
    );
  // A deleted posting adds nothing, but names a total that must be summed again.
  const additions = [
    ...deletedPostings.map((posting) => toMonthlyTotal({ ...posting, value: 0 })),
    ...postingRows.map(toMonthlyTotal),
    ...wageTotals,
  ];
  await sql`
    with inserted_references as (${buildInsert('entryReferences', referenceRows)}),
      inserted_postings as (${buildInsert('postings', postingRows)})
    ${buildMonthlyTotalsUpsert(businessId, additions)}
  `.execute(database);
  return additions;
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

export interface ProductMovement extends StockMovement {
  productId: string;
}

interface MovementFilter {
  productIds: readonly string[];
  afterDate: string;
  excludedEntryId: string;
}

/** Reads each product's net stock change on each day after `afterDate`. */
export function readStockMovements(
  businessId: string,
  { productIds, afterDate, excludedEntryId }: MovementFilter,
): Read<ProductMovement[]> {
  if (productIds.length === 0) return createConstantRead([]);
  const query = sql<ProductMovement>`
    select subject_id as product_id, date, sum(value) as value from postings
    where business_id = ${businessId} and ledger = 'stock' and subject_id = any(${productIds})
      and date > ${afterDate} and entry_id <> ${excludedEntryId}
    group by subject_id, date
  `;
  return createRead(query, (rows) => rows);
}
