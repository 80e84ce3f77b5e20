import type { UseQueryResult } from '@tanstack/react-query';

import { listCustomers, type CustomerWithDebt } from '../../database/queries/masterRecords';
import { useRecordQuery } from './useRecordQuery';
import { useReplicaQuery } from './useReplicaQuery';

export type { CustomerWithDebt };

/** Returns the customers with their debts, by name, deactivated ones included. */
export function useCustomers(): UseQueryResult<CustomerWithDebt[]> {
  return useReplicaQuery(['customers'], listCustomers);
}

/** Returns one customer, even if deleted. `data` is `null` if `id` is missing or unknown. */
export function useCustomer(id: string | null | undefined): UseQueryResult<CustomerWithDebt | null> {
  return useRecordQuery('customer', id, listCustomers);
}
