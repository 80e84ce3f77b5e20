import type { Division, PeriodClose } from '@toshdaftar/domain';

import type { Database } from '../database/connection';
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

/** Returns the stored periods of every division in `months`. */
export function listPeriods(
  database: Database,
  businessId: string,
  months: readonly string[],
): Promise<PeriodClose[]> {
  return database
    .selectFrom('periods')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('month', '=', (eb) => eb.fn.any(eb.val(months)))
    .execute();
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
