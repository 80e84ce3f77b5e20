import type { UseQueryResult } from '@tanstack/react-query';
import { addMonths, fromLedgerValue, getMonth, getMonthRange } from '@toshdaftar/domain';

import { getLedgerTotalBefore } from '../../database/queries/ledgerTotals';
import { findDefaultPeriod, listMonthPeriods, type MonthPeriod } from '../../database/queries/monthPeriods';
import { useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';
import { useToday } from './useToday';

export function useMonthPeriods(month: string): UseQueryResult<MonthPeriod[]> {
  const { divisions } = useSession().business;
  return useReplicaQuery(['monthPeriods', month, divisions], (database) =>
    listMonthPeriods(database, month, divisions),
  );
}

/** Returns the period that the owner most likely wants to close. */
export function useDefaultPeriod(): UseQueryResult<MonthPeriod | null> {
  const { divisions } = useSession().business;
  const currentMonth = getMonth(useToday());
  return useReplicaQuery(['defaultPeriod', currentMonth, divisions], (database) =>
    findDefaultPeriod(database, currentMonth, divisions),
  );
}

/** Returns a product's stock at the end of `month`, in its stock unit. Only for a member who has every entry. */
export function useMonthEndStock(productId: string, month: string): UseQueryResult<number> {
  return useReplicaQuery(['monthEndStock', productId, month], async (database) => {
    const { fromDate: nextMonthStart } = getMonthRange(addMonths(month, 1));
    return fromLedgerValue('stock', await getLedgerTotalBefore(database, 'stock', productId, nextMonthStart));
  });
}
