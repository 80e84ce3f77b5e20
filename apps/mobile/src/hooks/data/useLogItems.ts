import { useInfiniteQuery } from '@tanstack/react-query';

import { getReplicaState } from '../../database/replicaState';
import { useApi, type ApiSchemas, type LogQuery } from './useApi';
import { useRefetchOnChange } from './useRefetchOnChange';
import { useReplicaQuery, type PagedQueryResult } from './useReplicaQuery';
import { useSyncStatus } from './useSyncStatus';

export type LogFilter = Omit<LogQuery, 'cursor' | 'limit'>;

/** Returns the change log in pages, newest first. Needs the server. */
export function useLogItems(filter: LogFilter): PagedQueryResult<ApiSchemas['LogItem']> {
  const api = useApi();
  const { isOnline } = useSyncStatus();
  const query = useInfiniteQuery({
    queryKey: ['logItems', filter],
    queryFn: ({ pageParam }) => api.listLogItems({ ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    enabled: isOnline,
    // A cached query would download all of its pages again when the screen is next opened.
    gcTime: 0,
  });
  // Every log item is a new version of a record, so the log grows exactly when the sync cursor moves.
  const syncCursor = useReplicaQuery(['replicaState'], getReplicaState).data?.cursor;
  useRefetchOnChange(syncCursor, query.refetch);
  return query;
}
