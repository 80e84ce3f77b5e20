import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

/** The part of a TanStack Query result that decides which state is shown. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows a query's error with Retry, a skeleton while it loads, and otherwise its data. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.data === undefined) return skeleton ?? <SkeletonRows />;
  return children(query.data);
}

/** Joins queries into one whose data is an object with the same keys, once all of them have loaded. */
export function combineQueries<Data extends object>(queries: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const namedQueries = Object.entries<QueryState<unknown>>(queries);
  const isLoaded = namedQueries.every(([, query]) => query.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(namedQueries.map(([key, query]) => [key, query.data])) as Data)
      : undefined,
    error: namedQueries.find(([, query]) => query.error)?.[1].error,
    refetch: () => namedQueries.forEach(([, query]) => query.refetch()),
  };
}
