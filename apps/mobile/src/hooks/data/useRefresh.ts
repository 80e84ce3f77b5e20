import { useCallback, useState } from 'react';

import { useRuntime } from './useRuntime';

/** For pull-to-refresh and Retry. A failure appears in `useSyncStatus`. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => void } {
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void runtime
      .getSession()
      .refresh()
      .finally(() => setIsRefreshing(false));
  }, [runtime]);
  return { isRefreshing, refresh };
}

/** Returns a function that resolves after a sync, when the mounted queries have its result. It never rejects. */
export function useSyncNow(): () => Promise<void> {
  const runtime = useRuntime();
  return useCallback(() => runtime.getSession().sync(), [runtime]);
}
