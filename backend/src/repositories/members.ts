import type { Member } from '@toshdaftar/domain';

import type { Database } from '../database/connection';
import { isConstraintViolation } from '../database/errors';
import { ApiError } from '../errors';
import { isInVersionRange, type VersionRange } from './versions';

export const MEMBER_COLUMNS = [
  'members.uid',
  'businessId',
  'name',
  'login',
  'role',
  'permissions',
  'divisionId',
  'active',
  'hasTemporaryPassword',
  'lastSyncedAt',
  'version',
] as const;

export function findMember(database: Database, businessId: string, uid: string): Promise<Member | undefined> {
  return database
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('businessId', '=', businessId)
    .where('uid', '=', uid)
    .executeTakeFirst();
}

export function listMembers(database: Database, businessId: string): Promise<Member[]> {
  return database.selectFrom('members').select(MEMBER_COLUMNS).where('businessId', '=', businessId).execute();
}

export function listChangedMembers(
  database: Database,
  businessId: string,
  range: VersionRange,
): Promise<Member[]> {
  return database
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('businessId', '=', businessId)
    .where(isInVersionRange(range))
    .orderBy('version')
    .execute();
}

/** Keeps the stored `lastSyncedAt`, which changes outside the business's lock. */
export async function upsertMember(database: Database, member: Member): Promise<void> {
  const { uid, businessId, login, lastSyncedAt, ...fields } = member;
  try {
    await database
      .insertInto('members')
      .values(member)
      .onConflict((conflict) => conflict.column('uid').doUpdateSet(fields))
      .execute();
  } catch (error) {
    if (!isConstraintViolation(error, 'members_login_key')) throw error;
    throw new ApiError('login_taken', `login ${login} belongs to another member`, 'login');
  }
}
