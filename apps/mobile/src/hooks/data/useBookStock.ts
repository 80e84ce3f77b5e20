import type { UseQueryResult } from '@tanstack/react-query';

import { getBookStock, type BookStockFilter } from '../../database/queries/bookStock';
import { useReadReplica, useReplicaQuery } from './useReplicaQuery';

/** Returns a product's stock at the end of a date, without the entry that is being edited. */
export function useBookStock(filter: BookStockFilter): UseQueryResult<number> {
  return useReplicaQuery(['bookStock', filter], (database) => getBookStock(database, filter));
}

/** Returns a function that reads the same figure once, at the moment of a Save. */
export function useReadBookStock(): (filter: BookStockFilter) => Promise<number> {
  const readReplica = useReadReplica();
  return (filter) => readReplica((database) => getBookStock(database, filter));
}
