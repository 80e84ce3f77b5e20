import type { UseQueryResult } from '@tanstack/react-query';
import type { Entry } from '@toshdaftar/domain';

import { findLastSale, listCustomerPlates } from '../../database/queries/customerSales';
import { useReplicaQuery, useReplicaSnapshot } from './useReplicaQuery';

/** Returns the customer's newest sale of the product. `data` is `null` if there is none or an id is missing. */
export function useLastSale(
  customerId: string | null,
  productId: string | null,
  excludedEntryId: string,
): UseQueryResult<Entry | null> {
  return useReplicaQuery(['lastSale', customerId, productId, excludedEntryId], async (database) =>
    customerId && productId ? findLastSale(database, { customerId, productId, excludedEntryId }) : null,
  );
}

export function useCustomerPlates(customerId: string | null): UseQueryResult<string[]> {
  return useReplicaSnapshot(['customerPlates', customerId], async (database) =>
    customerId ? listCustomerPlates(database, customerId) : [],
  );
}
