import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useCallback, useId } from 'react';

import type { EntryCursor, Page } from '../../database/queries/entryPages';
import type { SqlDatabase } from '../../database/sqlDatabase';
import type { MemberSession } from '../../runtime/memberSession';
import { REPLICA_QUERY_KEY } from '../../runtime/queryClient';
import { IsTabSelectedContext } from './IsTabSelectedContext';
import { useAppSelector, useRuntime } from './useRuntime';

export interface ReplicaQueryOptions {
  enabled?: boolean;
  /** Shows the result of the previous key until the new one is read, as while typing a search. */
  keepsPreviousData?: boolean;
}

/** `data` is the items of all loaded pages. */
export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

interface SharedQueryOptions {
  queryKey: QueryKey;
  enabled: boolean;
  subscribed: boolean;
  staleTime: number;
  placeholderData: typeof keepPreviousData | undefined;
}

/** Returns a function for a one-time read, such as a page of an export. Saves wait while `read` runs. */
export function useReadReplica(): MemberSession['readReplica'] {
  const runtime = useRuntime();
  return useCallback((read) => runtime.getSession().readReplica(read), [runtime]);
}

function useSharedQueryOptions(key: QueryKey, options: ReplicaQueryOptions): SharedQueryOptions {
  const isReplicaComplete = useAppSelector(({ sync }) => sync.isFirstSyncComplete);
  const generation = useAppSelector(({ sync }) => sync.replicaGeneration);
  return {
    queryKey: [REPLICA_QUERY_KEY, generation, ...key],
    enabled: isReplicaComplete && (options.enabled ?? true),
    subscribed: use(IsTabSelectedContext),
    staleTime: Infinity,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  };
}

/**
 * Reads the replica, and again after every change to it. `key` holds everything that `read` depends on.
 * All statements of one `read` see the same data. Return `null` for "nothing", never `undefined`.
 */
export function useReplicaQuery<Result>(
  key: QueryKey,
  read: (database: SqlDatabase) => Promise<Result>,
  options: ReplicaQueryOptions = {},
): UseQueryResult<Result> {
  const readReplica = useReadReplica();
  return useQuery({ ...useSharedQueryOptions(key, options), queryFn: () => readReplica(read) });
}

/** Like `useReplicaQuery`, but does not read again after a change. For a form's suggestions, never for a figure. */
export function useReplicaSnapshot<Result>(
  key: QueryKey,
  read: (database: SqlDatabase) => Promise<Result>,
): UseQueryResult<Result> {
  const readReplica = useReadReplica();
  // The id keeps a form that opens later from sharing this result.
  const options = useSharedQueryOptions([...key, useId()], {});
  return useQuery({ ...options, staleTime: 'static', queryFn: () => readReplica(read) });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item, unknown>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Like `useReplicaQuery`, for a list that is read page by page. The first page has the cursor `null`. */
export function usePagedReplicaQuery<Item, Cursor = EntryCursor>(
  key: QueryKey,
  readPage: (database: SqlDatabase, cursor: NoInfer<Cursor> | null) => Promise<Page<Item, NoInfer<Cursor>>>,
  options: ReplicaQueryOptions = {},
): PagedQueryResult<Item> {
  const readReplica = useReadReplica();
  return useInfiniteQuery({
    ...useSharedQueryOptions(key, options),
    queryFn: ({ pageParam }) => readReplica((database) => readPage(database, pageParam as Cursor | null)),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page: Page<Item, Cursor>) => page.nextCursor,
    select: flattenPages<Item>,
  });
}
