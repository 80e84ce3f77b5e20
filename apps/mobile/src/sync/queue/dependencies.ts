import {
  getRequiredRecordIds,
  type QueuedChange,
  type QueueItem,
  type QueueItemStatus,
} from './queuedChange';

/** A change that is already an item, or is about to become one. */
type ChangeOrItem = QueuedChange & Partial<Pick<QueueItem, 'status'>>;

/** An item whose status stays is not copied, so that two states of a long queue can be compared by identity. */
function toQueueItem(change: ChangeOrItem, status: QueueItemStatus): QueueItem {
  if (change.status === status) return change as QueueItem;
  // In V8 a spread would give each item a hidden class of its own, which slows every scan of the queue.
  return Object.assign({}, change, { status });
}

/** Sets the status of each of `changes`, which are in sequence order. */
export function toQueueItems(changes: readonly ChangeOrItem[]): QueueItem[] {
  const rejectedChanges = changes.filter(({ rejection }) => rejection);
  if (rejectedChanges.length === 0) return changes.map((change) => toQueueItem(change, 'pending'));

  const rejectedCreateIds = new Set(
    rejectedChanges.filter(({ action }) => action === 'create').map(({ record }) => record.id),
  );
  // A change must not overtake an earlier one of its record, whose Retry or Fix would then overwrite it.
  const blockedRecordIds = new Set<string>();
  const isWaiting = (change: QueuedChange): boolean =>
    blockedRecordIds.has(change.record.id) ||
    (rejectedCreateIds.size > 0 && getRequiredRecordIds(change).some((id) => rejectedCreateIds.has(id)));

  return changes.map((change) => {
    if (!change.rejection && !isWaiting(change)) return toQueueItem(change, 'pending');
    blockedRecordIds.add(change.record.id);
    return toQueueItem(change, change.rejection ? 'rejected' : 'waiting');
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
