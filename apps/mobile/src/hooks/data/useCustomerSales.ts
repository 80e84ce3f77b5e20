import type { UseQueryResult } from '@tanstack/react-query';
import type { Entry } from '@toshdaftar/domain';

import { findLastSale, listCustomerPlates, sumSameDayPayments } from '../../database/queries/customerSales';
import { useReadReplica, useReplicaQuery, useReplicaSnapshot } from './useReplicaQuery';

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

function isCreditSale({ kind, accountId }: Entry): boolean {
  return kind === 'sale' && accountId === null;
}

/**
 * Returns the amount that may be the paid part of `entry`, which no stored field links to its sale.
 * `data` is 0 unless `entry` is a credit sale.
 */
export function useSameDayPaymentAmount(entry: Entry): UseQueryResult<number> {
  const { id, accountId, customerId, date } = entry;
  return useReplicaQuery(['sameDayPaymentAmount', id, accountId, customerId, date], async (database) =>
    isCreditSale(entry) ? sumSameDayPayments(database, entry) : 0,
  );
}

/** Like `useSameDayPaymentAmount`, for a one-time read. */
export function useReadSameDayPaymentAmount(): (entry: Entry) => Promise<number> {
  const readReplica = useReadReplica();
  return async (entry) =>
    isCreditSale(entry) ? readReplica((database) => sumSameDayPayments(database, entry)) : 0;
}
