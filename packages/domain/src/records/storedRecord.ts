import { object } from 'yup';

import { assertRecordGrant } from '../access/permissions';
import { RuleError } from '../errors';
import { UNSYNCED_VERSION, type MasterEntity, type StoredRecord } from '../model/masterRecords';
import type { WriteContext } from '../model/writes';
import { parseFields } from '../validation/parseFields';
import { idSchema } from '../validation/textSchemas';

/** How a master record is used by entries that are not deleted. */
export interface RecordUsage {
  hasEntries: boolean;
  hasClosedEntries: boolean;
}

export interface RecordWriteContext extends WriteContext {
  usage: RecordUsage;
}

const recordIdSchema = object({ id: idSchema.required() });

export function createStoredRecord(id: string, context: WriteContext): StoredRecord {
  return {
    ...parseFields(recordIdSchema, { id }),
    businessId: context.business.id,
    deleted: false,
    version: UNSYNCED_VERSION,
  };
}

export function assertNotDeleted(entity: MasterEntity | 'entry', record: StoredRecord): void {
  if (record.deleted) throw new RuleError('record_deleted', `${entity} ${record.id} is deleted`);
}

export function assertOpeningFigureEditable(field: string, usage: RecordUsage): void {
  if (usage.hasClosedEntries) {
    throw new RuleError(
      'period_closed',
      `${field} cannot change: the record has an entry in a closed period`,
      field,
    );
  }
}

/** @throws RuleError */
export function deleteMasterRecord<Target extends StoredRecord>(
  entity: MasterEntity,
  record: Target,
  context: RecordWriteContext,
): Target {
  assertRecordGrant(context.member, entity, 'delete');
  if (context.usage.hasEntries) {
    throw new RuleError('record_in_use', `${entity} ${record.id} is referenced by an entry`);
  }
  return { ...record, deleted: true };
}

/** An entry that was queued before its record was deleted brings the record back, deactivated. */
export function restoreMasterRecord<Target extends StoredRecord & { active: boolean }>(
  record: Target,
): Target {
  return { ...record, deleted: false, active: false };
}

/** A deactivated record stays in lists while its balance is not zero. */
export function isRecordListed(record: StoredRecord & { active: boolean }, balance: number): boolean {
  return !record.deleted && (record.active || balance !== 0);
}
