import {
  getMonth,
  getMonthRange,
  type Ledger,
  type MonthlyTotal,
  type PeriodKey,
  type Posting,
} from '@toshdaftar/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { buildInsert, buildRowSource } from '../database/jsonRows';

const REPLACE_CHANGED_TOTAL = sql`
  on conflict (business_id, ledger, subject_id, division, month)
  do update set total = excluded.total where monthly_totals.total <> excluded.total
`;

/** Sums again the total of each ledger, subject, division and month that occurs in `postings`. */
export async function recalculateMonthlyTotals(
  database: Database,
  businessId: string,
  postings: readonly Posting[],
): Promise<void> {
  const keys = postings.map(({ ledger, subjectId, division, date }) => ({
    ledger,
    subjectId,
    division,
    month: getMonth(date),
  }));
  await sql`
    insert into monthly_totals (business_id, ledger, subject_id, division, month, total)
    select ${businessId}, ledger, subject_id, division, month, (
      select coalesce(sum(value), 0) from postings
      where business_id = ${businessId}
        and (ledger, subject_id, division) = (keys.ledger, keys.subject_id, keys.division)
        and date >= keys.first_date and date < (keys.first_date + interval '1 month')::date
    )
    from (
      select distinct ledger, subject_id, division, month, to_date(month, 'YYYY-MM') as first_date
      from ${buildRowSource('monthlyTotals', keys)}
    ) as keys
    ${REPLACE_CHANGED_TOTAL}
  `.execute(database);
}

/** Stores totals that are not sums of postings. */
export async function upsertMonthlyTotals(
  database: Database,
  businessId: string,
  totals: readonly MonthlyTotal[],
): Promise<void> {
  const rows = totals.map((total) => ({ businessId, ...total }));
  await sql`${buildInsert('monthlyTotals', rows)} ${REPLACE_CHANGED_TOTAL}`.execute(database);
}

export function listMonthlyTotals(
  database: Database,
  businessId: string,
  ledgers: readonly Ledger[],
  months: readonly string[],
): Promise<MonthlyTotal[]> {
  return database
    .selectFrom('monthlyTotals')
    .select(['ledger', 'subjectId', 'division', 'month', 'total'])
    .where('businessId', '=', businessId)
    .where('ledger', 'in', ledgers)
    .where('month', 'in', months)
    .execute();
}

export async function sumLedgerBeforeMonth(
  database: Database,
  businessId: string,
  ledger: Ledger,
  month: string,
): Promise<number> {
  const { total } = await database
    .selectFrom('monthlyTotals')
    .select(({ fn }) => fn.sum<number | null>('total').as('total'))
    .where('businessId', '=', businessId)
    .where('ledger', '=', ledger)
    .where('month', '<', month)
    .executeTakeFirstOrThrow();
  return total ?? 0;
}

/** Returns the month-end stock, over all divisions, of each product that the period moved. */
export async function listMonthEndStocks(
  database: Database,
  businessId: string,
  { division, month }: PeriodKey,
): Promise<{ productId: string; total: number }[]> {
  const { fromDate, toDate } = getMonthRange(month);
  const { rows } = await sql<{ productId: string; total: number }>`
    select subject_id as product_id, sum(total) as total from monthly_totals
    where business_id = ${businessId} and ledger = 'stock' and month <= ${month}
    group by subject_id
    having exists (
      select from postings
      where business_id = ${businessId} and ledger = 'stock' and subject_id = monthly_totals.subject_id
        and division = ${division} and date between ${fromDate} and ${toDate}
    )
    order by subject_id
  `.execute(database);
  return rows;
}
