import { InfiniteQueryObserver } from '@tanstack/react-query';

import {
  createQueryClient,
  invalidateReplicaQueries,
  REPLICA_QUERY_KEY,
} from '../../src/runtime/queryClient';

/** Shows a list whose every page is `source.value`, and which takes a turn of the event loop per page. */
async function openList(pageCount) {
  const queryClient = createQueryClient();
  const source = { value: 'old' };
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: [REPLICA_QUERY_KEY, 'list'],
    queryFn: () => new Promise((resolve) => setTimeout(() => resolve(source.value))),
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
    gcTime: Infinity,
  });
  observer.subscribe(() => {});
  await observer.refetch();
  for (let index = 1; index < pageCount; index++) await observer.fetchNextPage();
  source.value = 'new';
  return { queryClient, observer };
}

describe('invalidateReplicaQueries', () => {
  it('waits for a list of one page', async () => {
    const { queryClient, observer } = await openList(1);

    await invalidateReplicaQueries(queryClient);

    expect(observer.getCurrentResult().data.pages).toEqual(['new']);
  });

  it('does not wait for a list of several pages', async () => {
    const { queryClient, observer } = await openList(3);

    await invalidateReplicaQueries(queryClient);

    expect(observer.getCurrentResult().isFetching).toBe(true);
  });

  it('reads every page of a longer list again', async () => {
    const { queryClient, observer } = await openList(3);

    void invalidateReplicaQueries(queryClient);
    await new Promise((resolve) => observer.subscribe(({ isFetching }) => isFetching || resolve()));

    expect(observer.getCurrentResult().data.pages).toEqual(['new', 'new', 'new']);
  });
});
