import { canViewFinances } from '@toshdaftar/domain';

import { listLedgerEntries, type LedgerEntry, type LedgerFilter } from '../../database/queries/ledgerEntries';
import { usePagedReplicaQuery, type PagedQueryResult } from './useReplicaQuery';
import { useSession } from './useSession';

export type { LedgerEntry, LedgerFilter };

/** Returns the entries behind a figure in pages, newest first, each with its posting and the running total. */
export function useLedgerEntries(filter: LedgerFilter): PagedQueryResult<LedgerEntry> {
  const hasEveryEntry = canViewFinances(useSession().member);
  return usePagedReplicaQuery(['ledgerEntries', filter, hasEveryEntry], (database, cursor) =>
    listLedgerEntries(database, filter, cursor, { hasEveryEntry }),
  );
}
