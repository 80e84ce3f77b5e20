import type { UseQueryResult } from '@tanstack/react-query';
import { fromLedgerValue } from '@toshdaftar/domain';

import { findHiddenTotal, type HiddenTotalLedger } from '../../database/queries/hiddenTotals';
import { useReplicaQuery } from './useReplicaQuery';

export type { HiddenTotalLedger };

/** Returns the money or quantity from the entries that the member does not receive, or `null` if there are none. */
export function useHiddenTotal(ledger: HiddenTotalLedger, subjectId: string): UseQueryResult<number | null> {
  return useReplicaQuery(['hiddenTotal', ledger, subjectId], async (database) => {
    const total = await findHiddenTotal(database, ledger, subjectId);
    return total === null ? null : fromLedgerValue(ledger, total);
  });
}
