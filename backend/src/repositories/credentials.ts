import type { Member } from '@toshdaftar/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { MEMBER_COLUMNS } from './members';

export interface MemberCredentials {
  member: Member;
  passwordHash: string;
  /** A token is valid only while it carries this value. */
  tokenStamp: string;
}

/** Not scoped by business: this is the query that determines the caller's business. */
export async function findCredentials(
  database: Database,
  column: 'uid' | 'login',
  value: string,
): Promise<MemberCredentials | undefined> {
  const row = await database
    .selectFrom('members')
    .innerJoin('credentials', 'credentials.uid', 'members.uid')
    .select([...MEMBER_COLUMNS, 'passwordHash', 'tokenStamp'])
    .where(`members.${column}`, '=', value)
    .executeTakeFirst();
  if (!row) return undefined;
  const { passwordHash, tokenStamp, ...member } = row;
  return { member, passwordHash, tokenStamp };
}

/** Stores the hash, revokes the member's tokens and returns the new token stamp. */
export async function setPasswordHash(
  database: Database,
  uid: string,
  passwordHash: string,
): Promise<string> {
  const { tokenStamp } = await database
    .insertInto('credentials')
    .values({ uid, passwordHash })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet({ passwordHash, tokenStamp: sql`default` }))
    .returning('tokenStamp')
    .executeTakeFirstOrThrow();
  return tokenStamp;
}

export async function revokeTokens(database: Database, uid: string): Promise<void> {
  await database
    .updateTable('credentials')
    .set({ tokenStamp: sql`default` })
    .where('uid', '=', uid)
    .execute();
}
