import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { buildInsert } from '../database/jsonRows';
import type { LogItemRow } from '../database/tables';
import { isInVersionRange, type VersionRange } from './versions';

/** Each field that is not `undefined` must match. */
export type LogItemFilter = Partial<
  Pick<LogItemRow, 'uid' | 'entity' | 'entityId' | 'action' | 'idempotencyKey'>
>;

/** Appends `items` and sets the business's `lastVersion`, in one round trip. */
export async function appendLogItems(
  database: Database,
  businessId: string,
  items: readonly LogItemRow[],
  lastVersion: number,
): Promise<void> {
  await sql`
    with updated_business as (update businesses set last_version = ${lastVersion} where id = ${businessId})
    ${buildInsert('logItems', items)}
  `.execute(database);
}

export function findLogItem(
  database: Database,
  businessId: string,
  filter: LogItemFilter,
): Promise<LogItemRow | undefined> {
  return database
    .selectFrom('logItems')
    .selectAll()
    .where('businessId', '=', businessId)
    .where((eb) => eb.and(filter))
    .executeTakeFirst();
}

/** Returns the newest `limit` items that match. */
export function listLogItems(
  database: Database,
  businessId: string,
  { filter, range, limit }: { filter: LogItemFilter; range: VersionRange; limit: number },
): Promise<LogItemRow[]> {
  return database
    .selectFrom('logItems')
    .selectAll()
    .where('businessId', '=', businessId)
    .where((eb) => eb.and(filter))
    .where(isInVersionRange(range))
    .orderBy('version', 'desc')
    .limit(limit)
    .execute();
}
