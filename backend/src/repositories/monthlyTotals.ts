import { getMonthRange, type Ledger, type MonthlyTotal, type PeriodKey } from '@toshdaftar/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connection';
import { buildRowSource } from '../database/jsonRows';

/**
 * Builds the statement that sums again the total of each ledger, subject, division and month in `additions`.
 * @param additions What the stored postings lack: the postings that the same statement inserts, which it cannot
 *   see, and whole totals of the `wage_earned` ledger, which has no postings.
 */
export function buildMonthlyTotalsUpsert(
  businessId: string,
  additions: readonly MonthlyTotal[],
): RawBuilder<unknown> {
  return sql`
    insert into monthly_totals (business_id, ledger, subject_id, division, month, total)
    select ${businessId}, ledger, subject_id, division, month, addition + (
      select coalesce(sum(value), 0) from postings
      where business_id = ${businessId}
        and (ledger, subject_id, division) = (keys.ledger, keys.subject_id, keys.division)
        and date >= keys.first_date and date < (keys.first_date + interval '1 month')::date
    )
    from (
      select ledger, subject_id, division, month, to_date(month, 'YYYY-MM') as first_date, sum(total) as addition
      from ${buildRowSource('monthlyTotals', additions)}
      group by ledger, subject_id, division, month
    ) as keys
    on conflict (business_id, ledger, subject_id, division, month)
    do update set total = excluded.total where monthly_totals.total <> excluded.total
  `;
}

export async function upsertWageTotals(
  database: Database,
  businessId: string,
  wageTotals: readonly MonthlyTotal[],
): Promise<void> {
  await buildMonthlyTotalsUpsert(businessId, wageTotals).execute(database);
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
