// A phone repeats a write whose response it lost. The change log tells whether the first attempt was
// accepted; if so, the retry succeeds whatever has happened to permissions and periods since.
import { canViewWholeRecord, type MasterEntity, type Member } from '@toshdaftar/domain';

import type { LogItemRow, RecordMap } from '../../database/tables';
import { ApiError } from '../../errors';
import { findLogItem } from '../../repositories/logItems';
import type { Write } from './runWrite';

type QueuedEntity = MasterEntity | 'entry';

export interface CreateResult<Stored> {
  record: Stored;
  /** `false` when the request was a retry. */
  isNew: boolean;
}

export interface DeleteRequest {
  id: string;
  idempotencyKey?: string;
}

export interface UpdateRequest<Changes> extends DeleteRequest {
  changes: Changes & { baseVersion?: number };
}

/** A member who has lost access gets the record as they wrote it, without anyone's later changes. */
function getRetryResult<Entity extends QueuedEntity>(
  member: Member,
  entity: Entity,
  storedRecord: RecordMap[Entity],
  logItem: LogItemRow,
): RecordMap[Entity] {
  return canViewWholeRecord(member, entity, storedRecord)
    ? storedRecord
    : (logItem.after as RecordMap[Entity]);
}

/** Answers a create whose id is stored already. */
export async function answerRepeatedCreate<Entity extends QueuedEntity>(
  { transaction, member }: Write,
  entity: Entity,
  storedRecord: RecordMap[Entity],
): Promise<CreateResult<RecordMap[Entity]>> {
  const filter = { entity, entityId: storedRecord.id, uid: member.uid, action: 'create' } as const;
  const logItem = await findLogItem(transaction, member.businessId, filter);
  if (!logItem) {
    throw new ApiError(
      'permission_denied',
      `${entity} ${storedRecord.id} was created by another member`,
      'id',
    );
  }
  return { record: getRetryResult(member, entity, storedRecord, logItem), isNew: false };
}

/** Answers an edit or a delete if its `idempotencyKey` was accepted already. */
export async function answerRepeatedChange<Entity extends QueuedEntity>(
  { transaction, member }: Write,
  entity: Entity,
  storedRecord: RecordMap[Entity],
  idempotencyKey: string | undefined,
): Promise<RecordMap[Entity] | undefined> {
  if (idempotencyKey === undefined) return undefined;
  const filter = { entity, entityId: storedRecord.id, uid: member.uid, idempotencyKey };
  const logItem = await findLogItem(transaction, member.businessId, filter);
  return logItem && getRetryResult(member, entity, storedRecord, logItem);
}
