import { useMemo } from 'react';

import { findDependents } from '../../sync/queue/dependencies';
import type { QueueSnapshot } from '../../sync/queue/pendingQueue';
import { getChangePeriodIds, type QueueItem, type QueueItemStatus } from '../../sync/queue/queuedChange';
import { useAppSelector, useRuntime } from './useRuntime';

export type { Entity, Rejection, SyncState, SyncStatus, WithSyncState } from '../../database/records';
export type { QueueItem, QueueItemStatus };

export interface QueueActions {
  /** Sends a rejected change again. */
  retryChange: (changeId: string) => Promise<void>;
  /** Returns the changes that `discardChange` would also remove. */
  getDependents: (changeId: string) => QueueItem[];
  /** Removes a change and its dependents for good. */
  discardChange: (changeId: string) => Promise<void>;
  discardUnreadableKey: (key: string) => Promise<void>;
}

/** Returns the member's unsent changes, oldest first, and the keys of those that cannot be read. */
export function useQueue(): QueueSnapshot {
  return useAppSelector(({ queue }) => queue);
}

/** Returns Retry and Discard. Fix is an ordinary Save of the record's form. */
export function useQueueActions(): QueueActions {
  const runtime = useRuntime();
  return useMemo(
    () => ({
      retryChange: (changeId) => runtime.getSession().retryChange(changeId),
      getDependents: (changeId) => findDependents(runtime.store.getState().queue.items, changeId),
      discardChange: (changeId) => runtime.getSession().discardChange(changeId),
      discardUnreadableKey: (key) => runtime.getSession().discardUnreadableKey(key),
    }),
    [runtime],
  );
}

/** Returns the entries of a period that have an unsent change, for the period check. */
export function listPendingEntryIds(items: readonly QueueItem[], periodId: string): string[] {
  const periodItems = items.filter((item) => getChangePeriodIds(item).includes(periodId));
  return [...new Set(periodItems.map(({ record }) => record.id))];
}

export function usePendingEntryIds(periodId: string): string[] {
  const { items } = useQueue();
  return useMemo(() => listPendingEntryIds(items, periodId), [items, periodId]);
}
