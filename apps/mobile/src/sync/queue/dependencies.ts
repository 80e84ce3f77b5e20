import { getRequiredRecordIds, type QueuedChange, type QueueItem } from './queuedChange';

/** Adds the status to each of `changes`, which are in sequence order. */
export function toQueueItems(changes: readonly QueuedChange[]): QueueItem[] {
  const rejectedCreateIds = new Set(
    changes
      .filter(({ action, rejection }) => action === 'create' && rejection)
      .map(({ record }) => record.id),
  );
  // A later change must not overtake a waiting change of the same record, which would then overwrite it.
  const waitingRecordIds = new Set<string>();
  const isWaiting = (change: QueuedChange): boolean =>
    waitingRecordIds.has(change.record.id) ||
    getRequiredRecordIds(change).some((id) => rejectedCreateIds.has(id));

  return changes.map((change) => {
    if (change.rejection) return { ...change, status: 'rejected' };
    if (rejectedCreateIds.size === 0 || !isWaiting(change)) return { ...change, status: 'pending' };
    waitingRecordIds.add(change.record.id);
    return { ...change, status: 'waiting' };
  });
}

/**
 * Returns the first pending item. A fixed create keeps its position, so it can refer to a record whose
 * create is later in the queue; that create is then returned instead.
 */
export function findNextItem(items: readonly QueueItem[]): QueueItem | undefined {
  const firstItem = items.find(({ status }) => status === 'pending');
  if (!firstItem) return undefined;
  const requiredIds = new Set(getRequiredRecordIds(firstItem));
  return items.find(({ action, record }) => action === 'create' && requiredIds.has(record.id)) ?? firstItem;
}

/** Returns the items that can never be sent if the change `changeId` is discarded, in sequence order. */
export function findDependents(items: readonly QueueItem[], changeId: string): QueueItem[] {
  const change = items.find(({ id }) => id === changeId);
  if (change?.action !== 'create') return [];

  const missingRecordIds = new Set([change.record.id]);
  const dependents: QueueItem[] = [];
  for (const item of items) {
    if (!getRequiredRecordIds(item).some((id) => missingRecordIds.has(id))) continue;
    dependents.push(item);
    if (item.action === 'create') missingRecordIds.add(item.record.id);
  }
  return dependents;
}
