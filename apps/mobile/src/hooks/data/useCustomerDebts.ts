import type { UseQueryResult } from '@tanstack/react-query';
import { canViewFinances, type DebtAge } from '@toshdaftar/domain';

import {
  findLastPayment,
  getDebtAges,
  type CustomerPayment,
  type DebtAges,
} from '../../database/queries/customerDebts';
import { useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';
import { useToday } from './useToday';

export type { DebtAges };

export interface DebtHistory {
  /** `null` if the customer owes nothing. */
  debtAge: DebtAge | null;
  lastPayment: CustomerPayment | null;
}

/** Returns the age of every debt. `data` is empty unless `isNeeded` and the member receives every entry. */
export function useDebtAges(isNeeded: boolean): UseQueryResult<DebtAges> {
  const today = useToday();
  const hasAges = canViewFinances(useSession().member) && isNeeded;
  return useReplicaQuery(['debtAges', today, hasAges], async (database) =>
    hasAges ? getDebtAges(database, today) : {},
  );
}

/** Returns the age of a customer's debt and their last payment. `data` is `null` for a member who lacks some entries. */
export function useDebtHistory(customerId: string): UseQueryResult<DebtHistory | null> {
  const today = useToday();
  const hasEveryEntry = canViewFinances(useSession().member);
  return useReplicaQuery(['debtHistory', customerId, today, hasEveryEntry], async (database) => {
    if (!hasEveryEntry) return null;
    const debtAges = await getDebtAges(database, today, customerId);
    return {
      debtAge: debtAges[customerId] ?? null,
      lastPayment: await findLastPayment(database, customerId),
    };
  });
}
