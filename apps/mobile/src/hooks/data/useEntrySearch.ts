import type { UseQueryResult } from '@tanstack/react-query';

import { findEntriesByReference, searchEntries } from '../../database/queries/entrySearch';
import type { ListedEntry } from './useEntries';
import { usePagedReplicaQuery, useReplicaQuery, type PagedQueryResult } from './useReplicaQuery';

/** Returns the entries whose truck plate, note or reason matches `query`, in pages, newest first. */
export function useEntrySearch(query: string): PagedQueryResult<ListedEntry> {
  return usePagedReplicaQuery(
    ['entrySearch', query],
    (database, cursor) => searchEntries(database, query, cursor),
    { keepsPreviousData: true },
  );
}

/** Returns the entries whose delivery note has the reference `query`. */
export function useEntriesByReference(query: string): UseQueryResult<ListedEntry[]> {
  return useReplicaQuery(
    ['entriesByReference', query],
    (database) => findEntriesByReference(database, query),
    { keepsPreviousData: true },
  );
}
