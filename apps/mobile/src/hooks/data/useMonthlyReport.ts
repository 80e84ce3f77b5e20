import type { UseQueryResult } from '@tanstack/react-query';
import { canViewFinances, type MonthlyReport } from '@toshdaftar/domain';

import { getMonthlyReport } from '../../database/queries/monthlyReport';
import { useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';

/** Returns the report of `month`, calculated on the phone. It has no data without Enterprise `view`. */
export function useMonthlyReport(month: string): UseQueryResult<MonthlyReport> {
  const { member, business } = useSession();
  const { currency, divisions } = business;
  const enabled = canViewFinances(member);
  // A disabled query still returns its cached data, so `enabled` is part of the key.
  return useReplicaQuery(
    ['monthlyReport', month, currency, divisions, enabled],
    (database) => getMonthlyReport(database, { currency, divisions }, month),
    { enabled },
  );
}
