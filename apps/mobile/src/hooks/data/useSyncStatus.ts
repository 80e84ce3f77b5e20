import { shallowEqual } from 'react-redux';

import type { RootState } from '../../store/store';
import type { ErrorCode } from '../../sync/errorCodes';
import { useAppSelector } from './useRuntime';

export interface SyncSummary {
  isOnline: boolean;
  /** `false` if the latest sync got no answer, or the server was failing. */
  isServerReachable: boolean;
  /** Why the latest sync failed, or `null`. */
  errorCode: ErrorCode | null;
  isClockWrong: boolean;
  /** Includes the changes that wait for a rejected one. */
  pendingCount: number;
  rejectedCount: number;
  unreadableCount: number;
}

const SERVER_FAILURE_CODES: readonly (ErrorCode | null)[] = ['unreachable', 'unavailable', 'internal_error'];

function selectSyncSummary({ sync, queue }: RootState): SyncSummary {
  const rejectedCount = queue.items.filter(({ status }) => status === 'rejected').length;
  return {
    isOnline: sync.isOnline,
    isServerReachable: !SERVER_FAILURE_CODES.includes(sync.errorCode),
    errorCode: sync.errorCode,
    isClockWrong: sync.isClockWrong,
    pendingCount: queue.items.length - rejectedCount,
    rejectedCount,
    unreadableCount: queue.unreadableKeys.length,
  };
}

/** Returns the connection and the size of the queue, for the banner and for warnings. */
export function useSyncStatus(): SyncSummary {
  return useAppSelector(selectSyncSummary, shallowEqual);
}

/** Returns the ISO timestamp of the latest sync. It changes every 30 s, so use it in a small component. */
export function useLastSyncedAt(): string | null {
  return useAppSelector(({ sync }) => sync.lastSyncedAt);
}
