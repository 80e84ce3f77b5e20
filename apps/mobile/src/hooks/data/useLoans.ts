import type { UseQueryResult } from '@tanstack/react-query';

import { listLoans, type LoanWithOutstanding } from '../../database/queries/masterRecords';
import { useRecordQuery } from './useRecordQuery';
import { useReplicaQuery } from './useReplicaQuery';

export type { LoanWithOutstanding };

/** Returns the loans with their outstanding principal, by name, deactivated ones included. */
export function useLoans(): UseQueryResult<LoanWithOutstanding[]> {
  return useReplicaQuery(['loans'], listLoans);
}

/** Returns one loan, even if deleted. `data` is `null` if `id` is missing or unknown. */
export function useLoan(id: string | null | undefined): UseQueryResult<LoanWithOutstanding | null> {
  return useRecordQuery('loan', id, listLoans);
}
