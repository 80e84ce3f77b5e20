import { useSyncStatus } from './useSyncStatus';

/** Returns how many of the member's changes exist only on this phone. */
export function useUnsentCount(): number {
  const { pendingCount, rejectedCount, unreadableCount } = useSyncStatus();
  return pendingCount + rejectedCount + unreadableCount;
}
