import { getMonth, type DateRange, type Division, type PeriodClose } from '@toshdaftar/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { createRead, type Read } from '../database/reads';
import { parseTimestamp } from '../database/timestamps';
import { convertNullable } from './convertNullable';
import { isInVersionRange, type VersionRange } from './versions';

export function findPeriod(
  database: Database,
  businessId: string,
  id: string,
): Promise<PeriodClose | undefined> {
  return database
    .selectFrom('periods')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Reads the stored periods of every division in the months of `range`. */
export function readPeriods(businessId: string, { fromDate, toDate }: DateRange): Read<PeriodClose[]> {
  const query = sql<PeriodClose>`
    select * from periods
    where business_id = ${businessId} and month between ${getMonth(fromDate)} and ${getMonth(toDate)}
  `;
  return createRead(query, (rows) =>
    rows.map((row) => ({ ...row, closedAt: convertNullable(row.closedAt, parseTimestamp) })),
  );
}

export function listChangedPeriods(
  database: Database,
  businessId: string,
  divisions: readonly Division[],
  range: VersionRange,
): Promise<PeriodClose[]> {
  return database
    .selectFrom('periods')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('division', 'in', divisions)
    .where(isInVersionRange(range))
    .orderBy('version')
    .execute();
}

export async function upsertPeriod(database: Database, period: PeriodClose): Promise<void> {
  await database
    .insertInto('periods')
    .values(period)
    .onConflict((conflict) => conflict.columns(['businessId', 'id']).doUpdateSet(period))
    .execute();
}
