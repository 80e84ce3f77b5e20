import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  applyChanges,
  assertOwner,
  isOwner,
  normalizePermissions,
  parseStaffChanges,
  parseStaffInput,
  sortByName,
  UNSYNCED_VERSION,
  type Member,
} from '@toshdaftar/domain';

import type { Database } from '../../database/connection';
import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { revokeTokens, setPasswordHash } from '../../repositories/credentials';
import { findMember, listMembers } from '../../repositories/members';
import { runWrite } from '../writes/runWrite';
import { hashPassword } from './passwords';

export async function listStaff(database: Database, caller: Member): Promise<Member[]> {
  assertOwner(caller);
  return sortByName(await listMembers(database, caller.businessId));
}

export async function createStaff(
  dependencies: CoreDependencies,
  caller: Member,
  values: object,
): Promise<Member> {
  assertOwner(caller);
  const { password, permissions, ...fields } = parseStaffInput(values);
  const passwordHash = await hashPassword(dependencies, password);
  const after: Member = {
    ...fields,
    uid: randomUUID(),
    businessId: caller.businessId,
    role: 'staff',
    permissions: normalizePermissions(permissions),
    active: true,
    hasTemporaryPassword: true,
    lastSyncedAt: null,
    version: UNSYNCED_VERSION,
  };

  return runWrite(dependencies, caller, async ({ transaction, saveRecord }) => {
    const member = await saveRecord({ entity: 'member', before: null, after });
    await setPasswordHash(transaction, member.uid, passwordHash);
    return member;
  });
}

/** The owner keeps every grant, stays active, and changes their password only by giving the current one. */
function assertOwnerAccessUnchanged(before: Member, after: Member, hasPasswordChange: boolean): void {
  const changedField = hasPasswordChange
    ? 'password'
    : (['active', 'permissions'] as const).find((field) => !isDeepStrictEqual(before[field], after[field]));
  if (changedField) {
    throw new ApiError('validation_failed', `${changedField} of the owner cannot change here`, changedField);
  }
}

export async function updateStaff(
  dependencies: CoreDependencies,
  caller: Member,
  uid: string,
  values: object,
): Promise<Member> {
  assertOwner(caller);
  const { password, permissions, ...fields } = parseStaffChanges(values);
  const passwordHash = password === undefined ? undefined : await hashPassword(dependencies, password);
  const hasPasswordChange = passwordHash !== undefined;

  return runWrite(dependencies, caller, async ({ transaction, saveRecord }) => {
    const before = await findMember(transaction, caller.businessId, uid);
    if (!before) throw new ApiError('not_found', `member ${uid} does not exist`);
    const after = applyChanges(before, {
      ...fields,
      permissions: permissions && normalizePermissions(permissions),
      hasTemporaryPassword: hasPasswordChange || before.hasTemporaryPassword,
    });
    if (isOwner(before)) assertOwnerAccessUnchanged(before, after, hasPasswordChange);

    if (hasPasswordChange) await setPasswordHash(transaction, uid, passwordHash);
    if (!after.active) await revokeTokens(transaction, uid);
    return saveRecord({ entity: 'member', before, after, hasPasswordChange });
  });
}
