import type { UseQueryResult } from '@tanstack/react-query';
import type { VisibleMember } from '@toshdaftar/domain';

import { listMembers } from '../../database/queries/members';
import { useReplicaQuery } from './useReplicaQuery';

/** Returns the members by name. A current `lastSyncedAt` comes only from the server's `listStaff`. */
export function useMembers(): UseQueryResult<VisibleMember[]> {
  return useReplicaQuery(['members'], listMembers);
}
