import { sql } from 'kysely';

import type { Database } from '../database/connection';

export async function deleteExpiredAttempts(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('passwordAttempts').where('expiresAt', '<=', now.toISOString()).execute();
}

/** Returns the count including this attempt. `expiresAt` applies only to the first attempt of a key. */
export async function incrementAttemptCount(
  database: Database,
  key: string,
  expiresAt: Date,
): Promise<number> {
  const { attemptCount } = await database
    .insertInto('passwordAttempts')
    .values({ key, attemptCount: 1, expiresAt: expiresAt.toISOString() })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ attemptCount: sql`password_attempts.attempt_count + 1` }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  return attemptCount;
}

export async function deleteAttempts(database: Database, key: string): Promise<void> {
  await database.deleteFrom('passwordAttempts').where('key', '=', key).execute();
}
