import type { UseQueryResult } from '@tanstack/react-query';
import { calculateTurnover, type DateRange, type Turnover } from '@toshdaftar/domain';

import {
  listCashBookEntries,
  listDayMovements,
  type CashBookEntry,
  type CashBookFilter,
} from '../../database/queries/cashBook';
import { usePagedReplicaQuery, useReplicaQuery, type PagedQueryResult } from './useReplicaQuery';

export type { CashBookEntry };

/** Returns an account's entries in pages, newest first. Only for a member with Enterprise `view`. */
export function useCashBook(filter: CashBookFilter): PagedQueryResult<CashBookEntry> {
  return usePagedReplicaQuery(['cashBook', filter], (database, cursor) =>
    listCashBookEntries(database, filter, cursor),
  );
}

/** Returns what the accounts received and paid in `range`. Only for a member with Enterprise `view`. */
export function useTurnover(accountIds: readonly string[], range: DateRange): UseQueryResult<Turnover> {
  return useReplicaQuery(['turnover', accountIds, range], async (database) =>
    calculateTurnover(await listDayMovements(database, accountIds, range)),
  );
}
