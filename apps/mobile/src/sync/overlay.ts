// The replica shows the server's records with the queue applied on top.
import { groupBy } from '@toshdaftar/domain';

import { getRecordRows, type RecordRow, type RowChange } from '../database/recordRows';
import { isEntry, type AnyRecord, type Entity, type SyncState } from '../database/records';
import { applyRowChanges, type RowChangeOptions } from '../database/rowChanges';
import type { SqlDatabase } from '../database/sqlDatabase';
import type { QueueItem } from './queue/queuedChange';
import { pickFields } from './requestBodies';

export interface ServerRecord {
  entity: Entity;
  record: AnyRecord;
}

function applyChange(record: AnyRecord | null, change: QueueItem): AnyRecord | null {
  // The server already has the record if only the response to its create was lost.
  if (change.action === 'create') return record ?? change.record;
  if (!record || record.deleted) return record;
  if (change.action === 'delete') return { ...record, deleted: true };
  if (isEntry(record)) return { ...change.record, version: record.version, createdAt: record.createdAt };
  return { ...record, ...pickFields(change.record, change.changedFields ?? []) };
}

function getSyncState(
  items: readonly QueueItem[],
  draft: AnyRecord | null,
  isCounted: boolean,
): SyncState | null {
  // The first blocked item has the reason, and the others wait for it.
  const blockedItems = items.filter(({ status }) => status !== 'pending');
  const item = blockedItems[0] ?? items.at(-1);
  if (!item) return null;
  if (item.status === 'pending') {
    return { syncStatus: 'pending', rejection: null, changeId: item.id, draft: null, isCounted };
  }
  const rejection = item.rejection ?? { code: 'dependency_rejected' };
  const hasDraft = blockedItems.some(({ action }) => action !== 'delete');
  return { syncStatus: 'rejected', rejection, changeId: item.id, draft: hasDraft ? draft : null, isCounted };
}

/** @param items The queued changes of this record, in sequence order. */
function buildRow(
  entity: Entity,
  serverRecord: AnyRecord | null,
  items: readonly QueueItem[] = [],
): RecordRow | null {
  const countedRecord = items.filter(({ status }) => status === 'pending').reduce(applyChange, serverRecord);
  const draft = items.filter(({ action }) => action !== 'delete').reduce(applyChange, serverRecord);
  const record = countedRecord ?? draft;
  if (!record) return null;

  const syncState = getSyncState(items, draft, countedRecord !== null);
  return { entity, id: record.id, record, serverRecord, syncState };
}

function groupItemsByRecordId(items: readonly QueueItem[], ids: readonly string[]): Map<string, QueueItem[]> {
  const idSet = new Set(ids);
  const relevantItems = items.filter(({ record }) => idSet.has(record.id));
  return groupBy(relevantItems, ({ record }) => record.id);
}

/** Rebuilds the rows of `ids` from their server records and the queue `items`. */
export async function applyQueue(
  database: SqlDatabase,
  ids: readonly string[],
  items: readonly QueueItem[],
  options: RowChangeOptions,
): Promise<boolean> {
  const rows = await getRecordRows(database, ids);
  const itemsByRecordId = groupItemsByRecordId(items, ids);
  const changes = [...new Set(ids)].map((id): RowChange => {
    const before = rows.get(id) ?? null;
    const recordItems = itemsByRecordId.get(id);
    const entity = before?.entity ?? recordItems?.[0]?.entity;
    return { before, after: entity ? buildRow(entity, before?.serverRecord ?? null, recordItems) : null };
  });
  return applyRowChanges(database, changes, options);
}

/** Stores records from the server beneath the queue `items`. A lower version never replaces a higher one. */
export async function storeServerRecords(
  database: SqlDatabase,
  serverRecords: readonly ServerRecord[],
  items: readonly QueueItem[],
  options: RowChangeOptions,
): Promise<boolean> {
  const ids = serverRecords.map(({ record }) => record.id);
  const rows = await getRecordRows(database, ids);
  const itemsByRecordId = groupItemsByRecordId(items, ids);
  const changes = serverRecords.flatMap(({ entity, record }): RowChange[] => {
    const before = rows.get(record.id) ?? null;
    if (before?.serverRecord && before.serverRecord.version > record.version) return [];
    return [{ before, after: buildRow(entity, record, itemsByRecordId.get(record.id)) }];
  });
  return applyRowChanges(database, changes, options);
}

/** Returns `before` and `after` without the items that they share at their starts and at their ends. */
function trimSharedItems(
  before: readonly QueueItem[],
  after: readonly QueueItem[],
): [QueueItem[], QueueItem[]] {
  const maxCount = Math.min(before.length, after.length);
  let startCount = 0;
  let endCount = 0;
  while (startCount < maxCount && before[startCount] === after[startCount]) startCount += 1;
  while (startCount + endCount < maxCount && before.at(-1 - endCount) === after.at(-1 - endCount))
    endCount += 1;
  const trimItems = (items: readonly QueueItem[]): QueueItem[] =>
    items.slice(startCount, items.length - endCount);
  return [trimItems(before), trimItems(after)];
}

/** Returns the ids of the records whose queued changes differ between two states of the queue. */
export function findAffectedRecordIds(before: readonly QueueItem[], after: readonly QueueItem[]): string[] {
  const [oldItems, newItems] = trimSharedItems(before, after);
  const unmatchedItems = new Map(oldItems.map((item) => [item.id, item]));
  const affectedIds: string[] = [];
  for (const item of newItems) {
    if (unmatchedItems.get(item.id)?.status !== item.status) affectedIds.push(item.record.id);
    unmatchedItems.delete(item.id);
  }
  return [...affectedIds, ...[...unmatchedItems.values()].map(({ record }) => record.id)];
}
