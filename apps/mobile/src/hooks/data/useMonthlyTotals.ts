import type { UseQueryResult } from '@tanstack/react-query';
import type { MonthlyTotal } from '@toshdaftar/domain';

import { listMonthlyTotals, type MonthlyTotalsFilter } from '../../database/queries/ledgerTotals';
import { useReplicaQuery } from './useReplicaQuery';

/** Returns the stored totals per ledger, subject, division and month, as ledger integers. */
export function useMonthlyTotals(filter: MonthlyTotalsFilter): UseQueryResult<MonthlyTotal[]> {
  return useReplicaQuery(['monthlyTotals', filter], (database) => listMonthlyTotals(database, filter));
}
