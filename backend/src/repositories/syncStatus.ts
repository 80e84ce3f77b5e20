// What phones report after a sync. It changes outside the business's lock, and is neither versioned nor logged.
import type { Member } from '@toshdaftar/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { MEMBER_COLUMNS } from './members';

const UNKNOWN_INSTALLATION_ID = '00000000-0000-0000-0000-000000000000';

export interface SyncStatus {
  installationId?: string;
  pendingPeriodIds: string[];
}

/**
 * Replaces the phone's own report and any unidentified one. It also drops the reports of phones that have been
 * signed out by a password change, so that a lost phone does not block a period for ever.
 */
export async function updateSyncStatus(
  database: Database,
  { businessId, uid }: Member,
  { installationId = UNKNOWN_INSTALLATION_ID, pendingPeriodIds }: SyncStatus,
  syncedAt: string,
): Promise<void> {
  const tokenStamp = sql`(select token_stamp from credentials where uid = ${uid})`;
  await sql`
    with updated_member as (
      update members set last_synced_at = ${syncedAt} where business_id = ${businessId} and uid = ${uid}
    ), deleted_reports as (
      delete from pending_periods
      where uid = ${uid} and installation_id <> ${installationId}
        and (installation_id = ${UNKNOWN_INSTALLATION_ID} or token_stamp <> ${tokenStamp})
    )
    insert into pending_periods (uid, installation_id, period_ids, token_stamp)
    values (${uid}, ${installationId}, ${pendingPeriodIds}, ${tokenStamp})
    on conflict (uid, installation_id)
    do update set period_ids = excluded.period_ids, token_stamp = excluded.token_stamp
  `.execute(database);
}

/** Returns every member, with the periods in which any of their phones has unsent entries. */
export function listMembersWithPendingPeriods(
  database: Database,
  businessId: string,
): Promise<(Member & { pendingPeriodIds: string[] })[]> {
  const periodIds = sql<
    string[]
  >`array(select unnest(period_ids) from pending_periods where uid = members.uid)`;
  return database
    .selectFrom('members')
    .select([...MEMBER_COLUMNS, periodIds.as('pendingPeriodIds')])
    .where('businessId', '=', businessId)
    .orderBy('login')
    .execute();
}
