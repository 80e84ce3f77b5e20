import { normalizeLogin, parsePasswordChange, type Member } from '@toshdaftar/domain';

import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { findCredentials, setPasswordHash } from '../../repositories/credentials';
import { runWrite } from '../writes/runWrite';
import { assertActive } from './access';
import { hashPassword, verifyPassword, type PasswordAttempt } from './passwords';
import { signToken, verifyToken } from './tokens';

export interface Session {
  token: string;
  member: Member;
}

function createSession(dependencies: Dependencies, member: Member, tokenStamp: string): Session {
  return { token: signToken(dependencies, { uid: member.uid, role: member.role, tokenStamp }), member };
}

/** Returns the member as stored now, unless they were disabled or their tokens were revoked. */
async function getSignedInMember(database: Database, uid: string, tokenStamp: string): Promise<Member> {
  const credentials = await findCredentials(database, 'uid', uid);
  if (!credentials) throw new ApiError('invalid_token', `member ${uid} does not exist`);
  assertActive(credentials.member);
  if (credentials.tokenStamp !== tokenStamp) throw new ApiError('invalid_token', 'token was revoked');
  return credentials.member;
}

export async function authenticateToken(dependencies: Dependencies, token: string): Promise<Member> {
  const { uid, tokenStamp } = verifyToken(dependencies, token);
  return getSignedInMember(dependencies.database, uid, tokenStamp);
}

export async function signIn(dependencies: Dependencies, attempt: PasswordAttempt): Promise<Session> {
  const credentials = await verifyPassword(dependencies, {
    ...attempt,
    login: normalizeLogin(attempt.login),
  });
  if (!credentials) throw new ApiError('invalid_credentials', 'login or password is incorrect');

  const { member, tokenStamp } = credentials;
  assertActive(member);
  dependencies.logger.info({ businessId: member.businessId, uid: member.uid }, 'member.signed_in');
  return createSession(dependencies, member, tokenStamp);
}

/** The new token keeps the stamp of `token`, so a refresh cannot outlive a concurrent revocation. */
export function refreshSession(dependencies: Dependencies, member: Member, token: string): Session {
  return createSession(dependencies, member, verifyToken(dependencies, token).tokenStamp);
}

export async function changePassword(
  dependencies: Dependencies,
  member: Member,
  values: object,
  clientAddress: string,
): Promise<Session> {
  const { currentPassword, newPassword } = parsePasswordChange(values);
  const credentials = await verifyPassword(dependencies, {
    login: member.login,
    password: currentPassword,
    clientAddress,
  });
  // Not 401, which the app reads as an expired session.
  if (!credentials)
    throw new ApiError('validation_failed', 'currentPassword is incorrect', 'currentPassword');

  const passwordHash = await hashPassword(dependencies, newPassword);
  return runWrite(dependencies, member, async ({ transaction, saveRecord }) => {
    // The owner may have disabled the member or reset the password while it was being hashed.
    const before = await getSignedInMember(transaction, member.uid, credentials.tokenStamp);
    const after = { ...before, hasTemporaryPassword: false };
    const savedMember = await saveRecord({ entity: 'member', before, after, hasPasswordChange: true });
    return createSession(
      dependencies,
      savedMember,
      await setPasswordHash(transaction, member.uid, passwordHash),
    );
  });
}
