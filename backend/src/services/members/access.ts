import { isOwner, type Member } from '@toshdaftar/domain';

import type { Database } from '../../database/connection';
import { ApiError } from '../../errors';
import { findMember } from '../../repositories/members';

export function assertActive(member: Member): void {
  if (!member.active) throw new ApiError('disabled', `member ${member.uid} is disabled`);
}

/**
 * Returns `caller` with the grants that are stored now. The owner's never change, so they are not read.
 * @throws ApiError `disabled`
 */
export async function reloadMember(database: Database, caller: Member): Promise<Member> {
  if (isOwner(caller)) return caller;
  const member = await findMember(database, caller.businessId, caller.uid);
  if (!member) throw new ApiError('invalid_token', `member ${caller.uid} does not exist`);
  assertActive(member);
  return member;
}
