import type { UseQueryResult } from '@tanstack/react-query';
import { canViewFinances, type DebtAge } from '@toshdaftar/domain';

import {
  findDebtAge,
  findLastPayment,
  getDebtStarts,
  type CustomerPayment,
  type DebtStart,
  type DebtStarts,
} from '../../database/queries/customerDebts';
import { useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';
import { useToday } from './useToday';

export type { DebtStart, DebtStarts };

export interface DebtHistory {
  /** `null` if the customer owes nothing. */
  debtAge: DebtAge | null;
  lastPayment: CustomerPayment | null;
}

/** Returns since when each debt is unpaid. `data` is empty unless `isNeeded` and the member receives every entry. */
export function useDebtStarts(isNeeded: boolean): UseQueryResult<DebtStarts> {
  const hasStarts = canViewFinances(useSession().member) && isNeeded;
  return useReplicaQuery(['debtStarts', hasStarts], async (database) =>
    hasStarts ? getDebtStarts(database) : {},
  );
}

/** Returns the age of a customer's debt and their last payment. `data` is `null` for a member who lacks some entries. */
export function useDebtHistory(customerId: string): UseQueryResult<DebtHistory | null> {
  const today = useToday();
  const hasEveryEntry = canViewFinances(useSession().member);
  return useReplicaQuery(['debtHistory', customerId, today, hasEveryEntry], async (database) => {
    if (!hasEveryEntry) return null;
    return {
      debtAge: await findDebtAge(database, today, customerId),
      lastPayment: await findLastPayment(database, customerId),
    };
  });
}
