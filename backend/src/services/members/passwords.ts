import { createHash } from 'node:crypto';

import bcrypt from 'bcryptjs';

import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { findCredentials, type MemberCredentials } from '../../repositories/credentials';
import {
  deleteAttempts,
  deleteExpiredAttempts,
  incrementAttemptCount,
} from '../../repositories/passwordAttempts';

const MAX_FAILED_ATTEMPT_COUNT = 10;
const ATTEMPT_WINDOW_MINUTES = 15;
const BCRYPT_HASH_LENGTH = 60;

export interface PasswordAttempt {
  login: string;
  password: string;
  clientAddress: string;
}

export function hashPassword({ config }: CoreDependencies, password: string): Promise<string> {
  return bcrypt.hash(password, config.passwordHashCost);
}

/** Counts before the password is compared, so that parallel requests cannot exceed the limit. */
async function countAttempt({ database, clock }: CoreDependencies, attemptKey: string): Promise<void> {
  const now = clock.now();
  await deleteExpiredAttempts(database, now);
  const expiresAt = new Date(now.getTime() + ATTEMPT_WINDOW_MINUTES * 60_000);
  const attemptCount = await incrementAttemptCount(database, attemptKey, expiresAt);
  if (attemptCount > MAX_FAILED_ATTEMPT_COUNT) {
    throw new ApiError(
      'rate_limited',
      `${MAX_FAILED_ATTEMPT_COUNT} password attempts failed within ${ATTEMPT_WINDOW_MINUTES} minutes`,
    );
  }
}

/**
 * Returns the credentials of `login` if `password` is correct.
 * @throws ApiError `rate_limited`
 */
export async function verifyPassword(
  dependencies: CoreDependencies,
  { login, password, clientAddress }: PasswordAttempt,
): Promise<MemberCredentials | undefined> {
  const { database, config } = dependencies;
  const attemptKey = createHash('sha256').update(`${clientAddress} ${login}`).digest('hex');
  await countAttempt(dependencies, attemptKey);

  const credentials = await findCredentials(database, 'login', login);
  // An unknown login is compared with a hash of the same cost, so it takes as long as a wrong password.
  const dummyHash = bcrypt.genSaltSync(config.passwordHashCost).padEnd(BCRYPT_HASH_LENGTH, '.');
  const isMatch = await bcrypt.compare(password, credentials?.passwordHash ?? dummyHash);
  if (!isMatch || bcrypt.truncates(password)) return undefined;

  await deleteAttempts(database, attemptKey);
  return credentials;
}
