import type { UseQueryResult } from '@tanstack/react-query';
import type { Division, EntryKind } from '@toshdaftar/domain';

import { findEntry, listEntries, type EntryFilter } from '../../database/queries/entries';
import type { ListedEntry } from '../../database/queries/entryPages';
import { usePagedReplicaQuery, useReplicaQuery, type PagedQueryResult } from './useReplicaQuery';

export type { EntryFilter, ListedEntry };

interface RecentEntriesFilter {
  kind: EntryKind;
  division?: Division;
  limit: number;
}

/** Returns entries in pages, newest first. A rejected create is included, with `isCounted` false. */
export function useEntries(filter: EntryFilter): PagedQueryResult<ListedEntry> {
  return usePagedReplicaQuery(['entries', filter], (database, cursor) =>
    listEntries(database, filter, cursor),
  );
}

/** Returns one entry, even if deleted. `data` is `null` if `id` is missing or unknown. */
export function useEntry(id: string | null | undefined): UseQueryResult<ListedEntry | null> {
  return useReplicaQuery(['entry', id], async (database) => (id ? findEntry(database, id) : null));
}

/** Returns up to `limit` of the newest entries of a kind, without rejected creates, for a form's defaults. */
export function useRecentEntries({
  kind,
  division,
  limit,
}: RecentEntriesFilter): UseQueryResult<ListedEntry[]> {
  return useReplicaQuery(['recentEntries', kind, division, limit], async (database) => {
    const { items } = await listEntries(database, { kinds: [kind], division }, null, limit);
    return items.filter(({ isCounted }) => isCounted);
  });
}
