// Turns a write into what the queue stores, using the domain's rules.
import { OWNER_PERMISSIONS, RuleError } from '@toshdaftar/domain';
import { v4 as createUuid } from 'uuid';

import type { RecordRow } from '../../database/recordRows';
import { isEntry, type AnyRecord } from '../../database/records';
import {
  getRequiredRecordIds,
  type ChangeDetails,
  type QueuedChange,
  type QueueItem,
} from '../queue/queuedChange';
import type { StoredSave } from '../queue/queueFormat';
import { getWritableFields } from '../requestBodies';
import { getRecordRules } from './recordRules';
import { NO_USAGE, type RuleContext } from './ruleContext';
import { getWriteRecordId, type CreateWrite, type UpdateWrite, type Write } from './writes';

type PlannedChange = ChangeDetails & { record: AnyRecord };

function listChangedFields(before: object, after: object): string[] {
  const oldValues = new Map(Object.entries(before));
  return Object.entries(after)
    .filter(([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(oldValues.get(fieldName)))
    .map(([fieldName]) => fieldName);
}

function isRejectedCreate(row: RecordRow): boolean {
  return row.syncState?.isCounted === false;
}

function planCreate(write: CreateWrite, context: RuleContext): PlannedChange | null {
  const { row, member } = context;
  const record = getRecordRules(write.entity).createRecord(write.input, context);
  if (!row) return { action: 'create', record };

  // A double tap on Save repeats the same input.
  const fieldNames = listChangedFields(
    getWritableFields(row.record, member),
    getWritableFields(record, member),
  );
  if (fieldNames.length === 0) return null;
  throw new Error(`${write.entity} ${row.id} already exists with different ${fieldNames.join(', ')}`);
}

/** Returns the rejected values with the member's corrections. The caller judges the result as a new write. */
function mergeIntoDraft(draft: AnyRecord, write: UpdateWrite, context: RuleContext): object {
  // Fixing one's own rejected create needs no `edit` grant, and the draft's old date may be in a closed period.
  const mergeContext: RuleContext = {
    ...context,
    member: { ...context.member, permissions: OWNER_PERMISSIONS },
    closedPeriodIds: new Set(),
    usage: NO_USAGE,
  };
  const mergedRecord = getRecordRules(write.entity).updateRecord(draft, write.changes, mergeContext);
  return getWritableFields(mergedRecord, context.member);
}

function planUpdate(
  write: UpdateWrite,
  row: RecordRow,
  replacedItems: readonly QueueItem[],
  context: RuleContext,
): PlannedChange | null {
  const rules = getRecordRules(write.entity);
  const draft = row.syncState?.draft;
  const changes = draft ? mergeIntoDraft(draft, write, context) : write.changes;
  if (isRejectedCreate(row)) return { action: 'create', record: rules.createRecord(changes, context) };

  const before = row.record;
  // A record that the server has not accepted has version 0, which is no base.
  const baseVersion = write.baseVersion || before.version || undefined;
  if (isEntry(before)) {
    const record = rules.updateRecord(before, changes, context);
    const previousDate = isEntry(record) && record.date !== before.date ? before.date : undefined;
    return { action: 'update', record, baseVersion, previousDate };
  }

  const typedDate = write.entity === 'worker' ? write.changes.effectiveFrom : undefined;
  const rejectedDate = replacedItems.flatMap((item) => item.effectiveFrom ?? []).at(-1);
  const effectiveFrom = typedDate || rejectedDate || context.today;
  const record = rules.updateRecord(before, { ...changes, effectiveFrom }, context);
  const changedFields = listChangedFields(before, record);
  if (changedFields.length === 0) return null;
  if (!changedFields.includes('rateHistory')) return { action: 'update', record, baseVersion, changedFields };

  // Pay terms travel as a pair, so that a rate never lands on a basis that another phone has set.
  const payFields = [...new Set([...changedFields, 'payBasis', 'rate'])];
  return { action: 'update', record, baseVersion, changedFields: payFields, effectiveFrom };
}

function planDelete(row: RecordRow, items: readonly QueueItem[], context: RuleContext): PlannedChange | null {
  const { entity, id } = row;
  if (isRejectedCreate(row)) {
    if (items.some((item) => item.record.id !== id && getRequiredRecordIds(item).includes(id))) {
      throw new RuleError('record_in_use', `${entity} ${id} is referenced by a queued entry`);
    }
    // The server does not have the record, so removing its create is the whole deletion.
    return null;
  }
  const record = getRecordRules(entity).deleteRecord(row.record, context);
  return row.record.deleted ? null : { action: 'delete', record };
}

function planChange(
  write: Write,
  items: readonly QueueItem[],
  replacedItems: readonly QueueItem[],
  context: RuleContext,
): PlannedChange | null {
  if (write.action === 'create') return planCreate(write, context);
  const { row } = context;
  if (row?.entity !== write.entity) {
    throw new RuleError('record_deleted', `${write.entity} ${write.id} is not in the replica`);
  }
  return write.action === 'update'
    ? planUpdate(write, row, replacedItems, context)
    : planDelete(row, items, context);
}

/** Editing or deleting a record whose latest change is rejected replaces its rejected and waiting changes. */
function findReplacedItems(write: Write, items: readonly QueueItem[], { row }: RuleContext): QueueItem[] {
  if (write.action === 'create' || row?.syncState?.syncStatus !== 'rejected') return [];
  const recordId = getWriteRecordId(write);
  return items.filter(({ record, status }) => record.id === recordId && status !== 'pending');
}

/**
 * Returns what `write` adds to and removes from the queue `items`.
 * @throws RuleError
 */
export function planWrite(write: Write, items: readonly QueueItem[], context: RuleContext): StoredSave {
  const replacedItems = findReplacedItems(write, items, context);
  const replacedChangeIds = replacedItems.map(({ id }) => id);
  const plannedChange = planChange(write, items, replacedItems, context);
  if (!plannedChange) return { changes: [], replacedChangeIds };

  // A fixed create keeps its position, ahead of the changes that wait for it.
  const replacedCreate = replacedItems.find(({ action }) => action === 'create');
  const sequence = replacedCreate?.sequence ?? (items.at(-1)?.sequence ?? 0) + 1;
  const change = {
    id: createUuid(),
    sequence,
    queuedAt: context.now,
    entity: write.entity,
    ...plannedChange,
  };
  return { changes: [change as QueuedChange], replacedChangeIds };
}
