import { fromThousandths, type DateRange, type WorkEntry } from '@toshdaftar/domain';
import { sql } from 'kysely';

import { createConstantRead, createRead, type Read } from '../database/reads';
import { parseTimestamp } from '../database/timestamps';
import { convertNullable } from './convertNullable';

export interface WorkFilter extends DateRange {
  workerIds: readonly string[];
  excludedEntryId?: string;
}

/**
 * Reads the entries that have a `work` posting for any of the workers. Entries that differ only in their trips
 * and tonnes earn the same as their sum, so they arrive as one, and a busy day costs no more than a quiet one.
 * The result serves totals only: a merged entry has just one of its ids.
 */
export function readWorkEntries(
  businessId: string,
  { workerIds, fromDate, toDate, excludedEntryId }: WorkFilter,
): Read<WorkEntry[]> {
  if (workerIds.length === 0) return createConstantRead([]);
  // An array of ids is looked up by primary key, whereas a join may be planned as a scan of all entries.
  const query = sql<WorkEntry>`
    select kind, division, date, worker_ids, deleted, sum(trips) as trips, sum(tonnes_thousandths) as tonnes,
      min(id::text collate "C") as id, min(created_at) as created_at, min(version) as version
    from entries
    where business_id = ${businessId} and id is distinct from ${excludedEntryId ?? null} and id = any(array(
      select entry_id from postings
      where business_id = ${businessId} and ledger = 'work' and subject_id = any(${workerIds})
        and date between ${fromDate} and ${toDate}
    ))
    group by date, division, kind, worker_ids, deleted
  `;
  return createRead(query, (rows) =>
    rows.map((row) => ({
      ...row,
      tonnes: convertNullable(row.tonnes, fromThousandths),
      createdAt: parseTimestamp(row.createdAt),
    })),
  );
}
