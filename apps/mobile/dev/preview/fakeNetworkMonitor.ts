import type { NetworkMonitor } from '../../src/sync/services';

/** Follows the browser's online state, which its developer tools and Playwright can switch. */
export function createFakeNetworkMonitor(): NetworkMonitor {
  return {
    subscribe: (listener) => {
      const subscription = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      addEventListener('online', reportState, { signal: subscription.signal });
      addEventListener('offline', reportState, { signal: subscription.signal });
      reportState();
      return () => subscription.abort();
    },
  };
}
