import { DIVISIONS, type Division, type Ledger } from '@toshdaftar/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { buildRowSource } from '../database/jsonRows';
import { createRead, type Read } from '../database/reads';

export interface LedgerSubject {
  ledger: Ledger;
  subjectId: string;
}

export interface SubjectTotal extends LedgerSubject {
  /** A signed integer in the ledger's unit. */
  total: number;
}

/** Sums the subjects' monthly totals again, and returns each subject's total over all divisions. */
export async function recalculateAllTimeTotals(
  database: Database,
  businessId: string,
  subjects: readonly LedgerSubject[],
): Promise<SubjectTotal[]> {
  const keys = subjects.map(({ ledger, subjectId }) => ({ ledger, subjectId }));
  const { rows } = await sql<SubjectTotal>`
    with keys as (
      select distinct ledger, subject_id from ${buildRowSource('allTimeTotals', keys)}
    ), sums as (
      select * from keys cross join lateral (
        select division, sum(total) as total from monthly_totals
        where business_id = ${businessId} and ledger = keys.ledger and subject_id = keys.subject_id
        group by division
      ) as division_sums
    ), saved as (
      insert into all_time_totals (business_id, ledger, subject_id, division, total)
      select ${businessId}, ledger, subject_id, division, total from sums
      on conflict (business_id, ledger, subject_id, division) do update set total = excluded.total
      where all_time_totals.total <> excluded.total
    )
    select ledger, subject_id, sum(total) as total from sums group by ledger, subject_id
  `.execute(database);
  return rows;
}

/** Reads each subject's total over `divisions`. A subject that never had a posting is absent. */
export function readSubjectTotals(
  businessId: string,
  ledgers: readonly Ledger[],
  divisions: readonly Division[] = DIVISIONS,
): Read<SubjectTotal[]> {
  const query = sql<SubjectTotal>`
    select ledger, subject_id, sum(total) as total from all_time_totals
    where business_id = ${businessId} and ledger in (${sql.join(ledgers)}) and division in (${sql.join(divisions)})
    group by ledger, subject_id
    order by ledger, subject_id
  `;
  return createRead(query, (rows) => rows);
}
