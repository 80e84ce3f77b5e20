import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';

/** The first element of the key of every query that reads the replica. */
export const REPLICA_QUERY_KEY = 'replica';

export function createQueryClient(): QueryClient {
  // By default TanStack Query pauses while it believes that the device is offline, and retries for seconds.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function hasSeveralPages({ state }: Query): boolean {
  const data = state.data as Partial<InfiniteData<unknown>> | null | undefined;
  return (data?.pages?.length ?? 0) > 1;
}

/**
 * Resolves when the mounted screens have read again. A list that was scrolled past its first page follows in the
 * background, so that a Save does not take longer with each loaded page. It never rejects.
 */
export function invalidateReplicaQueries(queryClient: QueryClient): Promise<void> {
  // A screen that mounts later must not start from an outdated result: a form would keep it as its values.
  queryClient.removeQueries({
    queryKey: [REPLICA_QUERY_KEY],
    predicate: (query) => query.getObserversCount() === 0 && query.state.data !== undefined,
  });
  const shortReads = queryClient.invalidateQueries({
    queryKey: [REPLICA_QUERY_KEY],
    predicate: (query) => !hasSeveralPages(query),
  });
  void queryClient.invalidateQueries({ queryKey: [REPLICA_QUERY_KEY], predicate: hasSeveralPages });
  return shortReads;
}
