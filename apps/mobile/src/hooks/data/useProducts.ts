import type { UseQueryResult } from '@tanstack/react-query';

import { listProducts, type ProductWithStock } from '../../database/queries/masterRecords';
import { useRecordQuery } from './useRecordQuery';
import { useReplicaQuery } from './useReplicaQuery';

export type { ProductWithStock };

/** Returns the products with their stock, by name, deactivated ones included. */
export function useProducts(): UseQueryResult<ProductWithStock[]> {
  return useReplicaQuery(['products'], listProducts);
}

/** Returns one product, even if deleted. `data` is `null` if `id` is missing or unknown. */
export function useProduct(id: string | null | undefined): UseQueryResult<ProductWithStock | null> {
  return useRecordQuery('product', id, listProducts);
}
