import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export async function loadNextPage(query: UseInfiniteQueryResult<unknown>): Promise<void> {
  if (!query.hasNextPage) return;
  // Cancelling a refetch in progress would leave the loaded pages outdated. This call only waits for it.
  if (query.isRefetching) await query.fetchNextPage({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
