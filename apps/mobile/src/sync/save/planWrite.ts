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
import { listWorkerEdits, PAY_TERM_FIELDS } from './workerEdits';
import { getWriteRecordId, type CreateWrite, type UpdateWrite, type Write } from './writes';

type PlannedChange = ChangeDetails & { record: AnyRecord };

export function listChangedFields(before: object, after: object): string[] {
  const oldValues = new Map(Object.entries(before));
  return Object.entries(after)
    .filter(([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(oldValues.get(fieldName)))
    .map(([fieldName]) => fieldName);
}

function listChangedWritableFields(before: AnyRecord, after: AnyRecord, { member }: RuleContext): string[] {
  return listChangedFields(getWritableFields(before, member), getWritableFields(after, member));
}

function isRejectedCreate(row: RecordRow): boolean {
  return row.syncState?.isCounted === false;
}

function planCreate(write: CreateWrite, context: RuleContext): PlannedChange[] {
  const { row } = context;
  const record = getRecordRules(write.entity).createRecord(write.input, context);
  if (!row) return [{ action: 'create', record }];

  // A double tap on Save repeats the same input.
  const fieldNames = listChangedWritableFields(row.record, record, context);
  if (fieldNames.length === 0) return [];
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

function planEdit(
  write: UpdateWrite,
  before: AnyRecord,
  changes: { effectiveFrom?: string },
  context: RuleContext,
): PlannedChange[] {
  const record = getRecordRules(write.entity).updateRecord(before, changes, context);
  // A record that the server has not accepted has version 0, which is no base.
  const baseVersion = write.baseVersion || before.version || undefined;
  if (isEntry(before)) {
    // An entry's edit sends every field, so an empty one would revert another phone's edit.
    if (listChangedWritableFields(before, record, context).length === 0) return [];
    const previousDate = isEntry(record) && record.date !== before.date ? before.date : undefined;
    return [{ action: 'update', record, baseVersion, previousDate }];
  }

  const changedFields = listChangedFields(before, record);
  // Stated terms are sent even if the phone shows them already, because the server's history may differ.
  const statesPayTerms = write.entity === 'worker' && Boolean(write.changes.payBasis ?? write.changes.rate);
  if (!statesPayTerms && !changedFields.includes('rateHistory')) {
    return changedFields.length === 0 ? [] : [{ action: 'update', record, baseVersion, changedFields }];
  }

  // Pay terms travel as a pair, so that a rate never lands on a basis that another phone has set.
  const payFields = [...new Set([...changedFields, ...PAY_TERM_FIELDS])];
  const { effectiveFrom } = changes;
  return [{ action: 'update', record, baseVersion, changedFields: payFields, effectiveFrom }];
}

function planUpdate(
  write: UpdateWrite,
  row: RecordRow,
  replacedItems: readonly QueueItem[],
  context: RuleContext,
): PlannedChange[] {
  const { today } = context;
  const draft = row.syncState?.draft;
  const changes = draft ? mergeIntoDraft(draft, write, context) : write.changes;
  const edits =
    write.entity === 'worker'
      ? listWorkerEdits(changes, { typedDate: write.changes.effectiveFrom, today, replacedItems })
      : [changes];

  const countedRecord = isRejectedCreate(row) ? null : row.record;
  const plannedChanges: PlannedChange[] = [];
  for (const edit of edits) {
    const before = plannedChanges.at(-1)?.record ?? countedRecord;
    if (before) plannedChanges.push(...planEdit(write, before, edit, context));
    else
      plannedChanges.push({
        action: 'create',
        record: getRecordRules(write.entity).createRecord(edit, context),
      });
  }
  return plannedChanges;
}

function planDelete(row: RecordRow, items: readonly QueueItem[], context: RuleContext): PlannedChange[] {
  const { entity, id } = row;
  if (isRejectedCreate(row)) {
    if (items.some((item) => item.record.id !== id && getRequiredRecordIds(item).includes(id))) {
      throw new RuleError('record_in_use', `${entity} ${id} is referenced by a queued entry`);
    }
    // The server does not have the record, so removing its create is the whole deletion.
    return [];
  }
  const record = getRecordRules(entity).deleteRecord(row.record, context);
  return row.record.deleted ? [] : [{ action: 'delete', record }];
}

function planChanges(
  write: Write,
  items: readonly QueueItem[],
  replacedItems: readonly QueueItem[],
  context: RuleContext,
): PlannedChange[] {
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
  const replacedCreate = replacedItems.find(({ action }) => action === 'create');
  const nextSequence = (items.at(-1)?.sequence ?? 0) + 1;

  const changes = planChanges(write, items, replacedItems, context).map((plannedChange, index) => {
    const change = {
      id: createUuid(),
      sequence: nextSequence + index,
      queuedAt: context.now,
      entity: write.entity,
      ...plannedChange,
    } as QueuedChange;
    if (change.action !== 'create' || !replacedCreate) return change;
    // A fixed create keeps its position, ahead of the changes that wait for it.
    return { ...change, sequence: replacedCreate.sequence, partPaymentId: replacedCreate.partPaymentId };
  });
  return { changes, replacedChangeIds: replacedItems.map(({ id }) => id) };
}
