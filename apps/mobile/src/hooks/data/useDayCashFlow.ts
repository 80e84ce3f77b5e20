import type { UseQueryResult } from '@tanstack/react-query';
import { canViewFinances } from '@toshdaftar/domain';

import { getDayCashFlow, type DayCashFlow } from '../../database/queries/dayCashFlow';
import { useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';

/** Returns the money received and paid on `date`. It has no data for a member who lacks some entries. */
export function useDayCashFlow(date: string): UseQueryResult<DayCashFlow> {
  const enabled = canViewFinances(useSession().member);
  return useReplicaQuery(['dayCashFlow', date], (database) => getDayCashFlow(database, date), { enabled });
}
