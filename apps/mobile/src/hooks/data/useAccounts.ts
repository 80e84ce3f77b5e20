import type { UseQueryResult } from '@tanstack/react-query';

import { listAccounts, type AccountWithBalance } from '../../database/queries/masterRecords';
import { useRecordQuery } from './useRecordQuery';
import { useReplicaQuery } from './useReplicaQuery';

export type { AccountWithBalance };

/** Returns the accounts with their balances, by name, deactivated ones included. */
export function useAccounts(): UseQueryResult<AccountWithBalance[]> {
  return useReplicaQuery(['accounts'], listAccounts);
}

/** Returns one account, even if deleted. `data` is `null` if `id` is missing or unknown. */
export function useAccount(id: string | null | undefined): UseQueryResult<AccountWithBalance | null> {
  return useRecordQuery('account', id, listAccounts);
}
